import Database from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import {LRUCache} from 'lru-cache';
import {migrate} from './migrate.js';

// Kysely prepares every query afresh, which costs more than running ours.
function withStatementCache(sqlite) {
  const statements = new LRUCache({
    max: 500,
    // A transaction that reads first would fail at once, not wait, if a command
    // such as `pegboard postcodes` wrote in the meantime.
    memoMethod: sql =>
      sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql),
  });
  return {prepare: sql => statements.memo(sql), close: () => sqlite.close()};
}

// There is one connection: inside a transaction, a query on the outer `db` waits for ever.
export async function openDatabase(file) {
  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  // An ack promises that the op survives a power cut.
  sqlite.pragma('synchronous = FULL');
  // A checkpoint holds up every board, and a later one copies a busy page only once.
  sqlite.pragma('wal_autocheckpoint = 4000');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const db = new Kysely({
    dialect: new SqliteDialect({database: withStatementCache(sqlite)}),
  });
  await migrate(db);
  return {db, sqlite};
}
