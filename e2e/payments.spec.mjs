import {createApprovedOrder} from '../backend/test/support/trading.js';
import {
  fillFields,
  findText,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

let order;

test.beforeEach(async ({page, manager}) => {
  order = await createApprovedOrder(manager, {qty: 10, unitPriceFen: 10_000});
  await signIn(page, manager, 'finance');
});

async function submitPayment(page, valueByLabel) {
  await pressButton(page, `Record payment for ${order.orderNo}`);
  await fillFields(page, valueByLabel);
  await pressButton(page, 'Record payment');
}

test('500.00 after 600.00 on 1,000.00 is refused, and 400.00 stays owed', async ({
  page,
}) => {
  await submitPayment(page, {Amount: '600.00'});
  await submitPayment(page, {Amount: '500.00'});

  await expect(
    findText(page, 'That is more than the ¥400.00 still owed.'),
  ).toBeVisible();
  await expect(findText(page, '¥600.00 of ¥1,000.00 paid')).toBeVisible();
});

test('paying the whole balance removes the order from the receivables', async ({
  page,
}) => {
  await pressButton(page, `Record payment for ${order.orderNo}`);
  await pressButton(page, 'Use ¥1,000.00');
  await pressButton(page, 'Record payment');

  await expect(findText(page, 'Nothing is owed to you')).toBeVisible();
});

test('a payment is listed on its order', async ({page}) => {
  await submitPayment(page, {Amount: '600.00', Reference: '8820417'});

  await pressRow(page, 'Binjiang Hospital');

  await expect(findText(page, 'Bank · 8820417')).toBeVisible();
});

test('an order lists a payment from outside the cache window', async ({
  page,
  manager,
}) => {
  await page.route(
    url => url.pathname === '/payments' && !url.searchParams.has('orderId'),
    async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: {...(await response.json()), items: []},
      });
    },
  );
  await manager.create('/payments', {
    orderId: order.id,
    amountFen: 100_000,
    reference: '7710001',
  });

  await page.goto(`/app/orders/${order.id}`);

  await expect(findText(page, 'Bank · 7710001')).toBeVisible();
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a retry after a lost response records the payment once', async ({
  page,
  manager,
}) => {
  await page.route(
    '**/payments',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await submitPayment(page, {Amount: '300.00'});
  await findText(page, 'Can’t reach server').waitFor();

  await pressButton(page, 'Record payment');

  await expect(findText(page, 'Payment of ¥300.00 recorded')).toBeVisible();
  const {items} = await manager.read('/payments');
  expect(items).toMatchObject([{amountFen: 30_000}]);
});
