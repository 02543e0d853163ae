import {and, eq, gt, inArray, isNull, lt} from 'drizzle-orm';
import {orders} from '../../models/orders.js';
import {hasPermission} from '../../rules/permissions.js';
import {matchCompany} from '../common/records.js';
import {getOrderScope} from '../orders/orderQueries.js';
import {selectTotal} from '../reports/totals.js';

const READ_PERMISSION_BY_KIND = {
  sales: 'orders.read',
  purchase: 'purchaseOrders.read',
};

/** Null if the user may not read orders of `kind`. */
async function sumOrders(context, kind, amountColumn, condition) {
  if (!hasPermission(context.user, READ_PERMISSION_BY_KIND[kind])) {
    return null;
  }
  const [total] = await context.db
    .select(selectTotal(amountColumn))
    .from(orders)
    .where(
      and(
        matchCompany(context, orders),
        getOrderScope(context),
        eq(orders.kind, kind),
        condition,
      ),
    );
  return total;
}

export async function getWaitingOrderFigures(context) {
  const sumWaitingOrders = (kind, status) =>
    sumOrders(
      context,
      kind,
      orders.totalFen,
      and(eq(orders.status, status), isNull(orders.closedAt)),
    );

  return {
    salesAwaitingApproval: await sumWaitingOrders('sales', 'submitted'),
    purchasesAwaitingApproval: await sumWaitingOrders('purchase', 'submitted'),
    awaitingShipment: await sumWaitingOrders('sales', 'approved'),
    awaitingReceipt: await sumWaitingOrders('purchase', 'approved'),
  };
}

export async function getBalanceFigures(context) {
  if (!hasPermission(context.user, 'payments.read')) {
    return {overdueReceivablesFen: null, receivables: null, payables: null};
  }

  const isOwed = and(
    inArray(orders.status, ['approved', 'fulfilled']),
    gt(orders.balanceFen, 0),
  );
  const isOverdue = and(isOwed, lt(orders.dueOn, context.today));
  const overdue = await sumOrders(context, 'sales', orders.dueFen, isOverdue);
  return {
    overdueReceivablesFen: overdue.amountFen,
    receivables: await sumOrders(context, 'sales', orders.balanceFen, isOwed),
    payables: await sumOrders(context, 'purchase', orders.balanceFen, isOwed),
  };
}
