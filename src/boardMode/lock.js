import {storedState} from '../settings/storedState';

// While `sessionId` is set the app shows that board alone. `toolsOpen` means
// that the PIN was given, and is never stored.
export const useBoardLock = storedState(
  'boardLock',
  {sessionId: null, toolsOpen: false},
  {partialize: ({toolsOpen, ...stored}) => stored},
);
