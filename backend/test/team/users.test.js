import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {queryRows} from '../support/companyData.js';
import {
  getTokenStatuses,
  inviteColleague,
  joinCompany,
  signIn,
} from './accountActions.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

function changeRole({id, version}, role) {
  return manager.patch(`/users/${id}`, {version, role});
}

describe('a role change', () => {
  test("applies to the user's next request", async () => {
    const rep = await createColleague(manager, 'sales');

    await changeRole(rep.user, 'warehouse');

    expect((await rep.get('/customers')).status).toBe(403);
  });

  test("increments the user's scopeVersion", async () => {
    const rep = await createColleague(manager, 'sales');

    await changeRole(rep.user, 'finance');

    expect((await rep.read('/users')).scopeVersion).toBe(2);
  });
});

describe('deactivation', () => {
  let session;

  beforeEach(async () => {
    session = await inviteColleague(manager, 'sales');
    await manager.create(`/users/${session.user.id}/deactivate`);
  });

  test('invalidates both tokens', async () => {
    expect(await getTokenStatuses(session)).toEqual({
      accessToken: 401,
      refreshToken: 401,
    });
  });

  test('keeps the tokens invalid after a reactivation', async () => {
    await manager.create(`/users/${session.user.id}/reactivate`);

    expect(await getTokenStatuses(session)).toEqual({
      accessToken: 401,
      refreshToken: 401,
    });
  });

  test('allows a new session after a reactivation', async () => {
    await manager.create(`/users/${session.user.id}/reactivate`);

    const {body: newSession} = await signIn(session.user);

    expect(await getTokenStatuses(newSession)).toEqual({
      accessToken: 200,
      refreshToken: 200,
    });
  });
});

describe('the only active manager', () => {
  test('cannot be deactivated', async () => {
    const response = await manager.post(`/users/${manager.user.id}/deactivate`);

    expect(response.body.error.code).toBe('last_manager');
  });

  test('cannot take another role', async () => {
    const response = await changeRole(manager.user, 'sales');

    expect(response.body.error.code).toBe('last_manager');
  });

  test('remains when two managers deactivate each other concurrently', async () => {
    const otherManager = await createColleague(manager, 'manager');

    await Promise.all([
      manager.post(`/users/${otherManager.user.id}/deactivate`),
      otherManager.post(`/users/${manager.user.id}/deactivate`),
    ]);

    const activeUsers = await queryRows(
      'select id from users where company_id = $1 and active',
      [manager.user.companyId],
    );
    expect(activeUsers).toHaveLength(1);
  });
});

test('deactivating a manager revokes the pending invites', async () => {
  const otherManager = await createColleague(manager, 'manager');
  const {code} = await otherManager.create('/invites', {role: 'manager'});

  await manager.create(`/users/${otherManager.user.id}/deactivate`);

  expect((await joinCompany(code)).body.error.code).toBe('invite_invalid');
});

test('a profile update changes the name and ignores a role', async () => {
  const rep = await createColleague(manager, 'sales');

  const user = await rep.update('/profile', {
    displayName: '王磊',
    role: 'manager',
  });

  expect(user).toMatchObject({displayName: '王磊', role: 'sales'});
});
