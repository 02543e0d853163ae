import {and, desc, eq, gte, like, sql} from 'drizzle-orm';
import {prepareQuery} from '../../database/prepareQuery.js';
import {getColumnList, runStatement} from '../../database/statements.js';
import {normalizeSearchText} from '../../rules/searchKey.js';
import {matchCompany} from './records.js';

// A transaction that is still open can commit rows whose updated_at is older
// than now(), so the next pull starts where the oldest open transaction began.
const selectSyncedAt = prepareQuery('select_synced_at', db =>
  db
    .select({
      syncedAt: sql`least(now(), min(xact_start))`.mapWith(
        value => new Date(value),
      ),
    })
    .from(sql`pg_stat_activity`)
    .where(
      sql`datname = current_database() and backend_type = 'client backend'`,
    ),
);

async function getSyncedAt(db) {
  const [{syncedAt}] = await selectSyncedAt(db);
  return syncedAt;
}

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
  const columns = [table[timeField], table.id];
  const comparison = isNewestFirst ? sql`<` : sql`>`;
  return {
    timeField,
    orderBy: isNewestFirst ? columns.map(desc) : columns,
    afterCursor: cursor && sql`${columns} ${comparison} ${cursor}`,
  };
}

/**
 * Returns the page of `table` that `context.query` describes. `formatRows`
 * converts the page's rows to their API form.
 */
export async function listRecords(
  context,
  table,
  {conditions = [], formatRows = rows => rows} = {},
) {
  const {db, query, user} = context;
  const {timeField, orderBy, afterCursor} = getPageOrder(table, query);

  const condition = and(
    matchCompany(context, table),
    query.updatedSince && gte(table.updatedAt, query.updatedSince),
    matchSearch(table, query.q),
    afterCursor,
    ...conditions,
  );

  const syncedAt = await getSyncedAt(db);
  const rows = await runStatement(
    db,
    sql`select ${getColumnList(table)} from ${table} where ${condition}
      order by ${sql.join(orderBy, sql`, `)} limit ${query.limit + 1}`,
  );

  const pageRows = rows.slice(0, query.limit);
  const lastRow = pageRows.at(-1);
  const hasNextPage = rows.length > query.limit;
  return {
    items: await formatRows(pageRows),
    nextCursor: hasNextPage
      ? `${lastRow[timeField].toISOString()}_${lastRow.id}`
      : null,
    syncedAt,
    scopeVersion: user.scopeVersion,
  };
}
