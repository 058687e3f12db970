// Compiles a query once, because building one costs more than running it and
// these run for every op. `build(db, slots)` writes the query with a slot for
// each name; the result is `(db, values) => Promise of {rows}`.
export function prepared(names, build) {
  let compiled;
  let readers;
  return (db, values) => {
    if (!compiled) {
      const slots = Object.fromEntries(names.map(name => [name, `:${name}`]));
      compiled = build(db, slots).compile();
      readers = compiled.parameters.map(slot => {
        const name = names.find(other => slots[other] === slot);
        return name ? given => given[name] : () => slot;
      });
    }
    const parameters = readers.map(read => read(values));
    return db.executeQuery({...compiled, parameters});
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
