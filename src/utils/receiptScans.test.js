import {parseUdi} from './parseUdi';
import {applyReceiptScan} from './receiptScans';

const PLATE = {id: 'plate', isSerialized: false};
const ORDER = {
  lines: [{id: 'line', productId: 'plate', qty: 10, fulfilledQty: 0}],
};

function scanLabel(code, batch, product = PLATE) {
  const batches = [{batchNo: '', producedOn: null, expiresOn: null, ...batch}];
  return applyReceiptScan(
    [{orderLineId: 'line', isSkipped: false, batches}],
    {product, udi: parseUdi(code)},
    {order: ORDER, today: '2027-03-01'},
  );
}

test('adds a second batch with the remaining quantity', () => {
  const {batches} = scanLabel('(10)L02', {batchNo: 'L01', qty: 6});

  expect(batches).toMatchObject([
    {batchNo: 'L01', qty: 6},
    {batchNo: 'L02', qty: 4},
  ]);
});

test('keeps a typed date that the label lacks', () => {
  const {batch} = scanLabel('(10)L01', {producedOn: '2026-01-15', qty: 10});

  expect(batch.producedOn).toBe('2026-01-15');
});

test('uses the serial number when equipment has no batch number', () => {
  const {batch} = scanLabel(
    '(21)S1',
    {serialNumbers: ''},
    {...PLATE, isSerialized: true},
  );

  expect(batch).toMatchObject({batchNo: 'S1', serialNumbers: 'S1'});
});

test('rejects an expired label', () => {
  expect(scanLabel('(17)270228(10)L01', {qty: 10})).toEqual({
    problem: 'expired',
  });
});

test('rejects a product that was not ordered', () => {
  expect(scanLabel('(10)L01', {qty: 10}, {id: 'screw'})).toEqual({
    problem: 'notOnOrder',
  });
});
