import {
  createApprovedOrder,
  createRegisteredProduct,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findField,
  findText,
  pressButton,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

const BATCH_FIELDS = {
  'Batch number': 'L01',
  'Production date': '2024-06-01',
  'Expiry date': '2097-06-30',
};

function createPurchase(manager, options) {
  return createApprovedOrder(manager, {kind: 'purchase', qty: 100, ...options});
}

async function confirmReceipt(page, qty) {
  await pressButton(page, `Confirm receipt · ${qty} units`);
  await expect(findText(page, `Received ${qty} units`)).toBeVisible();
}

test('receiving 60 and then 40 of 100 fulfils the order', async ({
  page,
  manager,
}) => {
  const order = await createPurchase(manager);
  const productPath = `/products/${order.lines[0].productId}`;
  await signIn(page, manager, `orders/${order.id}/receive`);

  await fillFields(page, {...BATCH_FIELDS, Quantity: '60'});
  await confirmReceipt(page, 60);

  expect((await manager.read(productPath)).qtyOnHand).toBe(60);
  expect((await manager.read(`/orders/${order.id}`)).status).toBe('approved');

  await page.goto(`/app/orders/${order.id}/receive`);
  await expect(findField(page, 'Quantity')).toHaveValue('40');
  await fillFields(page, {...BATCH_FIELDS, 'Batch number': 'L02'});
  await confirmReceipt(page, 40);

  expect((await manager.read(productPath)).qtyOnHand).toBe(100);
  expect((await manager.read(`/orders/${order.id}`)).status).toBe('fulfilled');
});

test('a refused batch shows the reason and keeps the input', async ({
  page,
  manager,
}) => {
  const order = await createPurchase(manager);
  await signIn(page, manager, `orders/${order.id}/receive`);
  await fillFields(page, {...BATCH_FIELDS, Quantity: '60'});
  await pressButton(page, 'Add batch');
  await fillFields(page, {'Batch number': 'L02', 'Expiry date': '2020-01-31'});

  await pressButton(page, 'Confirm receipt · 100 units');

  await expect(
    findText(page, 'Expired goods can’t be received.'),
  ).toBeVisible();
  await expect(findField(page, 'Batch number')).toHaveValue('L02');
});

test('serialized equipment is received while another line is skipped', async ({
  page,
  manager,
}) => {
  const products = [
    await createRegisteredProduct(manager, {
      isSerialized: true,
      hasExpiry: false,
    }),
    await createRegisteredProduct(manager),
  ];
  const order = await createPurchase(manager, {
    lines: products.map(({id}) => ({productId: id, qty: 2, unitPriceFen: 100})),
  });
  await signIn(page, manager, `orders/${order.id}/receive`);

  await pressButton(page, 'Skip line');
  await fillFields(page, {'Batch number': 'M01', 'Serial numbers': 'S1\nS2'});
  await confirmReceipt(page, 2);

  const {items} = await manager.read('/batches');
  expect(items.map(batch => batch.serialNo).sort()).toEqual(['S1', 'S2']);
});

test('a date picked in Shanghai is shown and saved unchanged in Vancouver', async ({
  page,
  browser,
  manager,
}) => {
  const order = await createPurchase(manager);
  await signIn(page, manager, `orders/${order.id}/receive`);
  await fillFields(page, {...BATCH_FIELDS, Quantity: '60'});
  await confirmReceipt(page, 60);
  const vancouverPage = await browser.newPage({
    timezoneId: 'America/Vancouver',
  });
  await signIn(vancouverPage, manager, `orders/${order.id}/receive`);

  await fillFields(vancouverPage, {'Batch number': 'L01'});
  await expect(
    findText(vancouverPage, 'Made 1 Jun 2024 · Expires 30 Jun 2097'),
  ).toBeVisible();
  await pressButton(vancouverPage, 'Use these dates');
  await confirmReceipt(vancouverPage, 40);
  await vancouverPage.close();

  const {items} = await manager.read('/batches');
  expect(items).toMatchObject([
    {producedOn: '2024-06-01', expiresOn: '2097-06-30', qtyOnHand: 100},
  ]);
});
