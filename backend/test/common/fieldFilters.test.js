import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

const UNKNOWN_ID = randomUUID();

let manager;
let product;
let order;

beforeAll(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
  const batch = await receiveBatch(manager, product, {serialNo: 'SN1', qty: 1});
  order = await shipBatch(manager, batch, {qty: 1});
  await manager.create('/payments', {orderId: order.id, amountFen: 100});
  await manager.create('/customers', {name: 'Lakeside', region: 'Ningbo'});
  await manager.create('/invites', {role: 'sales'});
  await manager.create('/partners', {name: 'Kangda', productIds: [product.id]});
});

async function countItems(path, query) {
  const {items} = await manager.read(path, query);
  return items.length;
}

function countMatches(path, field, values) {
  return Promise.all(values.map(value => countItems(path, {[field]: value})));
}

test.for([
  ['/users', 'role', ['manager', 'sales']],
  ['/users', 'active', [true, false]],
  ['/invites', 'role', ['sales', 'finance']],
  ['/customers', 'region', ['Ningbo', 'Suzhou']],
  ['/batches', 'batchNo', ['L01', 'L02']],
  ['/batches', 'serialNo', ['SN1', 'SN2']],
  ['/payments', 'method', ['bank', 'cash']],
  ['/payments', 'kind', ['payment', 'refund']],
])('%s filters by %s', async ([path, field, values]) => {
  expect(await countMatches(path, field, values)).toEqual([1, 0]);
});

test('/payments filters by the customerId of the order', async () => {
  const ids = [order.counterpartyId, UNKNOWN_ID];

  expect(await countMatches('/payments', 'customerId', ids)).toEqual([1, 0]);
});

test('/certificates filters by customerId', async () => {
  const ids = [order.counterpartyId, UNKNOWN_ID];

  expect(await countMatches('/certificates', 'customerId', ids)).toEqual([
    2, 0,
  ]);
});

test.for(['/certificates', '/partners'])(
  '%s filters by productId',
  async path => {
    const ids = [product.id, UNKNOWN_ID];

    expect(await countMatches(path, 'productId', ids)).toEqual([1, 0]);
  },
);

test('/stock-moves filters by userId', async () => {
  const ids = [manager.user.id, UNKNOWN_ID];

  expect(await countMatches('/stock-moves', 'userId', ids)).toEqual([2, 0]);
});
