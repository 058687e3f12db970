import {placesTaken} from '../../../rules/index.js';
import {Refusal} from '../../../rules/refusals/index.js';

export async function loadSession(db, sessionId) {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .selectAll('sessions')
    .select(['venues.lat', 'venues.lon'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!session) {
    throw new Refusal('session_not_found');
  }
  return session;
}

// What a board takes from its session's row.
export const contextOf = session => ({
  sport: session.sport,
  format: session.format,
  pickMode: session.pickMode,
  scoreMode: session.scoreMode,
  winnersFirst: Boolean(session.winnersFirst),
  courtCount: session.courtCount,
  startsAt: session.startsAt,
  endsAt: session.endsAt,
  venue: {lat: session.lat, lon: session.lon},
  capacity: session.capacity,
  accepting: Boolean(session.accepting),
  checkInCode: session.checkInCode,
});

// What the session's row takes from its board.
const columnsOf = board => ({
  state: board.state,
  boardDeviceId: board.boardDeviceId,
  format: board.format,
  pickMode: board.pickMode,
  scoreMode: board.scoreMode,
  winnersFirst: Number(board.winnersFirst),
  courtCount: board.courts.length,
});

export async function saveSession(trx, before, after, changedPlayers) {
  const old = columnsOf(before);
  const changed = Object.entries(columnsOf(after)).filter(
    ([column, value]) => value !== old[column],
  );
  if (changedPlayers.some(([was, player]) => was?.state !== player?.state)) {
    changed.push(['attendeeCount', placesTaken(after)]);
  }
  if (changed.length > 0) {
    await trx
      .updateTable('sessions')
      .set(Object.fromEntries(changed))
      .where('id', '=', after.sessionId)
      .execute();
  }
}
