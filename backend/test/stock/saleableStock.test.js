import {expect, test} from 'vitest';
import {
  allocateBatches,
  assertShippable,
} from '../../src/rules/saleableStock.js';

const today = '2027-01-10';

function buildBatch(fields) {
  return {
    batchNo: 'A',
    serialNo: null,
    expiresOn: '2027-06-30',
    qtyOnHand: 10,
    quarantinedQty: 0,
    holdStatus: 'none',
    ...fields,
  };
}

test('allocates a batch without expiresOn last', () => {
  const batches = [buildBatch({expiresOn: null}), buildBatch({batchNo: 'B'})];

  const {allocations} = allocateBatches(batches, {qty: 12, today});

  expect(allocations).toMatchObject([
    {batchNo: 'B', qty: 10},
    {batchNo: 'A', qty: 2},
  ]);
});

test('does not allocate quarantined units', () => {
  const batches = [buildBatch({quarantinedQty: 3})];

  expect(allocateBatches(batches, {qty: 10, today})).toMatchObject({
    allocations: [{qty: 7}],
    shortageQty: 3,
  });
});

test.each(['held', 'recalled'])('does not allocate a %s batch', holdStatus => {
  const batches = [buildBatch({holdStatus})];

  expect(allocateBatches(batches, {qty: 1, today}).allocations).toEqual([]);
});

test.each(['held', 'recalled'])('refuses to ship a %s batch', holdStatus => {
  const entries = [{batch: buildBatch({holdStatus}), qty: 1}];

  expect(() => assertShippable(entries, today)).toThrow(
    `batch A is ${holdStatus}`,
  );
});

test('refuses to ship quarantined units', () => {
  const entries = [{batch: buildBatch({quarantinedQty: 3}), qty: 8}];

  expect(() => assertShippable(entries, today)).toThrow(
    'qty 8 exceeds availableQty 7 of batch A',
  );
});
