import {
  findText,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

test('the document title names the open screen', async ({page, manager}) => {
  await signIn(page, manager);

  await openTab(page, 'Orders');

  await expect(page).toHaveTitle('Orders · Lotwise');
});

test('going back restores the document title', async ({page, manager}) => {
  await signIn(page, manager, 'products');

  await pressButton(page, 'Back');

  await expect(page).toHaveTitle('Dashboard · Lotwise');
});

test('a covered tab cannot take the keyboard focus', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'customers');
  await openTab(page, 'More');
  const searchInput = page.getByPlaceholder('Search by name or pinyin');

  await searchInput.focus();

  await expect(searchInput).not.toBeFocused();
});

test('the sidebar selects the area of a screen opened by its address', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'stock-count');

  await page.setViewportSize({width: 1360, height: 850});

  await expect(page.locator('[aria-current=page]')).toHaveAccessibleName(
    'Stock',
  );
});

test('the document language follows the chosen language', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'more');

  await pressRow(page, 'Language');
  await page.getByRole('radio', {name: '简体中文'}).click();

  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-CN');
});

test('a select field with an error scrolls into view', async ({
  page,
  manager,
}) => {
  await page.setViewportSize({width: 320, height: 480});
  await signIn(page, manager, 'tickets/form');
  await page.getByRole('tab', {name: 'Closed'}).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save ticket');

  await expect(
    page.getByRole('button', {name: 'Customer: Choose'}),
  ).toBeInViewport();
});

test('a list that opens with a filter shows that filter’s chip', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'orders?status=cancelled');

  await expect(
    page.getByRole('checkbox', {name: 'Cancelled'}),
  ).toBeInViewport();
});

test('the company profile opens its history', async ({page, manager}) => {
  await manager.update('/company', {version: 1, phone: '0571-55500100'});
  await signIn(page, manager, 'company');

  await pressButton(page, 'More actions');
  await pressButton(page, 'History');

  await expect(findText(page, 'Company · Changed')).toBeVisible();
});
