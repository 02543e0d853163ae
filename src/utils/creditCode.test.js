import {isValidCreditCode} from './creditCode';

// The example of GB 32100-2015.
test.each(['91350100M000100Y43', '91350100m000100y43'])('accepts %s', code => {
  expect(isValidCreditCode(code)).toBe(true);
});

test.each([
  ['a wrong check character', '91350100M000100Y44'],
  ['two swapped characters', '91530100M000100Y43'],
  ['the letter O for a zero', '9135O100M000100Y43'],
  ['17 characters', '91350100M000100Y4'],
  ['empty text', ''],
])('rejects %s', (label, code) => {
  expect(isValidCreditCode(code)).toBe(false);
});
