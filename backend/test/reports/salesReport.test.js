import {beforeAll, expect, test} from 'vitest';
import {createColleague, createManager} from '../support/accounts.js';
import {queryRows} from '../support/companyData.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createLicensedCustomer,
  createRegisteredProduct,
  createSubmittedOrder,
  receiveBatch,
} from '../support/trading.js';
import {readAllItems, sumList} from './reportActions.js';

const ENTRIES_PATH = '/reports/sales/entries';

let manager;
let rep;
const idByName = {};

/**
 * January 2024: the rep's hospital orders 10 plates at 100.01 and 4 gloves at
 * 3.33, and an unassigned clinic 2 plates at 90.07. February: the hospital
 * returns 1 of its 6 shipped plates and the rest is closed short; the clinic
 * cancels, and orders 3 gloves at 4.00.
 */
beforeAll(async () => {
  setNow('2024-01-10T02:00:00Z');
  manager = await createManager();
  rep = await createColleague(manager, 'sales');
  const hospital = await createLicensedCustomer(manager, {
    name: 'Hospital',
    ownerId: rep.user.id,
  });
  const clinic = await createLicensedCustomer(manager, {
    name: 'Clinic',
    ownerId: null,
  });
  const plate = await createRegisteredProduct(manager, {
    name: 'Plate',
    specialty: 'Orthopaedics',
  });
  const glove = await createRegisteredProduct(manager, {name: 'Glove'});
  Object.assign(idByName, {
    rep: rep.user.id,
    hospital: hospital.id,
    clinic: clinic.id,
    plate: plate.id,
    glove: glove.id,
  });

  const batch = await receiveBatch(manager, plate);
  const hospitalOrder = await createApprovedOrder(manager, {
    counterparty: hospital,
    lines: [
      {productId: plate.id, qty: 10, unitPriceFen: 10_001},
      {productId: glove.id, qty: 4, unitPriceFen: 333},
    ],
  });
  const clinicSale = {counterparty: clinic, product: plate, qty: 2};
  const clinicOrder = await createApprovedOrder(manager, {
    ...clinicSale,
    unitPriceFen: 9007,
  });
  const unapprovedOrder = await createSubmittedOrder(manager, clinicSale);
  const line = {orderLineId: hospitalOrder.lines[0].id, batchId: batch.id};
  const postAction = (order, action, body) =>
    manager.create(`/orders/${order.id}/${action}`, {
      reason: 'Agreed',
      ...body,
    });
  await postAction(hospitalOrder, 'ship', {lines: [{...line, qty: 6}]});

  setNow('2024-02-05T02:00:00Z');
  await postAction(hospitalOrder, 'close');
  await postAction(clinicOrder, 'cancel');
  await postAction(unapprovedOrder, 'cancel');
  setNow('2024-02-06T02:00:00Z');
  await postAction(hospitalOrder, 'return', {lines: [{...line, qty: 1}]});
  await createApprovedOrder(manager, {
    counterparty: clinic,
    product: glove,
    qty: 3,
    unitPriceFen: 400,
  });
}, 30_000);

async function readRanking(client, name, period) {
  const items = await readAllItems(client, `/reports/sales/${name}`, {period});
  return items.map(item => [item.name ?? item.id, item.amountFen]);
}

test('a period is its approved orders less its credit notes', async () => {
  expect(await manager.read('/reports/sales', {period: '2024'})).toMatchObject({
    chargedFen: 120_556,
    creditFen: 69_351,
    totalFen: 51_205,
    orderCount: 3,
  });
});

test('the credits equal the credit notes of the approved orders', async () => {
  const rows = await queryRows(
    `select sum(amount_fen)::int as fen from credit_notes note
     join orders on orders.id = order_id
     where note.company_id = $1 and approved_on is not null`,
    [manager.user.companyId],
  );

  expect(rows).toEqual([{fen: 69_351}]);
});

test('a quarter is charted after the quarter before it', async () => {
  const {months} = await manager.read('/reports/sales', {period: '2024-Q1'});

  expect(months.map(row => [row.month, row.isInPeriod, row.totalFen])).toEqual([
    ['2023-10', false, 0],
    ['2023-11', false, 0],
    ['2023-12', false, 0],
    ['2024-01', true, 119_356],
    ['2024-02', true, -68_151],
    ['2024-03', true, 0],
  ]);
});

