import {setTimeout} from 'node:timers/promises';
import {startStores} from '../../test/startStores';

// Long enough for a 401 and a refresh.
const RESPONSE_DELAY_MS = 300;

test("the company is reloaded when the user's own record changes", async () => {
  const {server, workspace, user} = await startStores({role: 'sales'});
  server.company.nearExpiryDays = 30;
  server.records.updateRecord('users', user.id, {});

  await workspace.sync.syncNow();

  expect(workspace.company.nearExpiryDays).toBe(30);
});

test('a wrong current password is reported at its field', async () => {
  const {server, workspace} = await startStores({role: 'sales'});
  server.refuseNextRequest('POST /auth/change-password', {
    status: 401,
    code: 'invalid_credentials',
  });

  const result = workspace.team.changePassword({
    currentPassword: 'wrong',
    password: 'a new passphrase',
  });

  await expect(result).rejects.toMatchObject({
    details: {fields: {currentPassword: 'wrong_password'}},
  });
});

test('a request during a password change keeps the session', async () => {
  const {server, workspace, user} = await startStores({role: 'sales'});
  let concurrentRequest;
  server.handleRoute('POST /auth/change-password', async () => {
    server.accounts.expireSessions();
    concurrentRequest = Promise.allSettled([
      workspace.client.get('/customers'),
    ]);
    await setTimeout(RESPONSE_DELAY_MS);
    return server.accounts.issueSession(user);
  });

  await workspace.team.changePassword({
    currentPassword: 'the old passphrase',
    password: 'a new passphrase',
  });

  expect(await concurrentRequest).toMatchObject([{status: 'fulfilled'}]);
});

test('an unassigned opportunity is listed only if its customer has an owner', async () => {
  const {server, workspace, user} = await startStores({role: 'manager'});
  const {id: ownerId} = server.accounts.addUser({role: 'sales', active: false});
  const {records} = server;
  const unassignedCustomer = records.insertRecord('customers', {
    name: 'Lakeside',
    ownerId,
  });
  const ownedCustomer = records.insertRecord('customers', {
    name: 'Kangmin',
    ownerId: user.id,
  });
  records.insertRecord('opportunities', {
    title: 'Masks',
    stage: 'lead',
    customerId: unassignedCustomer.id,
    ownerId,
  });
  records.insertRecord('opportunities', {
    title: 'Monitors',
    stage: 'lead',
    customerId: ownedCustomer.id,
    ownerId,
  });

  await workspace.sync.syncNow();

  const {unassignedItems} = workspace.team.handOver;
  expect(unassignedItems.map(item => item.title)).toEqual([
    'Lakeside',
    'Monitors',
  ]);
});
