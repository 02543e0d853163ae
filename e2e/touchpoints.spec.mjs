import {
  fillFields,
  findButton,
  findText,
  getDateFromToday,
  openTab,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {setDeviceState} from './support/device.mjs';
import {expect, test} from './support/fixtures.mjs';

async function addCustomerAsRep(page, manager) {
  const rep = await createColleague(manager, 'sales');
  await signIn(page, rep);
  await openTab(page, 'Customers');
  await pressButton(page, 'New customer');
  await fillFields(page, {Name: 'Xihu Clinic'});
  await pressButton(page, 'Save customer');
  await findButton(page, 'Log touchpoint').waitFor();
  return rep;
}

async function enterVisit(page) {
  await pressButton(page, 'Log touchpoint');
  await fillFields(page, {Notes: 'Asked for a quote'});
}

function findVisitRow(page) {
  return page.getByRole('button', {name: 'Asked for a quote'});
}

test('a visit shows on the timeline with its coordinates', async ({
  page,
  manager,
}) => {
  const rep = await addCustomerAsRep(page, manager);

  await enterVisit(page);
  await pressButton(page, 'Save touchpoint');

  await expect(findVisitRow(page)).toContainText('30.2741, 120.1551');
  const {items} = await rep.read('/touchpoints');
  expect(items).toMatchObject([{type: 'visit', lat: 30.2741, lng: 120.1551}]);
});

test('a visit saves without coordinates when location is denied', async ({
  page,
  manager,
}) => {
  const rep = await addCustomerAsRep(page, manager);
  await setDeviceState(page, {locationStatus: 'denied'});

  await enterVisit(page);
  await expect(findButton(page, 'Open Settings')).toBeVisible();
  await pressButton(page, 'Save touchpoint');

  await expect(findVisitRow(page)).toBeVisible();
  const {items} = await rep.read('/touchpoints');
  expect(items).toMatchObject([{type: 'visit', lat: null, lng: null}]);
});

test('an offline visit sets the follow-up in the list at once', async ({
  page,
  manager,
}) => {
  await addCustomerAsRep(page, manager);
  await setDeviceState(page, {isAirplaneMode: true});

  await enterVisit(page);
  await page.getByRole('checkbox', {name: 'In a week'}).click();
  await pressButton(page, 'Save touchpoint');
  await expect(findVisitRow(page)).toContainText('Queued');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: 'Xihu Clinic'})).toContainText(
    'follow up',
  );
});

test('a visit logged from the Dashboard completes today’s follow-up', async ({
  page,
  manager,
}) => {
  const rep = await createColleague(manager, 'sales');
  const customer = await rep.create('/customers', {name: 'Xihu Clinic'});
  await rep.create('/touchpoints', {
    customerId: customer.id,
    type: 'call',
    nextFollowUp: getDateFromToday(0),
  });
  await signIn(page, rep);
  await findText(page, '1 follow-up today').waitFor();

  await pressRow(page, 'Log visit');
  await pressRow(page, 'Choose a customer');
  await pressRow(page, 'Xihu Clinic');
  await pressButton(page, 'Save touchpoint');

  await expect(findText(page, 'Nothing is waiting for you.')).toBeVisible();
});
