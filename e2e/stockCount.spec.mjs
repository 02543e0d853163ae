import {
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findField,
  findText,
  pressButton,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {expect, test} from './support/fixtures.mjs';
import {scanCode} from './support/scanning.mjs';

const UDI_DI = '06971234500014';

/** A clerk starts to count batches A and B of 100 units each. Returns A. */
async function startCount(page, manager) {
  const product = await createRegisteredProduct(manager, {udiDi: UDI_DI});
  const batch = await receiveBatch(manager, product, {batchNo: 'A'});
  await receiveBatch(manager, product, {batchNo: 'B'});
  await signIn(page, await createColleague(manager, 'warehouse'), 'stock');
  await pressButton(page, 'Count');
  await pressButton(page, 'Start counting');
  return batch;
}

async function confirmCount(page, manager) {
  await pressButton(page, 'Confirm and update stock');
  await findText(page, /^SC-\d{4}-0001$/).waitFor();
  const {items} = await manager.read('/stock-moves', {reason: 'adjust'});
  return items;
}

test('a count resumes after a restart and leaves a blank line alone', async ({
  page,
  manager,
}) => {
  await startCount(page, manager);
  await fillFields(page, {'Counted quantity of A': '98'});
  await findText(page, '2 short').waitFor();

  await page.reload();
  await pressButton(page, 'Review');
  await fillFields(page, {'Reason for A': 'Damaged'});

  expect(await confirmCount(page, manager)).toMatchObject([
    {batchNo: 'A', delta: -2, note: 'Damaged'},
  ]);
});

test('a difference needs a reason', async ({page, manager}) => {
  await startCount(page, manager);
  await fillFields(page, {'Counted quantity of A': '0'});
  await pressButton(page, 'Review');

  await pressButton(page, 'Confirm and update stock');

  await expect(findText(page, '1 difference needs a reason.')).toBeVisible();
});

test('a line that was shipped from meanwhile comes back as changed', async ({
  page,
  manager,
}) => {
  const batch = await startCount(page, manager);
  await fillFields(page, {'Counted quantity of A': '90'});
  await shipBatch(manager, batch, {qty: 10});
  await pressButton(page, 'Review');
  await fillFields(page, {'Reason for A': 'Missing'});

  await pressButton(page, 'Confirm and update stock');

  await expect(findText(page, 'Stock changed from 100 to 90')).toBeVisible();
  expect(await confirmCount(page, manager)).toEqual([]);
});

test('a scan picks the batch to count', async ({page, manager}) => {
  await startCount(page, manager);

  await pressButton(page, 'Scan');
  await scanCode(page, `(01)${UDI_DI}(10)B`);
  await fillFields(page, {'Counted quantity': '100'});
  await pressButton(page, 'Save');

  await expect(findField(page, 'Counted quantity of B')).toHaveValue('100');
});

test('a scanned batch that is not on file is added', async ({
  page,
  manager,
}) => {
  await startCount(page, manager);

  await pressButton(page, 'Scan');
  await scanCode(page, `(01)${UDI_DI}(17)970600(10)F`);
  await fillFields(page, {Quantity: '6'});
  await pressButton(page, 'Add to the count');
  await pressButton(page, 'Review');

  expect(await confirmCount(page, manager)).toMatchObject([
    {batchNo: 'F', delta: 6},
  ]);
});
