import {wasPlayed} from '../board/games.js';

export const MAX_PASSES = 2;

// Those in the window who stay behind while someone after them goes on.
export function passedOver(window, chosen) {
  const reach = chosen.every(id => window.includes(id))
    ? window.findLastIndex(id => chosen.includes(id))
    : window.length;
  return window.filter((id, index) => index < reach && !chosen.includes(id));
}

// Counted from the games themselves, so an undone start takes its passes with it.
export function passesInARow(board, id) {
  let passes = 0;
  for (
    let index = board.games.length - 1;
    index >= 0 && passes < MAX_PASSES;
    index--
  ) {
    const game = board.games[index];
    if (game.late || !wasPlayed(game)) {
      continue;
    }
    if (!game.passed?.includes(id)) {
      break;
    }
    passes++;
  }
  return passes;
}
