import {sql} from 'kysely';
import {sessionStatus} from '../../rules/sessions/status.js';
import {shownDistance} from '../discovery/area.js';
import {inOrderOf} from '../discovery/viewer.js';
import {JOINED_VENUE, venueIn} from '../venues/venues.js';
import {localOf, todayIn} from './localTime.js';
import {roleOf} from './roleIn.js';

const NAMES_SHOWN = 4;

export const TIME_COLUMNS = [
  'sessions.startsAt',
  'sessions.endsAt',
  'sessions.localDate',
  'sessions.localStart',
  'sessions.localEnd',
  'sessions.state',
];

const COLUMNS =
  `id seriesId clubId hostId venueId sport format levelMin levelMax
  courtCount capacity attendeeCount accepting`
    .split(/\s+/)
    .map(name => `sessions.${name}`);

const coming = sql`(select json_group_array(name) from (
  select name from attendance
  where "sessionId" = sessions.id and state <> 'left'
  order by "addedAtRev" limit ${sql.lit(NAMES_SHOWN)}
) as names)`;

const myState = userId => sql`(
  select state from attendance where "sessionId" = sessions.id and id = ${userId}
)`;

const following = userId => sql`exists (
  select 1 from follows where "targetType" = 'session' and "userId" = ${userId}
  and "targetId" = coalesce(sessions."seriesId", sessions.id)
)`;

const shutOut = userId => sql`(clubs.accepting = 0 and not exists (
  select 1 from "clubMembers" where "clubId" = clubs.id and "userId" = ${userId}
))`;

export function timeOf(row, timeZone, now) {
  const isToday = row.localDate === todayIn(timeZone, now);
  return {
    startsAt: row.startsAt,
    endsAt: row.endsAt,
    local: {...localOf(row), isToday},
    status: sessionStatus(row, now),
  };
}

function cardOf(row, {origin, now}) {
  const placesLeft = Math.max(0, row.capacity - row.attendeeCount);
  return {
    id: row.id,
    seriesId: row.seriesId,
    clubId: row.clubId,
    clubName: row.clubName,
    hostId: row.hostId,
    venueId: row.venueId,
    venue: venueIn(row),
    sport: row.sport,
    format: row.format,
    levelMin: row.levelMin,
    levelMax: row.levelMax,
    courtCount: row.courtCount,
    ...timeOf(row, row.timeZone, now),
    capacity: row.capacity,
    attendeeCount: row.attendeeCount,
    placesLeft,
    full: placesLeft === 0,
    accepting: Boolean(row.accepting),
    closed: !row.accepting || Boolean(row.shutOut),
    following: Boolean(row.following),
    myState: row.myState,
    myRole: row.myRole,
    coming: JSON.parse(row.coming),
    distanceKm: shownDistance(origin, row),
  };
}

// The cards of these sessions, in the same order. docs/api-sessions.md gives the shape.
export async function sessionCards(db, ids, viewer) {
  if (ids.length === 0) {
    return [];
  }
  const {userId} = viewer;
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .leftJoin('clubs', 'clubs.id', 'sessions.clubId')
    .select([...COLUMNS, ...TIME_COLUMNS, ...JOINED_VENUE])
    .select([
      'clubs.name as clubName',
      coming.as('coming'),
      myState(userId).as('myState'),
      roleOf(userId).as('myRole'),
      following(userId).as('following'),
      shutOut(userId).as('shutOut'),
    ])
    .where('sessions.id', 'in', ids)
    .execute();
  return inOrderOf(ids, rows).map(row => cardOf(row, viewer));
}
