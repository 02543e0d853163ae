import {beforeEach, expect, test} from 'vitest';

import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  receiveBatch,
} from '../support/trading.js';

const END_OF_DUE_DATE = '2027-02-09T15:59:59Z';
const AFTER_DUE_DATE = '2027-02-09T16:00:00Z';

let manager;
let order;

// 60 of 100 units at 10.00 ship on 2027-01-10, on 30-day terms.
beforeEach(async () => {
  manager = await createManager();
  const product = await createRegisteredProduct(manager);
  const batch = await receiveBatch(manager, product);
  order = await createApprovedOrder(manager, {
    product,
    qty: 100,
    unitPriceFen: 1000,
  });
  await manager.create(`/orders/${order.id}/ship`, {
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty: 60}],
  });
});

async function getOverdueFen(client, isoTime) {
  setNow(isoTime);
  const {overdueReceivablesFen} = await client.read('/dashboard');
  return overdueReceivablesFen;
}

test('is zero through the whole of dueOn', async () => {
  expect(await getOverdueFen(manager, END_OF_DUE_DATE)).toBe(0);
});

test('is the value of the shipped goods after dueOn', async () => {
  expect(await getOverdueFen(manager, AFTER_DUE_DATE)).toBe(60_000);
});

test('falls by a payment', async () => {
  await manager.create('/payments', {orderId: order.id, amountFen: 25_000});

  expect(await getOverdueFen(manager, AFTER_DUE_DATE)).toBe(35_000);
});

test('is zero when payments exceed the value of the shipped goods', async () => {
  await manager.create('/payments', {orderId: order.id, amountFen: 70_000});

  expect(await getOverdueFen(manager, AFTER_DUE_DATE)).toBe(0);
});

test("excludes other owners' customers for a sales user", async () => {
  const salesUser = await createColleague(manager, 'sales');

  expect(await getOverdueFen(salesUser, AFTER_DUE_DATE)).toBe(0);
});

test('a short close leaves only the shipped goods owed', async () => {
  await manager.create(`/orders/${order.id}/close`, {reason: 'Discontinued'});

  expect(await manager.read('/dashboard')).toMatchObject({
    receivables: {count: 1, amountFen: 60_000},
    awaitingShipment: {count: 0},
  });
});
