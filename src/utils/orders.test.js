import {
  createLine,
  getStatusQuery,
  getTotalFen,
  indexLastPrices,
  isOpenOrder,
  partitionActions,
} from './orders';

function buildOrder(fields) {
  return {kind: 'sales', closedAt: null, balanceFen: 1000, ...fields};
}

test('the total skips a line whose price is not a number', () => {
  const lines = [
    {qty: 3, unitPriceFen: 1999},
    {qty: 1000, unitPriceFen: '0.035'},
  ];

  expect(getTotalFen(lines)).toBe(5997);
});

test.each([
  ['sales', 238_000, 238_000],
  ['sales', 0, null],
  ['purchase', 238_000, null],
])('a %s line for priceFen %i proposes %p', (kind, priceFen, expectedPrice) => {
  expect(createLine(kind, {id: 'plate', priceFen}).unitPriceFen).toBe(
    expectedPrice,
  );
});

test('an order that was closed short is not open', () => {
  const order = buildOrder({
    status: 'approved',
    closedAt: '2027-01-10T02:00:00Z',
  });

  expect(isOpenOrder(order)).toBe(false);
});

test('the closed filter queries approved orders that are closed', () => {
  expect(getStatusQuery('closed')).toEqual({
    status: 'approved',
    isClosed: true,
  });
});

test("a manager's bar on a submitted order holds cancel and approve", () => {
  const order = buildOrder({
    status: 'submitted',
    allowedActions: ['approve', 'cancel', 'copy', 'pay'],
  });

  expect(partitionActions(order)).toEqual({
    barActions: ['cancel', 'approve'],
    menuActions: ['pay', 'copy'],
  });
});

test('a settled order offers no payment', () => {
  const order = buildOrder({
    status: 'fulfilled',
    balanceFen: 0,
    allowedActions: ['pay'],
  });

  expect(partitionActions(order)).toEqual({barActions: [], menuActions: []});
});

test.each([
  ['approved', '2027-01-06T02:00:00.000Z', 850],
  ['approved', '2027-01-04T02:00:00.000Z', 900],
  ['cancelled', '2027-01-06T02:00:00.000Z', 900],
])(
  'with a cached %s order of %s at 850, the last price is %i',
  (status, approvedAt, expectedPrice) => {
    const serverPrice = {
      productId: 'plate',
      unitPriceFen: 900,
      approvedAt: '2027-01-05T02:00:00.000Z',
    };
    const order = {
      status,
      approvedAt,
      lines: [{productId: 'plate', unitPriceFen: 850}],
    };

    expect(indexLastPrices([serverPrice], [order]).get('plate')).toBe(
      expectedPrice,
    );
  },
);
