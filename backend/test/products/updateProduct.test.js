import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createRegisteredProduct,
  createSubmittedOrder,
} from '../support/trading.js';

let manager;
let product;

beforeEach(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager);
});

function patchProduct(client, {id, version}, fields) {
  return client.patch(`/products/${id}`, {version, ...fields});
}

test('ignores qtyOnHand', async () => {
  const response = await patchProduct(manager, product, {qtyOnHand: 50});

  expect(response.body.qtyOnHand).toBe(0);
});

test('refuses the SKU of another product', async () => {
  await manager.create('/products', {sku: 'CS-3524', name: 'Screw'});

  const response = await patchProduct(manager, product, {sku: 'CS-3524'});

  expect(response.body.error.code).toBe('duplicate_sku');
});

test('refuses a stale version and returns the current product', async () => {
  await patchProduct(manager, product, {priceFen: 100});

  const response = await patchProduct(manager, product, {priceFen: 200});

  expect(response.body.error).toMatchObject({
    code: 'version_conflict',
    details: {current: {priceFen: 100}},
  });
});

describe('classification lock', () => {
  let clerk;

  beforeEach(async () => {
    clerk = await createColleague(manager, 'warehouse');
  });

  test('a clerk changes deviceClass before any order is approved', async () => {
    await createSubmittedOrder(manager, {product});

    const response = await patchProduct(clerk, product, {deviceClass: 'II'});

    expect(response.body.deviceClass).toBe('II');
  });

  test.each([
    ['deviceClass', 'I'],
    ['catalogCode', '14-01-02'],
    ['certificateId', null],
  ])('a clerk cannot change %s after an approval', async (fieldName, value) => {
    await createApprovedOrder(manager, {product});

    const response = await patchProduct(clerk, product, {[fieldName]: value});

    expect(response.status).toBe(403);
    expect(response.body.error.details.fields).toEqual({
      [fieldName]: 'classification_locked',
    });
  });

  test('a clerk changes the price beside an unchanged deviceClass', async () => {
    await createApprovedOrder(manager, {product});

    const response = await patchProduct(clerk, product, {
      deviceClass: 'III',
      priceFen: 9600,
    });

    expect(response.body.priceFen).toBe(9600);
  });

  test('a manager changes deviceClass after an approval', async () => {
    await createApprovedOrder(manager, {product});

    const response = await patchProduct(manager, product, {deviceClass: 'II'});

    expect(response.body.deviceClass).toBe('II');
  });
});

describe('archiving', () => {
  let archivedProduct;

  beforeEach(async () => {
    const response = await patchProduct(manager, product, {
      archivedAt: '2020-01-01T00:00:00Z',
    });
    archivedProduct = response.body;
  });

  test("records the server's time", () => {
    expect(archivedProduct.archivedAt).toBe('2027-01-10T02:00:00.000Z');
  });

  test('archivedAt null restores the product', async () => {
    const response = await patchProduct(manager, archivedProduct, {
      archivedAt: null,
    });

    expect(response.body.archivedAt).toBeNull();
  });

  test('a new order refuses the product', async () => {
    const customer = await createLicensedCustomer(manager);

    const response = await manager.post('/orders', {
      kind: 'sales',
      counterpartyId: customer.id,
      lines: [{productId: product.id, qty: 1, unitPriceFen: 100}],
    });

    expect(response.body.error.code).toBe('record_archived');
  });
});
