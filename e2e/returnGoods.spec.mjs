import {buyBatch} from '../backend/test/fulfilment/goodsActions.js';
import {
  createRegisteredProduct,
  shipBatch,
} from '../backend/test/support/trading.js';
import {fillFields, findText, pressButton, signIn} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

/** Buys 100 units at 30.00 and ships 5 of them at 50.00. */
async function createTrade(manager) {
  const product = await createRegisteredProduct(manager);
  const {order: purchase, batch} = await buyBatch(manager, product, {qty: 100});
  const sale = await shipBatch(manager, batch, {qty: 5, unitPriceFen: 5000});
  return {
    purchase,
    sale,
    readBatch: () => manager.read(`/batches/${batch.id}`),
  };
}

test('a customer return is quarantined and credited', async ({
  page,
  manager,
}) => {
  const {sale, readBatch} = await createTrade(manager);
  await signIn(page, manager, `orders/${sale.id}/return`);

  await fillFields(page, {
    'Quantity returned of L01': '3',
    Reason: 'Wrong size',
  });
  await expect(
    findText(page, 'The customer is credited ¥150.00'),
  ).toBeVisible();
  await pressButton(page, 'Confirm return · 3 units');

  await findText(page, 'Returned 3 units').waitFor();
  expect(await readBatch()).toMatchObject({qtyOnHand: 98, quarantinedQty: 3});
});

test('a supplier return leaves stock', async ({page, manager}) => {
  const {purchase, readBatch} = await createTrade(manager);
  await signIn(page, manager, `orders/${purchase.id}/return`);

  await fillFields(page, {
    'Quantity to return of L01': '6',
    Reason: 'Near expiry',
  });
  await pressButton(page, 'Confirm return · 6 units');

  await findText(page, 'Returned 6 units').waitFor();
  expect((await readBatch()).qtyOnHand).toBe(89);
});

test('a receipt is corrected by at most the units on hand', async ({
  page,
  manager,
}) => {
  const {purchase, readBatch} = await createTrade(manager);
  await signIn(page, manager, `orders/${purchase.id}/correct`);
  await fillFields(page, {
    'Quantity to remove from L01': '100',
    Reason: 'Typed 100 for 10',
  });
  await expect(
    findText(page, 'That is more than the 95 still on hand.'),
  ).toBeVisible();

  await fillFields(page, {'Quantity to remove from L01': '90'});
  await pressButton(page, 'Remove 90 units');

  await findText(page, 'Removed 90 units from the receipt').waitFor();
  expect((await readBatch()).qtyOnHand).toBe(5);
});
