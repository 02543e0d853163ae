import {
  createApprovedOrder,
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../backend/test/support/trading.js';
import {
  findButton,
  findText,
  getDateFromToday,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

const LAST_YEAR = Number(getDateFromToday(0).slice(0, 4)) - 1;

function findRow(page, name) {
  return page.getByRole('button', {name});
}

/** Buys 100 plates at ¥100, sells 10 at ¥250 and takes 2 back. */
async function tradePlates(manager) {
  const product = await createRegisteredProduct(manager, {
    specialty: 'Orthopaedics',
  });
  const batch = await receiveBatch(manager, product, {
    expiresOn: getDateFromToday(60),
  });
  const order = await shipBatch(manager, batch, {unitPriceFen: 25_000});
  await manager.create(`/orders/${order.id}/return`, {
    reason: 'Wrong size',
    lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty: 2}],
  });
}

test('the Dashboard’s sales open the order and the return behind them', async ({
  page,
  manager,
}) => {
  await tradePlates(manager);
  await signIn(page, manager);

  await pressRow(page, '1 order ¥2,000');

  await expect(findText(page, '¥2,000.00')).toBeVisible();
  await expect(findRow(page, '¥2,500.00')).toBeVisible();
  await expect(findRow(page, 'Return −¥500.00')).toBeVisible();
});

test('the picker and the trend bars select the Dashboard’s month', async ({
  page,
  manager,
}) => {
  await signIn(page, manager);

  await pressRow(page, 'Choose a month');
  await pressButton(page, 'Previous year');
  await page
    .getByRole('radio', {name: `Mar ${LAST_YEAR}`, exact: true})
    .click();
  await page
    .getByRole('radio', {name: `Mar ${LAST_YEAR}: ¥0`, checked: true})
    .waitFor();
  const bar = page.getByRole('radio', {checked: false}).first();
  const [month] = (await bar.getAttribute('aria-label')).split(':');
  await bar.click();

  await expect(findButton(page, `Choose a month: ${month}`)).toBeVisible();
});

test('a specialty opens the entries that add up to its sales', async ({
  page,
  manager,
}) => {
  await tradePlates(manager);
  await createApprovedOrder(manager);
  await signIn(page, manager);

  await pressButton(page, 'Reports');
  await openTab(page, 'Specialty');
  await pressRow(page, 'Orthopaedics ¥2,000 67%');

  await expect(findText(page, '¥2,000.00')).toBeVisible();
  await expect(findRow(page, 'Binjiang Hospital')).toHaveCount(2);
});

test('the remainder of a ranking opens the rows that it sums', async ({
  page,
  manager,
}) => {
  const customer = await createLicensedCustomer(manager);
  for (let yuan = 1; yuan <= 10; yuan += 1) {
    await manager.create('/opportunities', {
      customerId: customer.id,
      title: `Tender ${yuan}`,
      stage: 'lost',
      amountFen: yuan * 100,
      lostReason: `Competitor ${yuan}`,
    });
  }
  await signIn(page, manager, 'reports?report=pipeline');

  await pressRow(page, 'All others 2 reasons ¥3');
  await findText(page, '¥3.00').waitFor();
  await pressRow(page, 'Competitor 2');

  await expect(findRow(page, /Tender 2 .* ¥2\.00/)).toBeVisible();
});

test('an expiry bucket opens its batches at cost', async ({page, manager}) => {
  await tradePlates(manager);
  await signIn(page, manager, 'reports?report=stock');

  await pressRow(page, '31–90 days ¥9,200');

  await expect(findRow(page, '¥9,200.00 92 × ¥100.00')).toBeVisible();
});

test('an ageing bucket opens its orders', async ({page, manager}) => {
  await tradePlates(manager);
  await signIn(page, manager, 'reports?report=ageing');

  await page.getByRole('checkbox', {name: '¥2,000.00'}).click();

  await expect(findRow(page, /Binjiang Hospital.*¥2,000/)).toBeVisible();
});

test('a report is exported for its period', async ({page, manager}) => {
  await signIn(page, manager, `reports?period=${LAST_YEAR}-Q2`);

  const download = page.waitForEvent('download');
  await pressRow(page, 'Export');

  expect((await download).suggestedFilename()).toBe(
    `Sales_report_${LAST_YEAR}-Q2.xlsx`,
  );
});
