import fc from 'fast-check';
import {
  formatCompactMoney,
  formatMoney,
  formatReportMoney,
  MAX_AMOUNT_FEN,
  parseMoney,
} from './money';

const FUZZ_OPTIONS = {seed: 2027, numRuns: 2000};

test.each([
  ['19.99', 1999],
  ['1.15', 115],
  ['0.1', 10],
  ['.5', 50],
  ['600', 60000],
  ['¥1,234.50', 123450],
  ['１２。５元', 1250],
  ['0.030', 3],
])('parses %s as %i fen', (text, expectedFen) => {
  expect(parseMoney(text)).toEqual({value: expectedFen});
});

test('refuses a fraction of a fen instead of rounding it', () => {
  expect(parseMoney('0.035')).toEqual({errorCode: 'fraction_of_fen'});
});

test.each(['abc', '.', '-5', '1,5', '1.2.3', '1e3'])('refuses %s', text => {
  expect(parseMoney(text)).toEqual({errorCode: 'not_amount'});
});

test.each([
  [5, '¥0.05'],
  [3302000, '¥33,020.00'],
  [-40000, '−¥400.00'],
])('formats %i fen as %s', (fen, expectedText) => {
  expect(formatMoney(fen)).toBe(expectedText);
});

test.each([
  ['en', '¥618k'],
  ['zh-CN', '¥61.8万'],
])('abbreviates a large amount in %s as %s', (language, expectedText) => {
  expect(formatCompactMoney(61_800_000, language)).toBe(expectedText);
});

test.each([
  [128_460_050, 'en', '¥1,284,600.50'],
  [128_460_050, 'zh-CN', '¥128.46万'],
  [-2_000_000, 'zh-CN', '−¥2万'],
  [999_999, 'zh-CN', '¥9,999.99'],
])('a report shows %i fen in %s as %s', (fen, language, expected) => {
  expect(formatReportMoney(fen, language)).toBe(expected);
});

test('parses every formatted amount to the same fen', () => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: MAX_AMOUNT_FEN}), fen => {
      expect(parseMoney(formatMoney(fen))).toEqual({value: fen});
    }),
    FUZZ_OPTIONS,
  );
});

test('returns whole, non-negative fen or an error code for any text', () => {
  const character = fc.constantFrom(...'0019５.。,，¥元 -+e\0');

  fc.assert(
    fc.property(fc.string({unit: character}), text => {
      const {value, errorCode} = parseMoney(text);

      expect(errorCode ?? String(value)).toMatch(
        /^(\d+|not_amount|fraction_of_fen)$/,
      );
    }),
    FUZZ_OPTIONS,
  );
});
