import {payments} from '../../models/payments.js';
import {assertPaymentDate} from '../../rules/payments.js';
import {insertRecord} from '../common/records.js';
import {addPaidAmount} from '../orders/saveOrder.js';

/** Appends a payment, refund or reversal to a locked order. `amountFen` is signed. */
export async function postPayment(
  context,
  order,
  {paidOn = context.today, ...fields},
) {
  assertPaymentDate(paidOn, context.today);
  await addPaidAmount(context, order, fields.amountFen);
  return insertRecord(context, payments, {
    ...fields,
    orderId: order.id,
    customerId: order.customerId,
    paidOn,
    userId: context.user.id,
  });
}
