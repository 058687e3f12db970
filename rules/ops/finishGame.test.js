import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  BOARD,
  about,
  createNight,
  idOf,
  idsOf,
  phoneOf,
  sidesOf,
  textOf,
} from '../../testing/rules/night.js';
import {
  finishPayload,
  historyOf,
  labelOf,
  namesakesOf,
  spokenNameOf,
  targetScore,
} from '../index.js';

const WON_21_17 = {winner: 'A', scoreA: 21, scoreB: 17};

function nightWithGame(settings) {
  const night = createNight({guests: 'abcde', ...settings});
  const game = night.game(night.start('ab cd'));
  return {night, game, report: result => finishPayload(game, result)};
}

test('a result is saved, the court frees, and the players rejoin in side order', () => {
  const {night, game} = nightWithGame();
  night.finish(1, {winner: 'B', scoreA: 20, scoreB: 22});
  const {state, winner, scoreA, scoreB} = night.game(game.id);
  assert.deepEqual([state, winner, scoreA, scoreB], ['finished', 'B', 20, 22]);
  assert.deepEqual(
    [night.queue, night.board.courts[0].state],
    ['eabcd', 'free'],
  );
});

test('winners can rejoin first, and a result needs no scores', () => {
  const {night, game} = nightWithGame({
    winnersFirst: true,
    scoreMode: 'winnerOnly',
  });
  night.finish(1, {winner: 'B'});
  assert.deepEqual([night.queue, night.game(game.id).scoreA], ['ecdab', null]);
});

test('each sport has its target score', () => {
  assert.deepEqual(
    ['badminton', 'squash', 'pickleball', 'tabletennis', 'padel'].map(
      targetScore,
    ),
    [21, 11, 11, 11, 6],
  );
});

test('a bad score is refused with its cause', () => {
  const {night, report} = nightWithGame();
  const cases = [
    ['score_tied', 21, 21],
    ['score_winner_behind', 17, 21],
    ['score_out_of_range', 100, 3],
    ['score_out_of_range', 21, -1],
    ['score_out_of_range', 21, 1.5],
    ['score_incomplete', 21, null],
    ['input_invalid', '21', 3],
  ];
  for (const [code, scoreA, scoreB] of cases) {
    night.refuses(code, 'finishGame', report({winner: 'A', scoreA, scoreB}));
  }
});

test('two people scoring one game make one result, and ratings move once', () => {
  const {night, report} = nightWithGame();
  night.send('finishGame', report(WON_21_17), phoneOf('a'));
  const scored = night.board;
  night.send('finishGame', report(WON_21_17), phoneOf('c'));
  night.send('finishGame', report({winner: 'A'}), BOARD);
  night.send('finishGame', {
    ...report({winner: 'B', scoreA: 17, scoreB: 21}),
    ...sidesOf('dc ba'),
  });
  assert.equal(night.board, scored);
  assert.deepEqual(
    [historyOf(night.board).length, night.player('a').rating],
    [1, 1016],
  );
  night.refuses(
    'already_scored',
    'finishGame',
    report({winner: 'B'}),
    phoneOf('c'),
  );
});

test('a player can score only a started game that they are in', () => {
  const {night, report} = nightWithGame();
  night.refuses('not_your_game', 'finishGame', report(WON_21_17), phoneOf('e'));
  night.refuses(
    'game_not_found',
    'finishGame',
    {...night.lineup('ab cd'), winner: 'A'},
    phoneOf('a'),
  );
  night.refuses(
    'game_changed',
    'finishGame',
    {...report(WON_21_17), ...sidesOf('ab ce')},
    phoneOf('a'),
  );
});

test('the substitute gets the result, even from a device that missed the swap', () => {
  const {night, game, report} = nightWithGame();
  night.send('swapPlayer', {
    gameId: game.id,
    outId: idOf('b'),
    inId: idOf('e'),
  });
  assert.equal(night.queue, 'b');
  night.send('finishGame', report(WON_21_17), BOARD);
  assert.equal(textOf(night.game(game.id)), 'ae cd');
  assert.deepEqual(
    [night.player('e').rating, night.player('b').rating],
    [1016, 1000],
  );
});

test('two guests of one name have pegs that differ, and their results never cross', () => {
  const night = createNight({format: 'singles'});
  night.send('addGuest', {...about('a'), name: 'Sam Lee'});
  assert.equal(namesakesOf(night.board, ' sam  LEE').length, 1);
  night.send('addGuest', {...about('b'), name: 'Sam Lee'});
  const labels = () => idsOf('ab').map(id => labelOf(night.board, id));
  assert.deepEqual(labels(), ['Sam Lee', 'Sam Lee (2)']);
  night.play('a b', {winner: 'B'});
  night.send(
    'editPlayer',
    {...about('b'), nickname: 'J', sayAs: 'Sam Jay'},
    BOARD,
  );
  assert.deepEqual(labels(), ['Sam Lee', 'Sam Lee J']);
  assert.equal(spokenNameOf(night.board, idOf('b')), 'Sam Jay');
  assert.deepEqual(
    [night.player('a').rating, night.player('b').rating],
    [984, 1016],
  );
});
