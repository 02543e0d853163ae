import {readFile} from 'node:fs/promises';
import {
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findField,
  findText,
  getDateFromToday,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {expect, test} from './support/fixtures.mjs';

let financeUser;
let customer;
let batch;
let orders;

// Shipped orders of 1,001.10, 2,002.20 and 3,003.30, overdue by 95, 45 and 5 days.
test.beforeEach(async ({manager}) => {
  financeUser = await createColleague(manager, 'finance');
  customer = await createLicensedCustomer(manager);
  batch = await receiveBatch(manager, await createRegisteredProduct(manager));
  orders = [];
  for (const [qty, dayOffset] of [
    [10, -95],
    [20, -45],
    [30, -5],
  ]) {
    const {id} = await shipBatch(manager, batch, {
      counterparty: customer,
      qty,
      unitPriceFen: 10_011,
    });
    orders.push(
      await manager.create(`/orders/${id}/billing`, {
        dueOn: getDateFromToday(dayOffset),
      }),
    );
  }
});

function findChip(page, name) {
  return page.getByRole('checkbox', {name}).last();
}

async function openTransferForm(page) {
  await signIn(page, financeUser, 'finance');
  await findChip(page, 'By customer').click();
  await pressRow(page, 'Binjiang Hospital');
  await pressButton(page, 'Record transfer');
}

test('after a month-end, every screen shows the same balance', async ({
  page,
  manager,
}) => {
  await test.step('record one transfer against three orders', async () => {
    await openTransferForm(page);
    await fillFields(page, {Amount: '3500.05', Reference: '8820417'});
    await expect(findField(page, orders[2].orderNo)).toHaveValue('496.75');
    await pressButton(page, 'Record transfer');
    await expect(findText(page, 'Payment of ¥3,500.05 recorded')).toBeVisible();
  });

  await test.step('reverse a wrong entry', async () => {
    await pressRow(page, new RegExp(`^${orders[2].orderNo}`));
    await pressButton(page, 'Record payment');
    await fillFields(page, {Amount: '800'});
    await pressButton(page, 'Record payment');
    await pressButton(page, 'Reverse ¥800.00');
    await fillFields(page, {Reason: 'Wrong customer'});
    await pressButton(page, 'Reverse entry');
    await expect(findText(page, '−¥800.00')).toBeVisible();
  });

  await test.step('refund a return', async () => {
    await manager.create(`/orders/${orders[0].id}/return`, {
      reason: 'Damaged packaging',
      lines: [{orderLineId: orders[0].lines[0].id, batchId: batch.id, qty: 3}],
    });
    await page.goto('/app/finance');
    await findChip(page, 'Refunds due 1').click();
    await pressButton(page, `Record refund for ${orders[0].orderNo}`);
    await pressButton(page, 'Use ¥300.33');
    await pressButton(page, 'Record refund');
    await expect(findText(page, 'Refund of ¥300.33 recorded')).toBeVisible();
  });

  await test.step('compare the ageing', async () => {
    await findChip(page, 'All 1').click();
    await expect(findChip(page, '1–30 days overdue ¥2,506.55')).toBeVisible();
  });

  await test.step('send the statement', async () => {
    await findChip(page, 'By customer').click();
    await pressRow(page, 'Binjiang Hospital');
    await pressButton(page, 'Statement');
    await expect(findText(page, 'Closing balance¥2,506.55')).toBeVisible();
    const downloadPromise = page.waitForEvent('download');
    await pressButton(page, 'Share PDF');
    const download = await downloadPromise;
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  });

  await test.step('compare the customer and the Dashboard', async () => {
    await page.goto(`/app/customers/${customer.id}`);
    await expect(findText(page, '¥2,506.55')).toBeVisible();
    await page.goto('/app/');
    await expect(
      page.getByRole('button', {name: '1 sale awaiting payment'}),
    ).toContainText('¥2,506.55');
  });
});

test("the app's ageing equals the server's", async ({page}) => {
  await signIn(page, financeUser, 'finance');

  const {fenByBucket} = await financeUser.read('/reports/ageing');

  expect(fenByBucket).toEqual({
    notDue: 0,
    days1To30: 300_330,
    days31To60: 200_220,
    days61To90: 0,
    daysOver90: 100_110,
  });
  for (const name of [
    'Not due yet ¥0.00',
    '1–30 days overdue ¥3,003.30',
    '31–60 days overdue ¥2,002.20',
    '61–90 days overdue ¥0.00',
    'Over 90 days overdue ¥1,001.10',
  ]) {
    await expect(findChip(page, name)).toBeVisible();
  }
});

test('an ageing bucket lists only its orders', async ({page}) => {
  await signIn(page, financeUser, 'finance');

  await findChip(page, '31–60 days overdue').click();

  await expect(
    page.getByRole('button', {name: 'Binjiang Hospital'}),
  ).toHaveText([/¥2,002\.20/]);
});

test("an ageing bucket on the finance user's Dashboard opens its orders", async ({
  page,
}) => {
  await signIn(page, financeUser);

  await findChip(page, '31–60 days overdue').click();

  await expect(
    page.getByRole('button', {name: 'Binjiang Hospital'}),
  ).toHaveText([/¥2,002\.20/]);
});

test("the ageing report opens a customer's unsettled orders", async ({
  page,
}) => {
  await signIn(page, financeUser, 'reports?report=ageing');

  await pressRow(page, 'Binjiang Hospital');

  await expect(page.getByRole('button', {name: /^SO-/})).toHaveCount(3);
});

test("a customer's row keeps the selected ageing bucket", async ({page}) => {
  await signIn(
    page,
    financeUser,
    'finance?grouping=counterparty&view=days31To60',
  );

  await pressRow(page, 'Binjiang Hospital');

  await expect(page.getByRole('button', {name: /^SO-/})).toHaveText([
    /¥2,002\.20/,
  ]);
});

test('an edited allocation is recorded as typed', async ({page}) => {
  await openTransferForm(page);
  await fillFields(page, {Amount: '500'});

  await fillFields(page, {[orders[0].orderNo]: '', [orders[2].orderNo]: '500'});
  await pressButton(page, 'Record transfer');

  await expect(findText(page, 'Payment of ¥500.00 recorded')).toBeVisible();
  const {items} = await financeUser.read('/payments');
  expect(items).toMatchObject([{orderId: orders[2].id, amountFen: 50_000}]);
});

test('a transfer above the total owed cannot be recorded', async ({page}) => {
  await openTransferForm(page);

  await fillFields(page, {Amount: '6006.61'});

  await expect(findText(page, '¥0.01 isn’t on any order yet')).toBeVisible();
  await expect(findButton(page, 'Record transfer')).toBeDisabled();
});

test("a colleague's payment is reported at the allocation that it affects", async ({
  page,
  manager,
}) => {
  await openTransferForm(page);
  await pressButton(page, 'Use ¥6,006.60');
  await manager.create('/payments', {
    orderId: orders[1].id,
    amountFen: 200_000,
  });

  await pressButton(page, 'Record transfer');

  await expect(
    findText(page, 'That is more than the ¥2.20 still owed.'),
  ).toBeVisible();
  await expect(findField(page, orders[1].orderNo)).toBeFocused();
});

test('an untouched transfer form closes without a question', async ({page}) => {
  await openTransferForm(page);
  await findField(page, orders[0].orderNo).waitFor();

  await pressButton(page, 'Back');

  await expect(findButton(page, 'Statement')).toBeVisible();
});

test('an order is found by the invoice number that finance gave it', async ({
  page,
}) => {
  await signIn(page, financeUser, 'finance');
  await pressRow(page, '¥2,002.20');
  await pressButton(page, 'Due date and invoice');
  await fillFields(page, {'Invoice number': '77482913'});
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await page.getByPlaceholder('Name, order or invoice number').fill('77482913');

  await expect(
    page.getByRole('button', {name: 'Binjiang Hospital'}),
  ).toHaveText([/Invoice 77482913/]);
});
