import {createDraftOrder} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findField,
  findText,
  pressButton,
  pressRow,
} from './support/actions.mjs';
import {PASSWORD} from './support/api.mjs';
import {expect, test} from './support/fixtures.mjs';
import {chooseFile} from './support/imports.mjs';

// These tests use the production build, as the server serves it.
test.use({
  baseURL: process.env.VITE_SERVER_URL,
  viewport: {width: 1360, height: 860},
});

const CSV_BY_RESOURCE = {
  products: `商品编号,产品名称,管理类别,销售价,注册证号,注册证有效期至
LP-0835,金属锁定接骨板,三类,"¥2,380.00",国械注准20233130482,2098/4/11`,
  customers: `客户名称,客户类型,统一社会信用代码,营业执照有效期至,许可证类型,许可证号,许可证有效期
滨江人民医院,医院,12330108470116614F,长期,医疗机构执业许可证,PDY00123,2098年6月30日`,
  partners: '供应商名称,联系人\n苏州安捷骨科器械有限公司,周经理',
  'opening-stock': '商品编号,批号,有效期至,数量\nLP-0835,A250318,2097.03.31,48',
  'opening-balances': '客户名称,期初应收\n滨江人民医院,42000',
};

async function signInWithKeyboard(page, {user}) {
  await page.goto('/app/');
  await findField(page, 'E-mail').fill(user.email);
  await page.keyboard.press('Tab');
  await page.keyboard.type(PASSWORD);
  await page.keyboard.press('Enter');
  await page.getByRole('navigation').waitFor();
}

function openSidebarEntry(page, name) {
  return page.getByRole('navigation').getByRole('button', {name}).click();
}

async function createCustomer(page, name) {
  await pressButton(page, 'New customer');
  await fillFields(page, {Name: name});
  await pressButton(page, 'Save customer');
  await findText(page, 'Balance owed').waitFor();
}

test.beforeEach(({page, manager}) => signInWithKeyboard(page, manager));

test('a new company imports five spreadsheets and ships its first order', async ({
  page,
}) => {
  for (const [resource, csv] of Object.entries(CSV_BY_RESOURCE)) {
    await page.goto(`/app/import/${resource}`);
    await chooseFile(page, csv);
    await pressButton(page, 'Import 1 record');
    await findText(page, 'Import complete').waitFor();
  }

  await openSidebarEntry(page, 'Orders');
  await pressButton(page, 'New sales order');
  await pressRow(page, 'Choose a customer');
  await pressRow(page, '滨江人民医院');
  await pressButton(page, 'Add product');
  await pressRow(page, '金属锁定接骨板');
  await fillFields(page, {Quantity: '10'});
  await pressButton(page, 'Submit');
  await pressButton(page, 'Approve');
  await pressButton(page, 'Confirm approval');
  await pressButton(page, 'Ship goods');
  await pressButton(page, 'Confirm shipment · 10 units');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share or print delivery note');

  expect((await download).suggestedFilename()).toMatch(/DN-\d{4}-0001.*\.pdf$/);
});

test('the refresh token is in an HttpOnly, SameSite cookie', async ({
  context,
}) => {
  expect(await context.cookies()).toMatchObject([
    {name: 'refreshToken', httpOnly: true, sameSite: 'Strict'},
  ]);
});

test('the selected order stays open after a reload', async ({
  page,
  manager,
}) => {
  const order = await createDraftOrder(manager);
  await page.goto('/app/orders');
  await pressRow(page, order.orderNo);
  await page.waitForURL(new RegExp(order.id));

  await page.reload();

  await expect(findButton(page, 'Edit draft')).toBeVisible();
});

test('Back returns to the previous list', async ({page}) => {
  await openSidebarEntry(page, 'Products');
  await openSidebarEntry(page, 'Stock');
  await page.waitForURL(/stock/);

  await page.goBack();

  await expect(findText(page, 'No products yet')).toBeVisible();
});

test('Escape closes a dialog', async ({page}) => {
  await openSidebarEntry(page, 'More');
  await pressRow(page, 'Language');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the sidebar asks before leaving an edited form', async ({page}) => {
  await page.goto('/app/customers/form');
  await fillFields(page, {Name: 'Lakeside Dental'});

  await openSidebarEntry(page, 'Products');

  await expect(findText(page, 'Discard your changes?')).toBeVisible();
});

test('two tabs that each queue a customer offline save both', async ({
  page,
  context,
  manager,
}) => {
  const otherPage = await context.newPage();
  for (const tab of [page, otherPage]) {
    await tab.goto('/app/customers');
    await findText(tab, 'No customers yet').waitFor();
  }
  await context.setOffline(true);
  await createCustomer(page, 'First Hospital');
  await createCustomer(otherPage, 'Second Clinic');

  await context.setOffline(false);

  await expect
    .poll(() => manager.read('/customers'))
    .toMatchObject({
      items: [{name: 'First Hospital'}, {name: 'Second Clinic'}],
    });
});

test('signing out in one tab signs out the other', async ({page, context}) => {
  const otherPage = await context.newPage();
  await otherPage.goto('/app/more');

  await pressButton(otherPage, 'Sign out');
  await otherPage
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect(findButton(page, 'Sign in')).toBeVisible();
});
