import {createFieldError} from '../../errors/ApiError.js';
import {indexById} from '../../rules/collections.js';
import {assertOrderAction} from '../../rules/orderActions.js';
import {assertWithinBalance} from '../../rules/payments.js';
import {formatOrder, loadOrders} from '../orders/orderQueries.js';
import {postPayment} from './postPayment.js';

function assertOneCounterparty([firstOrder, ...otherOrders]) {
  const foreignOrder = otherOrders.find(
    order => order.counterpartyId !== firstOrder.counterpartyId,
  );
  if (foreignOrder) {
    throw createFieldError(
      'allocations',
      'invalid',
      `orders ${firstOrder.orderNo} and ${foreignOrder.orderNo} have different counterparties`,
    );
  }
}

/** Records one payment for each allocation above 0, or none if any is refused. */
export async function recordTransfer(context) {
  const {user} = context;
  const {allocations, ...fields} = context.body;
  const orderIds = allocations.map(allocation => allocation.orderId);
  const orders = await loadOrders(context, orderIds, {lock: true});
  assertOneCounterparty(orders);

  const orderById = indexById(orders);
  const payments = [];
  for (const [index, {orderId, amountFen}] of allocations.entries()) {
    if (amountFen > 0) {
      const order = orderById.get(orderId);
      assertOrderAction(order, user, 'pay');
      assertWithinBalance(order, amountFen, `allocations.${index}.amountFen`);
      payments.push(await postPayment(context, order, {...fields, amountFen}));
    }
  }

  const updatedOrders = await loadOrders(
    context,
    payments.map(payment => payment.orderId),
  );
  return {
    payments,
    orders: updatedOrders.map(order => formatOrder(order, user)),
  };
}
