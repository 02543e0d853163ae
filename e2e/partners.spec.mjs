import {createLicensedSupplier} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findText,
  getDateFromToday,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

const PLATE = {sku: 'LP-0835', name: 'Locking plate'};

test('a new partner is saved with its products and asks for its licence', async ({
  page,
  manager,
}) => {
  const plate = await manager.create('/products', PLATE);
  await signIn(page, manager, 'partners');

  await pressButton(page, 'New partner');
  await fillFields(page, {Name: '安捷骨科', Region: '苏州'});
  await pressRow(page, 'Choose products');
  await page.getByRole('checkbox', {name: 'LP-0835'}).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save partner');

  await expect(findButton(page, 'Add business licence')).toBeVisible();
  const {items} = await manager.read('/partners');
  expect(items).toMatchObject([
    {name: '安捷骨科', region: '苏州', productIds: [plate.id]},
  ]);
});

test('a product created from the picker joins the partner form', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'partners');
  await pressButton(page, 'New partner');
  await pressRow(page, 'Choose products');

  await pressButton(page, 'New product');
  await fillFields(page, {SKU: 'LP-0835', Name: 'Locking plate'});
  await page.getByRole('checkbox', {name: 'Class III'}).click();
  await pressButton(page, 'Save product');

  await expect(
    findButton(page, 'Remove Locking plate · LP-0835'),
  ).toBeVisible();
});

test('a product is removed from a partner in its form', async ({
  page,
  manager,
}) => {
  const plate = await manager.create('/products', PLATE);
  const {id} = await manager.create('/partners', {
    name: '安捷骨科',
    productIds: [plate.id],
  });
  await signIn(page, manager, `partners/${id}`);

  await pressButton(page, 'More actions');
  await pressRow(page, 'Edit partner');
  await pressButton(page, 'Remove Locking plate · LP-0835');
  await pressButton(page, 'Save partner');

  await expect(findText(page, 'No products are listed')).toBeVisible();
  expect(await manager.read(`/partners/${id}`)).toMatchObject({productIds: []});
});

test('the supplier filter includes partners of both kinds', async ({
  page,
  manager,
}) => {
  await manager.create('/partners', {name: 'Anjie Ltd', kind: 'supplier'});
  await manager.create('/partners', {name: 'Lanxin Ltd', kind: 'both'});
  await manager.create('/partners', {name: 'Yongan Ltd', kind: 'distributor'});
  await signIn(page, manager, 'partners');

  await pressButton(page, 'Type');
  await page.getByRole('radio', {name: 'Supplier', exact: true}).click();

  await expect(page.getByRole('button', {name: 'Ltd'})).toHaveText([
    /Anjie/,
    /Lanxin/,
  ]);
});

test("a partner's row shows its expired permit", async ({page, manager}) => {
  await createLicensedSupplier(manager, {
    permit: {validTo: getDateFromToday(-1)},
  });

  await signIn(page, manager, 'partners');

  await expect(page.getByRole('button', {name: 'Anjie Medical'})).toContainText(
    'Permit expired',
  );
});
