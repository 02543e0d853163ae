import {Refusal} from '../../../test/inMemoryServer/Refusal';
import {startStores} from '../../../test/startStores';
import {
  addSyncedRecord,
  getChangeStatuses,
  setOnline,
} from '../../../test/syncActions';

const VALIDATION_REFUSAL = {status: 422, code: 'validation_failed'};

let app;
let server;
let customers;
let sync;

beforeEach(async () => {
  app = await startStores({role: 'sales'});
  ({server} = app);
  ({customers, sync} = app.workspace);
});

/** Queues a customer, its touchpoint and an unrelated customer. Resolves to the first id. */
async function queueFirstVisit() {
  await setOnline(app, false);
  const {id} = await customers.createRecord({name: 'Lakeside', phone: '0571'});
  await app.workspace.touchpoints.createRecord({customerId: id, type: 'visit'});
  await customers.createRecord({name: 'Unrelated'});
  return id;
}

function getServerNames() {
  return server.records.getRecords('customers').map(({name}) => name);
}

describe('a refused create', () => {
  let id;

  beforeEach(async () => {
    id = await queueFirstVisit();
    server.refuseNextRequest('POST /customers', VALIDATION_REFUSAL);
    await setOnline(app, true);
  });

  test('holds back only the writes that depend on it', () => {
    expect(getChangeStatuses(app)).toEqual(['refused', 'blocked']);
    expect(getServerNames()).toEqual(['Unrelated']);
  });

  test('is replaced by an edit, which releases its dependants', async () => {
    await customers.updateRecord(customers.getById(id), {name: 'Riverside'});

    expect(server.records.getRecord('customers', id)).toMatchObject({
      name: 'Riverside',
      phone: '0571',
      version: 1,
    });
    expect(server.records.getRecords('touchpoints')).toHaveLength(1);
  });

  test('stays queued if its edit is refused too', async () => {
    server.refuseNextRequest('POST /customers', VALIDATION_REFUSAL);

    await expect(
      customers.updateRecord(customers.getById(id), {name: 'Riverside'}),
    ).rejects.toMatchObject(VALIDATION_REFUSAL);

    expect(getChangeStatuses(app)).toEqual(['refused', 'blocked']);
  });

  test('is discarded with its dependants', async () => {
    await sync.discardChange(sync.queue.getChange(id));

    expect(getChangeStatuses(app)).toEqual([]);
    expect(app.workspace.touchpoints.records).toEqual([]);
  });
});

describe('a write that the server keeps answering with 500', () => {
  let isServerBroken;

  beforeEach(async () => {
    isServerBroken = true;
    server.handleRoute('POST /customers', ({body: {opId, ...fields}}) => {
      if (isServerBroken && fields.name === 'Lakeside') {
        throw new Refusal(500, 'internal_error');
      }
      return server.records.insertRecord('customers', fields);
    });
    await queueFirstVisit();
    await setOnline(app, true);
    for (let retryIndex = 0; retryIndex < 3; retryIndex += 1) {
      await sync.syncNow();
    }
  });

  test('is reported, and lets independent writes pass', () => {
    expect(getChangeStatuses(app)).toEqual(['stalled', 'blocked']);
    expect(getServerNames()).toEqual(['Unrelated']);
  });

  test('is sent with its dependants once the server accepts it', async () => {
    isServerBroken = false;

    await sync.syncNow();

    expect(getServerNames()).toEqual(['Unrelated', 'Lakeside']);
    expect(getChangeStatuses(app)).toEqual([]);
  });
});

test('an outage stalls no write', async () => {
  await queueFirstVisit();
  server.isReachable = false;
  await setOnline(app, true);

  for (let retryIndex = 0; retryIndex < 4; retryIndex += 1) {
    await sync.syncNow();
  }

  expect(getChangeStatuses(app)).toEqual(['waiting', 'waiting', 'waiting']);
});

describe("a queued edit that conflicts with a colleague's", () => {
  let id;

  beforeEach(async () => {
    const customer = await addSyncedRecord(app, 'customers', {
      name: 'Lakeside',
    });
    ({id} = customer);
    await setOnline(app, false);
    await customers.updateRecord(customer, {phone: '0571'});
    server.records.updateRecord('customers', id, {
      phone: '021',
      region: 'Ningbo',
    });
    await setOnline(app, true);
  });

  test("shows the server's version", () => {
    expect(customers.getById(id)).toMatchObject({
      phone: '021',
      syncStatus: 'refused',
    });
  });

  test('changes only its own fields when applied again', async () => {
    await sync.reapplyChange(sync.queue.getChange(id), 2);

    expect(server.records.getRecord('customers', id)).toMatchObject({
      phone: '0571',
      region: 'Ningbo',
    });
  });

  test('is not applied by a later edit of another field', async () => {
    await expect(
      customers.updateRecord(customers.getById(id), {name: 'Riverside'}),
    ).rejects.toMatchObject({code: 'version_conflict'});

    expect(server.records.getRecord('customers', id).phone).toBe('021');
  });
});

test('an action on a record with a refused edit is not sent', async () => {
  const {orders} = app.workspace;
  const order = await addSyncedRecord(app, 'orders', {kind: 'sales'});
  await setOnline(app, false);
  await orders.updateRecord(order, {notes: 'Urgent'});
  server.refuseNextRequest('PATCH /orders/{id}', VALIDATION_REFUSAL);
  await setOnline(app, true);

  await expect(
    orders.runAction(orders.getById(order.id), 'submit'),
  ).rejects.toMatchObject({code: 'unsent_changes'});
});
