import {
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findText,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {expect, test} from './support/fixtures.mjs';

let customer;
let product;
let serviceUser;

test.beforeEach(async ({manager}) => {
  customer = await createLicensedCustomer(manager, {name: 'Lakeside Clinic'});
  product = await createRegisteredProduct(manager, {name: 'Infusion set'});
  serviceUser = await createColleague(manager, 'service');
});

async function fillNewTicket(page) {
  await signIn(page, serviceUser);
  await pressButton(page, 'New ticket');
  await pressRow(page, 'Customer: Choose');
  await pressRow(page, 'Lakeside Clinic');
  await pressRow(page, 'Product: Choose');
  await pressRow(page, 'Infusion set');
  await fillFields(page, {Issue: 'The tube leaks'});
}

test('the batch shipped to the customer is offered first and saved', async ({
  page,
  manager,
}) => {
  await receiveBatch(manager, product, {batchNo: 'LOT-A'});
  const batch = await receiveBatch(manager, product, {batchNo: 'LOT-B'});
  await shipBatch(manager, batch, {counterparty: customer});
  await fillNewTicket(page);

  await pressRow(page, 'Batch: Batch not known');
  await expect(page.getByRole('button', {name: 'LOT-'})).toHaveText([
    /LOT-B.*Shipped/,
    /LOT-A/,
  ]);
  await pressRow(page, 'LOT-B');
  await pressButton(page, 'Save ticket');

  await expect(findText(page, /^ST-\d{4}-0001$/)).toBeVisible();
  await expect(findText(page, 'LOT-B')).toBeVisible();
});

test('a quality complaint closes only with a resolution', async ({page}) => {
  const ticket = await serviceUser.create('/service-tickets', {
    customerId: customer.id,
    productId: product.id,
    issue: 'The tube leaks',
    category: 'quality_complaint',
  });
  await signIn(page, serviceUser, `tickets/${ticket.id}`);
  await pressButton(page, 'Close ticket');
  await page.getByRole('dialog').waitFor();

  await pressButton(page, 'Close ticket');
  await expect(findText(page, 'This is required.')).toBeVisible();
  await fillFields(page, {Resolution: 'Replaced the carton'});
  await pressButton(page, 'Close ticket');

  await expect(findButton(page, 'Reopen ticket')).toBeVisible();
});

test('a ticket saved offline is sent once when the connection returns', async ({
  page,
  context,
}) => {
  await fillNewTicket(page);
  await context.setOffline(true);
  await pressButton(page, 'Save ticket');
  await findButton(page, 'Start work').waitFor();

  await context.setOffline(false);

  await expect(findText(page, /^ST-\d{4}-0001$/)).toBeVisible();
  expect((await serviceUser.read('/service-tickets')).items).toHaveLength(1);
});
