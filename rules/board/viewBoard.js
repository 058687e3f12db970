import {poolWith} from '../picking/chooseGame.js';
import {isGendered, isWoman} from '../picking/formats.js';
import {memoised, without} from './plain.js';

const NOT_FOR_PLAYERS = [
  'checkInCode',
  'boardDeviceId',
  'members',
  'keepApart',
  'disputes',
  'undo',
];

// A rating gives a tier away, and so does the change that a game made to it.
const publicPlayer = memoised(player =>
  without(player, [
    'gender',
    'tier',
    'hasOwnTier',
    'rating',
    'ratedGames',
    'startRating',
    'startGames',
  ]),
);
const publicGame = memoised(game => without(game, ['ratingChange', 'passed']));

const publicPlayers = memoised(players => {
  const shown = {};
  for (const id in players) {
    shown[id] = publicPlayer(players[id]);
  }
  return shown;
});
const publicGames = memoised(games => games.map(publicGame));

const playerView = memoised(board => ({
  ...without(board, NOT_FOR_PLAYERS),
  view: 'player',
  players: publicPlayers(board.players),
  games: publicGames(board.games),
}));

const isGenderedPick = board =>
  isGendered(board.format) && board.turn?.kind === 'pick';

// A picker's phone needs to know who fits the women's places, as far back as
// the pick reaches.
function womenToPickFrom(board) {
  const reach = board.queue.indexOf(poolWith(board, board.turn).at(-1));
  return board.queue.slice(0, reach + 1).filter(id => isWoman(board, id));
}

const pickerView = board => ({
  ...playerView(board),
  view: 'picker',
  women: isGenderedPick(board) ? womenToPickFrom(board) : [],
});

const VIEWS = {
  player: playerView,
  picker: memoised(pickerView),
  organiser: memoised(board => ({
    ...without(board, ['keepApart']),
    view: 'organiser',
  })),
  board: memoised(board => ({...board, view: 'board'})),
};

export const viewBoard = (board, kind) => VIEWS[kind](board);

// Which view this user gets while they act in this role.
export function viewKindFor(board, {role, userId}) {
  if (
    role === 'player' &&
    isGenderedPick(board) &&
    board.turn.pickerId === userId
  ) {
    return 'picker';
  }
  return role === 'host' || role === 'deputy' ? 'organiser' : role;
}
