import {createIncrementalSort, memoizeByObject} from './collections';

test.each([
  ['added first', ['d', 'b', 'a'], ['a', 'b', 'd']],
  ['added between two', ['d', 'b', 'c'], ['b', 'c', 'd']],
  ['added last', ['f', 'e', 'd', 'b'], ['b', 'd', 'e', 'f']],
  ['removed', ['d'], ['d']],
])('an incremental sort handles an item %s', (_, items, expectedItems) => {
  const sortItems = createIncrementalSort(item => item);
  sortItems(['d', 'b']);

  expect(sortItems(items)).toEqual(expectedItems);
});

describe('memoizeByObject', () => {
  const record = {id: 'first'};
  const listInputs = memoizeByObject((object, ...inputs) => inputs);

  test('returns the same value for the same inputs', () => {
    expect(listInputs(record, 1, 2)).toBe(listInputs(record, 1, 2));
  });

  test.each([
    ['changed', [1, 3]],
    ['removed', [1]],
  ])('computes again after an input is %s', (_, inputs) => {
    listInputs(record, 1, 2);

    expect(listInputs(record, ...inputs)).toEqual(inputs);
  });
});
