import {isOverAllocated, listShipmentEntries} from './shipments';

test('omits batches with a quantity of 0', () => {
  expect(listShipmentEntries({line: {march: 0, june: 4}})).toEqual([
    {orderLineId: 'line', batchId: 'june', qty: 4},
  ]);
});

test('allows the whole saleable quantity of a batch', () => {
  const batch = {id: 'march', saleableQty: 5};

  expect(isOverAllocated(batch, {first: {march: 5}, second: {}})).toBe(false);
});

test('adds up the lines that take from one batch', () => {
  const batch = {id: 'march', saleableQty: 5};
  const lines = {first: {march: 3}, second: {march: 3}};

  expect(isOverAllocated(batch, lines)).toBe(true);
});
