import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {queryRows} from '../support/companyData.js';

const BODY = {opId: 'operation-1', name: 'Binjiang Hospital'};

let manager;

beforeEach(async () => {
  manager = await createManager();
});

describe('opId', () => {
  test('applies concurrent duplicates once', async () => {
    const customers = await Promise.all(
      Array.from({length: 12}, () => manager.create('/customers', BODY)),
    );

    const {items} = await manager.read('/customers');
    expect(items).toHaveLength(1);
    expect(customers).toEqual(Array(12).fill(items[0]));
  });

  test('replays the first response after the record has changed', async () => {
    const customer = await manager.create('/customers', BODY);
    await manager.update(`/customers/${customer.id}`, {
      version: 1,
      name: 'Xihu Clinic',
    });

    expect(await manager.create('/customers', BODY)).toEqual(customer);
  });

  test.for([
    ['another body', '/customers', {...BODY, name: 'Xihu Clinic'}],
    ['another route', '/partners', BODY],
  ])('is refused with %s', async ([, url, body]) => {
    await manager.create('/customers', BODY);

    const response = await manager.post(url, body);

    expect(response.body.error.code).toBe('op_id_reused');
  });

  test("does not reveal a colleague's response", async () => {
    await manager.create('/customers', BODY);
    const salesUser = await createColleague(manager, 'sales');

    const response = await salesUser.post('/customers', BODY);

    expect(response.body.error.code).toBe('op_id_reused');
  });

  test('is independent in each company', async () => {
    await manager.create('/customers', BODY);
    const otherManager = await createManager();

    const customer = await otherManager.create('/customers', BODY);

    expect(customer.companyId).toBe(otherManager.user.companyId);
  });

  test('stays unused after a refusal', async () => {
    const refusal = await manager.post('/customers', {
      ...BODY,
      ownerId: manager.user.companyId,
    });

    const response = await manager.post('/customers', BODY);

    expect([refusal.status, response.status]).toEqual([404, 201]);
  });
});

test('one of two concurrent edits of a version succeeds', async () => {
  const {id} = await manager.create('/customers', BODY);

  const responses = await Promise.all(
    ['Hangzhou', 'Ningbo'].map(region =>
      manager.patch(`/customers/${id}`, {version: 1, region}),
    ),
  );

  const [success, conflict] = responses.sort(
    (left, right) => left.status - right.status,
  );
  expect(success.body.version).toBe(2);
  expect(conflict.body.error.details.current).toEqual(success.body);
});

test('an audit entry names the user and only the changed fields', async () => {
  const {id, name} = await manager.create('/customers', BODY);
  await manager.update(`/customers/${id}`, {
    version: 1,
    name,
    region: 'Ningbo',
  });

  const entries = await queryRows(
    `select user_id, changes from audit_entries where record_id = $1 and action = 'update'`,
    [id],
  );

  expect(entries).toEqual([
    {user_id: manager.user.id, changes: {region: {from: '', to: 'Ningbo'}}},
  ]);
});
