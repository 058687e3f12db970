// Column modifiers for migrations. Times are ISO 8601 text in UTC; flags are 0 or 1.
export const key = column => column.primaryKey().notNull();
export const required = column => column.notNull();
export const startingAt = value => column => column.notNull().defaultTo(value);
export const pointsTo = target => column => column.notNull().references(target);
export const belongsTo = target => column =>
  column.notNull().references(target).onDelete('cascade');

export function addIndex(db, table, columns) {
  return db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();
}
