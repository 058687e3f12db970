import assert from 'node:assert/strict';
import {test} from 'node:test';
import {guest, hallFor} from '../../testing/sync/night.js';

test('a database that cannot grow stores each op whole or not at all', async t => {
  const hall = await hallFor(t, {guests: 0});
  const {sqlite} = hall.context;
  const tablet = await hall.tablet();
  sqlite.pragma(
    `max_page_count = ${sqlite.pragma('page_count', {simple: true})}`,
  );
  for (let number = 0; number < 100; number++) {
    tablet.send('addGuest', guest(number));
  }
  await hall.wait(5000);
  const stored = (await hall.rows('attendance')).length;
  assert.ok(stored < 100);
  assert.equal(tablet.status().pending, 100 - stored);
  assert.equal((await hall.board()).queue.length, stored);

  sqlite.pragma('max_page_count = 1000000');
  await hall.wait(2000);
  assert.equal((await hall.board()).queue.length, 100);
  assert.deepEqual(tablet.toasts, []);
});
