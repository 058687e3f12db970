import {OPEN_LOCK} from '../../../rules/index.js';
import {preparedUpsert} from './prepared.js';

// Wrong codes count for each session, or a right one elsewhere would wipe them out.
const writeLock = preparedUpsert('codeLocks', {
  key: ['userId', 'sessionId'],
  updated: ['data'],
});

export async function loadLock(db, {userId, sessionId}) {
  const row = await db
    .selectFrom('codeLocks')
    .select('data')
    .where(eb => eb.and({userId, sessionId}))
    .executeTakeFirst();
  return row ? JSON.parse(row.data) : OPEN_LOCK;
}

export const saveLock = (trx, {userId, sessionId}, lock) =>
  writeLock(trx, {userId, sessionId, data: JSON.stringify(lock)});
