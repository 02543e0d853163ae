import {beforeEach, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  receiveBatch,
} from '../support/trading.js';

let manager;
let plate;

beforeEach(async () => {
  manager = await createManager();
  plate = await createRegisteredProduct(manager, {
    sku: 'LP-0835',
    name: '金属锁定接骨板',
    specialty: 'Orthopaedics',
    deviceClass: 'III',
    minStock: 10,
  });
  await manager.create('/products', {
    sku: 'SM-1750',
    name: '医用外科口罩',
    specialty: 'Nursing',
    deviceClass: 'II',
  });
});

async function listSkus(query) {
  const {items} = await manager.read('/products', query);
  return items.map(product => product.sku);
}

function updatePlate(fields) {
  return manager.update(`/products/${plate.id}`, {
    version: plate.version,
    ...fields,
  });
}

test.each([
  ['part of the name', '接骨'],
  ['pinyin', 'jieguban'],
  ['pinyin initials', 'jssd'],
  ['a full-width SKU', 'ＬＰ-0835'],
])('searches by %s', async (_description, q) => {
  expect(await listSkus({q})).toEqual(['LP-0835']);
});

test('treats a LIKE wildcard as text', async () => {
  expect(await listSkus({q: '%'})).toEqual([]);
});

test('searches a renamed product by its new pinyin', async () => {
  await updatePlate({name: '骨水泥'});

  expect(await listSkus({q: 'gushuini'})).toEqual(['LP-0835']);
});

test.each([{specialty: 'Nursing'}, {deviceClass: 'II'}])(
  'filters by %j',
  async query => {
    expect(await listSkus(query)).toEqual(['SM-1750']);
  },
);

test('qtyOnHand below minStock is low stock', async () => {
  await receiveBatch(manager, plate, {qty: 9});

  expect(await listSkus({isLowStock: true})).toEqual(['LP-0835']);
});

test('qtyOnHand equal to minStock is not low stock', async () => {
  await receiveBatch(manager, plate, {qty: 10});

  expect(await listSkus({isLowStock: true})).toEqual([]);
});

test('an archived product is not low stock', async () => {
  await updatePlate({archivedAt: '2027-01-10T02:00:00Z'});

  expect(await listSkus({isLowStock: true})).toEqual([]);
});

test('a sales rep reads the saleable and claimed quantities', async () => {
  const rep = await createColleague(manager, 'sales');
  await receiveBatch(manager, plate, {qty: 100, expiresOn: '2028-06-30'});
  await createApprovedOrder(manager, {product: plate, qty: 30});

  const {items} = await rep.read('/products', {sku: 'LP-0835'});

  expect(items).toMatchObject([
    {claimedQty: 30, saleableByExpiry: [{expiresOn: '2028-06-30', qty: 100}]},
  ]);
});
