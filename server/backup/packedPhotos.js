import fs from 'node:fs';
import path from 'node:path';
import {isPhotoName, photoFile} from '../photos/files.js';

// A backup is one SQLite file: the database, plus this table of photos.
const TABLE = 'packedPhotos';

export function packPhotos(sqlite, photoDir) {
  sqlite.exec(
    `create table if not exists ${TABLE} (name text primary key, bytes blob)`,
  );
  const insert = sqlite.prepare(
    `insert or replace into ${TABLE} values (?, ?)`,
  );
  const urls = sqlite
    .prepare(
      'select photoUrl from users union select photoUrl from sportProfiles',
    )
    .pluck()
    .all();
  sqlite.transaction(() => {
    for (const url of urls.filter(Boolean)) {
      const file = photoFile(photoDir, url);
      // Its owner may have replaced it since the database was copied.
      if (fs.existsSync(file)) {
        insert.run(path.basename(file), fs.readFileSync(file));
      }
    }
  })();
}

// Runs at each start, so that a backup put in the database's place is whole.
export function unpackPhotos(sqlite, photoDir) {
  if (sqlite.pragma(`table_info(${TABLE})`).length === 0) {
    return;
  }
  for (const {name, bytes} of sqlite
    .prepare(`select * from ${TABLE}`)
    .iterate()) {
    if (isPhotoName(name)) {
      fs.writeFileSync(photoFile(photoDir, name), bytes, {flush: true});
    }
  }
  sqlite.exec(`drop table ${TABLE}`);
}
