import fc from 'fast-check';
import {expect, test} from 'vitest';
import {CellError} from '../../src/spreadsheets/CellError.js';
import {parseDate} from '../../src/spreadsheets/parseDate.js';
import {parseMoney} from '../../src/spreadsheets/parseNumber.js';

const FUZZ_OPTIONS = {seed: 2027, numRuns: 2000};

const calendarDate = fc
  .date({
    min: new Date('1950-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

/** Replaces up to two characters of each text with up to two of `characters`. */
function corruptText(textArbitrary, characters) {
  const insertion = fc.string({
    unit: fc.constantFrom(...characters),
    maxLength: 2,
  });
  return fc
    .tuple(textArbitrary, fc.nat(10), fc.nat(2), insertion)
    .map(
      ([text, index, deletedCount, insertedText]) =>
        text.slice(0, index) + insertedText + text.slice(index + deletedCount),
    );
}

test('parses every year-first spelling of a date', () => {
  const spelling = fc.constantFrom(
    '$1/$2/$3',
    '$1.$2.$3',
    '$1年$2月$3日',
    '$1-$2-$3 0:00',
  );

  fc.assert(
    fc.property(calendarDate, spelling, (date, replacement) => {
      const cell = date.replace(/(\d+)-0?(\d+)-0?(\d+)/, replacement);

      expect(parseDate(cell)).toBe(date);
    }),
    FUZZ_OPTIONS,
  );
});

test('returns an existing date or a CellError for a corrupted date', () => {
  const dates = fc
    .sample(corruptText(calendarDate, '01239３-/.年月 T\0'), FUZZ_OPTIONS)
    .map(parseDate)
    .filter(result => !(result instanceof CellError));

  expect(dates.map(date => new Date(date).toISOString().slice(0, 10))).toEqual(
    dates,
  );
});

test('parses every amount in each regional format to the same fen', () => {
  const numberFormat = fc.constantFrom(
    new Intl.NumberFormat('zh-CN', {style: 'currency', currency: 'CNY'}),
    new Intl.NumberFormat('de-DE', {minimumFractionDigits: 2}),
    new Intl.NumberFormat('en-US', {useGrouping: false}),
  );

  fc.assert(
    fc.property(
      fc.integer({min: -1e12, max: 1e12}),
      numberFormat,
      (fen, {format}) => {
        expect(parseMoney(format(fen / 100))).toBe(fen);
      },
    ),
    FUZZ_OPTIONS,
  );
});

test('returns whole fen or a CellError for a corrupted amount', () => {
  const amount = fc.constantFrom('¥1,234.50', '1.234,5', '(19.99)', '600元');

  fc.assert(
    fc.property(corruptText(amount, '019５.,-+E() \0'), cell => {
      expect(parseMoney(cell)).toSatisfy(
        result => result instanceof CellError || Number.isInteger(result),
      );
    }),
    FUZZ_OPTIONS,
  );
});
