const PAGE_SIZE = 20;

const after = cursor => sql =>
  sql(
    sql.refTuple('sessions.startsAt', 'sessions.id'),
    '<',
    sql.tuple(...cursor.split('_')),
  );

// Reads only this player's rows of `results`, one for each night played.
export async function statsOf(db, userId, {sport, cursor}) {
  const played = db
    .selectFrom('results')
    .where('results.userId', '=', userId)
    .where(sql => sql('results.wins', '+', sql.ref('results.losses')), '>', 0)
    .$if(Boolean(sport), query => query.where('results.sport', '=', sport));

  const {wins, losses} = await played
    .select(({fn}) => [
      fn.sum('wins').as('wins'),
      fn.sum('losses').as('losses'),
    ])
    .executeTakeFirst();

  const rows = await played
    .innerJoin('sessions', 'sessions.id', 'results.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .leftJoin('clubs', 'clubs.id', 'sessions.clubId')
    .select(({fn}) => [
      'results.sessionId',
      'results.sport',
      'sessions.startsAt',
      'sessions.localDate',
      fn.coalesce('clubs.name', 'venues.name').as('name'),
      'results.wins',
      'results.losses',
    ])
    .$if(Boolean(cursor), query => query.where(after(cursor)))
    .orderBy('sessions.startsAt', 'desc')
    .orderBy('sessions.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const sessions = rows.slice(0, PAGE_SIZE);
  const last = sessions.at(-1);
  return {
    wins: wins ?? 0,
    losses: losses ?? 0,
    sessions,
    ...(rows.length > PAGE_SIZE && {
      next: `${last.startsAt}_${last.sessionId}`,
    }),
  };
}
