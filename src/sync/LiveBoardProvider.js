import {createContext, useEffect} from 'react';
import {useAccount} from '../api/account';
import {clientFor, hold} from './clients';

export const ClientContext = createContext(null);

// Tests and benchmarks pass a `client` of their own.
export default function LiveBoardProvider({sessionId, client, children}) {
  const token = useAccount()?.token;
  const shared = !client && token ? clientFor(sessionId) : null;
  useEffect(() => (shared ? hold(sessionId) : undefined), [shared, sessionId]);
  const value = client ?? shared;
  return value && <ClientContext value={value}>{children}</ClientContext>;
}
