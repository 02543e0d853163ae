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

const PLATE = {sku: 'LP-0835', name: '金属锁定接骨板'};
const MASK = {sku: 'SM-1750', name: '医用外科口罩'};

async function fillNewProduct(page, valueByLabel) {
  await pressButton(page, 'New product');
  await fillFields(page, {Name: PLATE.name, SKU: PLATE.sku, ...valueByLabel});
  await page.getByRole('checkbox', {name: 'Class III'}).click();
}

function findProductRows(page) {
  return page.getByRole('button', {name: /\d saleable/});
}

test('a new product is saved on the server and asks for its registration', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'products');

  await fillNewProduct(page, {'Selling price': '2380.50'});
  await pressButton(page, 'Specialty: Not set');
  await page.getByRole('radio', {name: 'Orthopaedics'}).click();
  await pressButton(page, 'Save product');

  await expect(findButton(page, 'Add registration')).toBeVisible();
  const {items} = await manager.read('/products');
  expect(items).toMatchObject([
    {
      ...PLATE,
      deviceClass: 'III',
      specialty: 'Orthopaedics',
      priceFen: 238_050,
    },
  ]);
});

test('a price of 0.035 is refused with advice to price by the pack', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'products');

  await fillNewProduct(page, {'Selling price': '0.035'});
  await pressButton(page, 'Save product');

  await expect(findText(page, 'price by the pack')).toBeVisible();
  await expect(findField(page, 'Selling price')).toHaveValue('0.035');
  expect(await manager.read('/products')).toMatchObject({items: []});
});

test('a duplicate SKU is refused at its field until it is corrected', async ({
  page,
  manager,
}) => {
  await manager.create('/products', PLATE);
  await signIn(page, manager, 'products');

  await fillNewProduct(page);
  await pressButton(page, 'Save product');

  await expect(
    findText(page, 'Another product already has this SKU.'),
  ).toBeVisible();
  await expect(findField(page, 'SKU')).toBeFocused();

  await fillFields(page, {SKU: 'LP-1050'});
  await pressButton(page, 'Save product');

  await expect(findButton(page, 'Add registration')).toBeVisible();
});

test('a second SKU shares the registration of the first', async ({
  page,
  manager,
}) => {
  const {certificateId} = await createRegisteredProduct(manager, {
    ...PLATE,
    registration: {number: '国械注准20233130001'},
  });
  await signIn(page, manager, 'products');

  await fillNewProduct(page, {SKU: 'LP-1050'});
  await pressButton(page, 'Registration: None linked');
  await pressRow(page, '国械注准20233130001');
  await pressButton(page, 'Save product');

  await expect(findButton(page, 'Buy this product')).toBeVisible();
  const {items} = await manager.read('/products', {sku: 'LP-1050'});
  expect(items).toMatchObject([{certificateId}]);
});

test('the list is searched by pinyin', async ({page, manager}) => {
  await manager.create('/products', PLATE);
  await manager.create('/products', MASK);
  await signIn(page, manager, 'products');

  await page.getByPlaceholder('Search by name, SKU or pinyin').fill('kouzhao');

  await expect(findProductRows(page)).toHaveText([/SM-1750/]);
});

test('view=lowStock lists the products below their minimum', async ({
  page,
  manager,
}) => {
  await manager.create('/products', {...PLATE, minStock: 10});
  await manager.create('/products', MASK);

  await signIn(page, manager, 'products?view=lowStock');

  await expect(findProductRows(page)).toHaveText([/LP-0835/]);
});

test('an archived product leaves the list', async ({page, manager}) => {
  await manager.create('/products', PLATE);
  await manager.create('/products', MASK);
  await signIn(page, manager, 'products');
  await pressRow(page, 'LP-0835');

  await pressButton(page, 'More actions');
  await pressRow(page, 'Archive');
  await findText(page, 'Archive 金属锁定接骨板?').waitFor();
  await pressButton(page, 'Archive');
  await findButton(page, 'Restore').waitFor();
  await pressButton(page, 'Back');

  await expect(findProductRows(page)).toHaveText([/SM-1750/]);
});
