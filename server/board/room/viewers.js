import {viewBoard} from '../../../rules/index.js';
import {kindOf} from '../../../rules/sync/protocol.js';

// A caller is {userId, deviceId, accountRole}.

// The board's role needs an organiser's account as well as the device's id.
export function roleOf(board, {accountRole, deviceId}) {
  const isBoard =
    accountRole !== 'player' && deviceId && deviceId === board.boardDeviceId;
  return isBoard ? 'board' : accountRole;
}

// The whole board as this caller may see it.
export function stateFor({board, context}, caller) {
  const role = roleOf(board, caller);
  return {
    ...viewBoard(board, kindOf(role)),
    viewer: {userId: caller.userId, role, accountRole: caller.accountRole},
    serverTime: context.clock.now(),
  };
}
