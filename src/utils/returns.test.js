import {applyReturnScan} from './returns';

const ITEM = {
  orderLineId: 'line',
  maxQty: 3,
  batch: {id: 'batch', productId: 'plate', batchNo: 'L01'},
};

function scanBatch(batchNo, qty) {
  return applyReturnScan(
    {line: {batch: qty}},
    {product: {id: 'plate'}, udi: {batchNo, serialNo: null}},
    [ITEM],
  );
}

test('adds one unit for each scan', () => {
  expect(scanBatch('L01', 2)).toEqual({item: ITEM, qty: 3});
});

test('stops at maxQty', () => {
  expect(scanBatch('L01', 3)).toEqual({problem: 'lineComplete'});
});

test('rejects a batch that did not move on the order', () => {
  expect(scanBatch('L02', 0)).toEqual({problem: 'notMoved'});
});
