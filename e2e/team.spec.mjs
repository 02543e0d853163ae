import {
  fillFields,
  findButton,
  findText,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createEmail, PASSWORD} from './support/api.mjs';
import {createColleague} from './support/colleagues.mjs';
import {expect, test as baseTest} from './support/fixtures.mjs';

const test = baseTest.extend({
  /** The sign-in screen on another device. */
  secondPage: async ({browser}, provide) => {
    const page = await browser.newPage();
    await page.goto('/app/');
    await provide(page);
    await page.close();
  },
});

function readCode(page) {
  return page
    .getByRole('dialog')
    .getByText(/^\w{5}-\w{5}$/)
    .textContent();
}

async function createRepWithCustomers(manager) {
  const rep = await createColleague(manager, 'sales', 'Wang Lei');
  for (const name of [
    'Binjiang Hospital',
    'Kangmin Pharmacy',
    'Lakeside Clinic',
  ]) {
    await rep.create('/customers', {name});
  }
  return rep;
}

async function reassignTo(page, displayName) {
  await pressRow(page, 'New owner');
  await pressRow(page, displayName);
  await pressButton(page, 'Reassign');
}

test('a rep who joins on a second device sees only the sales tabs and actions', async ({
  page,
  secondPage,
  manager,
}) => {
  await signIn(page, manager);
  await openTab(page, 'More');
  await pressRow(page, 'Team and invites');
  await pressButton(page, 'Invite a colleague');
  await page.getByRole('radio', {name: /^Sales/}).click();

  await pressRow(secondPage, 'Join your team');
  await fillFields(secondPage, {
    'Invite code': await readCode(page),
    'Your name': 'Wang Lei',
    'E-mail': createEmail(),
    Password: PASSWORD,
  });
  await pressButton(secondPage, 'Join');

  await expect(secondPage.getByRole('tab')).toHaveText([
    /Dashboard/,
    /Customers/,
    /Orders/,
    /More/,
  ]);
  await expect(findButton(secondPage, 'Sell')).toBeVisible();
  await expect(findButton(secondPage, 'Buy')).toBeHidden();
  await openTab(secondPage, 'More');
  await expect(findText(secondPage, 'Company profile')).toBeVisible();
  await expect(findText(secondPage, 'Team and invites')).toBeHidden();
});

test('a revoked invite leaves the pending list', async ({page, manager}) => {
  const {code} = await manager.create('/invites', {role: 'finance'});
  await signIn(page, manager, 'team');

  await pressRow(page, code);
  await pressButton(page, 'Revoke');

  await expect(findText(page, code)).toBeHidden();
});

test("a deactivated rep's three customers appear under Unassigned and move", async ({
  page,
  manager,
}) => {
  const rep = await createRepWithCustomers(manager);
  const successor = await createColleague(manager, 'sales', 'Li Na');
  await signIn(page, manager, `team/${rep.user.id}`);
  await pressButton(page, 'Deactivate');
  await findText(page, 'Deactivate Wang Lei?').waitFor();
  await pressButton(page, 'Deactivate');
  await findButton(page, 'Reactivate').waitFor();

  await page.goto('/app/');
  await expect(findText(page, '3 customers')).toBeVisible();
  await pressButton(page, 'Reassign');
  await pressButton(page, 'Reassign 3');
  await reassignTo(page, 'Li Na');

  await expect(findText(page, 'Everything has an owner')).toBeVisible();
  expect((await successor.read('/customers')).items).toHaveLength(3);
});

test('a customer that the manager deselects stays unassigned', async ({
  page,
  manager,
}) => {
  const rep = await createRepWithCustomers(manager);
  await manager.create(`/users/${rep.user.id}/deactivate`);
  await signIn(page, manager, 'unassigned');

  await page.getByRole('checkbox', {name: 'Lakeside Clinic'}).click();
  await pressButton(page, 'Reassign 2');
  await reassignTo(page, 'Chen Jing');

  await expect(findText(page, '0 of 1 selected')).toBeVisible();
  const {items} = await manager.read('/customers', {ownerId: 'unassigned'});
  expect(items).toMatchObject([{name: 'Lakeside Clinic'}]);
});

test("a user resets a forgotten password with the manager's code", async ({
  page,
  secondPage,
  manager,
}) => {
  const {user} = await createColleague(manager, 'finance');
  await signIn(page, manager, `team/${user.id}`);
  await pressRow(page, 'Reset password');

  await pressButton(secondPage, 'Forgot password?');
  await fillFields(secondPage, {
    'Reset code': await readCode(page),
    'E-mail': user.email,
    'New password': 'a different passphrase',
  });
  await pressButton(secondPage, 'Reset and sign in');

  await expect(secondPage.getByRole('tab', {name: 'More'})).toBeVisible();
});

test('a user stays signed in after changing their password', async ({
  page,
  manager,
}) => {
  await signIn(page, manager, 'profile');
  await pressRow(page, 'Change password');
  await fillFields(page, {
    'Current password': PASSWORD,
    'New password': 'a different passphrase',
  });
  await pressButton(page, 'Save');
  await findText(page, 'Your password is changed').waitFor();

  await page.reload();
  await pressRow(page, 'Change name');
  await fillFields(page, {'Your name': 'Chen Jingyi'});
  await pressButton(page, 'Save');

  await expect(findText(page, 'Chen Jingyi')).toBeVisible();
});

test("a change to the company reaches a colleague's device", async ({
  page,
  secondPage,
  manager,
}) => {
  await signIn(secondPage, await createColleague(manager, 'sales'), 'company');
  await findText(secondPage, '180 days').waitFor();
  await secondPage.context().setOffline(true);
  await signIn(page, manager, 'company');

  await pressButton(page, 'Edit company');
  await fillFields(page, {'Near-expiry warning': '90'});
  await pressButton(page, 'Save');
  await findText(page, '90 days').waitFor();
  await secondPage.context().setOffline(false);

  await expect(findText(secondPage, '90 days')).toBeVisible();
});
