import fs from 'node:fs/promises';
import {createBoards} from './board/index.js';
import {openDatabase} from './db/open.js';

const systemClock = {now: Date.now, setTimeout, clearTimeout};

// What every feature is handed: {config, db, sqlite, clock, log, boards}.
export async function createContext(config, {log, clock = systemClock}) {
  await fs.mkdir(config.dataDir, {recursive: true});
  const context = {
    config,
    clock,
    log,
    ...(await openDatabase(config.databaseFile)),
  };
  context.boards = createBoards(context);
  return context;
}
