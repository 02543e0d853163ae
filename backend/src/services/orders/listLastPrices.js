import {and, eq, gt, inArray, sql} from 'drizzle-orm';
import {selectResponseRows} from '../../database/statements.js';
import {orderLines, orders} from '../../models/orders.js';
import {matchCompany} from '../common/records.js';
import {getOrderScope} from './orderQueries.js';

/** A line at price 0 is a free sample, not an agreed price. */
export async function listLastPrices(context) {
  const isAgreedPrice = and(
    matchCompany(context, orders),
    getOrderScope(context),
    eq(orders.counterpartyId, context.query.counterpartyId),
    inArray(orders.status, ['approved', 'fulfilled']),
    gt(orderLines.unitPriceFen, 0),
  );
  const items = await selectResponseRows(
    context.db,
    sql`select distinct on (product_id)
        product_id as "productId", unit_price_fen as "unitPriceFen", approved_at as "approvedAt"
      from ${orders}
      join ${orderLines} on ${matchCompany(context, orderLines)} and order_id = orders.id
      where ${isAgreedPrice}
      order by product_id, approved_at desc, line_index`,
  );
  return {items};
}
