import {allocateAmount, getAllocatedFen} from './transfers';

test.each([
  [450, [300, 150, null]],
  [9000, [300, 500, 200]],
  ['12.345', [null, null, null]],
])('amountFen %p is allocated as %p', (amountFen, expectedAmounts) => {
  const orders = [{balanceFen: 300}, {balanceFen: 500}, {balanceFen: 200}];

  const allocations = allocateAmount(amountFen, orders);

  expect(allocations.map(allocation => allocation.amountFen)).toEqual(
    expectedAmounts,
  );
});

test('the allocated total skips empty and invalid amounts', () => {
  const allocations = [
    {amountFen: 300},
    {amountFen: null},
    {amountFen: '1.234'},
  ];

  expect(getAllocatedFen(allocations)).toBe(300);
});
