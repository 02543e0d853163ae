import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  shipBatch,
} from '../support/trading.js';
import {buyBatch, postBatchAction, readDocument} from './goodsActions.js';

let manager;
let product;
let purchase;
let batch;

beforeEach(async () => {
  setNow('2027-03-01T02:00:00Z');
  manager = await createManager();
  product = await createRegisteredProduct(manager, {
    registration: {number: '国械注准20233130482', validTo: '2027-12-31'},
  });
  ({order: purchase, batch} = await buyBatch(manager, product, {
    qty: 10,
    expiresOn: '2027-06-30',
  }));
});

function returnUnits(order, qty, fields) {
  return postBatchAction(manager, 'return', {order, batch, qty, ...fields});
}

function readBatch() {
  return manager.read(`/batches/${batch.id}`);
}

describe('after the whole batch was sold at 50.00', () => {
  let sale;

  beforeEach(async () => {
    sale = await shipBatch(manager, batch, {qty: 10, unitPriceFen: 5000});
  });

  test('lists the empty batch as returnable', async () => {
    const {items} = await manager.read(`/orders/${sale.id}/returnable-batches`);

    expect(items).toMatchObject([{batch: {qtyOnHand: 0}, maxQty: 10}]);
  });

  test('quarantines the returned units', async () => {
    await returnUnits(sale, 3);

    expect(await readBatch()).toMatchObject({qtyOnHand: 3, quarantinedQty: 3});
  });

  test('credits the order without reopening it', async () => {
    const response = await returnUnits(sale, 3);

    expect(response.body).toMatchObject({
      status: 'fulfilled',
      creditNoteTotalFen: 15_000,
      fulfilledFen: 35_000,
      lines: [{fulfilledQty: 10, returnedQty: 3}],
    });
  });

  test('lowers the customer balance by 150.00', async () => {
    await returnUnits(sale, 3);

    const customer = await manager.read(`/customers/${sale.counterpartyId}`);
    expect(customer.balanceFen).toBe(35_000);
  });

  test('counts repeated entries against the shipped quantity', async () => {
    const entry = {orderLineId: sale.lines[0].id, batchId: batch.id, qty: 6};

    const response = await returnUnits(sale, 6, {lines: [entry, entry]});

    expect(response.body.error.details.lines).toMatchObject([
      {qty: 12, returnableQty: 10},
    ]);
  });

  test('applies one of two concurrent returns of 6', async () => {
    const responses = await Promise.all([
      returnUnits(sale, 6),
      returnUnits(sale, 6),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
  });

  test('refuses a batch that the order never shipped', async () => {
    const {batch: otherBatch} = await buyBatch(manager, product, {
      batchNo: 'L02',
    });

    const response = await returnUnits(sale, 1, {batch: otherBatch});

    expect(response.body.error.code).toBe('qty_exceeds_returnable_qty');
  });

  test('records the original dispatch even after the registration expired', async () => {
    setNow('2028-02-01T02:00:00Z');

    await returnUnits(sale, 3, {qualityStatus: 'nonconforming'});

    expect(await readDocument(manager, sale, 'customer_return')).toMatchObject({
      documentNo: 'CR-2028-0001',
      counterparty: {name: 'Binjiang Hospital'},
      lines: [
        {
          sourceDocumentNos: ['DN-2027-0001'],
          registrationNo: '国械注准20233130482',
          qualityStatus: 'nonconforming',
          note: 'Wrong size',
        },
      ],
    });
  });

  test('sends the returned units on to the supplier', async () => {
    await returnUnits(sale, 3);

    const response = await returnUnits(purchase, 3);

    expect(response.body.creditNoteTotalFen).toBe(9000);
    expect(await readBatch()).toMatchObject({qtyOnHand: 0, quarantinedQty: 0});
  });

  test('refuses a supplier return of units that are not in stock', async () => {
    const response = await returnUnits(purchase, 1);

    expect(response.body.error.code).toBe('insufficient_stock');
  });
});

test('a supplier return takes quarantined units first', async () => {
  await returnUnits(await shipBatch(manager, batch, {qty: 4}), 3);

  await returnUnits(purchase, 2);

  expect(await readBatch()).toMatchObject({qtyOnHand: 7, quarantinedQty: 1});
});

test('an expired batch can go back to the supplier', async () => {
  setNow('2027-07-15T02:00:00Z');

  await returnUnits(purchase, 6);

  expect((await readBatch()).qtyOnHand).toBe(4);
});

describe('after 60 of 100 at 10.00 were shipped', () => {
  let order;

  beforeEach(async () => {
    ({batch} = await buyBatch(manager, product, {batchNo: 'L02', qty: 60}));
    order = await createApprovedOrder(manager, {
      product,
      qty: 100,
      unitPriceFen: 1000,
    });
    await postBatchAction(manager, 'ship', {order, batch, qty: 60});
  });

  const closeOrder = () =>
    manager.create(`/orders/${order.id}/close`, {reason: 'Discontinued'});

  test('closing leaves 600.00 owed', async () => {
    expect((await closeOrder()).balanceFen).toBe(60_000);
  });

  test('closing a fully paid order leaves 400.00 to refund', async () => {
    await manager.create('/payments', {orderId: order.id, amountFen: 100_000});

    expect((await closeOrder()).balanceFen).toBe(-40_000);
  });

  test('the closed order still takes a return', async () => {
    await closeOrder();

    const response = await returnUnits(order, 60);

    expect(response.body.balanceFen).toBe(0);
  });
});
