import {mayAct} from '../../rules/index.js';
import {useSend} from '../sync';
import useHostRights from './useHostRights';

// `send`, with the account's own rights for the ops that a board may not make.
export default function useHostSend() {
  const send = useSend();
  const {sendOptions} = useHostRights();
  return (type, payload) =>
    send(type, payload, mayAct('board', type) ? undefined : sendOptions);
}
