import {randomUUID} from 'node:crypto';

import {beforeEach, expect, test} from 'vitest';

import {createColleague, createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createDraftOrder,
  createSubmittedOrder,
} from '../support/trading.js';

let manager;
let order;

beforeEach(async () => {
  manager = await createManager();
  order = await createApprovedOrder(manager, {qty: 10, unitPriceFen: 10_000});
});

function payOrder({id}, amountFen, fields) {
  return manager.post('/payments', {orderId: id, amountFen, ...fields});
}

async function getBalanceFen({id}) {
  const {balanceFen} = await manager.read(`/orders/${id}`);
  return balanceFen;
}

test("reduces the order's balance", async () => {
  await payOrder(order, 60_000);

  expect(await getBalanceFen(order)).toBe(40_000);
});

test("reduces the customer's balance", async () => {
  await payOrder(order, 60_000);

  const customer = await manager.read(`/customers/${order.counterpartyId}`);
  expect(customer.balanceFen).toBe(40_000);
});

test('refuses an amount above the balance and names the balance', async () => {
  await payOrder(order, 60_000);

  const response = await payOrder(order, 50_000);

  expect(response.status).toBe(422);
  expect(response.body.error).toMatchObject({
    code: 'payment_exceeds_balance',
    details: {balanceFen: 40_000},
  });
  expect(await getBalanceFen(order)).toBe(40_000);
});

test('settles an order to the fen and refuses one fen more', async () => {
  const [{productId}] = order.lines;
  const smallOrder = await createApprovedOrder(manager, {
    counterparty: {id: order.counterpartyId},
    lines: [
      {productId, qty: 3, unitPriceFen: 1999},
      {productId, qty: 1, unitPriceFen: 115},
    ],
  });

  const statuses = [];
  for (const amountFen of [10, 20, 6082, 1]) {
    statuses.push((await payOrder(smallOrder, amountFen)).status);
  }

  expect(smallOrder.totalFen).toBe(6112);
  expect(statuses).toEqual([201, 201, 201, 422]);
});

test.each([0, -100, 3.5, '600'])('refuses amountFen %j', async amountFen => {
  const response = await payOrder(order, amountFen);

  expect(response.body.error.code).toBe('validation_failed');
  expect(await getBalanceFen(order)).toBe(100_000);
});

test('refuses a paidOn after today', async () => {
  const response = await payOrder(order, 100, {paidOn: '2027-01-11'});

  expect(response.body.error.details.fields).toEqual({paidOn: 'in_future'});
});

test('accepts only one of two concurrent payments that together exceed the balance', async () => {
  const responses = await Promise.all([
    payOrder(order, 60_000),
    payOrder(order, 60_000),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([201, 422]);
  expect(await getBalanceFen(order)).toBe(40_000);
});

test('applies concurrent requests with the same opId once', async () => {
  const opId = randomUUID();

  const responses = await Promise.all([
    payOrder(order, 30_000, {opId}),
    payOrder(order, 30_000, {opId}),
  ]);

  expect(responses.map(({status}) => status)).toEqual([201, 201]);
  expect(await getBalanceFen(order)).toBe(70_000);
});

test('accepts a deposit on a submitted order', async () => {
  const submittedOrder = await createSubmittedOrder(manager, {
    kind: 'purchase',
  });

  const response = await payOrder(submittedOrder, 30_000);

  expect(response.status).toBe(201);
});

test('refuses a payment on a draft', async () => {
  const draft = await createDraftOrder(manager, {kind: 'purchase'});

  const response = await payOrder(draft, 30_000);

  expect(response.body.error.code).toBe('invalid_transition');
});

test("hides the payments of other owners' customers from a sales user", async () => {
  const salesUser = await createColleague(manager, 'sales');
  await payOrder(order, 60_000);

  const {items} = await salesUser.read('/payments');

  expect(items).toEqual([]);
});
