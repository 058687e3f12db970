// A process of its own, as Jest cannot load the server: serves the demo's
// samples, and tells its parent where and as whom to look.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {readConfig} from '../../server/config.js';
import {seedDemo} from '../../server/demo/index.js';
import {createTestApi, signInByCode} from '../api.js';

const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'pegboard-samples-'));
const config = readConfig({DATA_DIR: folder}, 'demo');
await seedDemo(config);
const api = await createTestApi({dataDir: config.dataDir});

// Attendance has content only with Pro.
await api.context.db
  .updateTable('users')
  .set({plan: 'pro', proUntil: '2999-01-01T00:00:00.000Z'})
  .execute();

async function signIn(email) {
  const caller = await signInByCode(api, email);
  return {token: caller.token, user: (await caller.get('/me')).body};
}

const accounts = {newcomer: await signIn('newcomer@example.test')};
for (const {role, email} of config.demoAccounts) {
  accounts[role] = await signIn(email);
}
const tonight = await api.context.db
  .selectFrom('sessions')
  .select(['id as sessionId', 'clubId'])
  .where('state', '=', 'live')
  .executeTakeFirstOrThrow();

process.once('disconnect', async () => {
  await api.close();
  await fs.rm(folder, {recursive: true});
});
process.send({url: await api.listen(), accounts, ...tonight});
