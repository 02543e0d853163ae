import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {createRegisteredProduct, receiveBatch} from '../support/trading.js';
import {postBatchAction, returnWithoutOrder} from './batchActions.js';

let manager;
let batch;

async function readStockAlerts(client = manager) {
  const {stockAlerts} = await client.read('/dashboard');
  return stockAlerts;
}

beforeEach(async () => {
  manager = await createManager();
  const product = await createRegisteredProduct(manager);
  batch = await receiveBatch(manager, product, {
    qty: 10,
    expiresOn: '2027-06-30',
  });
});

test.for([
  ['2027-06-30T15:59:59Z', {nearExpiryCount: 1, expiredCount: 0}],
  ['2027-06-30T16:00:00Z', {nearExpiryCount: 0, expiredCount: 1}],
])('at %s reports %o', async ([time, expectedCounts]) => {
  setNow(time);

  expect(await readStockAlerts()).toMatchObject(expectedCounts);
});

test('omits an empty batch', async () => {
  await postBatchAction(manager, batch, 'dispose', {qty: 10});

  expect(await readStockAlerts()).toMatchObject({nearExpiryCount: 0});
});

test('counts recalled stock as held', async () => {
  await postBatchAction(manager, batch, 'recall');

  expect(await readStockAlerts()).toMatchObject({heldCount: 1});
});

test('counts returned stock as quarantined', async () => {
  await returnWithoutOrder(manager, batch, 3);

  expect(await readStockAlerts()).toMatchObject({quarantinedCount: 1});
});

test('is null for a role without the Stock tab', async () => {
  const salesUser = await createColleague(manager, 'sales');

  expect(await readStockAlerts(salesUser)).toBeNull();
});
