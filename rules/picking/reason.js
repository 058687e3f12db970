import {playersIn} from '../board/games.js';
import {isGendered} from './formats.js';
import {boundPartner} from './window.js';

function orderCode(board, {passed, lineup}) {
  if (passed && isGendered(board.format)) {
    return 'format';
  }
  if (playersIn(lineup).some(id => boundPartner(board, id))) {
    return 'pair';
  }
  return passed ? 'bestFit' : 'nextInLine';
}

// Keeping blocked players apart has no code of its own, since it is never shown.
function gainCode(best, inOrder) {
  if (best.partners < inOrder.partners) {
    return 'freshPartners';
  }
  if (best.gap < inOrder.gap) {
    return 'evenSides';
  }
  const hasNewFaces =
    best.known < inOrder.known || best.opponents < inOrder.opponents;
  return hasNewFaces ? 'newFaces' : 'bestFit';
}

// Why these players: what the chosen game gains over the best game in strict queue order.
export function reasonFor(board, best, inOrder) {
  const code =
    best.group === inOrder.group
      ? orderCode(board, best)
      : gainCode(best, inOrder);
  return best.passed ? {code, passed: best.passed} : {code};
}
