import {createRegisteredProduct} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findField,
  findText,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

async function startProduct(page, manager, name) {
  await signIn(page, manager, 'products/form');
  await fillFields(page, {Name: name, SKU: 'NEW-1'});
}

async function saveProduct(page, manager) {
  await pressButton(page, 'Save product');
  await expect(findText(page, /^Saved$/)).toBeVisible();
  return (await manager.read('/products', {sku: 'NEW-1'})).items[0];
}

test('the lookup fills in the specialty, class and code', async ({
  page,
  manager,
}) => {
  await startProduct(page, manager, '一次性使用无菌导尿管');

  await pressButton(page, 'Look up by name');
  await expect(findField(page, 'Catalogue code')).toHaveValue('14-05-03');

  expect(await saveProduct(page, manager)).toMatchObject({
    specialty: 'Urology',
    deviceClass: 'II',
  });
});

test('the lookup offers the candidates of a name with two classes', async ({
  page,
  manager,
}) => {
  await startProduct(page, manager, 'Patient monitor');

  await pressButton(page, 'Look up by name');
  await page.getByRole('radio', {name: 'Class III'}).click();

  expect(await saveProduct(page, manager)).toMatchObject({
    deviceClass: 'III',
    catalogCode: '07-04-01',
  });
});

test('a registration proposes the sub-catalogue, and another class gets a hint', async ({
  page,
  manager,
}) => {
  await createRegisteredProduct(manager, {
    registration: {number: '国械注准20233130482'},
  });
  await startProduct(page, manager, 'Plate');

  await pressRow(page, 'Registration: None linked');
  await pressRow(page, '国械注准20233130482');
  await expect(findField(page, 'Catalogue code')).toHaveValue('13');
  await page.getByRole('checkbox', {name: 'Class II', exact: true}).click();

  await expect(findText(page, 'says “Class III”')).toBeVisible();
});

test('a product is saved with its photo', async ({page, manager}) => {
  await startProduct(page, manager, 'Plate');
  await page.getByRole('checkbox', {name: 'Class III', exact: true}).click();

  await pressButton(page, 'Take a photo');
  await expect(findButton(page, 'Photo 1 of 1')).toBeVisible();

  expect((await saveProduct(page, manager)).imageKeys).toHaveLength(1);
});
