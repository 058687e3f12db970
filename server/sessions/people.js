import {sql} from 'kysely';
import {isHiddenFrom} from '../users/findUser.js';

// For a query on `attendance`.
export const holdsPlace = sql`attendance.state <> 'left'`;

// For a query that joins `users`: select these, then read the row with `personIn`.
export const personColumns = viewerId => [
  'users.id as userId',
  'users.photoUrl',
  isHiddenFrom(viewerId).as('hidden'),
];

// A hidden person keeps their name on the list, with no photo and no link to their profile.
export const personIn = ({hidden, userId, photoUrl, name, ...rest}) => ({
  ...rest,
  userId: hidden ? null : userId,
  name: name ?? '',
  photoUrl: hidden ? null : photoUrl,
});

export const peopleFor = (db, viewerId) =>
  db
    .selectFrom('users')
    .select([...personColumns(viewerId), 'displayName as name'])
    .orderBy('displayName');
