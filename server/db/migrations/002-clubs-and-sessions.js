import {
  addIndex,
  belongsTo,
  key,
  pointsTo,
  required,
  startingAt,
} from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('venues')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('postcode', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addColumn('timeZone', 'text', required)
    .execute();

  await db.schema
    .createTable('clubs')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('sports', 'text', required)
    .addColumn('ownerId', 'text', pointsTo('users.id'))
    .addColumn('venueId', 'text', pointsTo('venues.id'))
    .addColumn('accepting', 'integer', startingAt(1))
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'clubs', ['ownerId']);

  await db.schema
    .createTable('clubMembers')
    .addColumn('clubId', 'text', belongsTo('clubs.id'))
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('role', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('tier', 'integer')
    .addColumn('joinedAt', 'text', required)
    .addPrimaryKeyConstraint('clubMembers_key', ['clubId', 'userId'])
    .execute();
  await addIndex(db, 'clubMembers', ['userId']);

  // `template` is JSON: see server/series/nights.js. `nextDate` is the first night not yet made.
  await db.schema
    .createTable('series')
    .addColumn('id', 'text', key)
    .addColumn('clubId', 'text', column => column.references('clubs.id'))
    .addColumn('hostId', 'text', pointsTo('users.id'))
    .addColumn('venueId', 'text', pointsTo('venues.id'))
    .addColumn('template', 'text', required)
    .addColumn('nextDate', 'text', required)
    .execute();
  await addIndex(db, 'series', ['nextDate']);
  await addIndex(db, 'series', ['clubId']);
  await addIndex(db, 'series', ['hostId']);

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('clubId', 'text', column => column.references('clubs.id'))
    .addColumn('seriesId', 'text')
    // The date that the series gave this night, which stays when the night is moved.
    .addColumn('seriesDate', 'text')
    .addColumn('hostId', 'text', pointsTo('users.id'))
    .addColumn('sport', 'text', required)
    .addColumn('venueId', 'text', pointsTo('venues.id'))
    .addColumn('startsAt', 'text', required)
    .addColumn('endsAt', 'text', required)
    .addColumn('localDate', 'text', required)
    .addColumn('localStart', 'text')
    .addColumn('localEnd', 'text')
    .addColumn('courtCount', 'integer', required)
    .addColumn('format', 'text', required)
    .addColumn('levelMin', 'text', required)
    .addColumn('levelMax', 'text', required)
    .addColumn('pickMode', 'text', required)
    .addColumn('scoreMode', 'text', required)
    .addColumn('winnersFirst', 'integer', startingAt(0))
    .addColumn('capacity', 'integer', required)
    .addColumn('attendeeCount', 'integer', startingAt(0))
    .addColumn('accepting', 'integer', startingAt(1))
    .addColumn('checkInCode', 'text', required)
    .addColumn('boardDeviceId', 'text')
    .addColumn('state', 'text', startingAt('scheduled'))
    .execute();
  await addIndex(db, 'sessions', ['clubId', 'startsAt']);
  await addIndex(db, 'sessions', ['hostId', 'startsAt']);
  await addIndex(db, 'sessions', ['seriesId', 'startsAt', 'id']);

  await db.schema
    .createTable('deputies')
    .addColumn('sessionId', 'text', belongsTo('sessions.id'))
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addPrimaryKeyConstraint('deputies_key', ['sessionId', 'userId'])
    .execute();
  await addIndex(db, 'deputies', ['userId']);

  await db.schema
    .createTable('follows')
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addPrimaryKeyConstraint('follows_key', [
      'targetType',
      'targetId',
      'userId',
    ])
    .execute();
  await addIndex(db, 'follows', ['userId']);
}
