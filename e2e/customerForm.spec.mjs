import {
  fillFields,
  findField,
  findText,
  pressButton,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

test('a new customer is saved on the server and opens in its detail screen', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'customers');

  await pressButton(page, 'New customer');
  await fillFields(page, {Name: '滨江人民医院', 'Credit limit': '200,000'});
  await pressButton(page, 'Save customer');

  await expect(findText(page, 'Balance owed')).toBeVisible();
  const {items} = await manager.read('/customers');
  expect(items).toMatchObject([
    {name: '滨江人民医院', creditLimitFen: 20_000_000},
  ]);
});

test('leaving an edited form asks first and keeps the text', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'customers');
  await pressButton(page, 'New customer');
  await fillFields(page, {Name: 'Lakeside Dental'});

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(findField(page, 'Name')).toHaveValue('Lakeside Dental');
});
