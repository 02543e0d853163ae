import {allocateAmount, getAllocatedFen} from './transfers';

test.each([
  [450, [300, 150, null]],
  [9000, [300, 500, 200]],
  ['12.345', [null, null, null]],
])('amountFen %p is allocated as %p', (amountFen, expectedAmounts) => {
  expect(allocateAmount(amountFen, [300, 500, 200])).toEqual(expectedAmounts);
});

test('a negative balance gets nothing', () => {
  expect(allocateAmount(100, [-50, 500])).toEqual([null, 100]);
});

test('the allocated total skips empty and invalid amounts', () => {
  const allocations = [
    {amountFen: 300},
    {amountFen: null},
    {amountFen: '1.234'},
  ];

  expect(getAllocatedFen(allocations)).toBe(300);
});
