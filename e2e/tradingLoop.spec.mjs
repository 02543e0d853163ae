import {
  fillFields,
  findButton,
  findText,
  getDateFromToday,
  openTab,
  pressButton,
  pressRow,
} from './support/actions.mjs';
import {createEmail, PASSWORD} from './support/api.mjs';
import {expect, test} from './support/fixtures.mjs';

const SUPPLIER_NAME = '苏州安捷骨科器械有限公司';
const HOSPITAL_NAME = '滨江人民医院';
const PRODUCT_NAME = '金属锁定接骨板';

async function createCompany(page) {
  await page.goto('/app/');
  await pressRow(page, 'Create a company');
  await fillFields(page, {
    'Company name': '杭州恒康医疗器械有限公司',
    'Business licence number': '91330108MA2GK7L339',
    'Your name': '陈静',
    'E-mail': createEmail(),
    Password: PASSWORD,
  });
  await pressButton(page, 'Create company');
}

async function addCertificate(page, promptLabel, {number, className}) {
  await pressRow(page, promptLabel);
  await fillFields(page, {Number: number, 'Valid to': getDateFromToday(900)});
  if (className) {
    await page.getByRole('checkbox', {name: className}).click();
  }
  await pressButton(page, 'Save certificate');
  await expect(findButton(page, 'Save certificate')).toBeHidden();
}

async function addSupplier(page) {
  await pressRow(page, 'Add a supplier');
  await fillFields(page, {Name: SUPPLIER_NAME});
  await pressButton(page, 'Save partner');
  await addCertificate(page, 'Add business licence', {number: 'L-1'});
  await addCertificate(page, 'Add permit', {
    number: 'P-1',
    className: 'Class III',
  });
  await pressButton(page, 'Back');
}

async function addProduct(page) {
  await pressRow(page, 'Add a product');
  await fillFields(page, {
    Name: PRODUCT_NAME,
    SKU: 'LP-0835',
    'Selling price': '2380',
  });
  await page.getByRole('checkbox', {name: 'Class III'}).click();
  await pressButton(page, 'Save product');
  await addCertificate(page, 'Add registration', {
    number: '国械注准20233130482',
  });
  await pressButton(page, 'Back');
}

async function addHospital(page) {
  await pressRow(page, 'Add a customer');
  await fillFields(page, {Name: HOSPITAL_NAME});
  await pressButton(page, 'Save customer');
  await addCertificate(page, 'Add business licence', {number: 'L-2'});
  await addCertificate(page, 'Add permit', {number: 'P-2'});
  await pressButton(page, 'Back');
}

async function approveNewOrder(page, counterpartyName, lineFields) {
  await pressRow(page, 'Choose a');
  await pressRow(page, counterpartyName);
  await pressButton(page, 'Add product');
  await pressRow(page, PRODUCT_NAME);
  await fillFields(page, lineFields);
  await pressButton(page, 'Submit');
  await pressButton(page, 'Approve');
  await pressButton(page, 'Confirm approval');
}

async function receiveBatch(page, batchNo, qty) {
  await pressButton(page, 'Receive goods');
  await fillFields(page, {
    'Batch number': batchNo,
    'Production date': getDateFromToday(-30),
    'Expiry date': getDateFromToday(700),
    Quantity: String(qty),
  });
  await pressButton(page, `Confirm receipt · ${qty} units`);
  await expect(findText(page, `Received ${qty} units`)).toBeVisible();
}

async function buyStock(page) {
  await pressRow(page, 'Create your first order');
  await approveNewOrder(page, SUPPLIER_NAME, {
    Quantity: '100',
    'Unit price': '1600',
  });
  await receiveBatch(page, 'L01', 60);
  await receiveBatch(page, 'L02', 40);
  await pressButton(page, 'Back');
}

async function sellAndCollect(page) {
  await pressButton(page, 'Sell');
  await approveNewOrder(page, HOSPITAL_NAME, {Quantity: '10'});
  await pressButton(page, 'Ship goods');
  await pressButton(page, 'Confirm shipment · 10 units');
  await findText(page, 'Share or print delivery note').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Record payment');
  await fillFields(page, {Amount: '23800'});
  await pressButton(page, 'Record payment');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new company buys, sells and collects, and finds it all after a restart', async ({
  page,
}) => {
  await createCompany(page);
  await addSupplier(page);
  await addProduct(page);
  await addHospital(page);
  await buyStock(page);
  await sellAndCollect(page);

  await page.goto('/app/');

  await expect(findText(page, '¥23,800')).toBeVisible();
  await openTab(page, 'Stock');
  await expect(page.getByRole('button', {name: PRODUCT_NAME})).toContainText(
    '90',
  );
  await openTab(page, 'Orders');
  await pressRow(page, HOSPITAL_NAME);
  await expect(findText(page, /¥0\.00\s*Balance/)).toBeVisible();
});
