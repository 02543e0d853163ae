import {applyShipmentScan} from './shipmentScans';

const ORDER = {
  lines: [{id: 'line', productId: 'plate', qty: 10, fulfilledQty: 0}],
};
const BATCHES = [
  {id: 'march', saleableQty: 6},
  {id: 'june', saleableQty: 40},
  {id: 'july', saleableQty: 40},
  {id: 'august', saleableQty: 0, blockReason: 'recalled'},
].map(batch => ({...batch, batchNo: batch.id, productId: 'plate'}));

function scanBatch(batchNo, qtyByBatchId, scannedIds = []) {
  return applyShipmentScan(
    {line: qtyByBatchId},
    {product: {id: 'plate'}, udi: {batchNo, serialNo: null}},
    {order: ORDER, batches: BATCHES, scannedBatchIds: new Set(scannedIds)},
  );
}

test('replaces the proposed batches with the scanned one', () => {
  expect(scanBatch('june', {march: 6, june: 4}).changedLines).toEqual({
    line: {june: 10},
  });
});

test('allocates the scanned batches earliest expiry first', () => {
  expect(scanBatch('march', {june: 10}, ['june']).changedLines).toEqual({
    line: {march: 6, june: 4},
  });
});

test('rejects a further batch once scanned ones fill the line', () => {
  expect(scanBatch('july', {june: 10}, ['june'])).toEqual({
    problem: 'lineComplete',
  });
});

test('rejects a recalled batch', () => {
  expect(scanBatch('august', {})).toEqual({problem: 'recalled'});
});

test('rejects a batch that is not in stock', () => {
  expect(scanBatch('may', {})).toEqual({problem: 'notInStock'});
});
