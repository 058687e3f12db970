import {playingGames} from '../../rules/board/games.js';
import {
  currentGameOf,
  finishPayload,
  historyOf,
  statusOf,
  suggestGame,
  undoable,
} from '../../rules/index.js';
import {CODE} from '../sync/rows.js';

// What people do, going only by what their own device shows. Each deed takes
// {board, me, users, random, newId} and answers [type, payload, options] or nothing.

function finish(game, random) {
  const winner = random.pick(['A', 'B']);
  const lost = random.below(20);
  const [scoreA, scoreB] = winner === 'A' ? [21, lost] : [lost, 21];
  return game && ['finishGame', finishPayload(game, {winner, scoreA, scoreB})];
}

function start({board, newId}) {
  const game = board.turn && suggestGame(board);
  return (
    game && ['startGame', {...game, gameId: newId(), turnId: board.turn.id}]
  );
}

const aboutSomeone =
  type =>
  ({board, random}) =>
    board.queue.length && [type, {attendanceId: random.pick(board.queue)}];

const BEHIND_THE_PIN = {unlocked: true};

// [weight, deed]
export const ORGANISER = [
  [22, start],
  [26, ({board, random}) => finish(random.pick(playingGames(board)), random)],
  [5, ({newId}) => ['addGuest', {attendanceId: newId(), name: 'Sam Lee'}]],
  [4, ({users, random}) => ['checkIn', {attendanceId: random.pick(users).id}]],
  [1, aboutSomeone('away')],
  [3, aboutSomeone('back')],
  [1, aboutSomeone('leave')],
  [2, ({board}) => board.turn && ['skipTurn', {turnId: board.turn.id}]],
  [4, ({board}) => undoable(board) && ['undo', {opId: undoable(board).opId}]],
  [
    2,
    ({board, random}) => {
      const game = random.pick(playingGames(board));
      const reason = random.pick(['neverStarted', 'noResult']);
      return game && ['freeCourt', {gameId: game.id, reason}];
    },
  ],
  [
    2,
    ({board, random}) => {
      const [game, inId] = [
        random.pick(playingGames(board)),
        random.pick(board.queue),
      ];
      return (
        game &&
        inId && ['swapPlayer', {gameId: game.id, outId: game.sideB[0], inId}]
      );
    },
  ],
  [1, ({random}) => ['setCourtCount', {courtCount: 2 + random.below(3)}]],
  [
    1,
    ({board, random}) => {
      const attendanceId = random.pick(board.queue);
      const tier = 1 + random.below(4);
      return attendanceId && ['setTier', {attendanceId, tier}, BEHIND_THE_PIN];
    },
  ],
  [
    2,
    ({board, random}) => {
      const game = random.pick(historyOf(board));
      const winner = game?.winner === 'A' ? 'B' : 'A';
      return game && ['editResult', {gameId: game.id, winner}, BEHIND_THE_PIN];
    },
  ],
];

const NEXT_STEP = {
  waiting: ['away', 'leave'],
  away: ['back'],
  playing: ['away'],
};

export const PLAYER = [
  [1, ({random}) => [random.pick(['join', 'unjoin']), {}]],
  [
    3,
    ({board, me, random}) => {
      const steps = NEXT_STEP[statusOf(board, me)];
      return steps
        ? random.chance(0.4) && [random.pick(steps), {attendanceId: me}]
        : ['checkIn', {code: CODE}];
    },
  ],
  [2, deed => deed.board.turn?.pickerId === deed.me && start(deed)],
  [2, ({board, me, random}) => finish(currentGameOf(board, me), random)],
];
