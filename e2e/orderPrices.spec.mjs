import {
  createApprovedOrder,
  createDraftOrder,
  createRegisteredProduct,
} from '../backend/test/support/trading.js';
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

let product;
let counterpartyId;

// The list price is 120.00, and the customer last paid 90.00.
test.beforeEach(async ({manager}) => {
  product = await createRegisteredProduct(manager, {priceFen: 12_000});
  ({counterpartyId} = await createApprovedOrder(manager, {
    product,
    unitPriceFen: 9000,
  }));
});

function openEditor(page, manager, params) {
  return signIn(page, manager, `orders/editor?${new URLSearchParams(params)}`);
}

test("an added product gets the customer's last price", async ({
  page,
  manager,
}) => {
  await openEditor(page, manager, {kind: 'sales', counterpartyId});

  await pressButton(page, 'Add product');
  await pressRow(page, 'Locking plate');

  await expect(findField(page, 'Unit price')).toHaveValue('90.00');
});

test('a reorder gets the last price once its supplier is chosen', async ({
  page,
  manager,
}) => {
  await createApprovedOrder(manager, {
    kind: 'purchase',
    product,
    unitPriceFen: 6000,
  });
  await openEditor(page, manager, {kind: 'purchase', productId: product.id});

  await pressRow(page, 'Choose a supplier');
  await pressRow(page, 'Anjie Medical');

  await expect(findField(page, 'Unit price')).toHaveValue('60.00');
});

test('choosing the customer keeps a typed price', async ({page, manager}) => {
  await openEditor(page, manager, {kind: 'sales', productId: product.id});
  await fillFields(page, {'Unit price': '105'});

  await pressRow(page, 'Choose a customer');
  await pressRow(page, 'Binjiang Hospital');

  await expect(findText(page, 'Last price ¥90.00')).toBeVisible();
  await expect(findField(page, 'Unit price')).toHaveValue('105');
});

test('a saved draft keeps its price', async ({page, manager}) => {
  const {id} = await createDraftOrder(manager, {
    counterparty: {id: counterpartyId},
    product,
    unitPriceFen: 12_000,
  });

  await openEditor(page, manager, {id});

  await expect(findText(page, 'Last price ¥90.00')).toBeVisible();
  await expect(findField(page, 'Unit price')).toHaveValue('120.00');
});

test('a draft is saved with the values of its route params', async ({
  page,
  manager,
}) => {
  const {id: opportunityId} = await manager.create('/opportunities', {
    customerId: counterpartyId,
    title: 'Trauma plates',
  });
  await openEditor(page, manager, {
    kind: 'sales',
    counterpartyId,
    opportunityId,
    productId: product.id,
    qty: '7',
  });
  await findText(page, 'Last price ¥90.00').waitFor();

  await pressButton(page, 'Save draft');

  await expect(findButton(page, 'Edit draft')).toBeVisible();
  const {items} = await manager.read('/orders', {status: 'draft'});
  expect(items).toMatchObject([
    {counterpartyId, opportunityId, lines: [{qty: 7, unitPriceFen: 9000}]},
  ]);
});
