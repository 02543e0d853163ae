import {beforeEach, describe, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {
  createApprovedOrder,
  createLicensedSupplier,
} from '../support/trading.js';

let manager;
let supplier;

beforeEach(async () => {
  manager = await createManager();
  supplier = await createLicensedSupplier(manager, {
    name: '安捷骨科',
    kind: 'supplier',
    category: '骨科植入',
    region: '苏州',
  });
});

test.each([
  {q: 'anjie'},
  {q: 'ajgk'},
  {kind: 'supplier'},
  {category: '骨科植入'},
  {region: '苏州'},
])('lists the partners that match %j', async query => {
  await manager.create('/partners', {name: '澜心介入', kind: 'distributor'});

  const {items} = await manager.read('/partners', query);

  expect(items.map(partner => partner.name)).toEqual(['安捷骨科']);
});

describe('balanceFen', () => {
  beforeEach(async () => {
    await createApprovedOrder(manager, {
      kind: 'purchase',
      counterparty: supplier,
      qty: 10,
      unitPriceFen: 10_000,
    });
  });

  test.each([
    ['finance', 100_000],
    ['warehouse', null],
  ])('role %s reads %j', async (role, expectedBalanceFen) => {
    const colleague = await createColleague(manager, role);

    const {balanceFen} = await colleague.read(`/partners/${supplier.id}`);

    expect(balanceFen).toBe(expectedBalanceFen);
  });

  test('is hidden from role warehouse in the list', async () => {
    const clerk = await createColleague(manager, 'warehouse');

    const {items} = await clerk.read('/partners');

    expect(items).toMatchObject([{balanceFen: null}]);
  });

  test('is hidden from role warehouse in a version conflict', async () => {
    const clerk = await createColleague(manager, 'warehouse');

    const response = await clerk.patch(`/partners/${supplier.id}`, {
      version: 99,
    });

    expect(response.body.error.details.current.balanceFen).toBeNull();
  });
});
