import {addIndex, required} from '../columns.js';

// With these in an index, a search reads no table row that it does not return.
const FILTERED = [
  'sport',
  'levelMin',
  'levelMax',
  'endsAt',
  'state',
  'seriesId',
  'venueId',
];

function addColumn(db, table, name, type) {
  return db.schema.alterTable(table).addColumn(name, type).execute();
}

function indexSessions(db, name, columns) {
  return db.schema
    .createIndex(name)
    .on('sessions')
    .columns([...columns, ...FILTERED])
    .execute();
}

// `band` is a strip of latitude: see server/discovery/area.js.
export async function up(db) {
  await addColumn(db, 'venues', 'band', 'integer');
  await addColumn(db, 'venues', 'postcodeKey', 'text');
  await addIndex(db, 'venues', ['band', 'lon', 'lat', 'id']);
  await addIndex(db, 'venues', ['postcodeKey']);
  await addIndex(db, 'clubs', ['venueId']);
  // A card names the first to join.
  await addIndex(db, 'attendance', ['sessionId', 'addedAtRev']);

  // Copied from the venue, which never moves.
  await addColumn(db, 'sessions', 'band', 'integer');
  await addColumn(db, 'sessions', 'lat', 'double precision');
  await addColumn(db, 'sessions', 'lon', 'double precision');
  await indexSessions(db, 'sessions_by_place', [
    'localDate',
    'band',
    'lon',
    'lat',
    'startsAt',
    'id',
  ]);
  await indexSessions(db, 'sessions_by_time', ['localDate', 'startsAt', 'id']);

  await db.schema
    .createTable('postcodes')
    .addColumn('postcodeKey', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('townKey', 'text', required)
    .addColumn('town', 'text', required)
    .addColumn('region', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lon', 'double precision', required)
    .addPrimaryKeyConstraint('postcodes_key', [
      'postcodeKey',
      'country',
      'townKey',
    ])
    .execute();
  await addIndex(db, 'postcodes', ['townKey']);
}
