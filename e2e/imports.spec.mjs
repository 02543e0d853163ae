import {
  findButton,
  findText,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';
import {chooseFile} from './support/imports.mjs';

// 货号,品名,单价 and 00123,纱布,1234.50
const GBK_BYTES = Buffer.from(
  'bbf5bac52cc6b7c3fb2cb5a5bcdb0a30303132332cc9b4b2bc2c313233342e3530',
  'hex',
);

test('a file is imported after its column mapping is corrected', async ({
  page,
  manager,
}) => {
  await signIn(page, manager);
  await openTab(page, 'More');
  await pressRow(page, 'Import from Excel');
  await pressRow(page, 'With prices, classes and registrations');
  await chooseFile(page, '自编码,品名,单价\n00123,纱布,12.50');

  await findText(page, 'Match columns').click();
  await pressRow(page, '自编码');
  await page.getByRole('radio', {name: 'SKU'}).click();
  await pressButton(page, 'Import 1 record');

  await expect(findText(page, 'Import complete')).toBeVisible();
  const {items} = await manager.read('/products');
  expect(items).toMatchObject([{sku: '00123', name: '纱布', priceFen: 1250}]);
});

test('the result says why a record cannot trade, and opens it', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'import/customers');
  await chooseFile(page, '客户名称\n滨江医院');
  await pressButton(page, 'Import 1 record');

  await pressRow(page, 'Business licence is missing');

  await expect(findText(page, 'Balance owed')).toBeVisible();
});

test('errors are listed by row and column, and keep the file from being imported', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'import/products');

  await chooseFile(page, '货号,品名,单价\nP1,纱布,1\nP2,棉签,0.035');

  await expect(findText(page, 'Row 3 · 单价')).toBeVisible();
  await expect(findText(page, 'price by the pack')).toBeVisible();
  await expect(findButton(page, 'Import 1 record')).toBeHidden();
});

test('a GBK file takes one tap, which is remembered', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'import/products');
  await chooseFile(page, GBK_BYTES);
  await findText(page, 'Read as GBK').click();
  await expect(findText(page, '纱布 · 00123')).toBeVisible();

  await page.reload();
  await chooseFile(page, GBK_BYTES);

  await expect(findText(page, '纱布 · 00123')).toBeVisible();
});

test("a new company's checklist leads to the template", async ({
  page,
  manager,
}) => {
  await signIn(page, manager);
  await pressRow(page, 'Import from Excel');
  await pressRow(page, 'Opening stock');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Get the template');

  expect((await download).suggestedFilename()).toBe(
    'Opening_stock_template.xlsx',
  );
});
