import fc from 'fast-check';
import {parseUdi, UdiError} from './parseUdi';

const GS = '\u001d';
const GTIN = '06901234567892';
const FUZZ_OPTIONS = {seed: 2027, numRuns: 2000};

function getErrorCode(text) {
  try {
    parseUdi(text);
    return null;
  } catch (error) {
    return error instanceof UdiError ? error.code : error;
  }
}

test('reads day 00 as the last day of the month', () => {
  expect(parseUdi(`(01)${GTIN}(17)280200(10)A17B`)).toEqual({
    udiDi: GTIN,
    batchNo: 'A17B',
    serialNo: null,
    producedOn: null,
    expiresOn: '2028-02-29',
  });
});

test.each(['', ']C1', ']d2', ']Q3', GS, `]d2${GS}`])(
  'parses scanner output with the prefix %j',
  prefix => {
    expect(
      parseUdi(`${prefix}01${GTIN}112601151728011410A17B${GS}21S9\r\n`),
    ).toEqual({
      udiDi: GTIN,
      batchNo: 'A17B',
      serialNo: 'S9',
      producedOn: '2026-01-15',
      expiresOn: '2028-01-14',
    });
  },
);

test('skips the count, additional product and internal elements', () => {
  expect(
    parseUdi(`01${GTIN}3012${GS}240REF-1${GS}91X${GS}10A17B`).batchNo,
  ).toBe('A17B');
});

test('keeps digits that resemble an identifier inside a batch number', () => {
  expect(parseUdi(`01${GTIN}10A17280101`)).toMatchObject({
    batchNo: 'A17280101',
    expiresOn: null,
  });
});

test('parses the second barcode of a split label', () => {
  expect(parseUdi('17280200100123')).toMatchObject({
    udiDi: null,
    batchNo: '0123',
  });
});

test('pads a 13-digit retail barcode', () => {
  expect(parseUdi('6901234567892').udiDi).toBe(GTIN);
});

test('accepts full-width brackets', () => {
  expect(parseUdi(`（01）${GTIN} （10）A17B`).batchNo).toBe('A17B');
});

test('parses an MA code', () => {
  expect(
    parseUdi('MA.156.M0.100204.13351764.S0012.LA17B.M260115.V280114.D2601.C7'),
  ).toEqual({
    udiDi: 'MA.156.M0.100204.13351764',
    batchNo: 'A17B',
    serialNo: '0012',
    producedOn: '2026-01-15',
    expiresOn: '2028-01-14',
  });
});

test.each([
  [`(01)${GTIN}(17)280231(10)A17B`, 'invalid_date'],
  [`(01)${GTIN}(17)281301`, 'invalid_date'],
  ['MA.156.M0.100204.13351764.E270229', 'invalid_date'],
  ['(01)06901234567893(17)280200(10)A17B', 'invalid_check_digit'],
  ['(01)0690123456789', 'invalid_format'],
  [`01${GTIN}172802`, 'invalid_format'],
  [`(01)${GTIN}(10)`, 'invalid_format'],
  [`(01)${GTIN}(10)A(10)B`, 'invalid_format'],
  [`(01)${GTIN}(10)${'A'.repeat(21)}`, 'invalid_format'],
  ['MA.156.M0.100204', 'invalid_format'],
  ['MA.156.M0.100204.13351764.X1', 'invalid_format'],
  ['Locking plate', 'invalid_format'],
  ['', 'invalid_format'],
])('rejects %j with %s', (text, expectedCode) => {
  expect(getErrorCode(text)).toBe(expectedCode);
});

test('rejects text over the length limit', () => {
  expect(getErrorCode('17280101'.repeat(100_000))).toBe('invalid_format');
});

test('returns the encoded values for any order of elements', () => {
  const number = fc.stringMatching(/^[A-Za-z0-9/.-]{1,20}$/);
  const identifiers = fc.shuffledSubarray(['01', '10', '17', '21'], {
    minLength: 4,
  });

  fc.assert(
    fc.property(number, number, identifiers, (batchNo, serialNo, order) => {
      const dataByIdentifier = {
        '01': GTIN,
        10: batchNo + GS,
        17: '280114',
        21: serialNo + GS,
      };
      const text = order
        .map(identifier => identifier + dataByIdentifier[identifier])
        .join('');

      expect(parseUdi(text)).toEqual({
        udiDi: GTIN,
        batchNo,
        serialNo,
        producedOn: null,
        expiresOn: '2028-01-14',
      });
    }),
    FUZZ_OPTIONS,
  );
});

test('detects any single wrong digit of a GTIN', () => {
  fc.assert(
    fc.property(fc.nat(13), fc.integer({min: 1, max: 9}), (index, offset) => {
      const digits = [...GTIN];
      digits[index] = (Number(digits[index]) + offset) % 10;

      expect(getErrorCode(`(01)${digits.join('')}`)).toBe(
        'invalid_check_digit',
      );
    }),
    FUZZ_OPTIONS,
  );
});

test('throws only UdiError for a corrupted code', () => {
  const code = fc.constantFrom(
    `(01)${GTIN}(17)280200(10)A17B`,
    `01${GTIN}10A17B${GS}11260115`,
    'MA.156.M0.100204.13351764.LA17B.E280114',
  );
  const insertion = fc.oneof(
    fc.string({maxLength: 4}),
    fc.string({unit: 'binary', maxLength: 2}),
  );

  fc.assert(
    fc.property(
      code,
      fc.nat(40),
      fc.nat(3),
      insertion,
      (text, index, deletedCount, insertedText) => {
        const corruptedText =
          text.slice(0, index) +
          insertedText +
          text.slice(index + deletedCount);

        expect([
          null,
          'invalid_format',
          'invalid_date',
          'invalid_check_digit',
        ]).toContain(getErrorCode(corruptedText));
      },
    ),
    FUZZ_OPTIONS,
  );
});
