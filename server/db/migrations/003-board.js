import {addIndex, belongsTo, required, startingAt} from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('attendance')
    .addColumn('sessionId', 'text', belongsTo('sessions.id'))
    .addColumn('id', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('name', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('checkedInAt', 'text')
    .addPrimaryKeyConstraint('attendance_key', ['sessionId', 'id'])
    .execute();
  await addIndex(db, 'attendance', ['userId']);

  // One row for each registered player and session: the games that count.
  await db.schema
    .createTable('results')
    .addColumn('userId', 'text', required)
    .addColumn('sport', 'text', required)
    .addColumn('sessionId', 'text', belongsTo('sessions.id'))
    .addColumn('wins', 'integer', startingAt(0))
    .addColumn('losses', 'integer', startingAt(0))
    .addColumn('ratingChange', 'double precision', startingAt(0))
    .addPrimaryKeyConstraint('results_key', ['userId', 'sport', 'sessionId'])
    .execute();
}
