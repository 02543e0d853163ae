import {createDraftOrder} from '../backend/test/support/trading.js';
import {fillFields, findText, pressButton, signIn} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';
import {setAirplaneMode, waitUntilSynced} from './support/sync.mjs';

async function openSyncedScreen(page, manager, path) {
  await signIn(page, manager);
  await waitUntilSynced(page);
  await page.goto(`/app/${path}`);
}

async function expectServerRecord(manager, path, fields) {
  await expect.poll(() => manager.read(path)).toMatchObject(fields);
}

test.describe('a customer that a colleague changed during the edit', () => {
  let path;

  test.beforeEach(async ({page, manager}) => {
    const {id} = await manager.create('/customers', {name: 'Lakeside Dental'});
    path = `/customers/${id}`;
    await openSyncedScreen(page, manager, `customers/form?id=${id}`);
    await fillFields(page, {'Credit limit': '2,000'});
    await manager.update(path, {
      version: 1,
      creditLimitFen: 500_000,
      region: 'Ningbo',
    });
  });

  test('shows both values of a queued edit, which can be applied again', async ({
    page,
    manager,
  }) => {
    await setAirplaneMode(page, true);
    await pressButton(page, 'Save customer');
    await findText(page, 'Saved on this device').waitFor();
    await setAirplaneMode(page, false);
    await findText(page, /^Review$/).click();
    await expect(findText(page, '¥5,000.00')).toBeVisible();
    await expect(findText(page, '¥2,000.00')).toBeVisible();

    await pressButton(page, 'Apply mine again');

    await expectServerRecord(manager, path, {
      creditLimitFen: 200_000,
      region: 'Ningbo',
    });
  });

  test('keeps the saved version if the user chooses it in the form', async ({
    page,
    manager,
  }) => {
    await pressButton(page, 'Save customer');

    await pressButton(page, 'Keep the saved version');

    await expect(findText(page, 'Your change was discarded')).toBeVisible();
    await expectServerRecord(manager, path, {creditLimitFen: 500_000});
  });
});

test('the order editor applies its edit again after a conflict', async ({
  page,
  manager,
}) => {
  const {id, version} = await createDraftOrder(manager);
  await openSyncedScreen(page, manager, `orders/editor?id=${id}`);
  await fillFields(page, {Notes: 'Deliver on Monday'});
  await manager.update(`/orders/${id}`, {version, notes: 'Deliver on Friday'});
  await pressButton(page, 'Save draft');
  await findText(page, 'Deliver on Friday').waitFor();

  await pressButton(page, 'Apply mine again');

  await expectServerRecord(manager, `/orders/${id}`, {
    notes: 'Deliver on Monday',
  });
});

test('a refused offline edit shows its reason and is saved after a correction', async ({
  page,
  manager,
}) => {
  await manager.create('/products', {sku: 'PLATE', name: 'Bone plate'});
  const {id} = await manager.create('/products', {
    sku: 'S-1',
    name: 'Bone screw',
    deviceClass: 'I',
  });
  await openSyncedScreen(page, manager, `products/form?id=${id}`);
  await fillFields(page, {SKU: 'PLATE', Manufacturer: 'Weigao'});
  await setAirplaneMode(page, true);
  await pressButton(page, 'Save product');
  await findText(page, 'Saved on this device').waitFor();
  await setAirplaneMode(page, false);
  await findText(page, /^Review$/).click();
  await expect(findText(page, /already.*SKU|SKU.*already/)).toBeVisible();

  await pressButton(page, 'Edit');
  await fillFields(page, {SKU: 'SCREW'});
  await pressButton(page, 'Save product');

  await expectServerRecord(manager, `/products/${id}`, {
    sku: 'SCREW',
    manufacturer: 'Weigao',
  });
});
