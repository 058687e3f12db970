import {playersIn, sideOf} from '../board/games.js';

const K = 32;

const mean = values =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

// What each player of side A gains and each of side B loses. Whole points keep
// sums exact however often a night is replayed.
export function eloChange(ratingsA, ratingsB, winner) {
  const lead = mean(ratingsA) - mean(ratingsB);
  const winnersLead = winner === 'A' ? lead : -lead;
  const gain = Math.round(K * (1 - 1 / (1 + 10 ** (-winnersLead / 400))));
  return winner === 'A' ? gain : 0 - gain;
}

export function ratingChangesOf(game) {
  if (game.state !== 'finished') {
    return [];
  }
  return playersIn(game).map(attendanceId => {
    const side = sideOf(game, attendanceId);
    return {
      attendanceId,
      change: side === 'A' ? game.ratingChange : 0 - game.ratingChange,
      won: side === game.winner,
    };
  });
}
