import {beforeEach, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  createSubmittedOrder,
} from '../support/trading.js';

let manager;
let product;
let counterparty;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
  const order = await createApprovedOrder(manager, {
    product,
    unitPriceFen: 9000,
  });
  counterparty = {id: order.counterpartyId};
  setNow('2027-01-11T02:00:00Z');
});

async function listPrices(counterpartyId) {
  const {items} = await manager.read('/last-prices', {counterpartyId});
  return items.map(item => item.unitPriceFen);
}

test('the latest approved order sets the price', async () => {
  await createApprovedOrder(manager, {
    counterparty,
    product,
    unitPriceFen: 8500,
  });

  expect(await listPrices(counterparty.id)).toEqual([8500]);
});

test('ignores an order that awaits approval', async () => {
  await createSubmittedOrder(manager, {
    counterparty,
    product,
    unitPriceFen: 8500,
  });

  expect(await listPrices(counterparty.id)).toEqual([9000]);
});

test('ignores a free sample', async () => {
  await createApprovedOrder(manager, {counterparty, product, unitPriceFen: 0});

  expect(await listPrices(counterparty.id)).toEqual([9000]);
});

test('a supplier has its own price', async () => {
  const purchase = await createApprovedOrder(manager, {
    kind: 'purchase',
    product,
    unitPriceFen: 6000,
  });

  expect(await listPrices(purchase.counterpartyId)).toEqual([6000]);
});
