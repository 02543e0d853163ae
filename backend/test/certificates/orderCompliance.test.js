import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createDraftOrder,
  createLicensedCustomer,
  createLicensedSupplier,
  createRegisteredProduct,
  createSubmittedOrder,
  receiveBatch,
} from '../support/trading.js';
import {renewCertificate, verifyCertificate} from './certificateActions.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

test('a refused submit names the certificate, its owner and the reason', async () => {
  const counterparty = await createLicensedCustomer(manager, {
    permit: {number: 'PDY-1', validTo: '2026-12-31'},
  });
  const order = await createDraftOrder(manager, {counterparty});

  const response = await manager.post(`/orders/${order.id}/submit`);

  expect(response.body.error).toMatchObject({
    code: 'certificate_invalid',
    details: {
      problems: [
        {
          certificateType: 'institution_permit',
          certificateNumber: 'PDY-1',
          ownerName: 'Binjiang Hospital',
          status: 'expired',
        },
      ],
    },
  });
});

describe.each([
  ['2027-06-30T15:59:59Z', 200],
  ['2027-06-30T16:00:00Z', 422],
])('at %s, with a permit valid to 2027-06-30', (time, expectedStatus) => {
  const permit = {validTo: '2027-06-30'};

  test.each([
    ['submit', createDraftOrder],
    ['approve', createSubmittedOrder],
  ])(`%s returns ${expectedStatus}`, async (action, createOrder) => {
    const counterparty = await createLicensedCustomer(manager, {permit});
    const order = await createOrder(manager, {counterparty});
    setNow(time);

    const response = await manager.post(`/orders/${order.id}/${action}`);

    expect(response.status).toBe(expectedStatus);
  });

  test(`receive returns ${expectedStatus}`, async () => {
    const counterparty = await createLicensedSupplier(manager, {permit});
    const order = await createApprovedOrder(manager, {
      kind: 'purchase',
      counterparty,
    });
    setNow(time);

    const response = await manager.post(`/orders/${order.id}/receive`, {
      lines: [
        {
          orderLineId: order.lines[0].id,
          batchNo: 'L01',
          expiresOn: '2030-01-01',
          qty: 1,
        },
      ],
    });

    expect(response.status).toBe(expectedStatus);
  });

  test(`ship returns ${expectedStatus}`, async () => {
    const counterparty = await createLicensedCustomer(manager, {permit});
    const product = await createRegisteredProduct(manager);
    const batch = await receiveBatch(manager, product);
    const order = await createApprovedOrder(manager, {counterparty, product});
    setNow(time);

    const response = await manager.post(`/orders/${order.id}/ship`, {
      lines: [{orderLineId: order.lines[0].id, batchId: batch.id, qty: 1}],
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a SKU that shares an expired registration', () => {
  let registration;
  let order;

  beforeEach(async () => {
    const {certificateId} = await createRegisteredProduct(manager, {
      registration: {validTo: '2026-12-31'},
    });
    registration = await manager.read(`/certificates/${certificateId}`);
    const product = await manager.create('/products', {
      sku: 'LP-10',
      name: '10-hole plate',
      deviceClass: 'III',
      certificateId,
    });
    order = await createDraftOrder(manager, {product});
  });

  test('is blocked', async () => {
    const response = await manager.post(`/orders/${order.id}/submit`);

    expect(response.body.error.details.problems).toMatchObject([
      {ownerName: '10-hole plate', status: 'expired'},
    ]);
  });

  test('passes on the second renewal of that registration', async () => {
    const renewal = await renewCertificate(manager, registration, {
      validTo: '2027-01-05',
    });
    await renewCertificate(manager, renewal);

    const response = await manager.post(`/orders/${order.id}/submit`);

    expect(response.body.status).toBe('submitted');
  });
});

describe('with unverified certificates', () => {
  let order;

  beforeEach(async () => {
    const rep = await createColleague(manager, 'sales');
    order = await createSubmittedOrder(manager, {
      counterparty: await createLicensedCustomer(rep),
    });
  });

  test('an order can be submitted', () => {
    expect(order.status).toBe('submitted');
  });

  test('an order cannot be approved', async () => {
    const response = await manager.post(`/orders/${order.id}/approve`);

    expect(response.body.error.details.problems).toMatchObject([
      {requirement: 'licence', status: 'unverified'},
      {requirement: 'permit', status: 'unverified'},
    ]);
  });

  test('an order can be approved after the manager verifies them', async () => {
    const {items} = await manager.read('/certificates', {
      ownerId: order.counterpartyId,
    });
    await Promise.all(
      items.map(certificate => verifyCertificate(manager, certificate)),
    );

    const response = await manager.post(`/orders/${order.id}/approve`);

    expect(response.body.status).toBe('approved');
  });
});

describe('GET /compliance', () => {
  test('checks the products of an unsaved order', async () => {
    const customer = await createLicensedCustomer(manager);
    const plate = await createRegisteredProduct(manager);
    const screw = await createRegisteredProduct(manager, {
      name: 'Screw',
      registration: {validTo: '2026-12-31'},
    });

    const {checks} = await manager.read('/compliance', {
      kind: 'sales',
      counterpartyId: customer.id,
      productIds: `${plate.id},${screw.id}`,
    });

    expect(checks.filter(check => check.isBlocking)).toMatchObject([
      {ownerName: 'Screw', status: 'expired'},
    ]);
  });

  test('checks the licences before any line is added', async () => {
    const customer = await createLicensedCustomer(manager);

    const {checks} = await manager.read('/compliance', {
      kind: 'sales',
      counterpartyId: customer.id,
      productIds: '',
    });

    expect(checks).toMatchObject([
      {ownerType: 'customer', status: 'valid'},
      {ownerType: 'company', status: 'missing', isBlocking: false},
    ]);
  });

  test("hides a colleague's customer from a rep", async () => {
    const customer = await createLicensedCustomer(manager);
    const rep = await createColleague(manager, 'sales');

    const response = await rep.get('/compliance', {
      kind: 'sales',
      counterpartyId: customer.id,
    });

    expect(response.status).toBe(404);
  });

  test('refuses a purchase check to a rep', async () => {
    const supplier = await createLicensedSupplier(manager);
    const rep = await createColleague(manager, 'sales');

    const response = await rep.get('/compliance', {
      kind: 'purchase',
      counterpartyId: supplier.id,
    });

    expect(response.status).toBe(403);
  });

  test('refuses a malformed product id', async () => {
    const customer = await createLicensedCustomer(manager);

    const response = await manager.get('/compliance', {
      kind: 'sales',
      counterpartyId: customer.id,
      productIds: 'plate',
    });

    expect(response.body.error.code).toBe('validation_failed');
  });
});
