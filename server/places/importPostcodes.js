import {Refusal} from '../../rules/refusals/index.js';
import {forEachBatch} from './readPostalExport.js';

const store = (db, rows) =>
  db
    .insertInto('postcodes')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .columns(['postcodeKey', 'country', 'townKey'])
        .doUpdateSet(eb => ({
          lat: eb.ref('excluded.lat'),
          lon: eb.ref('excluded.lon'),
        })),
    )
    .execute();

// Loads a GeoNames postal export. The whole file is checked before any of it is stored.
export async function importPostcodes({db}, file) {
  const countries = new Set();
  let rows = 0;
  await forEachBatch(file, batch => {
    rows += batch.length;
    batch.forEach(row => countries.add(row.country));
  });
  if (rows === 0) {
    throw new Refusal('postcode_file_empty');
  }
  await forEachBatch(file, batch => store(db, batch));
  return {rows, countries: [...countries].sort()};
}
