import {courtOf, occupyCourt, vacateCourt} from '../board/courts.js';
import {
  changeGame,
  gameFinishedBy,
  gamesAfter,
  isIn,
  playersIn,
  wasPlayed,
} from '../board/games.js';
import {
  changePlayer,
  changePlayers,
  playerOf,
  statusOf,
} from '../board/players.js';
import {offCourtToOwnPlaces} from '../queue/offCourt.js';
import {stateAfterGame} from '../queue/onCourt.js';
import {dequeue, toOwnPlaces} from '../queue/queue.js';
import {replayRatings} from '../ratings/rate.js';
import {NO_RESULT} from '../scoring/results.js';

// Each takes the board and an undo record. It returns null when something later
// depends on that op, and otherwise {apply} with the game or player concerned.

function finishGame(board, {opId, places, marks}) {
  const game = gameFinishedBy(board, opId);
  if (!game || courtOf(board, game.courtNumber)?.state !== 'free') {
    return null;
  }
  const ids = playersIn(game);
  const hasMovedOn = id =>
    statusOf(board, id) === 'playing' ||
    gamesAfter(board, game).some(
      later =>
        isIn(later, id) && wasPlayed(later) && later.startedAt >= game.endedAt,
    );
  function apply() {
    const resumed = changeGame(board, game, {
      ...NO_RESULT,
      state: 'playing',
      endedAt: undefined,
    });
    const onCourt = changePlayers(
      dequeue(occupyCourt(resumed, game), ids),
      ids,
      (player, index) => ({
        ...marks?.[index],
        state: 'checkedIn',
        queuePos: places[index],
        after: stateAfterGame(player),
      }),
    );
    return replayRatings(onCourt);
  }
  return ids.some(hasMovedOn) ? null : {game, apply};
}

function startGame(board, {opId, skipped = board.skipped}) {
  const game = board.games.findLast(({clientOpId}) => clientOpId === opId);
  function apply() {
    const games = board.games.filter(other => other !== game);
    return offCourtToOwnPlaces(
      {...vacateCourt(board, game), games, skipped, turn: null},
      playersIn(game),
    );
  }
  return game?.state === 'playing' ? {game, apply} : null;
}

function skipTurn(board, {attendanceId, places}) {
  const ids = Object.keys(places);
  const holdsOneOfThem = id =>
    board.queue.includes(id) &&
    Object.values(places).includes(board.players[id].queuePos);
  function apply() {
    const returned = changePlayers(board, ids, ({id}) => ({
      queuePos: places[id],
    }));
    return {...toOwnPlaces(returned, ids), skipped: board.skipped.slice(0, -1)};
  }
  return board.skipped.at(-1) === attendanceId && ids.every(holdsOneOfThem)
    ? {attendanceId, apply}
    : null;
}

function leave(board, {attendanceId, onCourt, was}) {
  const player = playerOf(board, attendanceId);
  function apply() {
    if (onCourt) {
      return changePlayer(board, attendanceId, {after: was.after});
    }
    const returned = changePlayer(board, attendanceId, was);
    return was.queuePos === null
      ? returned
      : toOwnPlaces(returned, [attendanceId]);
  }
  const stillStands = (onCourt ? player?.after : player?.state) === 'left';
  return stillStands ? {attendanceId, apply} : null;
}

const REVERSALS = {finishGame, startGame, skipTurn, leave};

export const reversalOf = (board, record) =>
  REVERSALS[record.type](board, record);
