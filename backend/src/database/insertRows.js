import {and, eq, getTableColumns, is, sql, SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

// Rows travel as one JSON parameter, because building a statement with a
// parameter for every value blocks the event loop for seconds.
export const ROWS_PER_STATEMENT = 1000;

export function splitIntoChunks(items, chunkSize) {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns `[key, column]` for each column that some row has a value for. */
function getUsedColumns(table, rows) {
  return Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some(row => row[key] !== undefined),
  );
}

function joinList(items) {
  return sql.join(items, sql`, `);
}

function buildSource(columns, rows) {
  const definitions = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${JSON.stringify(rows)}) as source(${joinList(definitions)})`;
}

function selectValue(key) {
  return sql`source.${sql.identifier(key)}`;
}

function selectValueOrDefault([key, column]) {
  if (!column.notNull || column.default === undefined) {
    return selectValue(key);
  }
  const defaultValue = is(column.default, SQL)
    ? column.default
    : sql.param(column.default, column);
  return sql`coalesce(${selectValue(key)}, ${defaultValue})`;
}

/** With stale statistics, each foreign key check can scan all the new rows. */
export async function refreshStatistics(db, table) {
  await db.execute(sql`analyze (skip_locked) ${table} (company_id)`);
}

/** `rows` hold JSON values and Dates, not SQL expressions. */
export async function insertRows(db, table, rows) {
  const columns = getUsedColumns(table, rows);
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await db.execute(sql`
      insert into ${table} (${joinList(names)})
      select ${joinList(columns.map(selectValueOrDefault))}
      from ${buildSource(columns, chunk)}`);
  }
  if (rows.length > ROWS_PER_STATEMENT) {
    await refreshStatistics(db, table);
  }
}

/** Every row has `id` and the same other keys. */
export async function updateRows(db, table, companyId, rows) {
  const columns = getUsedColumns(table, rows);
  const assignments = columns
    .filter(([key]) => key !== 'id')
    .map(([key]) => [key, selectValue(key)]);
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await db
      .update(table)
      .set(Object.fromEntries(assignments))
      .from(buildSource(columns, chunk))
      .where(
        and(eq(table.companyId, companyId), eq(table.id, selectValue('id'))),
      );
  }
}
