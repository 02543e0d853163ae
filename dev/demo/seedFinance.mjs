import {groupBy} from '../../backend/src/rules/collections.js';
import {payOrder} from './orderSteps.mjs';

async function listSales(demo, status) {
  const {items} = await demo.finance.read('/orders', {
    kind: 'sales',
    status,
    limit: 500,
  });
  return items.sort((first, second) =>
    first.orderNo.localeCompare(second.orderNo),
  );
}

function recordTransfer(demo, [firstOrder, secondOrder]) {
  return demo.finance.create('/transfers', {
    reference: demo.random.getDigits(10),
    allocations: [
      {orderId: firstOrder.id, amountFen: firstOrder.balanceFen},
      {
        orderId: secondOrder.id,
        amountFen: Math.ceil(secondOrder.balanceFen / 2),
      },
    ],
  });
}

async function recordReversedPayment(demo, order) {
  const payment = await payOrder(demo, order, order.balanceFen);
  await demo.finance.create(`/payments/${payment.id}/reverse`, {
    reason: '银行回单录错客户',
  });
}

/** Leaves 3,000.00 of a 5,000.00 deposit to be refunded. */
async function recordPartialRefund(demo, {counterpartyId, lines}) {
  const order = await demo.manager.create('/orders', {
    kind: 'sales',
    counterpartyId,
    lines: lines.map(({productId, qty, unitPriceFen}) => ({
      productId,
      qty,
      unitPriceFen,
    })),
  });
  await demo.manager.create(`/orders/${order.id}/submit`);
  await payOrder(demo, order, 500_000);
  await demo.manager.create(`/orders/${order.id}/cancel`, {
    reason: '科室预算未获批，退还预付款',
  });
  await demo.finance.create('/refunds', {
    orderId: order.id,
    amountFen: 200_000,
    reference: demo.random.getDigits(10),
  });
}

/** Sets the customer's credit limit to a round amount that `order` exceeds. */
async function lowerCreditLimit(demo, order) {
  const credit = await demo.manager.read(`/orders/${order.id}/credit`);
  const {id, version} = await demo.manager.read(
    `/customers/${order.counterpartyId}`,
  );
  const creditLimitFen =
    Math.floor((credit.balanceAfterApprovalFen - 1) / 500_000) * 500_000;
  await demo.manager.update(`/customers/${id}`, {version, creditLimitFen});
}

/** Invoices, a transfer, a reversal, a refund, a deposit and an order over its credit limit. */
export async function seedFinance(demo) {
  demo.setDay(0);
  const fulfilledOrders = await listSales(demo, 'fulfilled');
  const owedOrders = fulfilledOrders.filter(order => order.balanceFen > 0);
  for (const {id} of owedOrders.slice(0, -8)) {
    await demo.finance.create(`/orders/${id}/billing`, {
      invoiceNo: demo.random.getDigits(8),
    });
  }

  const [customerOrders] = [
    ...groupBy(owedOrders, order => order.counterpartyId).values(),
  ].sort((first, second) => second.length - first.length);
  await recordReversedPayment(demo, customerOrders.at(-1));
  await recordTransfer(demo, customerOrders);

  const [firstOrder, secondOrder] = await listSales(demo, 'submitted');
  await recordPartialRefund(demo, firstOrder);
  await payOrder(demo, firstOrder, 500_000);
  await lowerCreditLimit(demo, secondOrder);
}
