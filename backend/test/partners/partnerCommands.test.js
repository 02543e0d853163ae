import {beforeEach, describe, expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {createDraftOrder} from '../support/trading.js';

let manager;

beforeEach(async () => {
  manager = await createManager();
});

function createPartner(fields) {
  return manager.create('/partners', {name: '安捷骨科', ...fields});
}

function patchPartner({id, version}, fields) {
  return manager.patch(`/partners/${id}`, {version, ...fields});
}

test('creates a partner from its basic fields and defaults the rest', async () => {
  const fields = {
    name: '安捷骨科',
    kind: 'both',
    region: '苏州',
    category: '骨科植入',
  };

  const response = await manager.post('/partners', fields);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    ...fields,
    paymentTermDays: 30,
    productIds: [],
    archivedAt: null,
  });
});

test('ignores the fields that the server owns', async () => {
  const otherManager = await createManager();

  const partner = await createPartner({
    companyId: otherManager.user.companyId,
    balanceFen: 500,
  });

  expect(partner).toMatchObject({
    companyId: manager.user.companyId,
    balanceFen: 0,
  });
});

test.each([
  ['name', ' '],
  ['kind', 'hospital'],
  ['paymentTermDays', 731],
])('refuses %s %j', async (fieldName, value) => {
  const response = await manager.post('/partners', {
    name: '安捷骨科',
    [fieldName]: value,
  });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.error.details.fields)).toEqual([fieldName]);
});

test("copies a new name to the partner's orders", async () => {
  const partner = await createPartner();
  const order = await createDraftOrder(manager, {
    kind: 'purchase',
    counterparty: partner,
  });

  await patchPartner(partner, {name: '安捷医疗'});

  const {counterparty} = await manager.read(`/orders/${order.id}`);
  expect(counterparty.name).toBe('安捷医疗');
});

describe('archiving', () => {
  let archivedPartner;

  beforeEach(async () => {
    const response = await patchPartner(await createPartner(), {
      archivedAt: '2020-01-01T00:00:00Z',
    });
    archivedPartner = response.body;
  });

  test("records the server's time", () => {
    expect(archivedPartner.archivedAt).toBe('2027-01-10T02:00:00.000Z');
  });

  test('archivedAt null restores the partner', async () => {
    const response = await patchPartner(archivedPartner, {archivedAt: null});

    expect(response.body.archivedAt).toBeNull();
  });
});

describe('productIds', () => {
  let plate;
  let partner;

  beforeEach(async () => {
    plate = await manager.create('/products', {sku: 'LP-0835', name: 'Plate'});
    partner = await createPartner({productIds: [plate.id]});
  });

  test('an update replaces the list', async () => {
    const screw = await manager.create('/products', {
      sku: 'CS-3524',
      name: 'Screw',
    });

    const response = await patchPartner(partner, {productIds: [screw.id]});

    expect(response.body.productIds).toEqual([screw.id]);
  });

  test('an empty list removes every product', async () => {
    const response = await patchPartner(partner, {productIds: []});

    expect(response.body.productIds).toEqual([]);
  });

  test('an update of another field keeps the list', async () => {
    const response = await patchPartner(partner, {region: '苏州'});

    expect(response.body.productIds).toEqual([plate.id]);
  });

  test('a repeated id is stored once', async () => {
    const response = await patchPartner(partner, {
      productIds: [plate.id, plate.id],
    });

    expect(response.body.productIds).toEqual([plate.id]);
  });

  test("another company's product id creates no partner", async () => {
    const otherManager = await createManager();

    const response = await otherManager.post('/partners', {
      name: '澜心介入',
      productIds: [plate.id],
    });

    expect(response.status).toBe(404);
    expect(await otherManager.read('/partners')).toMatchObject({items: []});
  });
});
