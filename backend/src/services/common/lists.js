import {and, eq, gte, like, lt, sql} from 'drizzle-orm';
import {
  getColumnList,
  prepareStatement,
  selectResponseRows,
} from '../../database/statements.js';
import {waitForAll} from '../../database/waitForAll.js';
import {normalizeSearchText} from '../../rules/searchKey.js';
import {useOneConnection} from './context.js';
import {matchCompany} from './records.js';

// A transaction that is still open can commit rows whose updated_at is older
// than now(), so the next pull starts where the oldest open transaction began.
// These functions take an eighth of the time of the view pg_stat_activity. A
// process without a client port is PostgreSQL's own, such as autovacuum.
const selectSyncedAt = prepareStatement(sql`
  select least(now(), min(pg_stat_get_backend_xact_start(backend_id))) as "syncedAt"
  from pg_stat_get_backend_idset() backend_id
  where pg_stat_get_backend_dbid(backend_id) = (select oid from pg_database where datname = current_database())
    and pg_stat_get_backend_client_port(backend_id) is not null`);

/** Matches the rows whose `searchKey` contains every word of `searchText`. */
export function matchSearch(table, searchText = '') {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return and(
    ...words.map(word =>
      like(table.searchKey, `%${word.replaceAll(/[\\%_]/g, '\\$&')}%`),
    ),
  );
}

/** Matches the rows that equal each defined value of `filters`. */
export function matchFields(table, filters) {
  const definedFilters = Object.entries(filters).filter(
    ([, value]) => value !== undefined,
  );
  return and(...definedFilters.map(([name, value]) => eq(table[name], value)));
}

/** Applies a boolean filter: `condition`, its opposite, or neither if undefined. */
export function matchFlag(flag, condition) {
  if (flag === undefined) {
    return undefined;
  }
  return flag ? condition : sql`(${condition}) is not true`;
}

function getPageOrder(table, {sort, cursor}) {
  const isNewestFirst = sort === 'newest';
  const timeField = isNewestFirst ? 'createdAt' : 'updatedAt';
  const comparison = isNewestFirst ? sql`<` : sql`>`;
  return {
    timeField,
    orderBy: isNewestFirst
      ? sql`"createdAt" desc, id desc`
      : sql`"updatedAt", id`,
    afterCursor:
      cursor && sql`${[table[timeField], table.id]} ${comparison} ${cursor}`,
  };
}

/** Selects one row more than the page holds, which tells whether another page follows. */
function buildPageStatement(context, table, {conditions, isRetained}) {
  const {updatedSince, activeSince, q, limit} = context.query;
  const {orderBy, afterCursor} = getPageOrder(table, context.query);
  const filters = and(
    matchCompany(context, table),
    updatedSince && gte(table.updatedAt, updatedSince),
    matchSearch(table, q),
    afterCursor,
    ...conditions,
  );
  const pageClauses = sql`order by ${orderBy} limit ${limit + 1}`;
  const buildSelect = condition =>
    sql`select ${getColumnList(table)} from ${table} where ${condition} ${pageClauses}`;
  const isRecent = and(
    filters,
    activeSince && gte(table.updatedAt, activeSince),
  );
  if (!activeSince || !isRetained) {
    return buildSelect(isRecent);
  }
  // Unlike `or`, a union reads each part from its own index.
  const isOlder = and(filters, lt(table.updatedAt, activeSince), isRetained);
  return sql`(${buildSelect(isOlder)}) union all (${buildSelect(isRecent)}) ${pageClauses}`;
}

/**
 * Returns the page of `table` that `context.query` describes. `isRetained` matches
 * the rows that `query.activeSince` keeps whatever their age. `formatRows`
 * converts the page's rows, whose times are ISO 8601 strings, to their API form.
 */
export async function listRecords(
  context,
  table,
  {conditions = [], isRetained, formatRows = rows => rows} = {},
) {
  const {query, user} = context;
  const statement = buildPageStatement(context, table, {
    conditions,
    isRetained,
  });
  // The rows are read second, so that they include every change before syncedAt.
  const [[{syncedAt}], rows] = await useOneConnection(context, ({db}) =>
    waitForAll([selectSyncedAt(db), selectResponseRows(db, statement)]),
  );

  const pageRows = rows.slice(0, query.limit);
  const lastRow = pageRows.at(-1);
  const {timeField} = getPageOrder(table, query);
  const hasNextPage = rows.length > query.limit;
  return {
    items: await formatRows(pageRows),
    nextCursor: hasNextPage ? `${lastRow[timeField]}_${lastRow.id}` : null,
    syncedAt,
    scopeVersion: user.scopeVersion,
  };
}
