// 'host' (the session's host, or a host of its club), 'deputy' or 'player'.
export async function roleIn(db, session, userId) {
  if (session.hostId === userId) {
    return 'host';
  }
  const clubHost =
    session.clubId &&
    (await db
      .selectFrom('clubMembers')
      .select('userId')
      .where('clubId', '=', session.clubId)
      .where('userId', '=', userId)
      .where('role', '=', 'host')
      .executeTakeFirst());
  if (clubHost) {
    return 'host';
  }
  const deputy = await db
    .selectFrom('deputies')
    .select('userId')
    .where('sessionId', '=', session.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return deputy ? 'deputy' : 'player';
}
