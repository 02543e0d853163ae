import {assertOrderAction} from '../../rules/orderActions.js';
import {
  assertWithinBalance,
  assertWithinRefundDue,
} from '../../rules/payments.js';
import {loadOrder} from '../orders/orderQueries.js';
import {postPayment} from './postPayment.js';

export async function recordPayment(context) {
  const {user, body} = context;
  const order = await loadOrder(context, body.orderId, {lock: true});
  assertOrderAction(order, user, 'pay');
  assertWithinBalance(order, body.amountFen, 'amountFen');
  return postPayment(context, order, body);
}

export async function recordRefund(context) {
  const {body} = context;
  const order = await loadOrder(context, body.orderId, {lock: true});
  assertWithinRefundDue(order, body.amountFen);
  return postPayment(context, order, {
    ...body,
    kind: 'refund',
    amountFen: -body.amountFen,
  });
}
