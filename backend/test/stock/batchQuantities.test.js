import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createLicensedSupplier,
  createRegisteredProduct,
  receiveBatch,
} from '../support/trading.js';
import {postBatchAction, returnWithoutOrder} from './batchActions.js';

let manager;
let product;
let batch;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
  batch = await receiveBatch(manager, product, {
    qty: 10,
    expiresOn: '2027-06-30',
  });
});

describe('release from quarantine', () => {
  beforeEach(() => returnWithoutOrder(manager, batch, 3));

  test('makes the units saleable', async () => {
    await postBatchAction(manager, batch, 'release-quarantine', {qty: 2});

    const {saleableByExpiry} = await manager.read(`/products/${product.id}`);

    expect(saleableByExpiry).toEqual([{expiresOn: '2027-06-30', qty: 12}]);
  });

  test('refuses more than is quarantined', async () => {
    const {body} = await postBatchAction(manager, batch, 'release-quarantine', {
      qty: 4,
    });

    expect(body.error).toMatchObject({
      code: 'insufficient_stock',
      details: {batches: [{availableQty: 3}]},
    });
  });

  test('does not lift a recall', async () => {
    await postBatchAction(manager, batch, 'recall');

    const {body} = await postBatchAction(manager, batch, 'release-quarantine', {
      qty: 3,
    });

    expect(body).toMatchObject({quarantinedQty: 0, holdStatus: 'recalled'});
  });
});

describe('disposal', () => {
  test('takes quarantined units first', async () => {
    await returnWithoutOrder(manager, batch, 3);

    const {body} = await postBatchAction(manager, batch, 'dispose', {qty: 2});

    expect(body).toMatchObject({qtyOnHand: 11, quarantinedQty: 1});
  });

  test('writes a numbered move with the reason', async () => {
    await postBatchAction(manager, batch, 'dispose', {
      qty: 4,
      reason: 'Crushed',
    });

    const {items} = await manager.read('/stock-moves', {reason: 'dispose'});

    expect(items).toMatchObject([
      {documentNo: 'DS-2027-0001', delta: -4, note: 'Crushed'},
    ]);
  });

  test('empties an expired batch', async () => {
    setNow('2027-07-01T02:00:00Z');

    const {body} = await postBatchAction(manager, batch, 'dispose', {qty: 10});

    expect(body.qtyOnHand).toBe(0);
  });

  test('refuses one of two concurrent requests for the same units', async () => {
    const disposeOfSix = () =>
      postBatchAction(manager, batch, 'dispose', {qty: 6});

    const responses = await Promise.all([disposeOfSix(), disposeOfSix()]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });
});

describe('a return without an order', () => {
  test('creates an expired batch that is not on file, in quarantine', async () => {
    const goods = {
      productId: product.id,
      batchNo: 'OLD',
      expiresOn: '2026-01-31',
    };

    const returnedBatch = await returnWithoutOrder(manager, goods, 3);

    expect(returnedBatch).toMatchObject({
      batchNo: 'OLD',
      qtyOnHand: 3,
      quarantinedQty: 3,
    });
  });

  test('names the customer on its move', async () => {
    await returnWithoutOrder(manager, batch, 3);

    const {items} = await manager.read('/stock-moves', {
      reason: 'customer_return',
    });

    expect(items).toMatchObject([
      {counterpartyName: 'Lakeside Clinic', orderId: null, delta: 3},
    ]);
  });

  test('refuses other dates for a batch on file, at its batchNo', async () => {
    const result = returnWithoutOrder(
      manager,
      {...batch, expiresOn: '2028-01-31'},
      3,
    );

    await expect(result).rejects.toThrow(
      '"fields":{"batchNo":"batch_dates_mismatch"}',
    );
  });

  test('to a supplier takes the stock and credits nothing', async () => {
    const supplier = await createLicensedSupplier(manager, {
      name: 'Old Supplier',
    });

    const {body} = await postBatchAction(manager, batch, 'return-to-supplier', {
      partnerId: supplier.id,
      qty: 6,
    });

    expect(body.qtyOnHand).toBe(4);
    expect(await manager.read(`/partners/${supplier.id}`)).toMatchObject({
      balanceFen: 0,
    });
  });
});
