import {sql} from 'kysely';
import {
  DAY_MS,
  HOUR_MS,
  toIso,
  utcDateOf,
  weekdayOf,
} from '../../rules/sessions/calendar.js';
import {DAYS_AHEAD, MAX_SESSION_HOURS} from '../../rules/sessions/limits.js';
import {LEVELS} from '../../rules/vocabulary.js';
import {reachFrom, reachOf, withinKm} from './area.js';

// A search is {origin, km, day, sport, level, venueId, now}.

// When a listed session may start, in ms. The extra hour is the one that autumn repeats.
export const listedSpan = now => ({
  from: now - (MAX_SESSION_HOURS + 1) * HOUR_MS,
  to: now + DAYS_AHEAD * DAY_MS,
});

// Every date that a clock somewhere (UTC−12 to UTC+14) shows during a span.
export function datesDuring({from, to}, weekdays) {
  const dates = [];
  const first = Date.parse(utcDateOf(from - 12 * HOUR_MS));
  for (let day = first; day <= to + 14 * HOUR_MS; day += DAY_MS) {
    dates.push(utcDateOf(day));
  }
  return dates.filter(date => weekdays?.includes(weekdayOf(date)) ?? true);
}

function fits(eb, table, {sport, level, venueId, now}) {
  const rank = LEVELS.indexOf(level);
  return eb.and(
    [
      sport && eb(`${table}.sport`, '=', sport),
      eb(`${table}.endsAt`, '>', toIso(now)),
      eb(`${table}.state`, '<>', 'ended'),
      level && eb(`${table}.levelMin`, 'in', LEVELS.slice(0, rank + 1)),
      level && eb(`${table}.levelMax`, 'in', LEVELS.slice(rank)),
      venueId && eb(`${table}.venueId`, '=', venueId),
    ].filter(Boolean),
  );
}

// Every night that passes the filters, in one span of time and out to `km`.
export function matchingNights(db, search, slice = {}) {
  const {from, to, km} = {...listedSpan(search.now), km: search.km, ...slice};
  const inSpan = sql`"startsAt" >= ${toIso(from)} and "startsAt" < ${toIso(to)}`;
  const nights = db
    .selectFrom('sessions')
    .where('sessions.localDate', 'in', datesDuring({from, to}, search.day))
    .where(eb => fits(eb, 'sessions', search));
  // "is true" hides the span from the planner, which would read the whole world by time.
  return search.origin
    ? nights
        .where(sql`(${inSpan}) is true`)
        .where(withinKm(search.origin, km, 'sessions'))
    : nights.where(inSpan);
}

// A series shows once: as its first night that passes the filters.
export const isFirstOfSeries = search => eb => {
  const {origin, km, day, now} = search;
  const span = listedSpan(now);
  const earlier = eb
    .selectFrom('sessions as earlier')
    .select('earlier.id')
    .whereRef('earlier.seriesId', '=', 'sessions.seriesId')
    .where('earlier.startsAt', '>=', toIso(span.from))
    .where(inner =>
      inner(
        inner.refTuple('earlier.startsAt', 'earlier.id'),
        '<',
        inner.refTuple('sessions.startsAt', 'sessions.id'),
      ),
    )
    .where(inner => fits(inner, 'earlier', search))
    .$if(Boolean(day), query =>
      query.where('earlier.localDate', 'in', datesDuring(span, day)),
    )
    .$if(Boolean(origin), query =>
      query.where(reachFrom(origin, 'earlier'), '<=', reachOf(km)),
    );
  return eb.or([
    eb('sessions.seriesId', 'is', null),
    eb.not(eb.exists(earlier)),
  ]);
};
