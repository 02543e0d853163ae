import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  receiveBatch,
} from '../support/trading.js';

let manager;
let product;

async function listEntries(query) {
  const {items} = await manager.read('/audit-entries', {
    sort: 'newest',
    ...query,
  });
  return items;
}

function changePrice(client) {
  return client.update(`/products/${product.id}`, {
    version: product.version,
    name: product.name,
    priceFen: 2500,
  });
}

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager, {
    sku: 'LP-1',
    priceFen: 2000,
  });
});

test('records who changed what and when, with the old and new value', async () => {
  setNow('2027-01-11T03:00:00Z');
  await changePrice(manager);

  const [entry] = await listEntries({recordId: product.id});

  expect(entry).toMatchObject({
    userId: manager.user.id,
    createdAt: '2027-01-11T03:00:00.000Z',
    action: 'update',
    recordName: 'Locking plate · LP-1',
  });
  expect(entry.changes).toEqual({priceFen: {from: 2000, to: 2500}});
});

test("lists a payment in its order's history, under the order's number", async () => {
  const order = await createApprovedOrder(manager, {product});
  await manager.create('/payments', {orderId: order.id, amountFen: 500});

  const entries = await listEntries({
    recordId: order.id,
    tableName: 'payments',
  });

  expect(entries).toMatchObject([
    {parentId: order.id, recordName: 'SO-2027-0001'},
  ]);
});

test("lists a disposal in its batch's history, with the reason", async () => {
  const batch = await receiveBatch(manager, product, {qty: 100});
  await manager.create(`/batches/${batch.id}/dispose`, {
    qty: 4,
    reason: 'Crushed',
  });

  const [entry] = await listEntries({recordId: batch.id, action: 'dispose'});

  expect(entry.changes).toEqual({
    qtyOnHand: {from: 100, to: 96},
    reason: {from: null, to: 'Crushed'},
  });
});

test('filters by userId', async () => {
  const clerk = await createColleague(manager, 'warehouse');
  await changePrice(clerk);

  const entries = await listEntries({
    tableName: 'products',
    userId: clerk.user.id,
  });

  expect(entries).toMatchObject([{action: 'update'}]);
});

test("createdUntil ends at midnight in the company's time zone", async () => {
  setNow('2027-01-10T16:00:00Z');
  await changePrice(manager);

  const entries = await listEntries({
    recordId: product.id,
    createdUntil: '2027-01-10',
  });

  expect(entries).toMatchObject([{action: 'create'}]);
});

test('pages from the newest entry to the oldest', async () => {
  setNow('2027-01-11T02:00:00Z');
  await changePrice(manager);
  const query = {recordId: product.id, sort: 'newest', limit: 1};
  const {nextCursor} = await manager.read('/audit-entries', query);

  const lastPage = await manager.read('/audit-entries', {
    ...query,
    cursor: nextCursor,
  });

  expect(lastPage).toMatchObject({
    items: [{action: 'create'}],
    nextCursor: null,
  });
});
