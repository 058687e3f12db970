import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {createTestApi} from '../api.js';
import {startPegboard} from '../pegboard.js';
import {tempFolder} from '../tempFolder.js';
import {finishedIn, guest, playOn} from './night.js';
import {addClub, addSession} from './rows.js';
import {asDevice, realClient, until} from './sockets.js';

const KILLS = 6;
const GAMES_A_ROUND = 60;

function readDatabase(file) {
  const sqlite = new Database(file, {readonly: true});
  const column = query => sqlite.prepare(query).pluck().all();
  const stored = {
    ops: column('SELECT count(*) FROM ops')[0],
    games: column('SELECT data FROM games ORDER BY addedAtRev').map(JSON.parse),
  };
  sqlite.close();
  return stored;
}

test('a server killed again and again during a backlog loses no acked op and doubles none', async t => {
  const dataDir = tempFolder();
  const api = await createTestApi({dataDir});
  const {databaseFile} = api.context.config;
  const user = await api.signUp('Host');
  const sessionId = await addSession(
    api.context,
    await addClub(api.context, user),
  );
  await api.close();

  let server = await startPegboard(t, {DATA_DIR: dataDir});
  const {origin, port} = new URL(server.url);
  const socket = {reconnectionDelay: 20, reconnectionDelayMax: 100};
  const client = realClient(origin, {user, sessionId, socket});
  t.after(client.close);
  await until(client, status => status.connection === 'online');
  await client.takeOver();
  const tablet = asDevice(client);
  for (let number = 0; number < 9; number++) {
    tablet.send('addGuest', guest(number));
  }
  let made = 10;

  for (let kill = 0; kill < KILLS; kill++) {
    for (let count = 0; count < GAMES_A_ROUND; count++) {
      playOn(tablet);
      made += 2;
    }
    const target = client.getStatus().pending - 5 - 7 * kill;
    await until(client, status => status.pending <= target);
    server.child.kill('SIGKILL');
    await once(server.child, 'exit');
    await until(client, status => status.connection === 'offline');
    const acked = made - client.getStatus().pending;
    assert.ok(readDatabase(databaseFile).ops >= acked);
    server = await startPegboard(t, {DATA_DIR: dataDir, PORT: port});
  }

  const played = client.getBoard().games.map(game => game.id);
  await until(
    client,
    status => status.connection === 'online' && status.pending === 0,
  );
  const stored = readDatabase(databaseFile);
  assert.equal(stored.ops, made);
  assert.deepEqual(
    finishedIn(stored).map(game => game.id),
    played,
  );
  assert.equal(played.length, KILLS * GAMES_A_ROUND);

  server.child.kill('SIGTERM');
  assert.deepEqual(await once(server.child, 'exit'), [0, null]);
});
