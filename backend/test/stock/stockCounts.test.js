import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';
import {receiveSerials, returnWithoutOrder} from './batchActions.js';

let manager;
let product;
let batch;

function buildLine({id, qtyOnHand}, countedQty, fields) {
  return {
    batchId: id,
    expectedQty: qtyOnHand,
    countedQty,
    reason: 'Damaged',
    ...fields,
  };
}

function postCount(lines, foundBatches) {
  return manager.post('/stock-counts', {lines, foundBatches});
}

async function getAdjustments() {
  const {items} = await manager.read('/stock-moves', {reason: 'adjust'});
  return Object.fromEntries(items.map(move => [move.batchNo, move.delta]));
}

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
  batch = await receiveBatch(manager, product, {batchNo: 'A', qty: 100});
});

test('adjusts the counted lines and leaves a blank one alone', async () => {
  const blankBatch = await receiveBatch(manager, product, {batchNo: 'B'});
  const expiredBatch = await receiveBatch(manager, product, {
    batchNo: 'C',
    qty: 4,
    expiresOn: '2027-01-31',
  });
  setNow('2027-02-10T02:00:00Z');

  await postCount([
    buildLine(batch, 98),
    buildLine(blankBatch, null),
    buildLine(expiredBatch, 0),
  ]);

  expect(await getAdjustments()).toEqual({A: -2, C: -4});
});

test('keeps a count without differences as a numbered document', async () => {
  const {body} = await postCount([buildLine(batch, 100, {reason: ''})]);

  expect(await manager.read(`/stock-counts/${body.id}`)).toMatchObject({
    documentNo: 'SC-2027-0001',
    differenceCount: 0,
    lines: [
      {name: 'Locking plate', batchNo: 'A', expectedQty: 100, countedQty: 100},
    ],
  });
});

describe('after 10 of the expected 100 were shipped', () => {
  beforeEach(() => shipBatch(manager, batch, {qty: 10}));

  test('returns the line as changed', async () => {
    const {body} = await postCount([buildLine(batch, 90)]);

    expect(body.error).toMatchObject({
      code: 'count_outdated',
      details: {lines: [{batchId: batch.id, expectedQty: 100, qtyOnHand: 90}]},
    });
  });

  test('writes no adjustment when 90 is confirmed', async () => {
    const {status} = await postCount([buildLine(batch, 90, {expectedQty: 90})]);

    expect(status).toBe(201);
    expect(await getAdjustments()).toEqual({});
  });
});

test.for([
  {countedQty: 50, quarantinedQty: 3},
  {countedQty: 2, quarantinedQty: 2},
])(
  'a loss down to $countedQty leaves $quarantinedQty of 3 in quarantine',
  async ({countedQty, quarantinedQty}) => {
    const returnedBatch = await returnWithoutOrder(manager, batch, 3);

    await postCount([buildLine(returnedBatch, countedQty)]);

    expect(await manager.read(`/batches/${batch.id}`)).toMatchObject({
      qtyOnHand: countedQty,
      quarantinedQty,
    });
  },
);

test('refuses a difference without a reason', async () => {
  const {body} = await postCount([buildLine(batch, 98, {reason: ''})]);

  expect(body.error.details.fields).toEqual({'lines.0.reason': 'required'});
});

test('refuses a batch that is counted twice', async () => {
  const {body} = await postCount([buildLine(batch, 98), buildLine(batch, 97)]);

  expect(body.error.details.fields).toEqual({lines: 'invalid'});
});

test('refuses a count whose lines are all blank', async () => {
  const {body} = await postCount([buildLine(batch, null)]);

  expect(body.error.details.fields).toEqual({lines: 'required'});
});

test('refuses two units of one serial number', async () => {
  const [serial] = await receiveSerials(manager, product, 'E01', ['SN1']);

  const {body} = await postCount([buildLine(serial, 2)]);

  expect(body.error.details.fields).toEqual({
    'lines.0.countedQty': 'too_large',
  });
});

describe('a batch found on the shelf', () => {
  function postFoundBatch(fields) {
    const goods = {
      productId: product.id,
      batchNo: 'F',
      expiresOn: '2098-12-31',
    };
    return postCount(
      [],
      [{...goods, qty: 6, reason: 'Behind the rack', ...fields}],
    );
  }

  test('is added even if it has expired', async () => {
    await postFoundBatch({expiresOn: '2026-12-31'});

    expect(await getAdjustments()).toEqual({F: 6});
  });

  test('comes back as changed if it already has stock', async () => {
    const {body} = await postFoundBatch({batchNo: 'A'});

    expect(body.error.details.lines).toMatchObject([
      {batchId: batch.id, qtyOnHand: 100},
    ]);
  });

  test('is refused with other dates than those on file', async () => {
    const {body} = await postFoundBatch({
      batchNo: 'A',
      expiresOn: '2030-01-31',
    });

    expect(body.error.details.fields).toEqual({
      'foundBatches.0.batchNo': 'batch_dates_mismatch',
    });
  });
});
