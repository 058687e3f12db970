import {sql} from 'kysely';

// A target is {targetType, targetId}. Following a weekly session follows its series.
export const clubTarget = club => ({targetType: 'club', targetId: club.id});

export const sessionTarget = session => ({
  targetType: 'session',
  targetId: session.seriesId ?? session.id,
});

export const follow = (db, userId, target) =>
  db
    .insertInto('follows')
    .values({userId, ...target})
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const unfollow = (db, userId, target) =>
  db
    .deleteFrom('follows')
    .where(eb => eb.and({userId, ...target}))
    .execute();

export const dropFollowers = (db, target) =>
  db
    .deleteFrom('follows')
    .where(eb => eb.and(target))
    .execute();

export const followersOf = (db, target) =>
  db
    .selectFrom('follows')
    .select('follows.userId')
    .where(eb => eb.and(target));

// In SQL, whether the user follows the target whose id is that column.
export const isFollowing = (userId, targetType, targetId) => sql`exists (
  select 1 from follows
  where "targetType" = ${targetType} and "targetId" = ${targetId} and "userId" = ${userId}
)`;
