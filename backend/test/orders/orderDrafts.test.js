import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {waitUntilBlocking} from '../support/locks.js';
import {database, setNow} from '../support/testServer.js';
import {
  createDraftOrder,
  createLicensedCustomer,
  createRegisteredProduct,
} from '../support/trading.js';

let manager;
let customer;
let product;

beforeEach(async () => {
  manager = await createManager();
  customer = await createLicensedCustomer(manager);
  product = await createRegisteredProduct(manager);
});

function buildLine(fields) {
  return {productId: product.id, qty: 1, unitPriceFen: 100, ...fields};
}

function postOrder(fields) {
  return manager.post('/orders', {
    kind: 'sales',
    counterpartyId: customer.id,
    lines: [buildLine()],
    ...fields,
  });
}

async function listOrders() {
  const {items} = await manager.read('/orders');
  return items;
}

function archiveProduct() {
  return manager.update(`/products/${product.id}`, {
    version: product.version,
    archivedAt: '2027-01-10T02:00:00Z',
  });
}

describe('totals', () => {
  test('totalFen is the sum of qty × unitPriceFen', async () => {
    const {body} = await postOrder({
      lines: [
        buildLine({qty: 3, unitPriceFen: 1999}),
        buildLine({qty: 1, unitPriceFen: 115}),
      ],
    });

    expect(body).toMatchObject({totalFen: 6112, balanceFen: 6112});
  });

  test('replacing the lines recomputes totalFen', async () => {
    const {body: order} = await postOrder();

    await manager.update(`/orders/${order.id}`, {
      version: order.version,
      lines: [buildLine({qty: 4, unitPriceFen: 250})],
    });

    expect(await listOrders()).toMatchObject([
      {totalFen: 1000, lines: [{qty: 4}]},
    ]);
  });

  test('an update without lines keeps them', async () => {
    const {body: order} = await postOrder();

    await manager.update(`/orders/${order.id}`, {
      version: order.version,
      notes: 'Urgent',
    });

    expect(await listOrders()).toMatchObject([
      {notes: 'Urgent', totalFen: 100, lines: [{qty: 1}]},
    ]);
  });
});

describe('numbering', () => {
  test('sales and purchase orders have separate sequences', async () => {
    await postOrder();

    const order = await createDraftOrder(manager, {kind: 'purchase', product});

    expect(order.orderNo).toBe('PO-2027-0001');
  });

  test('concurrent orders get consecutive numbers', async () => {
    const responses = await Promise.all([
      postOrder(),
      postOrder(),
      postOrder(),
    ]);

    expect(responses.map(({body}) => body.orderNo).sort()).toEqual([
      'SO-2027-0001',
      'SO-2027-0002',
      'SO-2027-0003',
    ]);
  });

  test("the sequence restarts with the year in the company's time zone", async () => {
    await postOrder();
    setNow('2027-12-31T16:00:00Z');

    const {body} = await postOrder();

    expect(body.orderNo).toBe('SO-2028-0001');
  });

  test('a refused order leaves no gap', async () => {
    const line = buildLine({id: randomUUID()});
    await postOrder({lines: [line, line]});

    const {body} = await postOrder();

    expect(body.orderNo).toBe('SO-2027-0001');
  });

  test('a replayed opId creates one order', async () => {
    const opId = randomUUID();

    await postOrder({opId});
    await postOrder({opId});

    expect(await listOrders()).toHaveLength(1);
  });
});

describe('invalid input', () => {
  test.each([
    [{qty: 0}, 'lines.0.qty'],
    [{qty: 1.5}, 'lines.0.qty'],
    [{qty: '3'}, 'lines.0.qty'],
    [{qty: 1_000_001}, 'lines.0.qty'],
    [{unitPriceFen: -1}, 'lines.0.unitPriceFen'],
    [{unitPriceFen: 3.5}, 'lines.0.unitPriceFen'],
    [{qty: 2, unitPriceFen: 1_000_000_000_000}, 'lines'],
  ])(
    'a line with %j is refused at %s and writes nothing',
    async (fields, fieldName) => {
      const response = await postOrder({lines: [buildLine(fields)]});

      expect(response.status).toBe(422);
      expect(Object.keys(response.body.error.details.fields)).toEqual([
        fieldName,
      ]);
      expect(await listOrders()).toEqual([]);
    },
  );

  test('201 lines are refused', async () => {
    const {body} = await postOrder({lines: Array(201).fill(buildLine())});

    expect(body.error.code).toBe('validation_failed');
  });

  test('a customer is not the counterparty of a purchase order', async () => {
    const response = await postOrder({kind: 'purchase'});

    expect(response.status).toBe(404);
  });

  test('an archived product is refused by name', async () => {
    await archiveProduct();

    const {body} = await postOrder();

    expect(body.error).toMatchObject({
      code: 'record_archived',
      details: {name: 'Locking plate'},
    });
  });

  test('a draft whose product was archived cannot be submitted', async () => {
    const {body: order} = await postOrder();
    await archiveProduct();

    const {body} = await manager.post(`/orders/${order.id}/submit`);

    expect(body.error.code).toBe('record_archived');
  });

  test('a draft without lines cannot be submitted', async () => {
    const {body: order} = await postOrder({lines: []});

    const {body} = await manager.post(`/orders/${order.id}/submit`);

    expect(body.error.details.fields).toEqual({lines: 'required'});
  });

  test('an update with an unknown product changes nothing', async () => {
    const {body: order} = await postOrder();

    const response = await manager.patch(`/orders/${order.id}`, {
      version: order.version,
      lines: [buildLine({productId: randomUUID()})],
    });

    expect(response.status).toBe(404);
    expect(await listOrders()).toEqual([order]);
  });

  test('submitting an outdated version returns the current order', async () => {
    const {id, version} = await createDraftOrder(manager, {product});
    await manager.update(`/orders/${id}`, {version, notes: 'Urgent'});

    const {body} = await manager.post(`/orders/${id}/submit`, {version});

    expect(body.error).toMatchObject({
      code: 'version_conflict',
      details: {current: {status: 'draft', notes: 'Urgent'}},
    });
  });
});

test('a draft that is saved while its customer is renamed gets the new name', async () => {
  let pendingResponse;

  await database.runTransaction(async db => {
    await db.execute(
      sql`update customers set name = 'Xihu Clinic' where id = ${customer.id}`,
    );
    pendingResponse = postOrder();
    await waitUntilBlocking(db);
  });

  const {body: order} = await pendingResponse;
  expect(order.counterparty.name).toBe('Xihu Clinic');
});
