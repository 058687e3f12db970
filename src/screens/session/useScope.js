import {useState} from 'react';
import ScopeSheet from './components/ScopeSheet';

// Gives `[start, sheet]`. `start` calls `onChoose(scope)`, for a weekly session
// once `sheet` has asked which nights are meant.
export default function useScope(session, title, onChoose) {
  const [asking, setAsking] = useState(false);
  return [
    () => (session.seriesId ? setAsking(true) : onChoose('night')),
    asking && (
      <ScopeSheet
        title={title}
        session={session}
        onChoose={onChoose}
        onClose={() => setAsking(false)}
      />
    ),
  ];
}
