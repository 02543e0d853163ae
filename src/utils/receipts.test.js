import {
  getReceiptQty,
  listReceiptEntries,
  mapReceiptFields,
  parseSerialNumbers,
  subtractRefusedQty,
} from './receipts';

function buildLine(batches, fields) {
  return {orderLineId: 'line', isSkipped: false, batches, ...fields};
}

test('splits serial numbers at line breaks and at Latin and Chinese commas', () => {
  expect(parseSerialNumbers(' S1\r\nS2，S3, S 4\n\n')).toEqual([
    'S1',
    'S2',
    'S3',
    'S 4',
  ]);
});

test('sends one unit for each serial number', () => {
  const entries = listReceiptEntries([
    buildLine([{batchNo: 'L01', serialNumbers: 'S1\nS2'}]),
  ]);

  expect(entries.map(entry => entry.requestLine)).toEqual([
    {orderLineId: 'line', batchNo: 'L01', serialNo: 'S1', qty: 1},
    {orderLineId: 'line', batchNo: 'L01', serialNo: 'S2', qty: 1},
  ]);
});

test('omits a skipped line', () => {
  const lines = [buildLine([{qty: 5}], {isSkipped: true})];

  expect(listReceiptEntries(lines)).toEqual([]);
});

test('counts a blank or unparsed quantity as 0', () => {
  const lines = [buildLine([{qty: 60}, {qty: null}, {qty: '4x'}])];

  expect(getReceiptQty(lines)).toBe(60);
});

test('maps a refused field past skipped lines and serial numbers', () => {
  const entries = listReceiptEntries([
    buildLine([{qty: 5}], {isSkipped: true}),
    buildLine([{serialNumbers: 'S1\nS2'}]),
    buildLine([{qty: 1}, {qty: 2}]),
  ]);
  const fields = {
    'lines.1.serialNo': 'too_long',
    'lines.3.expiresOn': 'expired',
  };

  expect(mapReceiptFields(fields, entries)).toEqual({
    'lines.1.batches.0.serialNumbers': 'too_long',
    'lines.2.batches.1.expiresOn': 'expired',
  });
});

test('a refusal leaves a quantity that the user changed', () => {
  const line = buildLine([{qty: 7}], {refusals: []});

  expect(subtractRefusedQty(line, 3, 10)).toEqual([{qty: 7}]);
});