test.for([
  ['2024-01', 119_356],
  ['2024-02', -68_151],
])(
  'every list of %s adds up to the Dashboard’s figure',
  async ([month, expectedFen]) => {
    const {salesTotalFen} = await manager.read('/dashboard', {month});
    const totals = await Promise.all(
      ['reps', 'customers', 'products', 'specialties', 'entries'].map(name =>
        sumList(manager, `/reports/sales/${name}`, {period: month}),
      ),
    );

    expect([salesTotalFen, ...totals]).toEqual(Array(6).fill(expectedFen));
  },
);

test.for([
  ['reps', 'A sales user', ''],
  ['customers', 'Hospital', 'Clinic'],
  ['products', 'Plate', 'Glove'],
  ['specialties', 'Orthopaedics', ''],
])('ranks %s by net sales', async ([name, firstName, secondName]) => {
  expect(await readRanking(manager, name, '2024')).toEqual([
    [firstName, 50_005],
    [secondName, 1200],
  ]);
});

test('credits each product with its own part of a credit note', async () => {
  const {items} = await manager.read('/reports/sales/products', {
    period: '2024-02',
  });

  expect(items).toMatchObject([
    {name: 'Glove', qty: -1, amountFen: -132},
    {name: 'Plate', qty: -7, amountFen: -68_019},
  ]);
});

test.for([
  ['ownerId', 'rep', -51_337],
  ['blankField', 'ownerId', -16_814],
  ['customerId', 'hospital', -51_337],
  ['productId', 'glove', -132],
  ['specialty', 'Orthopaedics', -68_019],
  ['blankField', 'specialty', -132],
  ['isCredit', 'true', -69_351],
  ['isCredit', 'false', 1200],
])(
  'the entries of %s %s add up to their figure',
  async ([field, value, expectedFen]) => {
    const query = {period: '2024-02', [field]: idByName[value] ?? value};

    const {totalFen} = await manager.read(ENTRIES_PATH, query);

    expect(totalFen).toBe(expectedFen);
    expect(await sumList(manager, ENTRIES_PATH, query)).toBe(expectedFen);
  },
);

test('lists an order and its credit notes, newest first', async () => {
  const entries = await readAllItems(manager, ENTRIES_PATH, {
    period: '2024',
    customerId: idByName.hospital,
  });

  expect(entries).toMatchObject([
    {kind: 'return', postedOn: '2024-02-06', amountFen: -10_001},
    {kind: 'close', postedOn: '2024-02-05', amountFen: -41_336},
    {kind: 'order', postedOn: '2024-01-10', amountFen: 101_342},
  ]);
});

test('the page after the top rows totals the remainder', async () => {
  const query = {period: '2024', limit: 1};
  const topPage = await manager.read('/reports/sales/customers', query);

  const nextPage = await manager.read('/reports/sales/customers', {
    ...query,
    cursor: topPage.nextCursor,
  });

  expect(topPage).toMatchObject({totalCount: 2, totalFen: 51_205});
  expect(nextPage).toMatchObject({totalCount: 1, totalFen: 1200});
});

test('a rep sees the sales of their own customers only', async () => {
  expect(await readRanking(rep, 'products', '2024-01')).toEqual([
    ['Plate', 100_010],
    ['Glove', 1332],
  ]);
});

test("a rep's year omits the sales of other customers", async () => {
  expect(await readRanking(rep, 'products', '2024')).toEqual([
    ['Plate', 50_005],
    ['Glove', 0],
  ]);
});

test('a year has the same products as its only quarter with sales', async () => {
  const readProducts = period =>
    manager.read('/reports/sales/products', {period});

  expect(await readProducts('2024')).toEqual(await readProducts('2024-Q1'));
});

test('the warehouse cannot list the sales of a rep', async () => {
  const clerk = await createColleague(manager, 'warehouse');

  const response = await clerk.get(ENTRIES_PATH, {ownerId: idByName.rep});

  expect(response.status).toBe(403);
});

test('selecting a month of the Dashboard’s trend keeps its six months', async () => {
  const {salesTrend} = await manager.read('/dashboard', {month: '2026-08'});

  expect([salesTrend[0].month, salesTrend[5].month]).toEqual([
    '2026-08',
    '2027-01',
  ]);
});

test.each(['2027-13', '2027-Q5', '27'])('refuses period %s', async period => {
  const response = await manager.get('/reports/sales', {period});

  expect(response.body.error.code).toBe('validation_failed');
});
