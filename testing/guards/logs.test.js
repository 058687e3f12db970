import assert from 'node:assert/strict';
import {test} from 'node:test';
import {apiFor, signInByCode} from '../api.js';
import {uploadPhoto} from '../photo.js';

test('the fullest log holds no token, code, address or position', async t => {
  let log = '';
  const logStream = {write: line => (log += line)};
  const api = await apiFor(t, {logStream, env: {LOG_LEVEL: 'info'}});
  const ana = await signInByCode(api, 'ana@example.test');
  const {photoUrl} = (await uploadPhoto(ana)).body;
  const near = 'lat=55.95123&lon=-3.19456';
  for (const url of [
    `/sessions?${near}`,
    `/sessions?${near}&km=999`,
    `/no-such-route?${near}`,
    `/users/%zz?${near}`,
    '/oauth?code=one-time-secret',
    '/auth/oauth/callback?code=one-time-secret',
    photoUrl,
  ]) {
    await ana.get(url);
  }
  await ana.put(`/no-such-route?${near}`);
  api.context.sqlite.pragma('query_only = true');
  const fault = await ana.post(`/venues?${near}`, {
    name: 'Hall',
    lat: 55.95123,
    lon: -3.19456,
  });
  assert.equal(fault.status, 500);

  assert.match(log, /"route":"\/sessions"/);
  assert.match(log, /readonly database/);
  const code = api.lastCode(ana.email);
  for (const secret of [
    ana.token,
    ana.email,
    photoUrl,
    '55.95123',
    '3.19456',
    'one-time',
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
  assert.doesNotMatch(log, new RegExp(`[^\\d.]${code}\\D`));
});
