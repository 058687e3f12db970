import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {openDatabase} from '../../db/open.js';
import {transact} from './transact.js';

test('a write outlives the rollback of a transaction that was open when it came', async t => {
  const storage = await openDatabase(':memory:');
  const {db, sqlite} = storage;
  t.after(() => db.destroy());
  const other = await db.startTransaction().execute();
  await other.insertInto('chores').values({name: 'theirs'}).execute();
  const written = transact(storage, () =>
    sqlite.exec("insert into chores values ('ours')"),
  );
  await setImmediate();
  await other.rollback().execute();
  await written;
  assert.deepEqual(await db.selectFrom('chores').selectAll().execute(), [
    {name: 'ours'},
  ]);
});
