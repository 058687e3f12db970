import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  BOARD,
  about,
  createNight,
  idsOf,
  phoneOf,
  sidesOf,
  textOf,
} from '../../testing/rules/night.js';
import {ratingChangesOf, suggestGame} from '../index.js';

const ratingsOf = (night, letters) =>
  [...letters].map(letter => night.player(letter).rating);

const standings = ({board}) => ({
  players: Object.values(board.players).map(
    ({rating, ratedGames, startRating}) => [rating, ratedGames, startRating],
  ),
  changes: board.games.map(game => game.ratingChange),
});

function threeGames(firstResult, firstSides = 'ab cd') {
  const night = createNight({guests: 'abcde', tiers: '12342'});
  const gameId = night.play(firstSides, firstResult);
  night.play('ae bc', {winner: 'B'});
  night.play('ad be', {winner: 'A'});
  return {night, gameId};
}

test('ratings follow Elo with K = 32 on the sides’ averages', () => {
  const night = createNight({guests: 'abcd', tiers: '1224'});
  // 1375 against 1000: A is expected to score 1 / (1 + 10^(-375/400)) = 0.8965,
  // so losing costs 32 × 0.8965 = 28.7.
  night.play('ab cd', {winner: 'B'});
  assert.deepEqual(ratingsOf(night, 'abcd'), [1471, 1221, 1279, 779]);
  // 1125 against 1250: A is expected to score 0.3275, so winning gains 21.5.
  const gameId = night.play('ad bc', {winner: 'A'});
  assert.deepEqual(ratingsOf(night, 'abcd'), [1493, 1199, 1257, 801]);
  assert.deepEqual(ratingChangesOf(night.game(gameId)).at(-1), {
    ...about('c'),
    change: -22,
    won: false,
  });
});

test('a tier sets the starting rating only before the first rated game', () => {
  const night = createNight({guests: 'abcd'});
  night.send('setTier', {...about('a'), tier: 2});
  night.play('ab cd');
  night.send('setTier', {...about('a'), tier: 4});
  assert.deepEqual(
    [night.player('a').startRating, night.player('b').startRating],
    [1250, 1000],
  );
});

test('changing the winner swaps the scores and gives the ratings of the right result', () => {
  const {night, gameId} = threeGames({winner: 'A', scoreA: 21, scoreB: 17});
  night.send('editResult', {gameId, winner: 'B'});
  assert.deepEqual(
    [night.game(gameId).scoreA, night.game(gameId).scoreB],
    [17, 21],
  );
  assert.deepEqual(
    standings(night),
    standings(threeGames({winner: 'B'}).night),
  );
});

test('changing positions gives the ratings of the right sides', () => {
  const {night, gameId} = threeGames({winner: 'A'});
  night.send('editResult', {gameId, ...sidesOf('ec ad')});
  assert.deepEqual(
    standings(night),
    standings(threeGames({winner: 'A'}, 'ec ad').night),
  );
});

test('a second edit applies too, and editing back gives exactly the original figures', () => {
  const {night, gameId} = threeGames({winner: 'A', scoreA: 21, scoreB: 17});
  const original = standings(night);
  night.send('editResult', {gameId, scoreA: 5, scoreB: 21});
  assert.equal(night.game(gameId).winner, 'B');
  assert.notDeepEqual(standings(night), original);
  night.send('editResult', {gameId, winner: 'A'});
  assert.equal(night.game(gameId).scoreB, 5);
  assert.deepEqual(standings(night), original);
});

test('a void game counts in no rating or repeat, and an edit brings it back', () => {
  const night = createNight({guests: 'abcd', pickMode: 'skill'});
  const gameId = night.play('ab cd');
  night.send('voidGame', {gameId});
  assert.deepEqual(
    [ratingsOf(night, 'ac'), night.player('a').ratedGames],
    [[1000, 1000], 0],
  );
  assert.deepEqual(ratingChangesOf(night.game(gameId)), []);
  assert.equal(textOf(suggestGame(night.board)), 'ab cd');
  night.send('editResult', {gameId, winner: 'A'});
  assert.deepEqual(ratingsOf(night, 'ac'), [1016, 984]);
});

test('only an organiser corrects results, and only sensible ones', () => {
  const {night, gameId} = threeGames({winner: 'A'});
  night.refuses('forbidden', 'editResult', {gameId, winner: 'B'}, BOARD);
  night.refuses('forbidden', 'voidGame', {gameId}, phoneOf('a'));
  night.refuses('score_tied', 'editResult', {gameId, scoreA: 9, scoreB: 9});
  night.refuses('player_twice', 'editResult', {gameId, sideA: idsOf('ac')});
  night.refuses('game_not_finished', 'voidGame', {
    gameId: night.start('ab cd'),
  });
});
