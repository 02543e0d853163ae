import {
  fillFields,
  findText,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';
import {setAirplaneMode, waitUntilSynced} from './support/sync.mjs';

const NOTES = 'Met the head of orthopaedics';

test.beforeEach(async ({page, manager}) => {
  await manager.create('/customers', {name: 'Lakeside Dental'});
  await signIn(page, manager);
  await findText(page, 'Overdue receivables').waitFor();
  await waitUntilSynced(page);
  await setAirplaneMode(page, true);
  await openTab(page, 'Customers');
});

async function logTouchpoint(page) {
  await pressButton(page, 'Log touchpoint');
  await fillFields(page, {Notes: NOTES});
  await pressButton(page, 'Save touchpoint');
  await expect(page.getByRole('button', {name: NOTES})).toContainText('Queued');
}

async function expectOneTouchpoint(page, manager) {
  const row = page.getByRole('button', {name: NOTES});
  await expect(row).not.toContainText(/Queued|Not saved/);
  const {items} = await manager.read('/touchpoints');
  expect(items).toMatchObject([{notes: NOTES}]);
}

test('a touchpoint logged in airplane mode is queued and syncs once', async ({
  page,
  manager,
}) => {
  await pressRow(page, 'Lakeside Dental');
  await logTouchpoint(page);
  expect((await manager.read('/touchpoints')).items).toEqual([]);

  await setAirplaneMode(page, false);

  await expectOneTouchpoint(page, manager);
});

test('a touchpoint whose response is lost syncs once', async ({
  page,
  manager,
}) => {
  await pressRow(page, 'Lakeside Dental');
  await logTouchpoint(page);
  await page.route(
    '**/touchpoints',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  const failedRequest = page.waitForEvent('requestfailed');

  await setAirplaneMode(page, false);

  await failedRequest;
  await expectOneTouchpoint(page, manager);
});

test('a touchpoint syncs once when the app is closed before the response', async ({
  page,
  manager,
}) => {
  await pressRow(page, 'Lakeside Dental');
  await logTouchpoint(page);
  let responseStatus;
  await page.route(
    '**/touchpoints',
    async route => {
      responseStatus = (await route.fetch()).status();
    },
    {times: 1},
  );
  await setAirplaneMode(page, false);
  await expect.poll(() => responseStatus).toBe(201);

  await page.reload();

  await expectOneTouchpoint(page, manager);
});

test('a first visit to a new customer survives a restart offline and syncs', async ({
  page,
  manager,
}) => {
  await pressButton(page, 'New customer');
  await fillFields(page, {Name: '滨江人民医院'});
  await pressButton(page, 'Save customer');
  await logTouchpoint(page);
  // The address changes shortly after the form has closed.
  await page.waitForURL(/\/customers\//);
  await page.reload();
  await findText(page, '2 changes will sync').waitFor();

  await setAirplaneMode(page, false);

  await expectOneTouchpoint(page, manager);
  expect((await manager.read('/customers', {q: '滨江'})).items).toHaveLength(1);
});

test('the app opens offline with its Dashboard, lists and search', async ({
  page,
}) => {
  await page.route(`${process.env.VITE_SERVER_URL}/**`, route => route.abort());

  await page.goto('/app/');

  await expect(findText(page, 'Showing data from')).toBeVisible();
  await expect(findText(page, 'Overdue receivables')).toBeVisible();
  await openTab(page, 'Customers');
  await page.getByPlaceholder('Search by name').fill('lakes');
  await expect(findText(page, 'Lakeside Dental')).toBeVisible();
});

test('signing out with unsent work warns first', async ({page}) => {
  await pressRow(page, 'Lakeside Dental');
  await logTouchpoint(page);
  await pressButton(page, 'Back');
  await openTab(page, 'More');

  await pressButton(page, 'Sign out');

  await expect(findText(page, '1 change hasn’t synced')).toBeVisible();
});
