import {changeGame, gameFinishedBy} from '../board/games.js';
import {replayRatings} from '../ratings/rate.js';
import {Refusal} from '../refusals/index.js';
import {NO_RESULT} from '../scoring/results.js';
import {reversalOf} from './reversals.js';
import {forget} from './undoRecords.js';

export function undoable(board) {
  const record = board.state === 'ended' ? undefined : board.undo?.at(-1);
  const reversal = record && reversalOf(board, record);
  if (!reversal) {
    return null;
  }
  const {apply, ...subject} = reversal;
  return {opId: record.opId, type: record.type, ...subject};
}

// A result that came late has no court to go back to, so it is only withdrawn.
// The game is left open to the corrected result that usually follows.
function withdrawResult(board, opId, isLate) {
  if (board.disputes.some(({id}) => id === opId)) {
    return {...board, disputes: board.disputes.filter(({id}) => id !== opId)};
  }
  const game = gameFinishedBy(board, opId);
  if (!game || !(isLate || game.late)) {
    throw new Refusal('cannot_undo');
  }
  const withdrawn = changeGame(board, game, {
    ...NO_RESULT,
    state: 'void',
    voidReason: 'unfinished',
  });
  return replayRatings(withdrawn);
}

export function undo(board, {isLate, payload: {opId}}) {
  const record = board.undo.find(other => other.opId === opId);
  const mayReverse =
    record &&
    board.state !== 'ended' &&
    (!isLate || record.type === 'finishGame');
  const reversal = mayReverse && reversalOf(board, record);
  return forget(
    reversal ? reversal.apply() : withdrawResult(board, opId, isLate),
    opId,
  );
}
