import {beforeAll, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  receiveBatch,
} from '../support/trading.js';

const SALEABLE = [{expiresOn: '2098-12-31', qty: 100}];

let manager;
let product;

beforeAll(async () => {
  manager = await createManager();
  product = await createRegisteredProduct(manager, {minStock: 500});
  await receiveBatch(manager, product, {qty: 100});
  await createApprovedOrder(manager, {product, qty: 10});
});

test.for([
  ['finance', {qtyOnHand: 100, claimedQty: 10, saleableByExpiry: SALEABLE}],
  ['sales', {qtyOnHand: null, claimedQty: 10, saleableByExpiry: SALEABLE}],
  ['service', {qtyOnHand: null, claimedQty: null, saleableByExpiry: null}],
])(
  'the list gives %s only the quantities of that role',
  async ([role, quantities]) => {
    const colleague = await createColleague(manager, role);

    const {items} = await colleague.read('/products');

    expect(items).toMatchObject([quantities]);
  },
);

test('a single product hides qtyOnHand from sales', async () => {
  const rep = await createColleague(manager, 'sales');

  const {qtyOnHand} = await rep.read(`/products/${product.id}`);

  expect(qtyOnHand).toBeNull();
});

test('the Dashboard hides lowStockCount from service', async () => {
  const serviceUser = await createColleague(manager, 'service');

  const {lowStockCount} = await serviceUser.read('/dashboard');

  expect(lowStockCount).toBeNull();
});

test('service cannot filter by isLowStock', async () => {
  const serviceUser = await createColleague(manager, 'service');

  const {status} = await serviceUser.get('/products', {isLowStock: true});

  expect(status).toBe(403);
});
