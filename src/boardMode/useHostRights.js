import {useViewer} from '../sync';
import {useLockedSession} from './lock';
import {askForPin, useToolsOpen} from './tools';

const AS_ACCOUNT = {unlocked: true};

// `canManage`: tiers and the host's own actions may be shown just now; send those
// with `sendOptions`. `canUnlock`: the PIN, which `unlock` asks for, would allow it.
export default function useHostRights() {
  const {accountRole, readOnly} = useViewer();
  const toolsOpen = useToolsOpen();
  const needsPin = Boolean(useLockedSession()) && !toolsOpen;
  const hasRights = ['host', 'deputy'].includes(accountRole) && !readOnly;
  const canManage = hasRights && !needsPin;
  return {
    canManage,
    canUnlock: hasRights && needsPin,
    sendOptions: canManage ? AS_ACCOUNT : undefined,
    unlock: async () => !needsPin || askForPin(),
  };
}
