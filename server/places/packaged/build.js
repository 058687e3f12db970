// Writes the packaged place tables to the file named on the command line. It is
// a process of its own, so the server never holds their 25 MB of JSON.
import fs from 'node:fs';
import Database from 'better-sqlite3';
import zipcodes from 'zipcodes';
import {postcodeKey} from '../postcodeForms.js';
import {plainName} from '../townNames.js';
import {packagedTowns} from './towns.js';

const file = process.argv[2];
const draft = `${file}.${process.pid}`;

// Military ZIP codes have no position.
const zipCodes = Object.values(zipcodes.codes)
  .filter(zip => zip.latitude)
  .map(zip => ({
    postcodeKey: postcodeKey(zip.zip),
    country: zip.country === 'Canada' ? 'CA' : 'US',
    town: plainName(zip.city),
    region: zip.state,
    lat: zip.latitude,
    lon: zip.longitude,
  }));

const sqlite = new Database(draft);
sqlite.exec(`
  begin;
  create table postcodes (postcodeKey, country, town, region, lat, lon);
  create table towns (townKey, town, region, regionCode, country, lat, lon, weight);
`);
const addCode = sqlite.prepare('insert into postcodes values (?,?,?,?,?,?)');
const addTown = sqlite.prepare('insert into towns values (?,?,?,?,?,?,?,?)');
zipCodes.forEach(zip => addCode.run(Object.values(zip)));
for (const town of packagedTowns(zipCodes)) {
  addTown.run(town);
}
sqlite.exec(`
  create index postcodes_by_key on postcodes (postcodeKey);
  create index towns_by_key on towns (townKey);
  commit;
`);
sqlite.close();
fs.renameSync(draft, file);
