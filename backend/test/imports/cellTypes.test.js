import {expect, test} from 'vitest';
import {parseDate} from '../../src/spreadsheets/parseDate.js';
import {parseMoney} from '../../src/spreadsheets/parseNumber.js';

test.for([
  '2027-03-01',
  '2027/3/1',
  '2027.03.01',
  '2027年3月1日',
  '20270301',
  '２０２７／３／１',
  '2027/3/1 0:00',
  '1 Mar 2027',
  '01-MAR-2027',
])('reads the date %s', cell => {
  expect(parseDate(cell)).toBe('2027-03-01');
});

test.for([
  ['01/03/2027', 'ambiguous_date'],
  ['27-03-01', 'ambiguous_date'],
  ['2027-02-30', 'not_date'],
  ['1 Mrz 2027', 'not_date'],
  ['46447', 'date_as_number'],
  ['2027-03', 'not_date'],
])('refuses the date %s as %s', ([cell, code]) => {
  expect(parseDate(cell).code).toBe(code);
});

test.for([
  ['19.99', 1999],
  ['￥1,234.50', 123_450],
  ['1,234', 123_400],
  ['12,50', 1250],
  ['96.0000元', 9600],
  ['(5.00)', -500],
])('reads %s as %i fen', ([cell, amountFen]) => {
  expect(parseMoney(cell)).toBe(amountFen);
});

test.for([
  ['0.035', 'fraction_of_fen'],
  ['0,035', 'not_amount'],
  ['1.2万', 'not_amount'],
  ['1.23E+06', 'scientific_number'],
  ['$5', 'not_amount'],
])('refuses the amount %s as %s', ([cell, code]) => {
  expect(parseMoney(cell).code).toBe(code);
});
