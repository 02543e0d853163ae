import {
  and,
  eq,
  getTableColumns,
  getTableName,
  is,
  sql,
  SQL,
} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {runCachedStatement} from './statements.js';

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

function buildSource(columns) {
  const definitions = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  // Without the limit, the planner assumes 100 rows and may scan a whole table.
  return sql`(
    select * from json_to_recordset(${sql.placeholder('json')}) as (${joinList(definitions)})
    limit ${sql.placeholder('rowCount')}
  ) source`;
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

/** Runs `buildStatement(columns)` for each chunk of `rows`. */
async function writeRows(db, table, rows, {name, companyId, buildStatement}) {
  const columns = getUsedColumns(table, rows);
  const cacheKey = `${name} ${getTableName(table)} ${columns.map(([key]) => key)}`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await runCachedStatement(db, cacheKey, () => buildStatement(columns), {
      companyId,
      json: JSON.stringify(chunk),
      rowCount: chunk.length,
    });
  }
}

/** `rows` hold JSON values and Dates, not SQL expressions. */
export async function insertRows(db, table, rows) {
  function buildStatement(columns) {
    const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
    return sql`insert into ${table} (${joinList(names)})
      select ${joinList(columns.map(selectValueOrDefault))}
      from ${buildSource(columns)}`;
  }
  await writeRows(db, table, rows, {name: 'insert', buildStatement});
  if (rows.length > ROWS_PER_STATEMENT) {
    await refreshStatistics(db, table);
  }
}

function assignRows(db, table, rows, {name, companyId, buildValue}) {
  function buildStatement(columns) {
    const assignments = columns
      .filter(([key]) => key !== 'id')
      .map(([key]) => [key, buildValue(key)]);
    return db
      .update(table)
      .set(Object.fromEntries(assignments))
      .from(buildSource(columns))
      .where(
        and(
          eq(table.companyId, sql.placeholder('companyId')),
          eq(table.id, selectValue('id')),
        ),
      );
  }
  return writeRows(db, table, rows, {name, companyId, buildStatement});
}

/** Every row has a distinct `id` and the same other keys. */
export function updateRows(db, table, companyId, rows) {
  return assignRows(db, table, rows, {
    name: 'update',
    companyId,
    buildValue: selectValue,
  });
}

/** Like `updateRows`, but adds each value to the stored one. */
export function incrementRows(db, table, companyId, rows) {
  const addValue = key => sql`${table[key]} + ${selectValue(key)}`;
  return assignRows(db, table, rows, {
    name: 'increment',
    companyId,
    buildValue: addValue,
  });
}
