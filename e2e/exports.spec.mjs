import {
  createDraftOrder,
  createRegisteredProduct,
  createSubmittedOrder,
  receiveBatch,
} from '../backend/test/support/trading.js';
import {readWorkbook} from '../backend/test/support/workbooks.js';
import {
  findText,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

async function downloadSheets(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return readWorkbook(await download.path());
}

test('a list exports the near matches of a misspelt search', async ({
  page,
  manager,
}) => {
  await manager.create('/products', {sku: '00123', name: 'Locking plate'});
  await manager.create('/products', {sku: '00456', name: 'Gauze'});
  await signIn(page, manager, 'products');
  await expect(findText(page, 'Gauze')).toBeVisible();
  await page.getByRole('searchbox').fill('lockng');
  await expect(findText(page, 'Gauze')).toBeHidden();

  const [rows] = await downloadSheets(page, 'Export');

  expect(rows.map(row => row.SKU)).toEqual(['00123']);
});

test('filtered orders are exported with their lines', async ({
  page,
  manager,
}) => {
  const {counterpartyId} = await createDraftOrder(manager);
  await createSubmittedOrder(manager, {
    counterparty: {id: counterpartyId},
    qty: 3,
  });
  await signIn(page, manager, 'orders?status=submitted');

  expect(await downloadSheets(page, 'Export')).toMatchObject([
    [{Status: 'Submitted', Total: 300}],
    [{Product: 'Locking plate', Quantity: 3}],
  ]);
});

test("this month's inspection records are exported from More", async ({
  page,
  manager,
}) => {
  await receiveBatch(manager, await createRegisteredProduct(manager), {
    batchNo: '0042',
    qty: 7,
  });
  await signIn(page, manager);
  await openTab(page, 'More');
  await pressRow(page, 'Export to Excel');

  const [rows] = await downloadSheets(page, 'Export: Incoming inspection');

  expect(rows).toMatchObject([{'Batch number': '0042', Accepted: 7}]);
});
