import {sql} from 'kysely';
import {MAX_RADIUS_KM} from '../../rules/sessions/limits.js';
import {kmOf, reachFrom} from './area.js';
import {CURSORS, pageOf, readCursor} from './cursor.js';
import {isFirstOfSeries, listedSpan, matchingNights} from './matching.js';
import {walkForwards, walkOutwards} from './walk.js';

function nearest(db, search, wanted, after) {
  const reach = reachFrom(search.origin, 'sessions');
  const walk = {km: search.km, wanted, fromReach: after?.reach};
  return walkOutwards(walk, ring =>
    matchingNights(db, search, {km: ring.km})
      .select(['id', 'startsAt', reach.as('reach')])
      .where(reach, '>', ring.beyond)
      .$if(Boolean(after), query =>
        query.where(
          sql`(${reach}, "startsAt", id) > (${after.reach}, ${after.startsAt}, ${after.id})`,
        ),
      )
      .where(isFirstOfSeries(search))
      .orderBy('reach')
      .orderBy('startsAt')
      .orderBy('id')
      .limit(ring.wanted)
      .execute(),
  );
}

function soonest(db, search, wanted, after) {
  const listed = listedSpan(search.now);
  const from = Math.max(listed.from, after ? Date.parse(after.startsAt) : 0);
  const walk = {from, now: search.now, until: listed.to, wanted};
  return walkForwards(walk, span =>
    matchingNights(db, search, span)
      .select(['id', 'startsAt'])
      .$if(Boolean(after), query =>
        query.where(sql`("startsAt", id) > (${after.startsAt}, ${after.id})`),
      )
      .where(isFirstOfSeries(search))
      .orderBy('startsAt')
      .orderBy('id')
      .limit(span.wanted)
      .execute(),
  );
}

// One page of a search: {ids, next?}.
export async function searchSessions(db, {limit, cursor, ...search}) {
  const sort = search.origin ? search.sort : 'soonest';
  const after = readCursor(CURSORS[sort], cursor);
  const rows = await {nearest, soonest}[sort](db, search, limit + 1, after);
  return pageOf(CURSORS[sort], rows, limit);
}

// The smallest whole radius with a result, or null.
export async function radiusWithResult(db, search) {
  if (!search.origin || search.km >= MAX_RADIUS_KM) {
    return null;
  }
  const reach = reachFrom(search.origin, 'sessions');
  const [first] = await walkOutwards({km: MAX_RADIUS_KM, wanted: 1}, ({km}) =>
    matchingNights(db, search, {km})
      .select(reach.as('reach'))
      .orderBy('reach')
      .limit(1)
      .execute(),
  );
  return first ? Math.min(MAX_RADIUS_KM, Math.ceil(kmOf(first.reach))) : null;
}
