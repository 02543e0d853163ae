import {and, eq} from 'drizzle-orm';
import {payments} from '../../models/payments.js';
import {assertReversible} from '../../rules/payments.js';
import {getRecord, matchCompany} from '../common/records.js';
import {loadOrder} from '../orders/orderQueries.js';
import {postPayment} from './postPayment.js';

/** The reversal is dated today, so a statement that was already sent stays true. */
export async function reversePayment(context) {
  const {db, params, body} = context;
  const payment = await getRecord(context, payments, params.id);
  const order = await loadOrder(context, payment.orderId, {lock: true});
  const reversalCount = await db.$count(
    payments,
    and(
      matchCompany(context, payments),
      eq(payments.reversedPaymentId, payment.id),
    ),
  );
  assertReversible(payment, order, {isReversed: reversalCount > 0});

  return postPayment(context, order, {
    kind: 'reversal',
    amountFen: -payment.amountFen,
    method: payment.method,
    reference: payment.reference,
    reversedPaymentId: payment.id,
    reason: body.reason,
  });
}
