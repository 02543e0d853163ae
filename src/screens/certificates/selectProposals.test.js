import {getFormValues} from './certificateFormValues';
import {selectProposals} from './selectProposals';

const PARSED = {
  type: 'registration',
  number: '国械注准20233130482',
  issuer: null,
  validFrom: '2023-04-12',
  validTo: '2028-04-11',
  hasNoExpiry: false,
};

function selectFor(fields, replaceableNames = []) {
  const values = getFormValues({ownerType: 'customer', ...fields});
  return selectProposals(PARSED, values, replaceableNames);
}

test('fills the empty fields, but not with a type that the owner cannot hold', () => {
  expect(selectFor({})).toEqual({
    number: '国械注准20233130482',
    validFrom: '2023-04-12',
    validTo: '2028-04-11',
    hasNoExpiry: false,
  });
});

test('keeps a typed value', () => {
  expect(selectFor({number: 'A-1'})).not.toHaveProperty('number');
});

test('replaces a replaceable value', () => {
  expect(selectFor({number: 'A-1'}, ['number']).number).toBe(
    '国械注准20233130482',
  );
});

test('proposes no end date once the user chose no expiry', () => {
  expect(selectFor({validTo: null})).not.toHaveProperty('validTo');
});

test('moves a registration to a product while the owner is open', () => {
  expect(selectFor({}, ['ownerType'])).toMatchObject({
    ownerType: 'product',
    type: 'registration',
  });
});
