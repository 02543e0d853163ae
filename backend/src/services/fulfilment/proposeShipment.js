import {sql} from 'drizzle-orm';
import {waitForAll} from '../../database/waitForAll.js';
import {batches} from '../../models/batches.js';
import {groupBy} from '../../rules/collections.js';
import {assertOrderAction} from '../../rules/orderActions.js';
import {getOpenQty} from '../../rules/orderTotals.js';
import {
  allocateBatches,
  getBlockReason,
  getSaleableQty,
  sortByFefo,
  subtractAllocations,
} from '../../rules/saleableStock.js';
import {matchKeys, prepareLookup} from '../common/records.js';
import {formatOrder, loadOrder} from '../orders/orderQueries.js';
import {proposeDelivery} from './proposeDelivery.js';

const selectStockedBatches = prepareLookup(
  batches,
  sql`${matchKeys(batches.productId, 'productIds')} and qty_on_hand > 0`,
);

export async function proposeShipment(context) {
  const {user, today, params} = context;
  const order = await loadOrder(context, params.id);
  assertOrderAction(order, user, 'ship');
  const productIds = order.lines.map(line => line.productId);
  const [stockedBatches, delivery] = await waitForAll([
    selectStockedBatches(context, {productIds}),
    proposeDelivery(context, order),
  ]);

  const batchesByProductId = groupBy(stockedBatches, batch => batch.productId);
  const lines = [];
  for (const line of order.lines) {
    const productBatches = batchesByProductId.get(line.productId) ?? [];
    const proposal = allocateBatches(productBatches, {
      qty: getOpenQty(line),
      today,
    });
    // A later line of the same product gets only what is left.
    batchesByProductId.set(
      line.productId,
      subtractAllocations(productBatches, proposal.allocations),
    );
    lines.push({orderLineId: line.id, ...proposal});
  }
  return {
    lines,
    order: formatOrder(order, user),
    delivery,
    batches: sortByFefo(stockedBatches).map(batch => ({
      ...batch,
      saleableQty: getSaleableQty(batch, today),
      blockReason: getBlockReason(batch, today),
    })),
  };
}
