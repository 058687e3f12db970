import {chooseInOrder} from './chooseGame.js';

export const isComplete = ({sideA, sideB}) =>
  !sideA.includes(null) && !sideB.includes(null);

function lineupFor(board, turn) {
  if (isComplete(turn)) {
    return turn;
  }
  // An organiser may have chosen places that no mixed game or pair fits round.
  return chooseInOrder(board, turn) ?? chooseInOrder(board);
}

export function suggestGame(board) {
  const {turn} = board;
  if (turn?.deadline === undefined) {
    return null;
  }
  const {sideA, sideB} = lineupFor(board, turn);
  return {courtNumber: turn.courtNumber, sideA: [...sideA], sideB: [...sideB]};
}
