import {DEFAULT_RATING} from '../../../rules/index.js';
import {selectRatings} from '../ratings.js';

// User id → {name, gender, tier, rating, ratedGames}, as they stand without
// this session's games.
export async function loadProfiles(db, session, userIds) {
  if (userIds.length === 0) {
    return {};
  }
  const users = await db
    .selectFrom('users')
    .leftJoin('clubMembers', join =>
      join.onRef('userId', '=', 'id').on('clubId', '=', session.clubId),
    )
    .select(['id', 'displayName', 'gender', 'tier'])
    .where('id', 'in', userIds)
    .where('deletedAt', 'is', null)
    .execute();
  const ratings = await selectRatings(db)
    .where('results.userId', 'in', userIds)
    .where('results.sport', '=', session.sport)
    .where('sessionId', '!=', session.id)
    .execute();
  const ratingOf = new Map(ratings.map(row => [row.userId, row]));
  return Object.fromEntries(
    users.map(({id, displayName, gender, tier}) => [
      id,
      {
        name: displayName ?? 'Player',
        gender,
        tier,
        rating: ratingOf.get(id)?.rating ?? DEFAULT_RATING,
        ratedGames: ratingOf.get(id)?.games ?? 0,
      },
    ]),
  );
}

export async function isDeleted(db, userId) {
  const user = await db
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .executeTakeFirst();
  return Boolean(user?.deletedAt);
}
