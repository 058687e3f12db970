import {Refusal} from '../../rules/refusals/index.js';

export async function findUser(db, userId) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) {
    throw new Refusal('user_not_found');
  }
  return user;
}

// A block reads the same as a deleted account, so it is never given away.
export async function findVisibleUser(db, userId, viewerId) {
  const block = await db
    .selectFrom('blocks')
    .select('userId')
    .where('userId', 'in', [userId, viewerId])
    .where('blockedId', 'in', [userId, viewerId])
    .executeTakeFirst();
  if (block) {
    throw new Refusal('user_not_found');
  }
  return findUser(db, userId);
}
