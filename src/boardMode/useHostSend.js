import {useSend} from '../sync';
import useHostRights from './useHostRights';

// `send` for the ops that only a host or deputy may make.
export default function useHostSend() {
  const send = useSend();
  const {sendOptions} = useHostRights();
  return (type, payload, options) =>
    send(type, payload, {...sendOptions, ...options});
}
