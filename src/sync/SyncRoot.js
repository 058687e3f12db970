import {useEffect} from 'react';
import {useAccount} from '../api/account';
import {storage} from '../device/storage';
import {clientFor} from './clients';
import {sessionsWithUnsentOps} from './core/outboxStore';
import {pruneSavedBoards} from './core/savedBoard';

// Sends what the signed-in account left unsent, whether or not a board is open.
export default function SyncRoot() {
  const account = useAccount();
  const [token, userId] = [account?.token, account?.user.id];
  useEffect(() => {
    if (token) {
      pruneSavedBoards(storage);
      sessionsWithUnsentOps(storage, userId).forEach(clientFor);
    }
  }, [token, userId]);
  return null;
}
