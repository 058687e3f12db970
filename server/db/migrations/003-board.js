import {addIndex, belongsTo, required, startingAt} from '../columns.js';

const tableOfSession = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('sessionId', 'text', belongsTo('sessions.id'));

export async function up(db) {
  // `data` is the board less its players and games, which have rows of their own.
  await tableOfSession(db, 'boards')
    .addColumn('dueAt', 'text')
    .addColumn('replacedDeviceId', 'text')
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('boards_key', ['sessionId'])
    .execute();
  await addIndex(db, 'boards', ['dueAt']);

  // `ownChoice` is set once the player has joined or checked in by themselves.
  await tableOfSession(db, 'attendance')
    .addColumn('id', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('checkedInAt', 'text')
    .addColumn('ownChoice', 'integer', startingAt(0))
    .addColumn('addedAtRev', 'integer', startingAt(0))
    .addColumn('data', 'text')
    .addPrimaryKeyConstraint('attendance_key', ['sessionId', 'id'])
    .execute();
  await addIndex(db, 'attendance', ['userId']);

  await tableOfSession(db, 'games')
    .addColumn('id', 'text', required)
    .addColumn('addedAtRev', 'integer', required)
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('games_key', ['sessionId', 'id'])
    .execute();

  // An accepted op has `data` and `rev`; a rejected one has only its `refusal`.
  await tableOfSession(db, 'ops')
    .addColumn('opId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('data', 'text')
    .addColumn('rev', 'integer')
    .addColumn('refusal', 'text')
    .addPrimaryKeyConstraint('ops_key', ['sessionId', 'opId'])
    .execute();

  // One row for each registered player and session: the games that count.
  await tableOfSession(db, 'results')
    .addColumn('userId', 'text', required)
    .addColumn('sport', 'text', required)
    .addColumn('wins', 'integer', startingAt(0))
    .addColumn('losses', 'integer', startingAt(0))
    .addColumn('ratingChange', 'double precision', startingAt(0))
    .addPrimaryKeyConstraint('results_key', ['userId', 'sport', 'sessionId'])
    .execute();

  await db.schema
    .createTable('startingRatings')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('sport', 'text', required)
    .addColumn('rating', 'double precision', required)
    .addPrimaryKeyConstraint('startingRatings_key', ['userId', 'sport'])
    .execute();

  // `toId` is a host or a club, one of whose sessions the user joined by choice.
  await db.schema
    .createTable('consents')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('toId', 'text', required)
    .addPrimaryKeyConstraint('consents_key', ['userId', 'toId'])
    .execute();

  await tableOfSession(db, 'codeLocks')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('data', 'text', required)
    .addPrimaryKeyConstraint('codeLocks_key', ['userId', 'sessionId'])
    .execute();
}
