import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createLicensedCustomer,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

let manager;
let product;
let batch;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager, {
    registration: {number: 'R-1'},
  });
  batch = await receiveBatch(manager, product);
});

async function listDocuments(client, query) {
  const {items} = await client.read('/stock-documents', query);
  return items;
}

test('lists the numbered documents of one order', async () => {
  const order = await shipBatch(manager, batch, {qty: 10});

  expect(await listDocuments(manager, {orderId: order.id})).toMatchObject([
    {
      documentNo: 'DN-2027-0001',
      postedOn: '2027-01-10',
      userName: 'Chen Jing',
      counterparty: {name: 'Binjiang Hospital'},
      lines: [{batchNo: 'L01', registrationNo: 'R-1', delta: -10}],
    },
  ]);
});

test('keeps the product name after the product is renamed', async () => {
  const [{id}] = await listDocuments(manager);
  await manager.update(`/products/${product.id}`, {
    version: product.version,
    name: 'Renamed plate',
  });

  const {lines} = await manager.read(`/stock-documents/${id}`);

  expect(lines[0].name).toBe('Locking plate');
});

test('omits prices', async () => {
  const [receipt] = await listDocuments(manager);

  expect(receipt.lines[0]).not.toHaveProperty('unitPriceFen');
});

describe('a sales user', () => {
  let salesUser;

  beforeEach(async () => {
    salesUser = await createColleague(manager, 'sales');
  });

  test('lists only the shipments to own customers', async () => {
    const counterparty = await createLicensedCustomer(manager, {
      name: 'Lakeside Dental',
      ownerId: salesUser.user.id,
    });
    await shipBatch(manager, batch, {counterparty});
    await shipBatch(manager, batch);

    expect(await listDocuments(salesUser)).toMatchObject([
      {counterparty: {name: 'Lakeside Dental'}},
    ]);
  });

  test('cannot read a receipt by id', async () => {
    const [{id}] = await listDocuments(manager);

    const response = await salesUser.get(`/stock-documents/${id}`);

    expect(response.status).toBe(404);
  });
});
