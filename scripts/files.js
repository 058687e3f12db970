import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {root} from './run.js';

// The files under some folders, as sorted paths from the project's root.
export const filesUnder = (...folders) =>
  folders
    .filter(folder => existsSync(path.join(root, folder)))
    .flatMap(folder =>
      readdirSync(path.join(root, folder), {
        recursive: true,
        withFileTypes: true,
      }),
    )
    .filter(entry => entry.isFile())
    .map(entry => path.relative(root, path.join(entry.parentPath, entry.name)))
    .sort();

export const isTest = file => file.endsWith('.test.js');
