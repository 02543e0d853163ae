import {
  DrizzleQueryError,
  fillPlaceholders,
  getTableColumns,
  sql,
} from 'drizzle-orm';
import {PgDialect} from 'drizzle-orm/pg-core';
import pg from 'pg';

// Drizzle renders a table's column list for every query, and converts a result
// cell by cell. For the statements that most requests run, the list is rendered
// once, and pg builds the records.

// Limits the memory that prepared statements take here and in each connection.
const MAX_PREPARED_STATEMENT_COUNT = 300;

const dialect = new PgDialect({casing: 'snake_case'});
const columnListByTable = new Map();
const queryByKey = new Map();
const statementNameByText = new Map();

function createTypeParsers(parseTimestamp) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, text => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
  return types;
}

/** `text` is PostgreSQL's form in UTC, such as `2027-01-10 02:00:00.5+00`. */
function formatIsoTimestamp(text) {
  const milliseconds = text.slice(20, -3).padEnd(3, '0');
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// The same values as the models' columns give.
const MODEL_TYPES = createTypeParsers(text => new Date(text));
const RESPONSE_TYPES = createTypeParsers(formatIsoTimestamp);

/** Every column of `table` under its model name, for `select` or `returning`. */
export function getColumnList(table) {
  if (!columnListByTable.has(table)) {
    const columns = Object.entries(getTableColumns(table)).map(
      ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
    );
    const {sql: text} = dialect.sqlToQuery(sql.join(columns, sql`, `));
    columnListByTable.set(table, sql.raw(text));
  }
  return columnListByTable.get(table);
}

function getStatementName(text) {
  const {size} = statementNameByText;
  if (!statementNameByText.has(text) && size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNameByText.set(text, `statement_${size}`);
  }
  return statementNameByText.get(text);
}

function getCachedQuery(cacheKey, buildStatement) {
  if (queryByKey.has(cacheKey)) {
    return queryByKey.get(cacheKey);
  }
  const query = dialect.sqlToQuery(buildStatement().getSQL());
  if (queryByKey.size < MAX_PREPARED_STATEMENT_COUNT) {
    queryByKey.set(cacheKey, query);
  }
  return query;
}

async function sendQuery(db, {name, text, types = MODEL_TYPES}, params) {
  try {
    const {rows} = await db.$client.query({name, text, types}, params);
    return rows;
  } catch (error) {
    throw new DrizzleQueryError(text, params, error);
  }
}

/** Returns the rows of `statement`, which PostgreSQL plans for its values. */
export function runStatement(db, statement) {
  const {sql: text, params} = dialect.sqlToQuery(statement.getSQL());
  return sendQuery(db, {text}, params);
}

/**
 * `runStatement` for many rows of a response. Its times are ISO 8601 strings,
 * because Dates would take most of the time of `JSON.stringify`.
 */
export function selectResponseRows(db, statement) {
  const {sql: text, params} = dialect.sqlToQuery(statement.getSQL());
  return sendQuery(db, {text, types: RESPONSE_TYPES}, params);
}

/** For a statement whose best plan does not depend on its values, such as a lookup by key. */
export function runPreparedStatement(db, statement) {
  const {sql: text, params} = dialect.sqlToQuery(statement.getSQL());
  return sendQuery(db, {name: getStatementName(text), text}, params);
}

/** Like `runPreparedStatement`, but calls `buildStatement` only once per `cacheKey`. */
export function runCachedStatement(
  db,
  cacheKey,
  buildStatement,
  placeholderValues,
) {
  const {sql: text, params} = getCachedQuery(cacheKey, buildStatement);
  return sendQuery(
    db,
    {name: getStatementName(text), text},
    fillPlaceholders(params, placeholderValues),
  );
}

/** Returns `(db, placeholderValues) => rows` for a constant `statement`. */
export function prepareStatement(statement) {
  return (db, placeholderValues) =>
    runCachedStatement(db, statement, () => statement, placeholderValues);
}
