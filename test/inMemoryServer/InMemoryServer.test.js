import {startStores} from '../startStores';

const BODY = {opId: 'operation-1', name: 'Binjiang Hospital'};

let server;
let client;

beforeEach(async () => {
  const app = await startStores({role: 'sales'});
  server = app.server;
  client = app.workspace.client;
});

test('applies a write once when it is replayed after a dropped response', async () => {
  server.dropNextResponse('POST /customers');
  await expect(client.post('/customers', BODY)).rejects.toMatchObject({
    code: 'unreachable',
  });
  const records = server.records.getRecords('customers');

  const customer = await client.post('/customers', BODY);

  expect(records).toEqual([customer]);
  expect(server.records.getRecords('customers')).toEqual(records);
});

test('does not apply a dropped request', async () => {
  server.dropNextRequest('POST /customers');

  await expect(client.post('/customers', BODY)).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(server.records.getRecords('customers')).toEqual([]);
});

test('returns the current record with a version conflict', async () => {
  const current = server.records.insertRecord('customers', {
    name: 'A',
    version: 2,
  });

  const result = client.patch(`/customers/${current.id}`, {
    ...BODY,
    version: 1,
  });

  await expect(result).rejects.toMatchObject({
    code: 'version_conflict',
    details: {current},
  });
});

test('returns an injected refusal once', async () => {
  const refusal = {status: 422, code: 'record_archived'};
  server.refuseNextRequest('POST /customers', refusal);

  await expect(client.post('/customers', BODY)).rejects.toMatchObject(refusal);
  await expect(client.post('/customers', BODY)).resolves.toMatchObject({
    version: 1,
  });
});

test('refuses a role that the route does not list', async () => {
  await expect(client.get('/partners')).rejects.toMatchObject({status: 403});
});

test('pages a list', async () => {
  ['A', 'B', 'C'].forEach(name =>
    server.records.insertRecord('customers', {name}),
  );
  const {nextCursor} = await client.get('/customers', {limit: 2});

  const page = await client.get('/customers', {limit: 2, cursor: nextCursor});

  expect(page).toMatchObject({items: [{name: 'C'}], nextCursor: null});
});

test("answers a route without a handler with its schema's defaults", async () => {
  expect(await client.get('/orders/any/compliance')).toMatchObject({
    checks: [],
  });
});

test('reports a response that violates openapi.json', async () => {
  server.handleRoute('GET /company', () => ({name: 7}));

  await Promise.allSettled([client.get('/company')]);

  expect(server.errors.pop().message).toContain('data/name must be string');
});
