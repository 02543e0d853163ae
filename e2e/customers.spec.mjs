import {createLicensedSupplier} from '../backend/test/support/trading.js';
import {
  fillFields,
  findField,
  findText,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {expect, test} from './support/fixtures.mjs';

async function saveDuplicateAsRep(page, manager) {
  await manager.create('/customers', {name: 'Xihu Clinic'});
  await signIn(page, await createColleague(manager, 'sales'), 'customers/form');
  await fillFields(page, {Name: 'Xihu Clinic'});
  await pressButton(page, 'Save customer');
  await findText(page, 'Xihu Clinic already belongs to Chen Jing.').waitFor();
}

async function openCustomer(page, manager) {
  const {id} = await manager.create('/customers', {name: 'Xihu Clinic'});
  await signIn(page, manager, `customers/${id}`);
}

test('declining the duplicate warning keeps the form and saves nothing', async ({
  page,
  manager,
}) => {
  await saveDuplicateAsRep(page, manager);

  await pressButton(page, 'Cancel');

  await expect(findText(page, 'Not saved')).toBeVisible();
  await expect(findField(page, 'Name')).toHaveValue('Xihu Clinic');
  expect((await manager.read('/customers')).items).toHaveLength(1);
});

test('confirming the duplicate warning adds the customer', async ({
  page,
  manager,
}) => {
  await saveDuplicateAsRep(page, manager);

  await pressButton(page, 'Add anyway');

  await expect(findText(page, 'Owner: you')).toBeVisible();
});

test('a new contact can be called from the profile', async ({
  page,
  manager,
}) => {
  await openCustomer(page, manager);

  await openTab(page, 'Profile');
  await pressButton(page, 'Add contact');
  await fillFields(page, {Name: 'Dr Zhou', Phone: '0571-55501234'});
  await pressButton(page, 'Save contact');

  await expect(page.getByRole('button', {name: 'Call Dr Zhou'})).toBeVisible();
});

test('an owner change appears on the timeline', async ({page, manager}) => {
  await createColleague(manager, 'sales');
  await openCustomer(page, manager);

  await pressButton(page, 'More actions');
  await pressRow(page, 'Change owner');
  await pressRow(page, 'A sales user');
  await pressButton(page, 'Change owner');

  await expect(findText(page, 'From Chen Jing to A sales user')).toBeVisible();
});

test('a distributor added as a customer keeps its permit', async ({
  page,
  manager,
}) => {
  const partner = await createLicensedSupplier(manager, {
    kind: 'distributor',
    permit: {number: 'P-77'},
  });
  await signIn(page, manager, `partners/${partner.id}`);

  await pressButton(page, 'Add as customer');
  await openTab(page, 'Certificates');

  await expect(findText(page, 'P-77')).toBeVisible();
});
