import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  createSubmittedOrder,
  receiveBatch,
} from '../support/trading.js';

let manager;
let product;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
});

function getProposal(order) {
  return manager.read(`/orders/${order.id}/shipment-proposal`);
}

async function proposeQty(qty) {
  return getProposal(await createApprovedOrder(manager, {product, qty}));
}

describe('batches that arrived in reverse expiry order', () => {
  beforeEach(async () => {
    await receiveBatch(manager, product, {
      batchNo: 'C',
      qty: 14,
      expiresOn: '2027-12-31',
    });
    await receiveBatch(manager, product, {
      batchNo: 'B',
      qty: 3,
      expiresOn: '2027-06-30',
    });
    await receiveBatch(manager, product, {
      batchNo: 'A',
      qty: 2,
      expiresOn: '2027-03-31',
    });
  });

  test('allocates the earliest expiresOn first', async () => {
    const {lines} = await proposeQty(5);

    expect(lines).toMatchObject([
      {
        allocations: [
          {batchNo: 'A', qty: 2},
          {batchNo: 'B', qty: 3},
        ],
        shortageQty: 0,
      },
    ]);
  });

  test('reports the shortage after allocating every batch', async () => {
    const {lines} = await proposeQty(30);

    expect(lines).toMatchObject([
      {
        allocations: [
          {batchNo: 'A', qty: 2},
          {batchNo: 'B', qty: 3},
          {batchNo: 'C', qty: 14},
        ],
        shortageQty: 11,
      },
    ]);
  });
});

describe('a batch that expires on 2027-06-30', () => {
  beforeEach(async () => {
    await receiveBatch(manager, product, {
      batchNo: 'A',
      qty: 10,
      expiresOn: '2027-06-30',
    });
    await receiveBatch(manager, product, {batchNo: 'B', qty: 10});
  });

  test('is allocated until the end of that day in Shanghai', async () => {
    setNow('2027-06-30T15:59:59Z');

    const {lines} = await proposeQty(5);

    expect(lines[0].allocations).toMatchObject([{batchNo: 'A', qty: 5}]);
  });

  test('is not allocated from midnight in Shanghai', async () => {
    setNow('2027-06-30T16:00:00Z');

    const {lines} = await proposeQty(5);

    expect(lines[0].allocations).toMatchObject([{batchNo: 'B', qty: 5}]);
  });

  test('is listed as on hand but not saleable once expired', async () => {
    setNow('2027-06-30T16:00:00Z');

    const {batches} = await proposeQty(5);

    expect(batches).toMatchObject([
      {batchNo: 'A', qtyOnHand: 10, saleableQty: 0, blockReason: 'expired'},
      {batchNo: 'B', qtyOnHand: 10, saleableQty: 10, blockReason: null},
    ]);
  });
});

test('allocates only the open quantity of a partly shipped line', async () => {
  const batch = await receiveBatch(manager, product);
  const order = await createApprovedOrder(manager, {product, qty: 10});
  await manager.create(`/orders/${order.id}/ship`, {
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty: 4}],
  });

  const {lines} = await getProposal(order);

  expect(lines[0].allocations).toMatchObject([{qty: 6}]);
});

test('allocates a unit only once across two lines of one product', async () => {
  await receiveBatch(manager, product, {qty: 5});
  const line = {productId: product.id, qty: 4, unitPriceFen: 100};
  const order = await createApprovedOrder(manager, {lines: [line, line]});

  const {lines} = await getProposal(order);

  expect(lines).toMatchObject([
    {allocations: [{qty: 4}], shortageQty: 0},
    {allocations: [{qty: 1}], shortageQty: 3},
  ]);
});

test('refuses an order that is not approved', async () => {
  const order = await createSubmittedOrder(manager, {product});

  const response = await manager.get(`/orders/${order.id}/shipment-proposal`);

  expect(response.body.error.code).toBe('invalid_transition');
});
