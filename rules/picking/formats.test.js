import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  BOARD,
  about,
  createNight,
  idOf,
  lettersOf,
  phoneOf,
  textOf,
} from '../../testing/rules/night.js';
import {
  nextDeadline,
  pickOptions,
  pickWindow,
  refusalFor,
  startPayload,
  suggestGame,
  togglePick,
  viewBoard,
} from '../index.js';

test('mixed reaches back for the first women needed, and only for their places', () => {
  const night = createNight({
    format: 'mixed',
    guests: 'abcdefghijklm',
    women: 'jlm',
  });
  assert.equal(lettersOf(pickWindow(night.board)), 'abcdefghjl');
  night.refuses(
    'outside_window',
    'startGame',
    night.lineup('aj bm'),
    phoneOf('a'),
  );
  night.refuses(
    'side_not_mixed',
    'startGame',
    night.lineup('ab jl'),
    phoneOf('a'),
  );
  assert.equal(textOf(night.runTimer()), 'aj bl');
});

test('mixed also reaches back when the first eight are all women', () => {
  const night = createNight({
    format: 'mixed',
    guests: 'abcdefghijk',
    women: 'abcdefghi',
  });
  assert.equal(textOf(night.runTimer()), 'aj bk');
});

test('a phone with no genders picks a mixed game as the server would', () => {
  const night = createNight({
    format: 'mixed',
    guests: 'abcdefghijkl',
    women: 'cjl',
  });
  for (const letter of 'bcj') {
    const phone = viewBoard(night.board, 'picker');
    assert.deepEqual(
      pickOptions(phone, phoneOf('a')),
      pickOptions(night.board, phoneOf('a')),
    );
    assert.equal(lettersOf(phone.women), 'cj');
    night.send('setPick', togglePick(phone, idOf(letter)), phoneOf('a'));
  }
  const phone = viewBoard(night.board, 'picker');
  const start = {
    type: 'startGame',
    payload: {gameId: 'mixed-game', ...startPayload(phone)},
  };
  assert.equal(textOf(start.payload), 'ac bj');
  assert.equal(refusalFor(phone, start, phoneOf('a')), null);
  assert.equal(refusalFor(night.board, start, phoneOf('a')), null);
});

test('once both men are placed, only women can be picked', () => {
  const night = createNight({format: 'mixed', guests: 'abcde', women: 'de'});
  night.send('setPick', togglePick(night.board, idOf('b')), BOARD);
  const enabled = pickOptions(night.board, BOARD).filter(
    option => option.enabled && !option.picked,
  );
  assert.equal(lettersOf(enabled.map(option => option.id)), 'de');
});

test('in a ladies game the first woman picks', () => {
  const night = createNight({
    format: 'ladies',
    guests: 'abcdef',
    women: 'bdef',
  });
  assert.equal(night.board.turn.pickerId, idOf('b'));
  assert.equal(textOf(night.runTimer()), 'bd ef');
});

test('when no mixed game can be made, an open one is offered and starts only on a tap', () => {
  const night = createNight({
    format: 'mixed',
    pickMode: 'skill',
    guests: 'abcde',
    women: 'e',
  });
  assert.deepEqual(
    [night.board.turn.kind, night.board.turn.missing],
    ['open', {women: 1, others: 0}],
  );
  assert.deepEqual(
    [suggestGame(night.board), nextDeadline(night.board, 'server')],
    [null, null],
  );
  night.send(
    'startGame',
    {gameId: 'open-game', ...startPayload(night.board)},
    BOARD,
  );
  assert.equal(night.game('open-game').open, true);
});

test('two women cannot pair up for mixed, and an earlier such pair binds nobody', () => {
  const night = createNight({guests: 'abcd', women: 'ab'});
  night.send('pairUp', {...about('a'), partnerId: idOf('b')});
  night.send('editSettings', {format: 'mixed'});
  night.refuses('side_not_mixed', 'pairUp', {
    ...about('c'),
    partnerId: idOf('d'),
  });
  assert.equal(textOf(suggestGame(night.board)), 'ac bd');
});
