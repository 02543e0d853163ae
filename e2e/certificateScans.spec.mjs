import {
  createRegisteredProduct,
  createSubmittedOrder,
} from '../backend/test/support/trading.js';
import {
  fillFields,
  findButton,
  findField,
  findText,
  getDateFromToday,
  pressButton,
  pressRow,
  signIn,
} from './support/actions.mjs';
import {createColleague} from './support/colleagues.mjs';
import {setDeviceState} from './support/device.mjs';
import {expect, test} from './support/fixtures.mjs';

async function openRegistrationForm(page, manager) {
  const {id} = await manager.create('/products', {sku: 'LP-1', name: 'Plate'});
  await signIn(
    page,
    manager,
    `certificates/form?ownerType=product&ownerId=${id}`,
  );
}

async function listRegistrations(manager) {
  return (await manager.read('/certificates', {type: 'registration'})).items;
}

test('a scan proposes the number and dates, which the user edits and saves', async ({
  page,
  manager,
}) => {
  await openRegistrationForm(page, manager);

  await pressButton(page, 'Scan certificate');
  await expect(findField(page, 'Number')).toHaveValue('国械注准20253130586');
  await fillFields(page, {Number: '国械注准20253130587'});
  await pressButton(page, 'Save certificate');

  await expect
    .poll(() => listRegistrations(manager))
    .toMatchObject([
      {
        number: '国械注准20253130587',
        issuer: '国家药品监督管理局',
        validFrom: getDateFromToday(-365),
        validTo: getDateFromToday(1460),
        imageKeys: [expect.any(String)],
      },
    ]);
});

test('a scan keeps what the user typed', async ({page, manager}) => {
  await openRegistrationForm(page, manager);
  await fillFields(page, {Number: 'TYPED-1'});

  await pressButton(page, 'Scan certificate');

  await expect(findField(page, 'Issuer')).toHaveValue('国家药品监督管理局');
  await expect(findField(page, 'Number')).toHaveValue('TYPED-1');
});

test('a denied camera says what is lost and leaves manual entry', async ({
  page,
  manager,
}) => {
  await openRegistrationForm(page, manager);
  await setDeviceState(page, {cameraStatus: 'denied'});

  await pressButton(page, 'Scan certificate');
  await expect(findText(page, 'you can’t scan a certificate')).toBeVisible();
  await expect(findText(page, 'Open Settings')).toBeVisible();
  await fillFields(page, {Number: 'REG-1', 'Valid to': '2099-12-31'});
  await pressButton(page, 'Save certificate');

  await expect
    .poll(() => listRegistrations(manager))
    .toMatchObject([{number: 'REG-1', imageKeys: []}]);
});

test('an unreadable scan stays attached and proposes nothing', async ({
  page,
  manager,
}) => {
  await openRegistrationForm(page, manager);
  await setDeviceState(page, {sampleScan: 'unreadable'});

  await pressButton(page, 'Scan certificate');

  await expect(
    findText(page, 'No number or dates could be read'),
  ).toBeVisible();
  await expect(findButton(page, 'Page 1 of 1')).toBeVisible();
});

test('a clerk adds a scan to a verified certificate', async ({
  page,
  manager,
}) => {
  const {certificateId} = await createRegisteredProduct(manager);
  const clerk = await createColleague(manager, 'warehouse');
  await signIn(page, clerk, `certificates/${certificateId}`);

  await pressButton(page, 'Scan certificate');

  await expect
    .poll(() => listRegistrations(manager))
    .toMatchObject([{imageKeys: [expect.any(String)]}]);
});

test('the manager verifies a certificate on the approval screen', async ({
  page,
  manager,
}) => {
  const clerk = await createColleague(manager, 'warehouse');
  const product = await createRegisteredProduct(clerk, {
    registration: {number: 'REG-1'},
  });
  const order = await createSubmittedOrder(manager, {product});
  await signIn(page, manager, `orders/${order.id}`);

  await pressButton(page, 'Verify REG-1');

  await expect(findButton(page, 'Verify REG-1')).toBeHidden();
  expect(await listRegistrations(manager)).toMatchObject([
    {verifiedBy: manager.user.id},
  ]);
});

test('the certificate pack names a missing scan and is shared as a PDF', async ({
  page,
  manager,
}) => {
  const order = await createSubmittedOrder(manager);
  await signIn(page, manager, `orders/${order.id}`);

  await pressRow(page, 'Certificate pack');
  await expect(findText(page, 'No scan')).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');

  expect((await download).suggestedFilename()).toBe(
    `Certificate_pack_${order.orderNo}.pdf`,
  );
});
