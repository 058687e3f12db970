import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {createApp} from '../server/app.js';
import {issueToken} from '../server/auth/tokens.js';
import {readConfig} from '../server/config.js';
import {newId} from '../server/ids.js';

// A signed-in caller. Each call answers {status, body}.
export function callerFor(app, {token, ...user} = {}) {
  const call = method => async (url, payload, headers) => {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: {...(token && {authorization: `Bearer ${token}`}), ...headers},
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.rawPayload,
    };
  };
  const [get, post, put, patch, remove] = [
    'GET',
    'POST',
    'PUT',
    'PATCH',
    'DELETE',
  ].map(call);
  return {...user, token, get, post, put, patch, delete: remove};
}

export async function signUp(app, displayName, fields = {}) {
  const {db, clock} = app.context;
  const id = newId();
  const user = {
    id,
    displayName,
    email: `${id}@example.test`,
    createdAt: new Date(clock.now()).toISOString(),
    ...fields,
  };
  await db.insertInto('users').values(user).execute();
  return callerFor(app, {
    ...user,
    token: await issueToken(app.context, user.id),
  });
}

// The real handlers on an in-memory database. Pass `dataDir` for one on disk.
export async function createTestApi({clock, env, dataDir, ...overrides} = {}) {
  const folder =
    dataDir ?? (await fs.mkdtemp(path.join(os.tmpdir(), 'pegboard-')));
  const config = {
    ...readConfig({DATA_DIR: folder, ...env}, 'test'),
    ...(!dataDir && {databaseFile: ':memory:'}),
    ...overrides,
  };
  const app = await createApp(config, {clock});
  return {
    app,
    context: app.context,
    signedOut: callerFor(app),
    signUp: (displayName, fields) => signUp(app, displayName, fields),
    listen: (port = 0) => app.listen({host: '127.0.0.1', port}),
    async close() {
      await app.close();
      if (!dataDir) {
        await fs.rm(folder, {recursive: true});
      }
    },
  };
}
