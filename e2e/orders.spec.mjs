import {
  createDraftOrder,
  createLicensedCustomer,
  createRegisteredProduct,
  createSubmittedOrder,
} from '../backend/test/support/trading.js';
import {createOrderInState} from '../backend/test/orders/orderStates.js';
import {
  fillFields,
  findButton,
  findField,
  findText,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

/** Opens the editor with a customer and 10 plates at their list price. */
async function enterSalesOrder(page, manager, customerFields) {
  await createLicensedCustomer(manager, customerFields);
  await createRegisteredProduct(manager, {priceFen: 238_000});
  await signIn(page, manager, 'orders');
  await pressButton(page, 'New sales order');
  await pressRow(page, 'Choose a customer');
  await pressRow(page, 'Binjiang Hospital');
  await pressButton(page, 'Add product');
  await pressRow(page, 'Locking plate');
  await fillFields(page, {Quantity: '10'});
}

async function listOrders(manager) {
  const {items} = await manager.read('/orders', {sort: 'newest'});
  return items;
}

test('a draft is submitted and approved', async ({page, manager}) => {
  await enterSalesOrder(page, manager);

  await pressButton(page, 'Save draft');
  await expect(findButton(page, 'Edit draft')).toBeVisible();
  await pressButton(page, 'Submit');
  await pressButton(page, 'Approve');
  await pressButton(page, 'Confirm approval');

  await expect(findButton(page, 'Ship goods')).toBeVisible();
  expect(await listOrders(manager)).toMatchObject([
    {status: 'approved', totalFen: 2_380_000},
  ]);
});

test('an expired permit blocks Submit by its number and leaves one draft', async ({
  page,
  manager,
}) => {
  await enterSalesOrder(page, manager, {
    permit: {number: 'PDY20220118', validTo: '2021-02-28'},
  });

  await pressButton(page, 'Submit');

  await expect(findButton(page, 'Edit draft')).toBeVisible();
  await expect(findText(page, 'This order can’t be submitted')).toBeVisible();
  await expect(findText(page, 'PDY20220118')).toBeVisible();
  expect(await listOrders(manager)).toMatchObject([{status: 'draft'}]);
});

test('the editor names an expired registration when its product is added', async ({
  page,
  manager,
}) => {
  await createRegisteredProduct(manager, {
    name: 'Bone screw',
    registration: {number: 'REG-2016', validTo: '2021-02-28'},
  });
  await enterSalesOrder(page, manager);

  await pressButton(page, 'Add product');
  await pressRow(page, 'Bone screw');

  await expect(findText(page, 'REG-2016')).toBeVisible();
});

test('a price with a fraction of a fen is refused at its field', async ({
  page,
  manager,
}) => {
  await enterSalesOrder(page, manager);

  await fillFields(page, {'Unit price': '0.035'});
  await pressButton(page, 'Save draft');

  await expect(findText(page, 'price by the pack')).toBeVisible();
  expect(await listOrders(manager)).toEqual([]);
});

test('removing a line keeps the values of the next one', async ({
  page,
  manager,
}) => {
  const plate = await createRegisteredProduct(manager);
  const screw = await createRegisteredProduct(manager, {name: 'Screw'});
  const {id} = await createDraftOrder(manager, {
    lines: [
      {productId: plate.id, qty: 10, unitPriceFen: 238_000},
      {productId: screw.id, qty: 80, unitPriceFen: 9600},
    ],
  });
  await signIn(page, manager, `orders/${id}`);

  await pressButton(page, 'Edit draft');
  await pressButton(page, 'Remove Locking plate');
  await expect(findField(page, 'Quantity')).toHaveValue('80');
  await pressButton(page, 'Submit');

  await expect(findButton(page, 'Approve')).toBeVisible();
  expect(await listOrders(manager)).toMatchObject([{totalFen: 768_000}]);
});

test('a cancelled order is copied to a new draft', async ({page, manager}) => {
  const {id} = await createSubmittedOrder(manager);
  await signIn(page, manager, `orders/${id}`);

  await pressButton(page, 'Cancel order');
  await fillFields(page, {Reason: 'Wrong price'});
  await pressButton(page, 'Cancel order');
  await pressButton(page, 'Copy to a new draft');
  await fillFields(page, {'Unit price': '90'});
  await pressButton(page, 'Save draft');

  await expect(findButton(page, 'Edit draft')).toBeVisible();
  expect(await listOrders(manager)).toMatchObject([
    {status: 'draft', totalFen: 90_000},
    {status: 'cancelled', terminationReason: 'Wrong price'},
  ]);
});

test('an order that is closed short leaves the approved list', async ({
  page,
  manager,
}) => {
  const {orderNo} = await createOrderInState(manager, 'partFilled');
  await signIn(page, manager, 'orders?status=approved');

  await pressRow(page, orderNo);
  await pressButton(page, 'More actions');
  await pressRow(page, 'Close short');
  await fillFields(page, {Reason: 'Discontinued'});
  await pressButton(page, 'Close short');
  await expect(findText(page, 'Order closed short')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(findText(page, 'Nothing matches these filters')).toBeVisible();
});

test('a draft saved and edited offline syncs once', async ({
  page,
  context,
  manager,
}) => {
  await enterSalesOrder(page, manager);
  await context.setOffline(true);

  await pressButton(page, 'Save draft');
  await pressButton(page, 'Edit draft');
  await fillFields(page, {Quantity: '2'});
  await pressButton(page, 'Save draft');
  await expect(findText(page, 'New draft')).toBeVisible();
  await expect(findText(page, '¥4,760.00')).toBeVisible();
  await context.setOffline(false);

  await expect(findText(page, /SO-\d{4}-0001/)).toBeVisible();
  await expect
    .poll(() => listOrders(manager))
    .toMatchObject([{status: 'draft', totalFen: 476_000}]);
});

test('Submit offline keeps the draft and asks for a connection', async ({
  page,
  context,
  manager,
}) => {
  await enterSalesOrder(page, manager);
  await context.setOffline(true);

  await pressButton(page, 'Submit');

  await expect(
    findText(page, 'Saved as a draft. This needs a connection.'),
  ).toBeVisible();
});
