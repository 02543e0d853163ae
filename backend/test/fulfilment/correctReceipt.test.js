import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {createRegisteredProduct, shipBatch} from '../support/trading.js';
import {buyBatch, postBatchAction} from './goodsActions.js';

let manager;
let order;
let batch;
let sale;

// 100 units were recorded as received at 30.00, and 5 of them have shipped.
beforeEach(async () => {
  manager = await createManager();
  const product = await createRegisteredProduct(manager);
  ({order, batch} = await buyBatch(manager, product, {qty: 100}));
  sale = await shipBatch(manager, batch, {qty: 5});
});

function removeUnits(qty) {
  return postBatchAction(manager, 'correct', {order, batch, qty});
}

test('refuses to remove units that have shipped', async () => {
  const response = await removeUnits(100);

  expect(response.body.error.code).toBe('insufficient_stock');
});

test('removing 90 leaves 5 on hand', async () => {
  await removeUnits(90);

  expect((await manager.read(`/batches/${batch.id}`)).qtyOnHand).toBe(5);
});

test('credits the removed units and keeps the order fulfilled', async () => {
  const response = await removeUnits(90);

  expect(response.body).toMatchObject({
    status: 'fulfilled',
    creditNoteTotalFen: 270_000,
    fulfilledFen: 30_000,
  });
});

test('leaves quarantined units in quarantine', async () => {
  await postBatchAction(manager, 'return', {order: sale, batch, qty: 2});

  await removeUnits(90);

  expect(await manager.read(`/batches/${batch.id}`)).toMatchObject({
    qtyOnHand: 7,
    quarantinedQty: 2,
  });
});

test('refuses to correct a sales order', async () => {
  const response = await postBatchAction(manager, 'correct', {
    order: sale,
    batch,
    qty: 1,
  });

  expect(response.body.error.code).toBe('invalid_transition');
});
