import {prepared} from './prepared.js';

const organisersOf = ({hostId, clubId}) => [hostId, clubId].filter(Boolean);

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
        .selectFrom('consents')
        .select('toId')
        .whereRef('consents.userId', '=', 'users.id')
        .where('toId', 'in', organisersOf(session)),
    ),
  ]);

const readConsenting = prepared(['hostId', 'clubId', 'userId'], (db, slots) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', slots.userId)
    .where(mayBeAdded(slots)),
);

export const hasConsented = (storage, {hostId, clubId}, userId) =>
  readConsenting(storage, {hostId, clubId, userId}).length > 0;

const writeConsent = prepared(['userId', 'toId'], (db, slots) =>
  db
    .insertInto('consents')
    .values(slots)
    .onConflict(conflict => conflict.doNothing()),
);

// It outlasts the user's place in that session, because an offline board may
// have checked them in since.
export const saveConsent = (storage, session, userId) =>
  organisersOf(session).forEach(toId => writeConsent(storage, {userId, toId}));
