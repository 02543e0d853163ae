import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {createApprovedOrder} from '../support/trading.js';

let manager;
let order;
let payment;

beforeEach(async () => {
  manager = await createManager();
  order = await createApprovedOrder(manager, {qty: 10, unitPriceFen: 10_000});
  payment = await manager.create('/payments', {
    orderId: order.id,
    amountFen: 60_000,
  });
});

function postReversal({id}) {
  return manager.post(`/payments/${id}/reverse`, {reason: 'Wrong order'});
}

function postRefund(amountFen) {
  return manager.post('/refunds', {orderId: order.id, amountFen});
}

async function getBalanceFen() {
  const {balanceFen} = await manager.read(`/orders/${order.id}`);
  return balanceFen;
}

test('a reversal restores the balance', async () => {
  await postReversal(payment);

  expect(await getBalanceFen()).toBe(100_000);
});

test('a payment and its linked reversal are both listed', async () => {
  await postReversal(payment);

  const {items} = await manager.read('/payments', {orderId: order.id});
  expect(items).toMatchObject([
    {kind: 'payment', amountFen: 60_000},
    {
      kind: 'reversal',
      amountFen: -60_000,
      reversedPaymentId: payment.id,
      reason: 'Wrong order',
    },
  ]);
});

test('refuses a second reversal', async () => {
  await postReversal(payment);

  const response = await postReversal(payment);

  expect(response.body.error.code).toBe('payment_already_reversed');
});

test('accepts one of two concurrent reversals', async () => {
  const responses = await Promise.all([
    postReversal(payment),
    postReversal(payment),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
  expect(await getBalanceFen()).toBe(100_000);
});

test('refuses to reverse a reversal', async () => {
  const {body: reversal} = await postReversal(payment);

  const response = await postReversal(reversal);

  expect(response.body.error.code).toBe('reversal_not_reversible');
});

test('refuses a refund while money is owed', async () => {
  const response = await postRefund(1);

  expect(response.body.error).toMatchObject({
    code: 'refund_exceeds_refund_due',
    details: {refundDueFen: 0},
  });
});

describe('with a refund due of 600.00', () => {
  beforeEach(async () => {
    await manager.create(`/orders/${order.id}/cancel`, {
      reason: 'Ordered twice',
    });
  });

  test('a refund settles the order', async () => {
    await postRefund(60_000);

    expect(await getBalanceFen()).toBe(0);
  });

  test('refuses one fen more than the refund due', async () => {
    const response = await postRefund(60_001);

    expect(response.body.error).toMatchObject({
      code: 'refund_exceeds_refund_due',
      details: {refundDueFen: 60_000},
    });
  });

  test('accepts one of two concurrent refunds that together exceed it', async () => {
    const responses = await Promise.all([
      postRefund(40_000),
      postRefund(40_000),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([201, 422]);
    expect(await getBalanceFen()).toBe(-20_000);
  });

  test('reversing a refund makes it due again', async () => {
    const {body: refund} = await postRefund(60_000);

    await postReversal(refund);

    expect(await getBalanceFen()).toBe(-60_000);
  });

  test('refuses to reverse a payment that was partly refunded', async () => {
    await postRefund(10_000);

    const response = await postReversal(payment);

    expect(response.body.error.code).toBe('payment_refunded');
  });
});
