import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {createRegisteredProduct, shipBatch} from '../support/trading.js';
import {importFile, listErrors, listItems} from './importActions.js';

const BATCH = 'P1,2E10,,2026-01-01,2029-01-01,60';

let manager;
let product;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager, {sku: 'P1'});
});

function importRows(rows) {
  return importFile(manager, 'opening-stock', [
    '商品编号,批号,序列号,生产日期,有效期至,数量',
    ...rows,
  ]);
}

async function getQtyOnHand() {
  return (await manager.read(`/products/${product.id}`)).qtyOnHand;
}

test('posts an opening move for a batch', async () => {
  await importRows([BATCH]);

  expect(await listItems(manager, '/stock-moves')).toMatchObject([
    {reason: 'opening_stock', delta: 60},
  ]);
});

test('rows of one batch add up', async () => {
  await importRows([BATCH, 'P1,2E10,,2026-01-01,2029-01-01,15']);

  expect(await listItems(manager, '/batches')).toMatchObject([
    {batchNo: '2E10', qtyOnHand: 75},
  ]);
});

test('a second import adds nothing, also after a shipment', async () => {
  await importRows([BATCH]);
  const [batch] = await listItems(manager, '/batches');
  await shipBatch(manager, batch, {qty: 10});

  const result = await importRows([BATCH]);

  expect(result).toMatchObject({createdCount: 0, errors: []});
  expect(await getQtyOnHand()).toBe(50);
});

test('refuses another quantity for a batch on record', async () => {
  await importRows([BATCH]);

  const result = await importRows(['P1,2E10,,2026-01-01,2029-01-01,70']);

  expect(listErrors(result)).toEqual([[2, '数量', 'batch_exists']]);
});

test('skips a row without stock', async () => {
  const result = await importRows([BATCH, 'P1,OLD,,,2020-01-01,0']);

  expect(result).toMatchObject({createdCount: 1, unchangedCount: 1});
});

test('applies the rules of a receipt', async () => {
  const result = await importRows([
    'P9,L1,,,2029-01-01,1',
    'P1,L2,,,2026-01-01,1',
    'P1,L3,,2028-01-01,2029-01-01,1',
    'P1,L4,,,,1',
    'P1,L5,S1,,2029-01-01,1',
    'P1,L6,S1,,2029-01-01,1',
    'P1,L7,,,2029-01-01,1.5',
  ]);

  expect(listErrors(result)).toEqual([
    [2, '商品编号', 'unknown_sku'],
    [3, '有效期至', 'expired'],
    [4, '生产日期', 'in_future'],
    [5, '有效期至', 'required'],
    [7, '序列号', 'duplicate_row'],
    [8, '数量', 'not_whole_number'],
  ]);
});
