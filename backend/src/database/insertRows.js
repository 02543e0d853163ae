import {getTableColumns, getTableName, is, sql, SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {getColumnList, runCachedStatement} from './statements.js';

// Rows travel as one JSON parameter, because building a statement with a
// parameter for every value blocks the event loop for seconds.
export const ROWS_PER_STATEMENT = 1000;

class Increment {
  constructor(amount) {
    this.amount = amount;
  }

  toJSON() {
    return this.amount;
  }
}

/** A value for `updateRow` and `updateRows` that adds `amount` to the stored one. */
export function incrementBy(amount) {
  return new Increment(amount);
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Describes each column that some row has a value for. */
function getUsedColumns(table, rows) {
  return Object.entries(getTableColumns(table))
    .filter(([key]) => rows.some(row => row[key] !== undefined))
    .map(([key, column]) => ({
      key,
      column,
      isIncrement: rows[0][key] instanceof Increment,
    }));
}

function getColumnName(key) {
  return sql.identifier(toSnakeCase(key));
}

function joinList(items) {
  return sql.join(items, sql`, `);
}

/**
 * Without a limit, the planner assumes 100 rows and may scan a whole table.
 * With a parameter as the limit, it plans the statement again for each call.
 */
function getRowLimit(rowCount) {
  return [1, 10, ROWS_PER_STATEMENT].find(limit => rowCount <= limit);
}

function buildSource(columns, rowLimit) {
  const definitions = columns.map(
    ({key, column}) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`(
    select * from json_to_recordset(${sql.placeholder('json')}) as (${joinList(definitions)})
    limit ${sql.raw(String(rowLimit))}
  ) source`;
}

function selectValue(key) {
  return sql`source.${sql.identifier(key)}`;
}

function selectValueOrDefault({key, column}) {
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

function buildInsert(table, columns, source) {
  const names = columns.map(({key}) => getColumnName(key));
  return sql`insert into ${table} (${joinList(names)})
    select ${joinList(columns.map(selectValueOrDefault))} from ${source}`;
}

function buildUpdate(table, columns, source) {
  const assignments = columns
    .filter(({key}) => key !== 'id')
    .map(({key, column, isIncrement}) =>
      isIncrement
        ? sql`${getColumnName(key)} = ${column} + ${selectValue(key)}`
        : sql`${getColumnName(key)} = ${selectValue(key)}`,
    );
  return sql`update ${table} set ${joinList(assignments)} from ${source}
    where ${table.companyId} = ${sql.placeholder('companyId')} and ${table.id} = source.id`;
}

/** Writes at most ROWS_PER_STATEMENT `rows` with `buildInsert` or `buildUpdate`. */
function writeRows(db, table, rows, {buildWrite, companyId, returnsRecords}) {
  const columns = getUsedColumns(table, rows);
  const rowLimit = getRowLimit(rows.length);
  const cacheKey = [
    buildWrite.name,
    getTableName(table),
    columns.map(({key, isIncrement}) => (isIncrement ? `${key}+` : key)),
    rowLimit,
    returnsRecords,
  ].join(' ');

  function buildStatement() {
    const write = buildWrite(table, columns, buildSource(columns, rowLimit));
    return returnsRecords
      ? sql`${write} returning ${getColumnList(table)}`
      : write;
  }
  return runCachedStatement(db, cacheKey, buildStatement, {
    companyId,
    json: JSON.stringify(rows),
  });
}

/** Rows hold JSON values and Dates. A key that is not a column is ignored. */
export async function insertRows(db, table, rows) {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await writeRows(db, table, chunk, {buildWrite: buildInsert});
  }
  if (rows.length > ROWS_PER_STATEMENT) {
    await refreshStatistics(db, table);
  }
}

/** Returns the stored record. */
export async function insertRow(db, table, row) {
  const [record] = await writeRows(db, table, [row], {
    buildWrite: buildInsert,
    returnsRecords: true,
  });
  return record;
}

/** Every row has a distinct `id`, the same other keys and the same increments. */
export async function updateRows(db, table, companyId, rows) {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await writeRows(db, table, chunk, {buildWrite: buildUpdate, companyId});
  }
}

/** Returns the stored record. */
export async function updateRow(db, table, companyId, row) {
  const [record] = await writeRows(db, table, [row], {
    buildWrite: buildUpdate,
    companyId,
    returnsRecords: true,
  });
  return record;
}
