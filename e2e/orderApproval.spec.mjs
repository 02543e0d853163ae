import {
  createDraftOrder,
  createLicensedCustomer,
  createRegisteredProduct,
  createSubmittedOrder,
} from '../backend/test/support/trading.js';
import {findButton, findText, pressButton, signIn} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

test('a second tap where Submit was does not approve the order', async ({
  page,
  manager,
}) => {
  const {id} = await createDraftOrder(manager);
  await signIn(page, manager, `orders/${id}`);
  const {x, y, width, height} = await findButton(page, 'Submit').boundingBox();

  await pressButton(page, 'Submit');
  await expect(findButton(page, 'Approve')).toBeEnabled();
  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(findButton(page, 'Confirm approval')).toBeVisible();
  expect(await manager.read(`/orders/${id}`)).toMatchObject({
    status: 'submitted',
  });
});

test('an order over the credit limit is approved only with a confirmation', async ({
  page,
  manager,
}) => {
  const counterparty = await createLicensedCustomer(manager, {
    creditLimitFen: 70_000,
  });
  const {id} = await createSubmittedOrder(manager, {counterparty});
  await signIn(page, manager, `orders/${id}`);
  await pressButton(page, 'Approve');
  await expect(findButton(page, 'Confirm approval')).toBeDisabled();

  await page
    .getByRole('switch', {name: 'Approve over the credit limit'})
    .click();
  await pressButton(page, 'Confirm approval');

  await expect(findText(page, 'Approved over limit¥300.00')).toBeVisible();
});

test('the approver sees a discount and a shortage on the line', async ({
  page,
  manager,
}) => {
  const product = await createRegisteredProduct(manager, {priceFen: 12_000});
  const {id} = await createSubmittedOrder(manager, {
    product,
    unitPriceFen: 10_000,
  });

  await signIn(page, manager, `orders/${id}`);

  await expect(findText(page, '¥20.00 below list ¥120.00')).toBeVisible();
  await expect(findText(page, 'None available')).toBeVisible();
});
