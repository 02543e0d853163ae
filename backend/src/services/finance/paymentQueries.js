import {gte} from 'drizzle-orm';
import {payments} from '../../models/payments.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {getOrderChildScope} from '../orders/orderQueries.js';

export function listPayments(context) {
  const {orderId, activeSince} = context.query;
  return listRecords(context, payments, {
    conditions: [
      getOrderChildScope(context, payments.orderId),
      matchFields(payments, {orderId}),
      activeSince && gte(payments.updatedAt, activeSince),
    ],
  });
}

export function getPayment(context) {
  const scope = getOrderChildScope(context, payments.orderId);
  return getRecord(context, payments, context.params.id, {scope});
}
