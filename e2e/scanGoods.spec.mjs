import {
  createApprovedOrder,
  createRegisteredProduct,
  receiveBatch,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findField,
  findText,
  pressButton,
  signIn,
} from './support/actions.mjs';
import {setDeviceState} from './support/device.mjs';
import {expect, test} from './support/fixtures.mjs';
import {scanCode} from './support/scanning.mjs';

const UDI_DI = '06971234500014';

async function openReceiptScanner(page, manager, productFields) {
  const product = await createRegisteredProduct(manager, {
    udiDi: UDI_DI,
    ...productFields,
  });
  const order = await createApprovedOrder(manager, {
    kind: 'purchase',
    product,
    qty: 2,
  });
  await signIn(page, manager, `orders/${order.id}/receive`);
  await pressButton(page, 'Scan a label');
  return product;
}

async function confirmReceipt(page, manager) {
  await pressButton(page, 'Confirm receipt · 2 units');
  await findText(page, 'Received 2 units').waitFor();
  return (await manager.read('/batches')).items;
}

test('one scan fills the batch number and both dates', async ({
  page,
  manager,
}) => {
  await openReceiptScanner(page, manager);

  await scanCode(page, `(01)${UDI_DI}(11)240601(17)970600(10)A17B`);

  expect(await confirmReceipt(page, manager)).toMatchObject([
    {
      batchNo: 'A17B',
      producedOn: '2024-06-01',
      expiresOn: '2097-06-30',
      qtyOnHand: 2,
    },
  ]);
});

test('the camera joins a label that is split over two barcodes', async ({
  page,
  manager,
}) => {
  await openReceiptScanner(page, manager, {udiDi: '06971234500038'});

  await pressButton(page, 'Product code only');
  await pressButton(page, 'Second barcode');

  await expect(findField(page, 'Batch number')).toHaveValue('G2409K');
});

test('each serial number counts once', async ({page, manager}) => {
  await openReceiptScanner(page, manager, {
    isSerialized: true,
    hasExpiry: false,
  });

  for (const serialNo of ['S1', 'S1', 'S2']) {
    await scanCode(page, `(01)${UDI_DI}(10)E04(21)${serialNo}`);
  }

  const batches = await confirmReceipt(page, manager);
  expect(batches.map(batch => batch.serialNo).sort()).toEqual(['S1', 'S2']);
});

test('an unknown code is linked to the ordered product', async ({
  page,
  manager,
}) => {
  const product = await openReceiptScanner(page, manager, {udiDi: ''});

  await pressButton(page, 'Batch label');
  await pressButton(page, 'Link to a product');
  await page.getByRole('button', {name: /Locking plate/}).click();

  await expect(findField(page, 'Batch number')).toHaveValue('L2408A');
  expect((await manager.read(`/products/${product.id}`)).udiDi).toBe(UDI_DI);
});

test('the next keyboard scan overwrites an invalid code', async ({
  page,
  manager,
}) => {
  await openReceiptScanner(page, manager);
  await scanCode(page, '(01)06971234500015(10)A17B');
  await findText(page, 'check digit is wrong').waitFor();

  await page.keyboard.type(`01${UDI_DI}10A17B\n`);

  await expect(findField(page, 'Batch number')).toHaveValue('A17B');
});

test('a code can be typed when the camera is denied', async ({
  page,
  manager,
}) => {
  await openReceiptScanner(page, manager);
  await pressButton(page, 'Close');
  await setDeviceState(page, {cameraStatus: 'denied'});
  await pressButton(page, 'Scan a label');
  await findText(page, 'You can still type the code below.').waitFor();

  await scanCode(page, `(01)${UDI_DI}(10)A17B`);

  await expect(findField(page, 'Batch number')).toHaveValue('A17B');
});

test('a scanned batch ships with a delivery note', async ({page, manager}) => {
  const product = await createRegisteredProduct(manager, {udiDi: UDI_DI});
  await receiveBatch(manager, product, {
    batchNo: 'MARCH',
    expiresOn: '2097-03-31',
  });
  await receiveBatch(manager, product, {
    batchNo: 'JUNE',
    expiresOn: '2097-06-30',
  });
  const order = await createApprovedOrder(manager, {product});
  await signIn(page, manager, `orders/${order.id}/ship`);

  await pressButton(page, 'Scan a label');
  await scanCode(page, `(01)${UDI_DI}(10)JUNE`);
  await fillFields(page, {Carrier: 'SF Express'});
  await pressButton(page, 'Confirm shipment · 10 units');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share or print delivery note');

  expect((await downloadPromise).suggestedFilename()).toMatch(
    /^Delivery_note-DN-\d{4}-0001\.pdf$/,
  );
  const {items} = await manager.read('/stock-documents', {orderId: order.id});
  expect(items).toMatchObject([
    {delivery: {carrier: 'SF Express'}, lines: [{batchNo: 'JUNE', delta: -10}]},
  ]);
});
