import {
  createRegisteredProduct,
  receiveBatch,
} from '../backend/test/support/trading.js';
import {findText, pressRow, signIn} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

test('a batch number leads to its product, batch and receipt', async ({
  page,
  manager,
}) => {
  await createRegisteredProduct(manager, {name: 'Cortical screw'});
  const product = await createRegisteredProduct(manager);
  await receiveBatch(manager, product, {batchNo: 'X250318'});
  await signIn(page, manager, 'stock');
  await findText(page, 'Cortical screw').waitFor();

  await page.getByPlaceholder('Name, SKU or batch').fill('x2503');
  await expect(findText(page, 'Cortical screw')).toBeHidden();
  await pressRow(page, 'Locking plate');
  await pressRow(page, 'Expires 31 Dec 2098');
  await expect(findText(page, 'Batch X250318')).toBeVisible();
  await pressRow(page, 'Anjie Medical');

  await expect(findText(page, 'Goods receipt')).toBeVisible();
});

test('the low-stock view omits a product that is at its minimum', async ({
  page,
  manager,
}) => {
  await createRegisteredProduct(manager, {name: 'Cortical screw', minStock: 5});
  const product = await createRegisteredProduct(manager, {minStock: 5});
  await receiveBatch(manager, product, {qty: 5});

  await signIn(page, manager, 'stock?view=lowStock');

  await expect(findText(page, 'Cortical screw')).toBeVisible();
  await expect(findText(page, 'Locking plate')).toBeHidden();
});
