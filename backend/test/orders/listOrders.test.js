import {beforeEach, expect, test} from 'vitest';
import {readAllItems} from '../reports/reportActions.js';
import {createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {createDraftOrder, createLicensedCustomer} from '../support/trading.js';
import {createOrderInState} from './orderStates.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

async function listOrderNumbers(query) {
  const {items} = await manager.read('/orders', {kind: 'sales', ...query});
  return items.map(order => order.orderNo);
}

test.each([
  [true, ['SO-2027-0001']],
  [false, ['SO-2027-0002']],
])('isClosed=%s selects %j', async (isClosed, expectedNumbers) => {
  const counterparty = await createLicensedCustomer(manager);
  await createOrderInState(manager, 'closed', {counterparty});
  await createOrderInState(manager, 'approved', {counterparty});

  expect(await listOrderNumbers({status: 'approved', isClosed})).toEqual(
    expectedNumbers,
  );
});

test('createdBefore excludes an order created at that time', async () => {
  const counterparty = await createLicensedCustomer(manager);
  await createDraftOrder(manager, {counterparty});
  setNow('2027-02-01T00:00:00Z');
  await createDraftOrder(manager, {counterparty});

  expect(
    await listOrderNumbers({createdBefore: '2027-02-01T00:00:00Z'}),
  ).toEqual(['SO-2027-0001']);
});

test.each(['so-2027-0002', '南湖', 'nanhu'])(
  'q=%s finds the order',
  async q => {
    await createDraftOrder(manager);
    const counterparty = await createLicensedCustomer(manager, {
      name: '南湖医院',
    });
    await createDraftOrder(manager, {counterparty});

    expect(await listOrderNumbers({q})).toEqual(['SO-2027-0002']);
  },
);

test("q finds an order by its customer's new name", async () => {
  const counterparty = await createLicensedCustomer(manager);
  await createDraftOrder(manager, {counterparty});

  await manager.update(`/customers/${counterparty.id}`, {
    version: counterparty.version,
    name: 'Lakeside Clinic',
  });

  expect(await listOrderNumbers({q: 'lakeside'})).toEqual(['SO-2027-0001']);
});

test('activeSince pages through the unfinished orders, then the recent ones', async () => {
  const unfinishedOrder = await createDraftOrder(manager);
  await createOrderInState(manager, 'cancelled');
  const recentOrder = await createOrderInState(manager, 'cancelled');
  const recentDraft = await createDraftOrder(manager);

  const items = await readAllItems(manager, '/orders', {
    kind: 'sales',
    activeSince: recentOrder.updatedAt,
  });

  expect(items).toEqual([unfinishedOrder, recentOrder, recentDraft]);
});
