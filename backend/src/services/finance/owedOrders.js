import {and, gt, inArray, sql} from 'drizzle-orm';
import {runStatement} from '../../database/statements.js';
import {orders} from '../../models/orders.js';
import {matchFields} from '../common/lists.js';
import {matchCompany} from '../common/records.js';
import {getOrderScope} from '../orders/orderQueries.js';

/** The balances of the receivables and payables that equal `filters`. */
export function selectOwedOrders(context, filters) {
  const isOwed = and(
    matchCompany(context, orders),
    getOrderScope(context),
    matchFields(orders, filters),
    inArray(orders.status, ['approved', 'fulfilled']),
    gt(orders.balanceFen, 0),
  );
  return runStatement(
    context.db,
    sql`select counterparty_id as "counterpartyId", counterparty ->> 'name' as "counterpartyName",
        balance_fen as "balanceFen", due_fen as "dueFen", due_on as "dueOn"
      from ${orders} where ${isOwed}`,
  );
}
