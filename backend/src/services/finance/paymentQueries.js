import {and, eq, gte, inArray} from 'drizzle-orm';
import {orders} from '../../models/orders.js';
import {payments} from '../../models/payments.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord, matchCompany} from '../common/records.js';
import {getOrderChildScope} from '../orders/orderQueries.js';

function matchCustomerPayments(context, customerId) {
  const orderIds = context.db
    .select({id: orders.id})
    .from(orders)
    .where(
      and(matchCompany(context, orders), eq(orders.customerId, customerId)),
    );
  return inArray(payments.orderId, orderIds);
}

export function listPayments(context) {
  const {orderId, customerId, kind, method, activeSince} = context.query;
  return listRecords(context, payments, {
    conditions: [
      getOrderChildScope(context, payments.orderId),
      matchFields(payments, {orderId, kind, method}),
      customerId && matchCustomerPayments(context, customerId),
      activeSince && gte(payments.updatedAt, activeSince),
    ],
  });
}

export function getPayment(context) {
  const scope = getOrderChildScope(context, payments.orderId);
  return getRecord(context, payments, context.params.id, {scope});
}
