import {
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findText,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {expect, test} from './support/fixtures.mjs';

async function createBatch(manager) {
  return receiveBatch(manager, await createRegisteredProduct(manager));
}

test('held stock leads from the Dashboard to its reason', async ({
  page,
  manager,
}) => {
  const batch = await createBatch(manager);
  await manager.create(`/batches/${batch.id}/hold`, {reason: 'Wet cartons'});
  await signIn(page, manager);

  await pressRow(page, 'On hold');
  await pressRow(page, 'Locking plate');
  await pressRow(page, 'Expires 31 Dec 2098');

  await expect(findText(page, 'Wet cartons')).toBeVisible();
});

test('the history of a corrected date shows the old and the new one', async ({
  page,
  manager,
}) => {
  const batch = await createBatch(manager);
  await signIn(page, manager, `batches/${batch.id}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Correct the dates');
  await fillFields(page, {'Expiry date': '2089-12-31', Reason: 'Mistyped'});
  await pressButton(page, 'Save dates');

  await pressButton(page, 'More actions');
  await pressButton(page, 'History');

  await expect(findText(page, '31 Dec 2098 → 31 Dec 2089')).toBeVisible();
});

test('goods returned without an order can be sold after their release', async ({
  page,
  manager,
}) => {
  const batch = await createBatch(manager);
  await createLicensedCustomer(manager);
  await signIn(page, manager, `batches/${batch.id}`);
  await pressButton(page, 'Record a return');
  await pressRow(page, 'Customer return without an order');
  await pressRow(page, 'Customer: Choose');
  await pressRow(page, 'Binjiang Hospital');
  await fillFields(page, {Quantity: '3', Reason: 'Not needed'});
  await pressButton(page, 'Confirm return');

  await pressButton(page, 'Release from quarantine');
  await fillFields(page, {Reason: 'Seals intact'});
  await pressButton(page, 'Release these units');

  await findText(page, 'Released from quarantine').waitFor();
  expect(await manager.read(`/batches/${batch.id}`)).toMatchObject({
    qtyOnHand: 103,
    quarantinedQty: 0,
  });
});

test('an entry of the audit log opens its record', async ({page, manager}) => {
  await createBatch(manager);
  await signIn(page, manager, 'audit-log?tableName=batches');

  await pressRow(page, 'Batch · Created');

  await expect(findText(page, 'Batch L01')).toBeVisible();
});

test('a service user sees who got a batch, and no stock', async ({
  page,
  manager,
}) => {
  const batch = await createBatch(manager);
  await shipBatch(manager, batch);

  await signIn(
    page,
    await createColleague(manager, 'service'),
    `batches/${batch.id}`,
  );

  await expect(findText(page, 'Binjiang Hospital')).toBeVisible();
  await expect(findText(page, 'On hand')).toBeHidden();
});
