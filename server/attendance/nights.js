import {addDays} from '../../rules/sessions/calendar.js';

// Later dates would reach a five-digit year, which sorts first.
const LAST_DATE = '9999-12-29';

export const byName = (a, b) => (a.name ?? '').localeCompare(b.name ?? '');

// The nights at which someone checked in, newest first. `owner` holds the
// columns that choose the sessions: {clubId} or {clubId: null, hostId}.
export async function nightsBetween(db, owner, {from, to}) {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('attendance', 'attendance.sessionId', 'sessions.id')
    .leftJoin('users', 'users.id', 'attendance.userId')
    .select(({fn}) => [
      'attendance.sessionId',
      'sessions.sport',
      'sessions.startsAt',
      'sessions.localDate',
      'attendance.id',
      'attendance.userId',
      fn.coalesce('users.displayName', 'attendance.name').as('name'),
    ])
    .where(sql => sql.and(owner))
    // The index is on startsAt, which is within a day of the local date.
    .where('sessions.startsAt', '>=', addDays(from, -1))
    .where(
      'sessions.startsAt',
      '<',
      addDays(to < LAST_DATE ? to : LAST_DATE, 2),
    )
    .where(sql => sql.between('sessions.localDate', from, to))
    .where('attendance.checkedInAt', 'is not', null)
    .orderBy('sessions.startsAt', 'desc')
    .execute();

  const nights = new Map();
  for (const {
    sessionId,
    sport,
    startsAt,
    localDate,
    id,
    userId,
    name,
  } of rows) {
    if (!nights.has(sessionId)) {
      nights.set(sessionId, {
        sessionId,
        sport,
        startsAt,
        localDate,
        attendees: [],
      });
    }
    nights.get(sessionId).attendees.push({id, userId, name});
  }
  nights.forEach(night => night.attendees.sort(byName));
  return [...nights.values()];
}
