import {beforeEach, expect, test} from 'vitest';

import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createSubmittedOrder,
} from '../support/trading.js';

let manager;
let counterparty;

beforeEach(async () => {
  manager = await createManager();
  counterparty = await createLicensedCustomer(manager);
});

function approveSale(totalFen) {
  return createApprovedOrder(manager, {
    counterparty,
    qty: 1,
    unitPriceFen: totalFen,
  });
}

function cancelOrder(order) {
  return manager.create(`/orders/${order.id}/cancel`, {reason: 'Withdrawn'});
}

test('counts approved sales orders only', async () => {
  await approveSale(70_000);
  await createSubmittedOrder(manager, {counterparty});
  await createApprovedOrder(manager, {kind: 'purchase'});

  expect(await manager.read('/dashboard')).toMatchObject({
    salesTotalFen: 70_000,
    salesOrderCount: 1,
  });
});

test("assigns an approval to its month in the company's time zone", async () => {
  setNow('2027-01-31T16:00:00Z');
  await approveSale(70_000);

  expect(await manager.read('/dashboard')).toMatchObject({
    month: '2027-02',
    salesTotalFen: 70_000,
  });
});

test('deducts a credit note in its own month and leaves the earlier month unchanged', async () => {
  const order = await approveSale(70_000);
  setNow('2027-02-05T02:00:00Z');
  await cancelOrder(order);

  const {salesTrend} = await manager.read('/dashboard');

  expect(salesTrend).toEqual([
    {month: '2026-09', totalFen: 0},
    {month: '2026-10', totalFen: 0},
    {month: '2026-11', totalFen: 0},
    {month: '2026-12', totalFen: 0},
    {month: '2027-01', totalFen: 70_000},
    {month: '2027-02', totalFen: -70_000},
  ]);
});

test("reports the month's credit notes beside the net total", async () => {
  await approveSale(70_000);
  await cancelOrder(await approveSale(5000));

  expect(await manager.read('/dashboard')).toMatchObject({
    salesTotalFen: 70_000,
    salesCreditFen: 5000,
  });
});

test('ignores the credit note of an order cancelled before approval', async () => {
  await cancelOrder(await createSubmittedOrder(manager, {counterparty}));

  expect(await manager.read('/dashboard')).toMatchObject({salesTotalFen: 0});
});

test('compares a month in progress with the same days of the previous month', async () => {
  await approveSale(70_000);
  setNow('2027-01-11T02:00:00Z');
  await approveSale(5000);
  setNow('2027-02-10T02:00:00Z');

  expect(await manager.read('/dashboard')).toMatchObject({
    previousSalesTotalFen: 70_000,
  });
});

test('returns the sales of the requested month', async () => {
  await approveSale(70_000);
  setNow('2027-03-10T02:00:00Z');

  const {salesTotalFen} = await manager.read('/dashboard', {month: '2027-01'});

  expect(salesTotalFen).toBe(70_000);
});

test.each(['2027-13', '0000-01', '2027-01-10'])(
  'refuses month %s',
  async month => {
    const response = await manager.get('/dashboard', {month});

    expect(response.body.error.code).toBe('validation_failed');
  },
);
