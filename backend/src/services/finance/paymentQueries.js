import {payments} from '../../models/payments.js';
import {listRecords, matchFields} from '../common/lists.js';
import {getRecord} from '../common/records.js';
import {
  getCustomerChildScope,
  getCustomerPageScope,
} from '../customers/customerScope.js';

export function listPayments(context) {
  const {orderId, customerId, kind, method} = context.query;
  return listRecords(context, payments, {
    conditions: [
      getCustomerPageScope(context, payments.customerId),
      matchFields(payments, {orderId, customerId, kind, method}),
    ],
  });
}

export function getPayment(context) {
  const scope = getCustomerChildScope(context, payments.customerId);
  return getRecord(context, payments, context.params.id, {scope});
}
