import {mayAct} from '../../rules/index.js';
import {useSend} from '../sync';
import {keepToolsOpen} from './tools';
import useHostRights from './useHostRights';

// `send`, with the account's own rights for the ops that a board may not make.
export default function useHostSend() {
  const send = useSend();
  const {sendOptions} = useHostRights();
  return (type, payload) => {
    keepToolsOpen();
    return send(type, payload, mayAct('board', type) ? undefined : sendOptions);
  };
}
