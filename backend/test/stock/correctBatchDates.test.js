import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {createRegisteredProduct, receiveBatch} from '../support/trading.js';
import {postBatchAction, receiveSerials} from './batchActions.js';

let manager;
let product;
let batch;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
  batch = await receiveBatch(manager, product, {
    producedOn: '2026-06-30',
    expiresOn: '2027-06-30',
  });
});

test('keeps the date that is not sent', async () => {
  const {body} = await postBatchAction(manager, batch, 'correct-dates', {
    expiresOn: '2028-06-30',
  });

  expect(body).toMatchObject({
    producedOn: '2026-06-30',
    expiresOn: '2028-06-30',
  });
});

test('updates the saleable stock of the product', async () => {
  await postBatchAction(manager, batch, 'correct-dates', {
    expiresOn: '2028-06-30',
  });

  const {saleableByExpiry} = await manager.read(`/products/${product.id}`);

  expect(saleableByExpiry).toEqual([{expiresOn: '2028-06-30', qty: 100}]);
});

test('leaves the receipt as it was recorded', async () => {
  await postBatchAction(manager, batch, 'correct-dates', {
    expiresOn: '2028-06-30',
  });

  const {items} = await manager.read('/stock-documents');

  expect(items[0].lines[0].expiresOn).toBe('2027-06-30');
});

test('corrects every serial number that has the same dates', async () => {
  const serials = await receiveSerials(manager, product, 'E01', ['SN1', 'SN2']);

  await postBatchAction(manager, serials[0], 'correct-dates', {
    expiresOn: '2030-12-31',
  });

  expect(await manager.read(`/batches/${serials[1].id}`)).toMatchObject({
    expiresOn: '2030-12-31',
  });
});

test.for([
  [{producedOn: '2027-01-11'}, {producedOn: 'in_future'}],
  [{expiresOn: '2026-06-30'}, {expiresOn: 'not_after_start'}],
  [{expiresOn: null}, {expiresOn: 'required'}],
])('refuses %o', async ([dates, expectedFields]) => {
  const {body} = await postBatchAction(manager, batch, 'correct-dates', dates);

  expect(body.error.details.fields).toEqual(expectedFields);
});
