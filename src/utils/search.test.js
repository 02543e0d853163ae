import {searchRecords} from './search';

const hospital = {searchKey: '滨江人民医院 binjiangrenminyiyuan bjrmyy'};
const pharmacy = {searchKey: '康民大药房 kangmindayaofang kmdyf'};

test.each([
  ['a part of the name', '人民'],
  ['pinyin', 'BinJiang'],
  ['initials', 'bjrm'],
  ['full-width letters', 'ｂｊｒｍ'],
  ['words in any order', '医院 滨江'],
  ['pinyin with a typo', 'binjaingrenmin'],
])('finds a record by %s', (_, searchText) => {
  expect(searchRecords([hospital, pharmacy], searchText)).toEqual([hospital]);
});

test('finds nothing for unrelated text', () => {
  expect(searchRecords([hospital, pharmacy], 'qwxz')).toEqual([]);
});

test('deleting a character finds the records that it excluded', () => {
  const records = [hospital, pharmacy];
  searchRecords(records, '民医');

  expect(searchRecords(records, '民')).toEqual(records);
});

test('typing a character narrows the results', () => {
  const records = [hospital, pharmacy];
  searchRecords(records, '民');

  expect(searchRecords(records, '民医')).toEqual([hospital]);
});
