import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {diff} from './diff.js';
import {patch, reusing} from './patch.js';
import {expand, shorten} from './shorthand.js';

const overTheWire = value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

const {json} = fc.letrec(tie => ({
  json: fc.oneof(
    {maxDepth: 3},
    fc.constantFrom(null, 0, 1, true, 'a', 'b'),
    fc.array(tie('json'), {maxLength: 6}),
    fc.dictionary(
      fc.constantFrom('a', 'b', 'splice', 'constructor', 'length'),
      tie('json'),
      {noNullPrototype: true},
    ),
  ),
}));

test('a change turns any value into any other', () => {
  fc.assert(
    fc.property(json, json, (before, after) => {
      const untouched = overTheWire(before);
      const change = overTheWire(diff(before, after));
      assert.deepEqual(patch(before, change), after);
      assert.deepEqual(before, untouched);
    }),
    {seed: 1, numRuns: 5000},
  );
});

test('a change reorders, adds and removes shared items', () => {
  const some = fc.shuffledSubarray([...'abcd', {id: 1}, {id: 2}, [3], [4]]);
  fc.assert(
    fc.property(some, some, (before, after) => {
      assert.deepEqual(patch(before, overTheWire(diff(before, after))), after);
    }),
    {seed: 1, numRuns: 3000},
  );
});

test('a change to a long queue names only what moved', () => {
  const queue = Array.from({length: 200}, (_, place) => `player-${place}`);
  const without = queue.filter((_, place) => ![0, 1, 5, 150].includes(place));
  assert.deepEqual(diff(queue, [...without, 'new']), {
    splice: [
      [0, 2],
      [3, 1],
      [147, 1],
      [196, 0, 'new'],
    ],
  });
});

test('equal parts keep their identity', () => {
  const before = {courts: [{number: 1}, {number: 2}], queue: ['a']};
  const after = reusing(before, {
    courts: [{number: 1}, {number: 2, state: 'off'}],
    queue: ['a'],
  });
  assert.equal(after.queue, before.queue);
  assert.equal(after.courts[0], before.courts[0]);
  assert.deepEqual(after.courts[1], {number: 2, state: 'off'});
});

test('shorthand is read back exactly, whatever people have typed', () => {
  const text = fc.constantFrom(
    ...[
      '',
      '~',
      '~0',
      '~a',
      '~~1',
      '~long text',
      'the-op-id',
      '12345678',
      'player-01',
      'queuePos',
    ],
  );
  const {value} = fc.letrec(tie => ({
    value: fc.oneof(
      {maxDepth: 3},
      text,
      fc.array(tie('value')),
      fc.dictionary(text, tie('value'), {noNullPrototype: true}),
    ),
  }));
  fc.assert(
    fc.property(value, change => {
      const sent = overTheWire(shorten(change, 'the-op-id'));
      assert.deepEqual(expand(sent, 'the-op-id'), change);
    }),
    {seed: 1, numRuns: 2000},
  );
});
