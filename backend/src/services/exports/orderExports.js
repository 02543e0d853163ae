import {orderLines, orders} from '../../models/orders.js';
import {products} from '../../models/products.js';
import {groupBy} from '../../rules/collections.js';
import {getCalendarDate} from '../../rules/dates.js';
import {hidePaymentAmounts} from '../../rules/payments.js';
import {
  orderLayout,
  orderLineLayout,
} from '../../spreadsheets/layouts/orderLayouts.js';
import {getOrderScope} from '../orders/orderQueries.js';
import {createWorkbookFile} from './createExportFile.js';
import {describeProduct} from './describeProduct.js';
import {
  loadReferences,
  loadSelection,
  loadUserNamesById,
  matchInstantPeriod,
  matchParents,
  selectRows,
} from './exportQueries.js';

async function loadLineRecords(context, orderRecords) {
  const lines = await selectRows(context, orderLines, {
    conditions: [matchParents(orderLines.orderId, orderRecords)],
    orderBy: [orderLines.lineIndex],
  });
  const linesByOrderId = groupBy(lines, line => line.orderId);
  const productById = await loadReferences(
    context,
    products,
    lines,
    'productId',
  );
  return orderRecords.flatMap(
    ({id, orderNo, createdOn, counterpartyName, status}) =>
      (linesByOrderId.get(id) ?? []).map(line => ({
        ...line,
        ...describeProduct(productById.get(line.productId)),
        orderNo,
        createdOn,
        counterpartyName,
        status,
        amountFen: line.qty * line.unitPriceFen,
      })),
  );
}

async function createOrderFile(context, rows) {
  const userNamesById = await loadUserNamesById(context);
  const records = rows.map(order => ({
    ...hidePaymentAmounts(order, context.user),
    status: order.closedAt ? 'closed' : order.status,
    counterpartyName: order.counterparty.name,
    createdOn: getCalendarDate(order.createdAt, context.company.timeZone),
    authorName: userNamesById.get(order.createdBy),
    approverName: userNamesById.get(order.approvedBy),
  }));
  return createWorkbookFile(context, [
    {...orderLayout, records},
    {...orderLineLayout, records: await loadLineRecords(context, records)},
  ]);
}

export async function exportOrders(context) {
  const rows = await loadSelection(context, orders, getOrderScope(context));
  return createOrderFile(context, rows);
}

export async function exportPeriodOrders(context) {
  const rows = await selectRows(context, orders, {
    conditions: [
      getOrderScope(context),
      matchInstantPeriod(context, orders.createdAt),
    ],
    orderBy: [orders.createdAt, orders.orderNo],
  });
  return createOrderFile(context, rows);
}
