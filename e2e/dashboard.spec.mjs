import {createLicensedCustomer} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findText,
  getDateFromToday,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

test("a new company's Dashboard shows zeros", async ({page, manager}) => {
  await signIn(page, manager);

  await expect(page.getByRole('button', {name: '0 orders ¥0'})).toBeVisible();
  await expect(findButton(page, 'Overdue receivables: ¥0')).toBeVisible();
  await expect(findButton(page, 'Certificates expiring: 0')).toBeVisible();
  await expect(findButton(page, 'Low-stock SKUs: 0')).toBeVisible();
  await expect(page.getByText('0 · ¥0')).toHaveCount(4);
});

test('completing a set-up step advances the checklist', async ({
  page,
  manager,
}) => {
  await signIn(page, manager);

  await pressRow(page, 'Add a customer');
  await fillFields(page, {Name: 'Lakeside Dental'});
  await pressButton(page, 'Save customer');
  await findText(page, 'Balance owed').waitFor();
  await pressButton(page, 'Back');

  await expect(findText(page, '1 of 5 done')).toBeVisible();
});

test('a certificate that ends in 30 days is in the expiring tile and its list', async ({
  page,
  manager,
}) => {
  await createLicensedCustomer(manager, {
    name: 'Lakeside Dental',
    permit: {validTo: getDateFromToday(30)},
  });
  await signIn(page, manager);

  await pressButton(page, 'Certificates expiring: 1');

  await expect(page.getByRole('button', {name: 'Lakeside Dental'})).toHaveCount(
    1,
  );
});

test('the last figures are shown when the server is unreachable', async ({
  page,
  manager,
}) => {
  await createLicensedCustomer(manager, {
    permit: {validTo: getDateFromToday(30)},
  });
  await signIn(page, manager);
  await findButton(page, 'Certificates expiring: 1').waitFor();

  await page.route(`${process.env.VITE_SERVER_URL}/**`, route => route.abort());
  await page.reload();

  await expect(findButton(page, 'Certificates expiring: 1')).toBeVisible();
});
