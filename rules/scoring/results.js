import {hasSameSides, playersIn} from '../board/games.js';
import {requirePlayer} from '../board/players.js';
import {Refusal} from '../refusals/index.js';
import {scoreRefusal} from './scores.js';

// A result is {sideA, sideB, winner, scoreA, scoreB}, with null for no score.
export const resultOf = ({
  sideA,
  sideB,
  winner,
  scoreA = null,
  scoreB = null,
}) => ({
  sideA,
  sideB,
  winner,
  scoreA,
  scoreB,
});

export const NO_RESULT = {
  winner: undefined,
  scoreA: undefined,
  scoreB: undefined,
  finishOpId: undefined,
  ratingChange: undefined,
};

// Everyone named is on the board, and named once.
export function checkPlayers(board, ids) {
  if (new Set(ids).size < ids.length) {
    throw new Refusal('player_twice');
  }
  ids.forEach(id => requirePlayer(board, id));
}

export function checkSides(board, sides) {
  if (sides.sideA.length !== sides.sideB.length) {
    throw new Refusal('sides_uneven');
  }
  checkPlayers(board, playersIn(sides));
}

export function checkedResult(board, fields) {
  const result = resultOf(fields);
  checkSides(board, result);
  const refusal = scoreRefusal(result);
  if (refusal) {
    throw refusal;
  }
  return result;
}

const fromOtherEnd = result => ({
  sideA: result.sideB,
  sideB: result.sideA,
  winner: result.winner === 'A' ? 'B' : 'A',
  scoreA: result.scoreB,
  scoreB: result.scoreA,
});

// The result with its sides named as the game names them, if they are the same sides.
export function facing(game, result) {
  const match = [result, fromOtherEnd(result)].find(way =>
    hasSameSides(way, game),
  );
  return match && {...match, sideA: game.sideA, sideB: game.sideB};
}

// A second report with the winner only does not contradict a full score.
export function agreesWith(stored, result) {
  const report = facing(stored, result);
  return (
    report?.winner === stored.winner &&
    (report.scoreA === null ||
      (report.scoreA === stored.scoreA && report.scoreB === stored.scoreB))
  );
}

export function finishPayload(game, {winner, scoreA = null, scoreB = null}) {
  const {id: gameId, courtNumber, sideA, sideB, startedAt} = game;
  const scores = scoreA === null && scoreB === null ? {} : {scoreA, scoreB};
  return {gameId, courtNumber, sideA, sideB, startedAt, winner, ...scores};
}
