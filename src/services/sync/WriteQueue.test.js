import {PASSWORD} from '../../../test/inMemoryServer/Accounts';
import {startStores} from '../../../test/startStores';
import {
  addSyncedRecord,
  getChangeStatuses,
  restartStores,
  setOnline,
} from '../../../test/syncActions';

let app;
let customers;
let server;

beforeEach(async () => {
  app = await startStores({role: 'sales'});
  ({server} = app);
  ({customers} = app.workspace);
});

function signIn({email}) {
  return app.rootStore.session.signIn({email, password: PASSWORD});
}

async function expireSessionWithQueuedCustomer() {
  await setOnline(app, false);
  await customers.createRecord({name: 'Lakeside'});
  server.accounts.expireSessions();
  await setOnline(app, true);
}

test('a queued record is shown, marked, after a restart offline', async () => {
  await setOnline(app, false);
  await customers.createRecord({name: 'Lakeside'});

  const {workspace} = await restartStores(app);

  expect(workspace.customers.records).toMatchObject([
    {name: 'Lakeside', syncStatus: 'queued'},
  ]);
});

test('a write whose response is lost is applied once', async () => {
  server.dropNextResponse('POST /customers');

  await customers.createRecord({name: 'Lakeside'});
  await app.workspace.sync.syncNow();

  expect(server.records.getRecords('customers')).toHaveLength(1);
  expect(getChangeStatuses(app)).toEqual([]);
});

test('two offline edits of one record do not conflict', async () => {
  const {id} = await addSyncedRecord(app, 'customers', {name: 'Lakeside'});
  await setOnline(app, false);
  await customers.updateRecord(customers.getById(id), {phone: '0571'});
  await customers.updateRecord(customers.getById(id), {region: 'Ningbo'});

  await setOnline(app, true);

  expect(server.records.getRecord('customers', id)).toMatchObject({
    phone: '0571',
    region: 'Ningbo',
  });
});

describe('an edit of a record that was unsent when its form opened', () => {
  let editedRecord;

  beforeEach(async () => {
    await setOnline(app, false);
    const {id} = await customers.createRecord({name: 'Lakeside'});
    editedRecord = customers.getById(id);
    await setOnline(app, true);
  });

  test('is saved', async () => {
    await customers.updateRecord(editedRecord, {phone: '0571'});

    expect(server.records.getRecords('customers')).toMatchObject([
      {phone: '0571'},
    ]);
  });

  test("conflicts with a colleague's edit", async () => {
    server.records.updateRecord('customers', editedRecord.id, {phone: '021'});
    await app.workspace.sync.syncNow();

    await expect(
      customers.updateRecord(editedRecord, {phone: '0571'}),
    ).rejects.toMatchObject({code: 'version_conflict'});
  });
});

test('a record renamed offline gets the searchKey of its new name', async () => {
  const customer = await addSyncedRecord(app, 'customers', {name: 'Lakeside'});
  await setOnline(app, false);

  await customers.updateRecord(customer, {name: 'Riverside'});

  expect(customers.getById(customer.id).searchKey).toBe('riverside');
});

test('a write that the device cannot store rejects and is not shown', async () => {
  await setOnline(app, false);
  jest
    .spyOn(app.deviceServices.storage, 'setMany')
    .mockRejectedValue(new Error('disk full'));

  await expect(
    customers.createRecord({name: 'Lakeside'}),
  ).rejects.toMatchObject({code: 'storage_failed'});
  expect(customers.records).toEqual([]);
});

test('two app instances on one storage keep the writes of both', async () => {
  await setOnline(app, false);
  const secondApp = await startStores({
    server,
    deviceServices: app.deviceServices,
  });
  await customers.createRecord({name: 'Lakeside'});
  await secondApp.workspace.customers.createRecord({name: 'Riverside'});

  const {workspace} = await restartStores(app);

  expect(workspace.customers.records).toMatchObject([
    {name: 'Lakeside'},
    {name: 'Riverside'},
  ]);
});

test('the queue of an expired session is sent when its user signs in again', async () => {
  await expireSessionWithQueuedCustomer();

  await signIn(app.user);
  await app.rootStore.workspace.sync.syncNow();

  expect(server.records.getRecords('customers')).toMatchObject([
    {name: 'Lakeside'},
  ]);
});

test('the next user neither sees nor sends the queue of an expired session', async () => {
  await expireSessionWithQueuedCustomer();

  await signIn(server.accounts.addUser({role: 'sales'}));
  await app.rootStore.workspace.sync.syncNow();

  expect(app.rootStore.workspace.customers.records).toEqual([]);
  const keys = await app.deviceServices.storage.getAllKeys();
  expect(keys.filter(key => key.includes(app.user.id))).toEqual([
    `v1/users/${app.user.id}/queue`,
  ]);
});
