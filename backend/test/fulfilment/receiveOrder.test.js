import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createLicensedSupplier,
  createRegisteredProduct,
  createSubmittedOrder,
} from '../support/trading.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

/** An approved purchase of 100 units of a new product. */
async function createPurchase(productFields) {
  const product = await createRegisteredProduct(manager, productFields);
  return createApprovedOrder(manager, {kind: 'purchase', product, qty: 100});
}

function receiveEntries(order, entries, body) {
  return manager.post(`/orders/${order.id}/receive`, {
    ...body,
    lines: entries.map(entry => ({
      orderLineId: order.lines[0].id,
      batchNo: 'L01',
      producedOn: '2026-12-01',
      expiresOn: '2029-11-30',
      qty: 1,
      ...entry,
    })),
  });
}

async function listBatches() {
  const {items} = await manager.read('/batches');
  return items.toSorted((first, second) =>
    first.searchKey.localeCompare(second.searchKey),
  );
}

test('keeps the order approved after a partial receipt', async () => {
  const response = await receiveEntries(await createPurchase(), [{qty: 60}]);

  expect(response.body).toMatchObject({
    status: 'approved',
    lines: [{fulfilledQty: 60}],
  });
});

test('fulfils a line with two batches on one receipt', async () => {
  const response = await receiveEntries(await createPurchase(), [
    {batchNo: 'L01', qty: 60},
    {batchNo: 'L02', qty: 40},
  ]);

  expect(response.body.status).toBe('fulfilled');
  expect((await manager.read('/stock-documents')).items).toHaveLength(1);
  expect(await listBatches()).toMatchObject([
    {batchNo: 'L01', qtyOnHand: 60},
    {batchNo: 'L02', qtyOnHand: 40},
  ]);
});

test('adds to a batch that is received again', async () => {
  const order = await createPurchase();
  await receiveEntries(order, [{qty: 60}]);

  await receiveEntries(order, [{qty: 40}]);

  expect(await listBatches()).toMatchObject([{qtyOnHand: 100}]);
});

test('applies a repeated opId once', async () => {
  const order = await createPurchase();
  await receiveEntries(order, [{qty: 30}], {opId: 'receipt-1'});

  await receiveEntries(order, [{qty: 30}], {opId: 'receipt-1'});

  expect(await listBatches()).toMatchObject([{qtyOnHand: 30}]);
});

test('receives equipment without expiresOn', async () => {
  const order = await createPurchase({hasExpiry: false});

  await receiveEntries(order, [{expiresOn: null}]);

  expect(await listBatches()).toMatchObject([{expiresOn: null, qtyOnHand: 1}]);
});

test.each([
  [{batchNo: undefined}, 'batchNo', 'required'],
  [{qty: 0}, 'qty', 'too_small'],
  [{producedOn: '2027-01-11'}, 'producedOn', 'in_future'],
  [{expiresOn: null}, 'expiresOn', 'required'],
  [{expiresOn: '2027-01-09'}, 'expiresOn', 'expired'],
  [{expiresOn: '2027-02-30'}, 'expiresOn', 'invalid'],
  [
    {producedOn: '2027-01-10', expiresOn: '2027-01-10'},
    'expiresOn',
    'not_after_start',
  ],
])(
  'refuses the whole receipt if one entry has %j',
  async (entry, fieldName, code) => {
    const response = await receiveEntries(await createPurchase(), [
      {batchNo: 'L00'},
      entry,
    ]);

    expect(response.body.error.details.fields).toEqual({
      [`lines.1.${fieldName}`]: code,
    });
    expect(await listBatches()).toEqual([]);
  },
);

test('refuses batches that together exceed the open quantity', async () => {
  const response = await receiveEntries(await createPurchase(), [
    {batchNo: 'L01', qty: 60},
    {batchNo: 'L02', qty: 41},
  ]);

  expect(response.body.error).toMatchObject({
    code: 'qty_exceeds_open_qty',
    details: {lines: [{qty: 101, openQty: 100}]},
  });
});

test('refuses an existing batch with different dates', async () => {
  const order = await createPurchase();
  await receiveEntries(order, [{expiresOn: '2029-11-30'}]);

  const response = await receiveEntries(order, [{expiresOn: '2029-12-31'}]);

  expect(response.body.error).toMatchObject({
    code: 'batch_dates_mismatch',
    details: {batchNo: 'L01', expiresOn: '2029-11-30'},
  });
});

test('refuses a receipt for a version that another receipt replaced', async () => {
  const order = await createPurchase();
  await receiveEntries(order, [{qty: 40}]);

  const response = await receiveEntries(order, [{qty: 40}], {
    version: order.version,
  });

  expect(response.body.error.code).toBe('version_conflict');
});

test('refuses an order that is not approved', async () => {
  const order = await createSubmittedOrder(manager, {kind: 'purchase'});

  const response = await receiveEntries(order, [{qty: 1}]);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('refuses a sales order', async () => {
  const order = await createApprovedOrder(manager, {kind: 'sales'});

  const response = await receiveEntries(order, [{qty: 1}]);

  expect(response.body.error.code).toBe('invalid_transition');
});

test('refuses a supplier whose permit expired after approval', async () => {
  const counterparty = await createLicensedSupplier(manager, {
    permit: {number: 'P-1', validTo: '2027-06-30'},
  });
  const order = await createApprovedOrder(manager, {
    kind: 'purchase',
    counterparty,
  });
  setNow('2027-06-30T16:00:00Z');

  const response = await receiveEntries(order, [{qty: 1}]);

  expect(response.body.error).toMatchObject({
    code: 'certificate_invalid',
    details: {problems: [{certificateNumber: 'P-1'}]},
  });
});

describe('a serialized product', () => {
  let order;

  beforeEach(async () => {
    order = await createPurchase({isSerialized: true});
  });

  test('gets one batch for each serialNo', async () => {
    await receiveEntries(order, [{serialNo: 'S1'}, {serialNo: 'S2'}]);

    expect(await listBatches()).toMatchObject([
      {serialNo: 'S1', qtyOnHand: 1},
      {serialNo: 'S2', qtyOnHand: 1},
    ]);
  });

  test('requires serialNo', async () => {
    const response = await receiveEntries(order, [{serialNo: null}]);

    expect(response.body.error.details.fields).toEqual({
      'lines.0.serialNo': 'required',
    });
  });

  test('refuses two units with one serialNo', async () => {
    const response = await receiveEntries(order, [{serialNo: 'S1', qty: 2}]);

    expect(response.body.error.details.fields).toEqual({
      'lines.0.qty': 'too_large',
    });
  });

  test('refuses a serialNo that repeats within the receipt', async () => {
    const response = await receiveEntries(order, [
      {serialNo: 'S1'},
      {serialNo: 'S1'},
    ]);

    expect(response.body.error.details.fields).toEqual({
      'lines.1.serialNo': 'duplicate_serial_no',
    });
  });

  test('refuses a serialNo that is in stock under another batchNo', async () => {
    await receiveEntries(order, [{serialNo: 'S1'}]);

    const response = await receiveEntries(order, [
      {batchNo: 'L02', serialNo: 'S1'},
    ]);

    expect(response.body.error.code).toBe('duplicate_serial_no');
  });
});
