import {isNotNull, lt, sql} from 'drizzle-orm';
import {waitForAll} from '../../database/waitForAll.js';
import {isUnfinishedOrder, orderLines, orders} from '../../models/orders.js';
import {groupBy} from '../../rules/collections.js';
import {
  assertOrderAction,
  getAllowedActions,
} from '../../rules/orderActions.js';
import {hidePaymentAmounts} from '../../rules/payments.js';
import {useOneConnection} from '../common/context.js';
import {listRecords, matchFields, matchFlag} from '../common/lists.js';
import {
  assertVersion,
  getRecords,
  matchKeys,
  prepareLookup,
} from '../common/records.js';
import {
  getCustomerChildScope,
  getCustomerPageScope,
} from '../customers/customerScope.js';

/** A sales user reaches no purchase order, because its `customerId` is null. */
export function getOrderScope(context) {
  return getCustomerChildScope(context, orders.customerId);
}

export function formatOrder({customerId, partnerId, ...order}, reader) {
  return {
    ...hidePaymentAmounts(order, reader),
    allowedActions: getAllowedActions(order, reader),
  };
}

export function formatOrderLine({companyId, lineIndex, ...line}) {
  return line;
}

const selectLines = prepareLookup(
  orderLines,
  matchKeys(orderLines.orderId, 'orderIds'),
  sql`order by line_index`,
);

function attachLines(rows, lines) {
  const linesByOrderId = groupBy(
    lines.map(formatOrderLine),
    line => line.orderId,
  );
  return rows.map(row => ({...row, lines: linesByOrderId.get(row.id) ?? []}));
}

export async function loadOrders(context, orderIds, {lock} = {}) {
  const scope = getOrderScope(context);
  // The lines are read second, so that they are never older than their order.
  const [rowById, lines] = await useOneConnection(context, connectionContext =>
    waitForAll([
      getRecords(connectionContext, orders, orderIds, {scope, lock}),
      selectLines(connectionContext, {orderIds}),
    ]),
  );
  return attachLines([...rowById.values()], lines);
}

export async function loadOrder(context, id, options) {
  const [order] = await loadOrders(context, [id], options);
  return order;
}

/** Locks the order in `params.id`, and checks `body.version` and `action`. */
export async function lockOrderForAction(context, action) {
  const {user, params, body} = context;
  const order = await loadOrder(context, params.id, {lock: true});
  assertVersion(formatOrder(order, user), body.version);
  assertOrderAction(order, user, action);
  return order;
}

export function listOrders(context) {
  const {kind, status, counterpartyId, customerId, isClosed, createdBefore} =
    context.query;
  return listRecords(context, orders, {
    conditions: [
      getCustomerPageScope(context, orders.customerId),
      matchFields(orders, {kind, status, counterpartyId, customerId}),
      matchFlag(isClosed, isNotNull(orders.closedAt)),
      createdBefore && lt(orders.createdAt, createdBefore),
    ],
    isRetained: isUnfinishedOrder,
    formatRows: async rows => {
      const orderIds = rows.map(row => row.id);
      const lines = await selectLines(context, {orderIds});
      return attachLines(rows, lines).map(order =>
        formatOrder(order, context.user),
      );
    },
  });
}

export async function getOrder(context) {
  return formatOrder(await loadOrder(context, context.params.id), context.user);
}
