import {
  createApprovedOrder,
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
import {expect, test} from './support/fixtures.mjs';

const JUNE_AND_MARCH_BATCHES = [
  {batchNo: 'JUNE', expiresOn: '2097-06-30', qty: 40},
  {batchNo: 'MARCH', expiresOn: '2097-03-31', qty: 6},
];

/** Receives `batches` of a new product, and opens the shipment of an order for `qty`. */
async function openShipment(page, manager, {batches, qty}) {
  const product = await createRegisteredProduct(manager);
  for (const batch of batches) {
    await receiveBatch(manager, product, batch);
  }
  const order = await createApprovedOrder(manager, {product, qty});
  await signIn(page, manager, `orders/${order.id}/ship`);
  await findText(page, 'Confirm shipment').waitFor();
  return order;
}

async function getQtyByBatchNo(manager) {
  const {items} = await manager.read('/batches');
  return Object.fromEntries(
    items.map(batch => [batch.batchNo, batch.qtyOnHand]),
  );
}

test('the March batch is proposed before the June one', async ({
  page,
  manager,
}) => {
  await openShipment(page, manager, {batches: JUNE_AND_MARCH_BATCHES, qty: 10});

  await expect(findField(page, 'Quantity from MARCH')).toHaveValue('6');
  await expect(findField(page, 'Quantity from JUNE')).toHaveValue('4');
});

test('a changed proposal ships the chosen batches', async ({page, manager}) => {
  await openShipment(page, manager, {batches: JUNE_AND_MARCH_BATCHES, qty: 10});

  await fillFields(page, {
    'Quantity from MARCH': '0',
    'Quantity from JUNE': '10',
  });
  await pressButton(page, 'Confirm shipment · 10 units');

  await expect(findText(page, 'Shipped 10 units')).toBeVisible();
  expect(await getQtyByBatchNo(manager)).toEqual({MARCH: 6, JUNE: 30});
});

test('shipping 8 of 5 is refused with stock unchanged', async ({
  page,
  manager,
}) => {
  await openShipment(page, manager, {batches: [{qty: 5}], qty: 8});

  await fillFields(page, {'Quantity from L01': '8'});
  await pressButton(page, 'Confirm shipment · 8 units');

  await expect(findText(page, 'Some entries need a correction')).toBeVisible();
  await expect(
    findText(page, 'Only 5 are available in this batch.'),
  ).toBeVisible();
  expect(await getQtyByBatchNo(manager)).toEqual({L01: 5});
});

test('stock that another order took after the proposal is reported at its batch', async ({
  page,
  manager,
}) => {
  const order = await openShipment(page, manager, {
    batches: [{qty: 5}],
    qty: 5,
  });
  const {items} = await manager.read('/batches');
  await shipBatch(manager, items[0], {
    qty: 3,
    counterparty: {id: order.counterpartyId},
  });

  await pressButton(page, 'Confirm shipment · 5 units');

  await expect(
    findText(page, 'Only 2 are available in this batch.'),
  ).toBeVisible();
});
