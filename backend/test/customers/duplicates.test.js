import {beforeAll, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';

let manager;
let rep;

beforeAll(async () => {
  manager = await createManager();
  rep = await createColleague(manager, 'sales');
  await manager.create('/customers', {name: 'Xihu Clinic'});
  await manager.create('/customers', {
    name: 'Binjiang Hospital',
    socialCreditCode: '91330108MA2GK7L339',
  });
});

test("names only the owner of a colleague's customer with the same name", async () => {
  const {items} = await rep.read('/customers/duplicates', {
    name: ' xihu clinic ',
  });

  expect(items).toEqual([
    {name: 'Xihu Clinic', ownerId: manager.user.id, archivedAt: null},
  ]);
});

test('matches a social credit code under another name', async () => {
  const {items} = await rep.read('/customers/duplicates', {
    name: '滨江医院',
    socialCreditCode: '91330108ma2gk7l339',
  });

  expect(items).toMatchObject([{name: 'Binjiang Hospital'}]);
});

test('does not match two empty social credit codes', async () => {
  const {items} = await rep.read('/customers/duplicates', {
    name: 'Nanhu Hospital',
    socialCreditCode: '',
  });

  expect(items).toEqual([]);
});

test('still creates a customer with an existing name', async () => {
  const response = await rep.post('/customers', {name: 'Binjiang Hospital'});

  expect(response.status).toBe(201);
});
