import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  about,
  createNight,
  idOf,
  lettersOf,
} from '../../testing/rules/night.js';
import {matchNames, searchNames} from '../index.js';

function club() {
  const names = {
    a: 'José Álvarez',
    b: 'Joanna O’Neil',
    c: 'Sam Lee',
    d: 'Sam Lee',
    e: 'Søren Jo',
  };
  const members = Object.fromEntries(
    Object.entries(names).map(([letter, name]) => [idOf(letter), {name}]),
  );
  const night = createNight({members});
  night.send('addPlayer', {...about('e'), arrived: false});
  return night.board;
}

const found = text =>
  lettersOf(searchNames(club(), text).matches.map(({id}) => id));

test('tonight’s joined players come before club members', () => {
  assert.equal(found('jo'), 'eba');
  assert.equal(found(''), 'ebacd');
});

test('case, accents, punctuation, spaces and word order do not matter', () => {
  assert.deepEqual(
    ['  JOSE   alv ', 'alvarez josé', "o'neil", 'oneil', 'soren'].map(found),
    ['a', 'a', 'b', 'b', 'e'],
  );
});

test('namesakes are told apart, and an unknown name is offered as a guest', () => {
  assert.deepEqual(
    searchNames(club(), 'sam').matches.map(({label}) => label),
    ['Sam Lee', 'Sam Lee (2)'],
  );
  assert.deepEqual(searchNames(club(), ' Priya  N '), {
    matches: [],
    guestName: 'Priya N',
  });
});

test('a pasted name matches a known person only once, and only if it is theirs alone', () => {
  const matches = matchNames(club(), [
    'jose alvarez',
    'José Álvarez',
    'Sam Lee',
    'Soren Jo',
  ]);
  assert.equal(lettersOf(matches.map(({id}) => id)), 'a__e');
  assert.equal(matches[3].status, 'joined');
});
