import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createLicensedCustomer,
  createRegisteredProduct,
  createSubmittedOrder,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

let manager;
let customer;

beforeEach(async () => {
  manager = await createManager();
  customer = await createLicensedCustomer(manager, {creditLimitFen: 100_000});
});

function submitSale(totalFen) {
  return createSubmittedOrder(manager, {
    counterparty: customer,
    qty: 1,
    unitPriceFen: totalFen,
  });
}

function postApproval({id}, body) {
  return manager.post(`/orders/${id}/approve`, body);
}

test('an order that reaches the limit needs no confirmation', async () => {
  const response = await postApproval(await submitSale(100_000));

  expect(response.body).toMatchObject({status: 'approved', creditExcessFen: 0});
});

test('refuses one fen over the limit without a confirmation', async () => {
  const response = await postApproval(await submitSale(100_001));

  expect(response.body.error).toMatchObject({
    code: 'credit_limit_exceeded',
    details: {excessFen: 1},
  });
});

test('records a confirmed excess on the order', async () => {
  const response = await postApproval(await submitSale(130_000), {
    confirmedExcessFen: 30_000,
  });

  expect(response.body).toMatchObject({
    approvedBy: manager.user.id,
    creditExcessFen: 30_000,
  });
});

test('refuses an excess above the confirmed one', async () => {
  const response = await postApproval(await submitSale(130_000), {
    confirmedExcessFen: 20_000,
  });

  expect(response.body.error.code).toBe('credit_limit_exceeded');
});

test('a deposit counts against the excess', async () => {
  const order = await submitSale(130_000);
  await manager.create('/payments', {orderId: order.id, amountFen: 30_000});

  const response = await postApproval(order);

  expect(response.status).toBe(200);
});

test('accepts one of two concurrent approvals that together exceed the limit', async () => {
  const orders = [await submitSale(60_000), await submitSale(60_000)];

  const responses = await Promise.all(orders.map(order => postApproval(order)));

  expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
});

test('reports the balance and the overdue amount against the limit', async () => {
  const batch = await receiveBatch(
    manager,
    await createRegisteredProduct(manager),
  );
  await shipBatch(manager, batch, {counterparty: customer, qty: 7});
  setNow('2027-03-01T02:00:00Z');
  const order = await submitSale(50_000);

  expect(await manager.read(`/orders/${order.id}/credit`)).toEqual({
    creditLimitFen: 100_000,
    balanceFen: 70_000,
    overdueFen: 70_000,
    balanceAfterApprovalFen: 120_000,
    excessFen: 20_000,
  });
});
