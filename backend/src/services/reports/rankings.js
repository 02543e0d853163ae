import {and, sql} from 'drizzle-orm';
import {products} from '../../models/products.js';
import {indexById} from '../../rules/collections.js';
import {matchCompany, matchIds} from '../common/records.js';

/** The selection of a query that `selectRankingPage` ranks. */
export function selectRankedFields({id, amountFen, qty = sql`null`}) {
  return {
    id: sql`${id}`.as('ranked_id'),
    amountFen: sql`(${amountFen})::bigint`.as('ranked_fen'),
    qty: sql`(${qty})::bigint`.as('ranked_qty'),
  };
}

/**
 * The rows of `rowQuery` after the request's `cursor`, largest amount first and
 * at most `limit`. The totals cover every row after the cursor, so the next
 * page's totals are this page's remainder. A null id becomes ''.
 */
export async function selectRankingPage({db, query}, rowQuery) {
  const {cursor, limit} = query;
  const afterCursor = cursor
    ? sql`where (ranked_fen, coalesce(ranked_id::text, '')) < (${cursor.amountFen}, ${cursor.id})`
    : sql``;
  const {rows} = await db.execute(sql`
    with ranked as (select * from ${rowQuery} source ${afterCursor})
    select ranked_id, ranked_fen, ranked_qty,
      (select count(*) from ranked) as total_count,
      (select sum(ranked_fen) from ranked) as total_fen
    from ranked
    order by ranked_fen desc, ranked_id desc nulls last
    limit ${limit ?? null}`);

  const items = rows.map(row => ({
    id: row.ranked_id ?? '',
    amountFen: Number(row.ranked_fen),
    qty: row.ranked_qty === null ? null : Number(row.ranked_qty),
  }));
  const totalCount = Number(rows[0]?.total_count ?? 0);
  const lastItem = items.at(-1);
  return {
    items,
    totalCount,
    totalFen: Number(rows[0]?.total_fen ?? 0),
    nextCursor:
      totalCount > items.length ? `${lastItem.amountFen}_${lastItem.id}` : null,
  };
}

/** Adds `fields` of the record of `table` that each item's id refers to. */
export async function attachRecordFields(context, page, table, fields) {
  const ids = page.items.map(item => item.id).filter(Boolean);
  const records = await context.db
    .select({id: table.id, ...fields})
    .from(table)
    .where(and(matchCompany(context, table), matchIds(table.id, ids)));
  const recordById = indexById(records);
  return {
    ...page,
    items: page.items.map(item => ({...item, ...recordById.get(item.id)})),
  };
}

export function attachProductFields(context, page) {
  const {name, sku, spec, unit} = products;
  return attachRecordFields(context, page, products, {name, sku, spec, unit});
}
