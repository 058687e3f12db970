import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {tempFolder} from '../testing/tempFolder.js';
import {root} from './run.js';

const folder = tempFolder();

function check(serverUrl) {
  const file = path.join(folder, 'app.json');
  writeFileSync(file, JSON.stringify({serverUrl}));
  return spawnSync(process.execPath, ['scripts/checkRelease.js', file], {
    cwd: root,
    encoding: 'utf8',
  });
}

test('a release takes an HTTPS address', () => {
  assert.equal(check('https://club.example.org:8443').status, 0);
});

test('a release stops on any other address, and says what it needs', () => {
  for (const address of [
    undefined,
    '',
    'http://club.example.org',
    'https://club.example.org/app',
  ]) {
    const {status, stderr} = check(address);
    assert.equal(status, 1, address);
    assert.match(stderr, /serverUrl in app\.json .+ HTTPS address/);
  }
});
