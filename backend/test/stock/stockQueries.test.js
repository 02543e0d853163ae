import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

let manager;
let product;
let batch;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
  batch = await receiveBatch(manager, product, {batchNo: 'L01', qty: 100});
});

test('names the document, counterparty and batch of a move', async () => {
  const {items} = await manager.read('/stock-moves');

  expect(await manager.read(`/stock-moves/${items[0].id}`)).toMatchObject({
    documentNo: 'GR-2027-0001',
    counterpartyName: 'Anjie Medical',
    batchNo: 'L01',
  });
});

test('filters moves by batchId', async () => {
  await receiveBatch(manager, product, {batchNo: 'L02'});

  const {items} = await manager.read('/stock-moves', {batchId: batch.id});

  expect(items).toMatchObject([{batchNo: 'L01'}]);
});

test('pages the moves of a product newest first', async () => {
  setNow('2027-01-11T02:00:00Z');
  await shipBatch(manager, batch, {qty: 10});
  const query = {productId: product.id, sort: 'newest', limit: 1};

  const firstPage = await manager.read('/stock-moves', query);
  const secondPage = await manager.read('/stock-moves', {
    ...query,
    cursor: firstPage.nextCursor,
  });

  expect(firstPage.items).toMatchObject([{delta: -10}]);
  expect(secondPage).toMatchObject({items: [{delta: 100}], nextCursor: null});
});

test('shows a service user batch numbers without quantities', async () => {
  const serviceUser = await createColleague(manager, 'service');

  expect(await serviceUser.read(`/batches/${batch.id}`)).toMatchObject({
    batchNo: 'L01',
    qtyOnHand: null,
    quarantinedQty: null,
  });
});
