import assert from 'node:assert/strict';
import {test} from 'node:test';
import {apiFor, callerFor, signInByCode, verdictOf} from '../../testing/api.js';
import {MAX_BODY_BYTES} from './bodies.js';

const JSON_TYPE = {'content-type': 'application/json'};

async function statusesOf(count, call) {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    statuses.push((await call(index)).status);
  }
  return statuses;
}

test('a hall of 100 behind one router can each ask for five codes and sign in', async t => {
  const api = await apiFor(t);
  const statuses = await statusesOf(100, async index => {
    const email = `player${index}@example.test`;
    await statusesOf(4, () => api.signedOut.post('/auth/otp/request', {email}));
    return (await signInByCode(api, email)).get('/me');
  });
  assert.deepEqual(new Set(statuses), new Set([200]));
  assert.equal(api.printed.length, 500);
});

test('one account past its limit is told when to retry, and holds up nobody else', async t => {
  const api = await apiFor(t, {env: {RATE_LIMIT_ACCOUNT: 2}});
  const [ana, ben] = [await api.signUp('Ana'), await api.signUp('Ben')];
  assert.deepEqual(await statusesOf(2, () => ana.get('/me')), [200, 200]);
  const refused = await api.app.inject({
    url: '/notifications',
    headers: {authorization: `Bearer ${ana.token}`},
  });
  assert.equal(refused.statusCode, 429);
  assert.match(refused.json().message, /Try again in \d+ s/);
  assert.match(refused.headers['retry-after'], /^\d+$/);
  assert.equal((await ben.get('/me')).status, 200);
});

test("guessed tokens use up their address's limit, but not that of players there", async t => {
  const api = await apiFor(t, {env: {RATE_LIMIT_ADDRESS: 2}});
  const ana = await api.signUp('Ana');
  const guess = index =>
    callerFor(api.app, {token: `guess${index}`}).get('/me');
  assert.deepEqual(await statusesOf(3, guess), [401, 401, 429]);
  assert.equal((await ana.get('/me')).status, 200);
});

test('a forwarded address counts only when its proxy is trusted', async t => {
  for (const [TRUST_PROXY, expected] of [
    ['', [204, 429]],
    ['192.0.2.1', [204, 429]],
    ['loopback', [204, 204]],
  ]) {
    const api = await apiFor(t, {env: {RATE_LIMIT_SIGN_IN: 1, TRUST_PROXY}});
    const request = index =>
      api.signedOut.post(
        '/auth/otp/request',
        {email: 'ana@example.test'},
        {'x-forwarded-for': `203.0.113.${index}`},
      );
    assert.deepEqual(await statusesOf(2, request), expected, TRUST_PROXY);
  }
});

test('reports and photos have a lower limit', async t => {
  const api = await apiFor(t, {env: {RATE_LIMIT_COSTLY: 1}});
  const [ana, ben] = [await api.signUp('Ana'), await api.signUp('Ben')];
  const report = () => ana.post(`/users/${ben.id}/report`, {reason: 'Rude'});
  assert.deepEqual(await statusesOf(2, report), [204, 429]);
  assert.equal((await ana.put('/me/photo')).status, 429);
});

test('a request that cannot be read gets a refusal that says why', async t => {
  const ana = await (await apiFor(t)).signUp('Ana');
  for (const [body, headers, expected] of [
    [{bio: 'x'.repeat(MAX_BODY_BYTES)}, {}, [413, 'too_large']],
    ['{"bio":', JSON_TYPE, [422, 'unreadable_request']],
    ['{"__proto__":{"plan":"pro"}}', JSON_TYPE, [422, 'unreadable_request']],
    ['bio=hi', {'content-type': 'text/plain'}, [422, 'json_expected']],
  ]) {
    assert.deepEqual(
      verdictOf(await ana.patch('/me', body, headers)),
      expected,
    );
  }
  assert.deepEqual(verdictOf(await ana.get('/users/%zz')), [
    422,
    'unreadable_request',
  ]);
});

test('an empty body is fine, however it is labelled', async t => {
  const ana = await (await apiFor(t)).signUp('Ana');
  for (const type of [
    'application/json',
    'application/x-www-form-urlencoded',
  ]) {
    const answer = await ana.post('/me/code/request', '', {
      'content-type': type,
    });
    assert.equal(answer.status, 204, type);
  }
});
