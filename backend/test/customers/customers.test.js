import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';

let manager;
let salesUser;
let customer;
let customerUrl;

beforeEach(async () => {
  manager = await createManager();
  salesUser = await createColleague(manager, 'sales');
  customer = await salesUser.create('/customers', {
    name: '滨江医院',
    region: 'Hangzhou',
  });
  customerUrl = `/customers/${customer.id}`;
});

describe('creating', () => {
  test('makes a prospect that its creator owns', () => {
    expect(customer).toMatchObject({
      stage: 'prospect',
      ownerId: salesUser.user.id,
    });
  });

  test('ignores the fields that the server owns', async () => {
    const fields = {companyId: randomUUID(), version: 7, balanceFen: 500};

    const record = await manager.create('/customers', {
      name: 'Xihu Clinic',
      ...fields,
    });

    expect(record).toMatchObject({
      companyId: manager.user.companyId,
      version: 1,
      balanceFen: 0,
    });
  });

  test('names every invalid field', async () => {
    const response = await manager.post('/customers', {
      name: '  ',
      type: 'school',
      region: 'x'.repeat(101),
      creditLimitFen: -1,
    });

    expect(response.body.error.details.fields).toEqual({
      name: 'required',
      type: 'invalid',
      region: 'too_long',
      creditLimitFen: 'too_small',
    });
  });

  test('refuses an id that exists', async () => {
    const response = await manager.post('/customers', {
      id: customer.id,
      name: 'Xihu Clinic',
    });

    expect(response.body.error.code).toBe('duplicate_id');
  });
});

describe('editing', () => {
  test('keeps the fields that are not sent', async () => {
    const record = await salesUser.update(customerUrl, {
      version: 1,
      stage: 'active',
    });

    expect(record).toMatchObject({
      name: '滨江医院',
      region: 'Hangzhou',
      stage: 'active',
    });
  });

  test('makes a new name searchable', async () => {
    const record = await salesUser.update(customerUrl, {
      version: 1,
      name: '西湖诊所',
    });

    expect((await salesUser.read('/customers', {q: 'xhzs'})).items).toEqual([
      record,
    ]);
  });

  test("archives at the server's time", async () => {
    const record = await salesUser.update(customerUrl, {
      version: 1,
      archivedAt: '2020-01-01T00:00:00Z',
    });

    expect(record.archivedAt).toBe('2027-01-10T02:00:00.000Z');
  });

  test('restores an archived customer', async () => {
    await salesUser.update(customerUrl, {
      version: 1,
      archivedAt: customer.createdAt,
    });

    const record = await salesUser.update(customerUrl, {
      version: 2,
      archivedAt: null,
    });

    expect(record.archivedAt).toBeNull();
  });
});

test.for([{type: 'clinic'}, {stage: 'dormant'}])(
  'filters the list by %o',
  async filter => {
    const record = await manager.create('/customers', {
      name: 'Xihu Clinic',
      ...filter,
    });

    expect((await manager.read('/customers', filter)).items).toEqual([record]);
  },
);

describe('changing the owner', () => {
  test("moves the customer and increments both reps' scopeVersion", async () => {
    const newOwner = await createColleague(manager, 'sales');

    await manager.update(customerUrl, {version: 1, ownerId: newOwner.user.id});

    expect(await salesUser.read('/customers')).toMatchObject({
      items: [],
      scopeVersion: 2,
    });
    expect(await newOwner.read('/customers')).toMatchObject({
      items: [{id: customer.id}],
      scopeVersion: 2,
    });
  });

  test('is refused for a sales user', async () => {
    const response = await salesUser.patch(customerUrl, {
      version: 1,
      ownerId: manager.user.id,
    });

    expect(response.status).toBe(403);
  });

  test('is refused if the new owner cannot keep customers', async () => {
    const {user} = await createColleague(manager, 'warehouse');

    const response = await manager.patch(customerUrl, {
      version: 1,
      ownerId: user.id,
    });

    expect(response.body.error.details.fields).toEqual({ownerId: 'invalid'});
  });
});
