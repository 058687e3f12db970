import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {tempFolder} from '../testing/tempFolder.js';
import {findBrowser} from './findBrowser.js';

const PATH = tempFolder();
const [onPath, chosen] = ['google-chrome', 'mine'].map(name =>
  path.join(PATH, name),
);
[onPath, chosen].forEach(file => writeFileSync(file, ''));

test('CHROME_PATH comes first, then PATH', () => {
  assert.equal(findBrowser({CHROME_PATH: chosen, PATH}), chosen);
  assert.equal(findBrowser({PATH}), onPath);
});

test('a mistyped CHROME_PATH is reported, not passed over', () => {
  assert.throws(
    () => findBrowser({CHROME_PATH: `${chosen}x`, PATH}),
    /CHROME_PATH names no file/,
  );
});
