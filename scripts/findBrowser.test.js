import assert from 'node:assert/strict';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {findBrowser} from './findBrowser.js';

const PATH = mkdtempSync(path.join(tmpdir(), 'pegboard-browsers-'));
const [onPath, chosen] = ['google-chrome', 'mine'].map(name =>
  path.join(PATH, name),
);
[onPath, chosen].forEach(file => writeFileSync(file, ''));
after(() => rmSync(PATH, {recursive: true}));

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
