import {isRegistered} from './roster.js';

export async function isClubClosedTo(db, {clubId}, userId) {
  if (!clubId) {
    return false;
  }
  const club = await db
    .selectFrom('clubs')
    .leftJoin('clubMembers', join =>
      join.onRef('clubId', '=', 'id').on('userId', '=', userId),
    )
    .select(['accepting', 'userId'])
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow();
  return !club.accepting && !club.userId;
}

async function addMember(trx, session, player) {
  if (!(await isClubClosedTo(trx, session, player.id))) {
    await trx
      .insertInto('clubMembers')
      .values({
        clubId: session.clubId,
        userId: player.id,
        role: 'member',
        source: 'auto',
        tier: player.tier ?? null,
        joinedAt: player.checkedInAt,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

// A check-in makes a member of the club, and the club remembers their tier.
export async function saveMemberships(trx, session, changedPlayers) {
  for (const [was, player] of session.clubId ? changedPlayers : []) {
    if (!player || !isRegistered(player)) {
      continue;
    }
    if (player.checkedInAt && !was?.checkedInAt) {
      await addMember(trx, session, player);
    }
    if (was && was.tier !== player.tier) {
      await trx
        .updateTable('clubMembers')
        .set({tier: player.tier ?? null})
        .where(eb => eb.and({clubId: session.clubId, userId: player.id}))
        .execute();
    }
  }
}
