import fs from 'node:fs/promises';
import {Migrator} from 'kysely';

const folder = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = await fs.readdir(folder);
  const entries = files.map(async file => [
    file.replace(/\.js$/, ''),
    await import(new URL(file, folder)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

export async function migrate(db) {
  const {error} = await new Migrator({
    db,
    provider: {getMigrations},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
