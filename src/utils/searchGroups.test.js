import {searchGroups} from './searchGroups';

const GROUPS = [
  {kind: 'customers', records: [{searchKey: 'binjiang hospital'}]},
  {kind: 'partners', records: [{searchKey: 'xinjiang medical'}]},
];

function findKinds(searchText) {
  return searchGroups(GROUPS, searchText).map(group => group.kind);
}

test('returns every group with an exact match', () => {
  expect(findKinds('JIANG')).toEqual(['customers', 'partners']);
});

test('omits near matches when another group has an exact match', () => {
  expect(findKinds('binjiang')).toEqual(['customers']);
});

test('returns near matches when no group has an exact match', () => {
  expect(findKinds('hospitel')).toEqual(['customers']);
});
