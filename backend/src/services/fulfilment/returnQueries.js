import {and, eq} from 'drizzle-orm';
import {batches} from '../../models/batches.js';
import {stockMoves} from '../../models/stockMoves.js';
import {summarizeOrderMoves} from '../../rules/returns.js';
import {getRecords, matchCompany} from '../common/records.js';
import {formatOrder, loadOrder} from '../orders/orderQueries.js';

export async function loadMoveSummaries(context, order) {
  const moves = await context.db
    .select()
    .from(stockMoves)
    .where(
      and(matchCompany(context, stockMoves), eq(stockMoves.orderId, order.id)),
    )
    .orderBy(stockMoves.createdAt);
  return summarizeOrderMoves(moves);
}

export async function listReturnableBatches(context) {
  const order = await loadOrder(context, context.params.id);
  const summaries = [...(await loadMoveSummaries(context, order)).values()];
  const batchById = await getRecords(
    context,
    batches,
    summaries.map(summary => summary.batchId),
  );
  const items = summaries.map(
    ({orderLineId, batchId, movedQty, returnableQty}) => {
      const batch = batchById.get(batchId);
      const maxQty =
        order.kind === 'sales'
          ? returnableQty
          : Math.min(returnableQty, batch.qtyOnHand);
      return {orderLineId, batch, movedQty, returnableQty, maxQty};
    },
  );
  return {
    order: formatOrder(order, context.user),
    items: items.toSorted((first, second) =>
      first.batch.searchKey.localeCompare(second.batch.searchKey),
    ),
  };
}
