import {OPEN_LOCK} from '../../../rules/index.js';
import {preparedUpsert} from './prepared.js';

const writeLock = preparedUpsert('codeLocks', {
  key: ['userId'],
  updated: ['data'],
});

export async function loadLock(db, userId) {
  const row = await db
    .selectFrom('codeLocks')
    .select('data')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ? JSON.parse(row.data) : OPEN_LOCK;
}

export const saveLock = (trx, userId, lock) =>
  writeLock(trx, {userId, data: JSON.stringify(lock)});
