import {useQuery} from '@tanstack/react-query';
import {rememberUser, useAccount} from './account';
import {call} from './client';

async function refreshUser() {
  const user = await call('get', '/me');
  rememberUser(user);
  return user;
}

// The stored profile may have been changed on another device.
export default function AccountRefresh() {
  useQuery({
    queryKey: ['account'],
    queryFn: refreshUser,
    enabled: Boolean(useAccount()),
  });
  return null;
}
