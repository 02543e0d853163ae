import {parseUdi} from './parseUdi';
import {findProductByUdiDi, mergeUdiParts} from './udiLabels';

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
