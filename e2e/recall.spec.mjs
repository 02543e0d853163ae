import {
  createApprovedOrder,
  createLicensedCustomer,
  createRegisteredProduct,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findText,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';
import {scanCode} from './support/scanning.mjs';

const UDI_DI = '06971234500014';
const LABEL_CODE = `(01)${UDI_DI}(11)240811(17)970810(10)M0811`;
const SALES = [
  {name: 'Binjiang Hospital', phone: '0571-88001111', qty: 50},
  {name: 'Kangmin Pharmacy', phone: '0571-88002222', qty: 20},
  {name: 'Lakeside Clinic', phone: '0571-88003333', qty: 10},
];

async function receiveByScan(page) {
  await pressButton(page, 'Scan a label');
  await scanCode(page, LABEL_CODE);
  await pressButton(page, 'Confirm receipt · 100 units');
  await findText(page, 'Received 100 units').waitFor();
}

async function shipWithDeliveryNote(page, order) {
  await page.goto(`/app/orders/${order.id}/ship`);
  await pressButton(page, `Confirm shipment · ${order.lines[0].qty} units`);
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share or print delivery note');
  expect((await downloadPromise).suggestedFilename()).toMatch(/DN-.*\.pdf$/);
}

async function recallScannedBatch(page) {
  await page.goto('/app/');
  await pressButton(page, 'Scan');
  await scanCode(page, LABEL_CODE);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Recall');
  await fillFields(page, {Reason: 'Straps break'});
  await pressButton(page, 'Recall this batch');
}

async function takeReturn(page, batchUrl) {
  await pressButton(page, 'Record a return');
  await pressRow(page, 'From Binjiang Hospital');
  await fillFields(page, {
    'Quantity returned of M0811': '30',
    Reason: 'Recall',
  });
  await pressButton(page, 'Confirm return · 30 units');
  await findText(page, 'Returned 30 units').waitFor();
  await page.goto(batchUrl);
}

async function disposeOfStock(page) {
  await pressButton(page, 'Dispose of stock');
  await fillFields(page, {Quantity: '45', Reason: 'Destroyed'});
  await pressButton(page, 'Confirm disposal');
  await findText(page, 'Disposal recorded').waitFor();
}

async function readBalances(manager) {
  const {items} = await manager.read('/customers');
  return Object.fromEntries(
    items.map(({name, balanceFen}) => [name, balanceFen]),
  );
}

test('a batch is received, shipped, recalled, partly returned and disposed of, and the records agree', async ({
  page,
  manager,
}) => {
  test.slow();
  const product = await createRegisteredProduct(manager, {
    name: 'Surgical mask',
    udiDi: UDI_DI,
  });
  const purchase = await createApprovedOrder(manager, {
    kind: 'purchase',
    product,
    qty: 100,
  });
  await signIn(page, manager, `orders/${purchase.id}/receive`);
  await receiveByScan(page);
  for (const {qty, ...profile} of SALES) {
    const counterparty = await createLicensedCustomer(manager, profile);
    const order = await createApprovedOrder(manager, {
      counterparty,
      product,
      qty,
      unitPriceFen: 2000,
    });
    await shipWithDeliveryNote(page, order);
  }

  await recallScannedBatch(page);
  await expect(findText(page, '80 still to recover')).toBeVisible();
  for (const {name} of SALES) {
    await expect(findButton(page, `Call ${name}`)).toBeVisible();
  }
  await takeReturn(page, page.url());
  await expect(findText(page, '50 still to recover')).toBeVisible();
  await disposeOfStock(page);

  expect((await manager.read('/batches')).items).toMatchObject([
    {qtyOnHand: 5, quarantinedQty: 0, holdStatus: 'recalled'},
  ]);
  const {items: moves} = await manager.read('/stock-moves');
  expect(moves.map(move => move.delta)).toEqual([100, -50, -20, -10, 30, -45]);
  expect(await readBalances(manager)).toEqual({
    'Binjiang Hospital': 40_000,
    'Kangmin Pharmacy': 40_000,
    'Lakeside Clinic': 20_000,
  });

  await page.goto('/app/');
  await openTab(page, 'More');
  await pressRow(page, 'Audit log');
  const findEntry = name => page.getByRole('button', {name});
  await expect(findEntry('Batch · Recalled')).toContainText('Straps break');
  await expect(findEntry('Credit note · Created')).toContainText('¥600.00');
  await expect(findEntry('Batch · Disposed of')).toContainText('50 → 5');
});
