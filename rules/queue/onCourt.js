import {arrivalTime, changePlayers} from '../board/players.js';
import {dequeue, toTail} from './queue.js';

// An organiser's word that someone is on court stands, even if their phone said
// Away or Has left meanwhile. That then holds again once the game is over.
export const stateAfterGame = ({state}) =>
  state === 'away' || state === 'left' ? state : undefined;

export function sendOnCourt(board, ids, at) {
  const placeless = ids.filter(id => board.players[id].queuePos === null);
  const placed = placeless.length ? toTail(board, placeless) : board;
  return changePlayers(dequeue(placed, ids), ids, player => ({
    state: 'checkedIn',
    checkedInAt: arrivalTime(player, at),
    after: stateAfterGame(player),
  }));
}
