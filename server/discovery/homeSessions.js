import {sql} from 'kysely';
import {sessionStatus} from '../../rules/sessions/status.js';
import {DAY_MS, toIso} from '../../rules/time.js';
import {todayIn} from '../sessions/localTime.js';
import {reachFrom, withinKm} from './area.js';
import {datesDuring, listedSpan} from './matching.js';
import {walkOutwards} from './walk.js';

const NEARBY_TODAY = 20;
const MAX_OF_EACH_KIND = 200;

// Sessions that the user hosts, helps to run or has joined, from today on.
export async function mySessionIds(db, {userId, now}) {
  const sessions = db
    .selectFrom('sessions')
    .select('sessions.id')
    .where('startsAt', '>=', toIso(now - 2 * DAY_MS))
    .orderBy('startsAt')
    .limit(sql.lit(MAX_OF_EACH_KIND));
  const mine = (table, column) =>
    db.selectFrom(table).select(column).where('userId', '=', userId);
  const joined = mine('attendance', 'sessionId').where('state', '<>', 'left');
  const hosted = mine('clubMembers', 'clubId').where('role', '=', 'host');
  const kinds = await Promise.all([
    sessions.where('id', 'in', joined).execute(),
    sessions.where('id', 'in', mine('deputies', 'sessionId')).execute(),
    sessions.where('clubId', 'in', hosted).execute(),
    sessions.where('hostId', '=', userId).execute(),
  ]);
  return kinds.flat().map(session => session.id);
}

// The nearest sessions of the venue's today, and those still running from last night.
export async function nearbyTodayIds(db, {origin, now}, km) {
  const reach = reachFrom(origin, 'sessions');
  const dates = datesDuring({from: listedSpan(now).from, to: now});
  const isOnToday = row =>
    row.localDate === todayIn(row.timeZone, now) ||
    sessionStatus(row, now) === 'live';
  const rows = await walkOutwards({km, wanted: NEARBY_TODAY}, async ring => {
    const found = await db
      .selectFrom('sessions')
      .innerJoin('venues', 'venues.id', 'sessions.venueId')
      .select(['sessions.id', 'localDate', 'startsAt', 'endsAt', 'state'])
      .select('timeZone')
      .where('localDate', 'in', dates)
      .where('endsAt', '>', toIso(listedSpan(now).from))
      .where(withinKm(origin, ring.km, 'sessions'))
      .where(reach, '>', ring.beyond)
      .orderBy(reach)
      .execute();
    return found.filter(isOnToday);
  });
  return rows.map(row => row.id);
}
