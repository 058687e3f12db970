import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {apiFor} from '../../testing/api.js';
import {tempFolder} from '../../testing/tempFolder.js';

const AS_PAGE = {accept: 'text/html,*/*'};

async function setUp(t, env) {
  const folder = tempFolder();
  const webDir = path.join(folder, 'dist');
  const api = await apiFor(t, {env: {WEB_DIR: webDir, ...env}});
  function build() {
    fs.mkdirSync(path.join(webDir, 'assets'), {recursive: true});
    for (const [file, content] of [
      ['index.html', 'page'],
      ['sw.js', 'worker'],
      ['assets/app-1a2b.js', 'app'],
      ['assets/app-1a2b.js.gz', gzipSync('app')],
      ['../private.txt', 'private'],
    ]) {
      fs.writeFileSync(path.join(webDir, file), content);
    }
  }
  return {build, get: (url, headers) => api.app.inject({url, headers})};
}

test('the API answers before the app is built, and the page says so', async t => {
  const {build, get} = await setUp(t);
  assert.equal((await get('/health')).statusCode, 200);
  const early = await get('/');
  assert.equal(early.statusCode, 503);
  assert.match(early.body, /not built yet/);
  build();
  assert.equal((await get('/')).body, 'page');
});

test('assets are cached for good; the page and its worker are revalidated', async t => {
  const {build, get} = await setUp(t);
  build();
  const asset = await get('/assets/app-1a2b.js', {
    'accept-encoding': 'br, gzip',
  });
  assert.match(asset.headers['cache-control'], /immutable/);
  assert.equal(asset.headers['content-encoding'], 'gzip');
  assert.equal(asset.headers.vary, 'accept-encoding');
  for (const url of ['/', '/index.html', '/sw.js', '/board/abc']) {
    const {headers} = await get(url, AS_PAGE);
    assert.equal(headers['cache-control'], 'no-cache', url);
    const again = await get(url, {...AS_PAGE, 'if-none-match': headers.etag});
    assert.equal(again.statusCode, 304, url);
  }
  assert.equal((await get('/health')).headers['cache-control'], 'no-store');
});

test('a missing file or API path is a 404 that is never cached', async t => {
  const {build, get} = await setUp(t);
  build();
  for (const [url, headers] of [
    ['/assets/old-9z.js', AS_PAGE],
    ['/assets/', AS_PAGE],
    ['/..%2fprivate.txt', AS_PAGE],
    ['/assets/..%2f..%2fprivate.txt'],
    ['/photos/..%2fpegboard.sqlite'],
    ['/no-such-route'],
  ]) {
    const answer = await get(url, headers);
    assert.deepEqual(
      [answer.statusCode, answer.json().code, answer.headers['cache-control']],
      [404, 'not_found', 'no-store'],
      url,
    );
  }
});

test('security headers suit a hall on plain HTTP, and add HSTS with HTTPS', async t => {
  const hall = await setUp(t);
  for (const url of ['/', '/me']) {
    const {headers} = await hall.get(url);
    assert.match(headers['content-security-policy'], /default-src 'self';/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade|eval/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['strict-transport-security'], undefined);
  }
  const online = await setUp(t, {PUBLIC_URL: 'https://club.example.test'});
  const {headers} = await online.get('/');
  assert.equal(headers['strict-transport-security'], 'max-age=31536000');
});
