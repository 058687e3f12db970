import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const folders = [];
process.once('exit', () =>
  folders.forEach(folder => fs.rmSync(folder, {recursive: true, force: true})),
);

// An empty folder that lasts until this process ends.
export function tempFolder() {
  folders.push(fs.mkdtempSync(path.join(os.tmpdir(), 'pegboard-')));
  return folders.at(-1);
}
