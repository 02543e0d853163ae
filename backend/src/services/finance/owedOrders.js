import {and, gt, inArray, sql} from 'drizzle-orm';
import {orders} from '../../models/orders.js';
import {matchFields} from '../common/lists.js';
import {matchCompany} from '../common/records.js';
import {getOrderScope} from '../orders/orderQueries.js';

/** The balances of the receivables and payables that equal `filters`. */
export function selectOwedOrders(context, filters) {
  return context.db
    .select({
      counterpartyId: orders.counterpartyId,
      counterpartyName: sql`${orders.counterparty} ->> 'name'`,
      balanceFen: orders.balanceFen,
      dueFen: orders.dueFen,
      dueOn: orders.dueOn,
    })
    .from(orders)
    .where(
      and(
        matchCompany(context, orders),
        getOrderScope(context),
        matchFields(orders, filters),
        inArray(orders.status, ['approved', 'fulfilled']),
        gt(orders.balanceFen, 0),
      ),
    );
}
