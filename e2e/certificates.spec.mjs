import {
  createDraftOrder,
  createLicensedCustomer,
  createSubmittedOrder,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findText,
  getDateFromToday,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {setDeviceState} from './support/device.mjs';
import {expect, test} from './support/fixtures.mjs';

const EXPIRED_PERMIT = {
  type: 'device_trading_permit',
  number: '浙甬药监械经营许20200118号',
  validTo: '2025-02-28',
};

async function listPermits(manager) {
  const {items} = await manager.read('/certificates', {
    type: 'device_trading_permit',
  });
  return items.toSorted(
    (first, second) => first.renewalIndex - second.renewalIndex,
  );
}

async function openPermitForm(page, manager) {
  const customer = await manager.create('/customers', {
    name: '永安医疗',
    type: 'distributor',
  });
  await signIn(page, manager, `customers/${customer.id}`);
  await pressRow(page, 'Add permit');
}

test('a permit added from the customer’s prompt appears on the customer', async ({
  page,
  manager,
}) => {
  await openPermitForm(page, manager);

  await fillFields(page, {
    Number: 'P-1',
    'Valid to': '2090-05-31',
    'Scope codes': '4，13',
  });
  await page.getByRole('checkbox', {name: 'Class III'}).click();
  await pressButton(page, 'Save certificate');

  await expect(findText(page, 'Valid to 31 May 2090')).toBeVisible();
  expect(await listPermits(manager)).toMatchObject([
    {number: 'P-1', coveredClasses: ['III'], scopeCodes: ['04', '13']},
  ]);
});

test('a permit needs an explicit expiry and classes', async ({
  page,
  manager,
}) => {
  await openPermitForm(page, manager);

  await fillFields(page, {Number: 'P-1'});
  await pressButton(page, 'Save certificate');

  await expect(
    findText(page, 'Choose a date, or turn on “No expiry”.'),
  ).toBeVisible();
  await expect(findText(page, 'This is required.')).toBeVisible();
});

test('the library finds an expired permit by its owner’s pinyin', async ({
  page,
  manager,
}) => {
  await createLicensedCustomer(manager);
  await createLicensedCustomer(manager, {
    name: '永安医疗',
    permit: EXPIRED_PERMIT,
  });
  await signIn(page, manager, 'certificates');

  await page.getByRole('searchbox').fill('yongan');

  await expect(
    page.getByRole('button', {name: EXPIRED_PERMIT.number}),
  ).toContainText('Expired 28 Feb 2025');
  await expect(findText(page, 'Binjiang Hospital')).toBeHidden();
});

test('the expiring filter ends 60 days from today', async ({page, manager}) => {
  await createLicensedCustomer(manager, {
    permit: {number: 'DAY-60', validTo: getDateFromToday(60)},
  });
  await createLicensedCustomer(manager, {
    name: 'Lakeside Hospital',
    permit: {number: 'DAY-61', validTo: getDateFromToday(61)},
  });

  await signIn(page, manager, 'certificates?validity=expiring');

  await expect(page.getByText(/DAY-/)).toHaveText([/DAY-60/]);
});

test('renewing the permit from a blocked order returns to the order and unblocks it', async ({
  page,
  manager,
}) => {
  const counterparty = await createLicensedCustomer(manager, {
    permit: EXPIRED_PERMIT,
  });
  const order = await createDraftOrder(manager, {counterparty});
  await signIn(page, manager, `orders/${order.id}`);

  await pressButton(page, 'Add the renewed permit');
  await fillFields(page, {'Valid to': '2090-02-28'});
  await pressButton(page, 'Save certificate');

  await expect(findText(page, 'To Feb 2090')).toBeVisible();
  await expect(findButton(page, 'Add the renewed permit')).toBeHidden();
});

test('the manager verifies a rep’s permit from the order’s checklist', async ({
  page,
  manager,
}) => {
  const rep = await createColleague(manager, 'sales');
  const counterparty = await createLicensedCustomer(rep, {
    permit: {type: 'device_trading_permit'},
  });
  const order = await createSubmittedOrder(manager, {counterparty});
  await signIn(page, manager, `orders/${order.id}`);

  await pressRow(page, 'Device trading permit Binjiang Hospital');
  await pressButton(page, 'Verify');

  await expect(findText(page, 'Valid to 31 Dec 2099')).toBeVisible();
  expect(await listPermits(manager)).toMatchObject([
    {verifiedBy: manager.user.id},
  ]);
});

test('a renewal without expiry that is saved offline syncs once', async ({
  page,
  manager,
}) => {
  await createLicensedCustomer(manager, {permit: EXPIRED_PERMIT});
  await signIn(page, manager, 'certificates');
  await pressRow(page, EXPIRED_PERMIT.number);
  await setDeviceState(page, {isAirplaneMode: true});

  await pressButton(page, 'Renew');
  await page.getByRole('switch', {name: 'No expiry'}).click();
  await pressButton(page, 'Save certificate');
  await expect(findText(page, /^Queued$/)).toBeVisible();
  await setDeviceState(page, {isAirplaneMode: false});

  await expect
    .poll(() => listPermits(manager))
    .toMatchObject([{isCurrent: false}, {isCurrent: true, validTo: null}]);
});
