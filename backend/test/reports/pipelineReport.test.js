import {beforeAll, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {readAllItems, sumList} from './reportActions.js';

const period = '2024-03';

let manager;

beforeAll(async () => {
  setNow('2024-03-10T02:00:00Z');
  manager = await createManager();
  const customer = await manager.create('/customers', {name: 'Hospital'});
  const createOpportunity = (stage, amountFen, lostReason) =>
    manager.create('/opportunities', {
      customerId: customer.id,
      title: 'Implants',
      stage,
      amountFen,
      lostReason,
    });
  await createOpportunity('lead', 100);
  await createOpportunity('lead', 100);
  await createOpportunity('quoted', 100);
  await createOpportunity('won', 5000);
  await createOpportunity('lost', 700, 'Price');
  await createOpportunity('lost', 800, 'Price');
  await createOpportunity('lost', 900, 'No_budget');
  await createOpportunity('lost', 600, 'Late');
  setNow('2024-04-10T02:00:00Z');
  await createOpportunity('won', 9000);
});

test('the win rate is the share won of those closed in the period', async () => {
  expect(await manager.read('/reports/pipeline', {period})).toMatchObject({
    winPercent: 20,
    closedStages: [
      {stage: 'won', count: 1, amountFen: 5000},
      {stage: 'lost', count: 4, amountFen: 3000},
    ],
  });
});

test('a period in which nothing closed has no win rate', async () => {
  const {winPercent} = await manager.read('/reports/pipeline');

  expect(winPercent).toBeNull();
});

test('open stages are those of today, whatever the period', async () => {
  const {openStages} = await manager.read('/reports/pipeline', {
    period: '2020',
  });

  expect(openStages.map(total => total.amountFen)).toEqual([200, 0, 100, 0]);
});

test('ranks lost reasons by amount', async () => {
  const path = '/reports/pipeline/lost-reasons';

  expect(await readAllItems(manager, path, {period})).toEqual([
    {id: 'Price', qty: 2, amountFen: 1500},
    {id: 'No_budget', qty: 1, amountFen: 900},
    {id: 'Late', qty: 1, amountFen: 600},
  ]);
});

test.for([
  [{stage: 'open'}, 300],
  [{stage: 'lead'}, 200],
  [{stage: 'closed'}, 8000],
  [{stage: 'won'}, 5000],
  [{stage: 'lost'}, 3000],
  [{stage: 'lost', lostReason: 'Price'}, 1500],
])('the list of %o adds up to its figure', async ([filters, expectedFen]) => {
  const path = '/reports/pipeline/opportunities';

  expect(await sumList(manager, path, {period, ...filters})).toBe(expectedFen);
});

test('a listed opportunity names its customer', async () => {
  const {items} = await manager.read('/reports/pipeline/opportunities', {
    period,
    stage: 'won',
  });

  expect(items).toMatchObject([{name: 'Implants', customerName: 'Hospital'}]);
});

test('a rep does not see the lost reasons of other reps', async () => {
  const rep = await createColleague(manager, 'sales');

  const {items} = await rep.read('/reports/pipeline/lost-reasons', {period});

  expect(items).toEqual([]);
});
