import {and, desc, eq, gt, inArray} from 'drizzle-orm';
import {orderLines, orders} from '../../models/orders.js';
import {matchCompany} from '../common/records.js';
import {getOrderScope} from './orderQueries.js';

/** A line at price 0 is a free sample, not an agreed price. */
export async function listLastPrices(context) {
  const items = await context.db
    .selectDistinctOn([orderLines.productId], {
      productId: orderLines.productId,
      unitPriceFen: orderLines.unitPriceFen,
      approvedAt: orders.approvedAt,
    })
    .from(orders)
    .innerJoin(
      orderLines,
      and(matchCompany(context, orderLines), eq(orderLines.orderId, orders.id)),
    )
    .where(
      and(
        matchCompany(context, orders),
        getOrderScope(context),
        eq(orders.counterpartyId, context.query.counterpartyId),
        inArray(orders.status, ['approved', 'fulfilled']),
        gt(orderLines.unitPriceFen, 0),
      ),
    )
    .orderBy(
      orderLines.productId,
      desc(orders.approvedAt),
      orderLines.lineIndex,
    );
  return {items};
}
