import {parseUdi} from './parseUdi';
import {findProductByUdiDi, isBatchPartOf, mergeUdiParts} from './udiLabels';

const PRODUCT_PART = parseUdi('(01)06901234567892');

test('merges a batch barcode that was scanned before the product barcode', () => {
  expect(mergeUdiParts(parseUdi('(10)A17B'), PRODUCT_PART)).toMatchObject({
    udiDi: '06901234567892',
    batchNo: 'A17B',
  });
});

test('drops the batch of another product', () => {
  const previousUdi = parseUdi('(01)06971234500014(10)A17B');

  expect(mergeUdiParts(previousUdi, PRODUCT_PART).batchNo).toBeNull();
});

test('finds a product whose code is on file with 13 digits', () => {
  const product = {udiDi: '6901234567892'};

  expect(findProductByUdiDi([{udiDi: ''}, product], '06901234567892')).toBe(
    product,
  );
});

test('adds nothing to a barcode that has a product and a batch', () => {
  const udi = parseUdi('(01)06901234567892(10)A17B');

  expect(mergeUdiParts(parseUdi('(17)280114'), udi).expiresOn).toBeNull();
});

test.each([
  ['(10)A17B', true],
  ['(10)A18B', false],
  ['(01)06901234567892', false],
])('isBatchPartOf %s is %s', (text, expectedResult) => {
  const labelUdi = parseUdi('(01)06901234567892(10)A17B');

  expect(isBatchPartOf(parseUdi(text), labelUdi)).toBe(expectedResult);
});
