import {CompiledQuery} from 'kysely';

// Compiles a query once, because building one costs more than running it and
// these run for every op. `build(db, slots)` writes the query with a slot for
// each name; the result is `(db, values) => rows`.
export function prepared(names, build) {
  let compiled;
  return async (db, values) => {
    compiled ??= build(
      db,
      Object.fromEntries(names.map(name => [name, `:${name}`])),
    ).compile();
    const parameters = compiled.parameters.map(slot =>
      typeof slot === 'string' ? values[slot.slice(1)] : slot,
    );
    const {rows} = await db.executeQuery(
      CompiledQuery.raw(compiled.sql, parameters),
    );
    return rows;
  };
}

// Inserts a row, or sets the `updated` columns of the one that has its `key`.
export const preparedUpsert = (table, {key, kept = [], updated}) =>
  prepared([...key, ...kept, ...updated], (db, slots) =>
    db
      .insertInto(table)
      .values(slots)
      .onConflict(conflict =>
        conflict
          .columns(key)
          .doUpdateSet(eb =>
            Object.fromEntries(
              updated.map(column => [column, eb.ref(`excluded.${column}`)]),
            ),
          ),
      ),
  );
