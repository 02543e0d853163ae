import {expect, test} from './support/fixtures.mjs';

const TABS_BY_ROLE = {
  manager: ['Dashboard', 'Customers', 'Orders', 'Stock', 'More'],
  sales: ['Dashboard', 'Customers', 'Orders', 'More'],
  warehouse: ['Dashboard', 'Orders', 'Stock', 'More'],
  finance: ['Dashboard', 'Customers', 'Orders', 'More'],
  service: ['Dashboard', 'Customers', 'More'],
};

async function openExpandedScreen(app, screen) {
  await app.openScreen(screen);
  const expandButton = app.page.getByRole('button', {name: /^Show \d+ more/});
  if (await expandButton.isVisible()) {
    await expandButton.click();
  }
}

/** Presses each button of `screen`; returns those that open nothing, or an error. */
async function findDeadButtons(app, screen) {
  const {page} = app;
  const buttons = page
    .getByRole('button')
    .filter({hasNotText: app.t('dashboard.lessWork')});
  await openExpandedScreen(app, screen);
  await buttons.first().waitFor();
  const deadLabels = [];
  for (const [index, label] of (await buttons.allInnerTexts()).entries()) {
    await buttons.nth(index).click();
    await app.waitUntilIdle();
    const hasOpened =
      !page.url().includes(`/app/${screen}`) ||
      (await page.getByRole('dialog').isVisible());
    const errorCount = await page
      .getByRole('button', {name: 'Retry'})
      .or(page.getByText(app.t('errors.not_found')))
      .count();
    if (!hasOpened || errorCount > 0) {
      deadLabels.push(label);
    }
    await app.resetState();
    await openExpandedScreen(app, screen);
  }
  return deadLabels;
}

for (const [role, tabNames] of Object.entries(TABS_BY_ROLE)) {
  test.describe(`the ${role} role`, () => {
    let app;

    test.beforeEach(async ({getApp}) => {
      app = await getApp(role);
    });

    test.afterEach(() => {
      expect(app.problems).toEqual([]);
    });

    test('opens each of its tabs', async () => {
      const {page} = app;
      await app.openScreen('more');
      await expect(page.getByRole('tab')).toHaveCount(tabNames.length);

      for (const name of tabNames) {
        await page.getByRole('tab', {name}).click();
        await app.waitUntilIdle();
        await expect(
          page.getByRole('heading', {name, exact: true}),
        ).toBeVisible();
      }
    });

    test('opens every tile, row and shortcut of the Dashboard', async () => {
      expect(await findDeadButtons(app, 'dashboard')).toEqual([]);
    });

    test('opens every entry under More', async () => {
      expect(await findDeadButtons(app, 'more')).toEqual([]);
    });
  });
}
