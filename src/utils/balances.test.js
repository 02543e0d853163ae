import {
  getAgeingBuckets,
  getBalanceType,
  groupByCounterparty,
} from './balances';

const TODAY = '2027-04-30';

function getNonEmptyBuckets(order) {
  return getAgeingBuckets([{status: 'approved', ...order}], TODAY).filter(
    ({amountFen}) => amountFen > 0,
  );
}

test.each([
  ['approved', 0, 100, 'owed'],
  ['fulfilled', 100, 0, null],
  ['draft', 0, 100, null],
  ['submitted', 0, 100, null],
  ['submitted', 30, 70, 'deposit'],
  ['cancelled', 30, -30, 'refund'],
])(
  'status %s, paidFen %i and balanceFen %i have balance type %s',
  (status, paidFen, balanceFen, expectedType) => {
    expect(getBalanceType({status, paidFen, balanceFen})).toBe(expectedType);
  },
);

test.each([
  [null, 'notDue'],
  ['2027-04-30', 'notDue'],
  ['2027-04-29', 'days1To30'],
  ['2027-03-31', 'days1To30'],
  ['2027-03-30', 'days31To60'],
  ['2027-01-30', 'days61To90'],
  ['2027-01-29', 'daysOver90'],
])('dueOn %s is in ageing bucket %s', (dueOn, name) => {
  const order = {dueOn, balanceFen: 100, dueFen: 100};

  expect(getNonEmptyBuckets(order)).toEqual([{name, amountFen: 100}]);
});

test('the unshipped part of an overdue order is not due', () => {
  const order = {dueOn: '2027-04-20', balanceFen: 100, dueFen: 60};

  expect(getNonEmptyBuckets(order)).toEqual([
    {name: 'notDue', amountFen: 40},
    {name: 'days1To30', amountFen: 60},
  ]);
});

test('a refund due is in no ageing bucket', () => {
  const order = {dueOn: '2027-04-20', balanceFen: -100, dueFen: 0};

  expect(getNonEmptyBuckets(order)).toEqual([]);
});

test('groups balances by counterparty, largest first', () => {
  const orders = [
    ['clinic', 300],
    ['hospital', 200],
    ['hospital', 250],
  ].map(([name, balanceFen]) => ({
    status: 'fulfilled',
    counterpartyId: name,
    counterparty: {name},
    balanceFen,
    dueOn: null,
  }));

  expect(groupByCounterparty(orders, 'owed', TODAY)).toMatchObject([
    {name: 'hospital', amountFen: 450},
    {name: 'clinic', amountFen: 300},
  ]);
});
