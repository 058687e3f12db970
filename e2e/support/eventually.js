import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import {PATIENCE_MS} from './browser.js';

// Resolves to the first answer of `read` that passes `test`, or else its last.
export async function readUntil(read, test) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  let answer = await read();
  while (!test(answer) && Date.now() < giveUpAt) {
    await setTimeout(20);
    answer = await read();
  }
  return answer;
}

// Waits until the labels of these elements begin with just these names, in order.
export async function seeNames(elements, names) {
  const read = () =>
    elements.evaluateAll(all => all.map(each => each.ariaLabel.split(',')[0]));
  assert.deepEqual(
    await readUntil(read, shown => isDeepStrictEqual(shown, names)),
    names,
  );
}
