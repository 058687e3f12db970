import {HOUR_MS} from '../../rules/time.js';
import {issueToken} from '../../server/auth/tokens.js';

const iso = ms => new Date(ms).toISOString();

export const CODE = '4821';

export const insert = (db, table, row) =>
  db.insertInto(table).values(row).execute();

// {id, name, token}. The id is readable, and the same in every run.
export async function addUser(context, name, fields) {
  const id = `user-${name.toLowerCase().replace(/\W/g, '')}`.padEnd(16, '0');
  await insert(context.db, 'users', {
    id,
    displayName: name,
    email: `${id}@example.test`,
    createdAt: iso(context.clock.now()),
    ...fields,
  });
  return {id, name, token: await issueToken(context, id)};
}

// A club with this host, at a venue with the same id.
export async function addClub({db, clock}, host, id = 'club-0001') {
  const now = iso(clock.now());
  await insert(db, 'venues', {
    id,
    name: 'Meadow Hall',
    lat: 55.95,
    lon: -3.19,
    timeZone: 'Europe/London',
  });
  await insert(db, 'clubs', {
    id,
    name: 'Meadow Badminton',
    sports: '["badminton"]',
    ownerId: host.id,
    venueId: id,
    createdAt: now,
  });
  await insert(db, 'clubMembers', {
    clubId: id,
    userId: host.id,
    role: 'host',
    source: 'manual',
    joinedAt: now,
  });
  return {id, hostId: host.id};
}

// A three-hour night that starts now, unless `startsAt` (ms) says otherwise.
export async function addSession({db, clock}, club, options = {}) {
  const {id = 'session-00000001', startsAt = clock.now(), ...fields} = options;
  await insert(db, 'sessions', {
    id,
    clubId: club.id,
    hostId: club.hostId,
    venueId: club.id,
    sport: 'badminton',
    startsAt: iso(startsAt),
    endsAt: iso(startsAt + 3 * HOUR_MS),
    localDate: iso(startsAt).slice(0, 10),
    courtCount: 2,
    format: 'doubles',
    levelMin: 'beginner',
    levelMax: 'advanced',
    pickMode: 'manual',
    scoreMode: 'full',
    capacity: 200,
    checkInCode: CODE,
    ...fields,
  });
  return id;
}
