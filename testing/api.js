import assert from 'node:assert/strict';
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
// `env` holds settings as an operator gives them; `logStream` takes the log.
export async function createTestApi(options = {}) {
  const {clock, env, dataDir, logStream, ...overrides} = options;
  const folder =
    dataDir ?? (await fs.mkdtemp(path.join(os.tmpdir(), 'pegboard-')));
  const config = {
    ...readConfig({DATA_DIR: folder, ...env}, 'test'),
    ...(!dataDir && {databaseFile: ':memory:'}),
    ...overrides,
  };
  const printed = [];
  const print = line => printed.push(line);
  const app = await createApp(config, {clock, logStream, print});
  return {
    app,
    context: app.context,
    printed,
    lastCode: email =>
      printed.findLast(line => line.includes(` ${email}: `))?.slice(-6),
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

// One that closes when the test `t` ends.
export async function apiFor(t, options) {
  const api = await createTestApi(options);
  t.after(() => api.close());
  return api;
}

// The whole sign-in by e-mailed code.
export async function signInByCode(api, email) {
  await api.signedOut.post('/auth/otp/request', {email});
  const code = api.lastCode(email);
  const {body} = await api.signedOut.post('/auth/otp/verify', {email, code});
  return callerFor(api.app, {...body.user, token: body.token});
}

// [status, refusal code], for one short assertion.
export const verdictOf = ({status, body}) => [status, body.code];

// The body of an answer that must succeed.
export async function ok(answer) {
  const {status, body} = await answer;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}
