import fs from 'node:fs/promises';
import {unpackPhotos} from './backup/packedPhotos.js';
import {createBoards} from './board/index.js';
import {systemClock} from './clock.js';
import {openDatabase} from './db/open.js';
import {scrubIfOwed} from './db/scrub.js';

// {config, db, sqlite, clock, log}: all that a command beside the server needs.
export async function openStorage(config, {log, clock = systemClock}) {
  await fs.mkdir(config.photoDir, {recursive: true, mode: 0o700});
  return {config, clock, log, ...(await openDatabase(config.databaseFile))};
}

// What every feature is handed: the storage, `boards`, and `print` for a line
// to the operator's terminal.
export async function createContext(config, {print = console.log, ...options}) {
  const context = {...(await openStorage(config, options)), print};
  unpackPhotos(context.sqlite, config.photoDir);
  await scrubIfOwed(context);
  context.boards = createBoards(context);
  return context;
}
