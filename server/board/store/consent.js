// Nobody may put a stranger on a board, where a result would move their rating.
// The condition holds for a `users` row whom this session's organisers may add:
// someone who came to the club or to the host's sessions by their own choice.
export const mayBeAdded = session => eb =>
  eb.or([
    eb('users.id', '=', session.hostId),
    eb.exists(
      eb
        .selectFrom('clubMembers as member')
        .select('member.userId')
        .where('member.clubId', '=', session.clubId)
        .whereRef('member.userId', '=', 'users.id')
        .where('member.source', '=', 'auto'),
    ),
    eb.exists(
      eb
        .selectFrom('attendance as own')
        .innerJoin('sessions as past', 'past.id', 'own.sessionId')
        .select('own.id')
        .whereRef('own.userId', '=', 'users.id')
        .where('own.ownChoice', '=', 1)
        .where(({or, eb: is}) =>
          or([
            is('past.hostId', '=', session.hostId),
            is('past.clubId', '=', session.clubId),
          ]),
        ),
    ),
  ]);

export async function hasConsented(db, session, userId) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where(mayBeAdded(session))
    .executeTakeFirst();
  return Boolean(user);
}
