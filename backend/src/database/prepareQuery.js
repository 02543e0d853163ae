/**
 * Returns `(db, placeholderValues) => rows` for a query that Drizzle builds and
 * PostgreSQL parses once per connection. `name` must be unique.
 */
export function prepareQuery(name, buildQuery) {
  const statementByDb = new WeakMap();
  return function executeQuery(db, placeholderValues) {
    if (!statementByDb.has(db)) {
      statementByDb.set(db, buildQuery(db).prepare(name));
    }
    return statementByDb.get(db).execute(placeholderValues);
  };
}
