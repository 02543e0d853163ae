import {expect, test} from 'vitest';
import {getAgeing} from '../../src/rules/ageing.js';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

test.each([
  [null, 'notDue'],
  ['2027-04-30', 'notDue'],
  ['2027-04-29', 'days1To30'],
  ['2027-03-31', 'days1To30'],
  ['2027-03-30', 'days31To60'],
  ['2027-03-01', 'days31To60'],
  ['2027-02-28', 'days61To90'],
  ['2027-01-30', 'days61To90'],
  ['2027-01-29', 'daysOver90'],
])('on 2027-04-30, dueOn %s is in bucket %s', (dueOn, expectedBucket) => {
  const {fenByBucket} = getAgeing(
    [{dueOn, balanceFen: 100, dueFen: 100}],
    '2027-04-30',
  );

  expect(fenByBucket[expectedBucket]).toBe(100);
});

test('the unshipped part of an overdue order is not due', () => {
  const order = {dueOn: '2027-04-20', balanceFen: 100, dueFen: 60};

  expect(getAgeing([order], '2027-04-30').fenByBucket).toMatchObject({
    notDue: 40,
    days1To30: 60,
  });
});

test('the report groups receivables by customer and omits payables', async () => {
  const manager = await createManager();
  const batch = await receiveBatch(
    manager,
    await createRegisteredProduct(manager),
  );
  const order = await shipBatch(manager, batch, {qty: 10});
  await manager.create(`/orders/${order.id}/billing`, {dueOn: '2026-12-01'});
  await createApprovedOrder(manager, {
    counterparty: {id: order.counterpartyId},
    qty: 3,
  });

  expect(await manager.read('/reports/ageing')).toMatchObject({
    totalFen: 130_000,
    counterparties: [
      {
        name: 'Binjiang Hospital',
        fenByBucket: {notDue: 30_000, days31To60: 100_000},
      },
    ],
  });
});

test("a sales user's report omits other owners' customers", async () => {
  const manager = await createManager();
  const salesUser = await createColleague(manager, 'sales');
  await createApprovedOrder(manager);

  expect(await salesUser.read('/reports/ageing')).toMatchObject({
    totalFen: 0,
    counterparties: [],
  });
});
