import {
  EXAMPLE_NUMBER_BY_TYPE,
  hasUnusualFormat,
  parseRegistrationNumber,
  parseScopeCodes,
} from './certificateNumbers';

test.each([
  ...Object.entries(EXAMPLE_NUMBER_BY_TYPE),
  ['registration', '国食药监械（进）字 2013 第3400287号'],
  ['registration', '浙杭械备20190012号'],
  ['registration', '国药准字H20058896'],
  ['authorization', 'A-17'],
])('recognizes the %s number %s', (type, number) => {
  expect(hasUnusualFormat(type, number)).toBe(false);
});

test.each([
  ['registration', '国械注准2023313048'],
  ['device_trading_permit', '浙杭药监械经营备20220118号'],
  ['business_licence', '91330108MA2GK7L338'],
])('flags the %s number %s', (type, number) => {
  expect(hasUnusualFormat(type, number)).toBe(true);
});

test('parses scope codes typed on a Chinese keyboard', () => {
  expect(parseScopeCodes('4，１３、6840 13')).toEqual(['04', '13', '6840']);
});

test.each(['13-01', '131', '骨科'])('refuses the scope code %s', text => {
  expect(parseScopeCodes(text)).toBeNull();
});

test.each([
  ['国械注准20233130482', {deviceClass: 'III', catalogCode: '13'}],
  ['苏械注准20172150123', {deviceClass: 'II'}],
  ['国械注进20213400123', {deviceClass: 'III'}],
  ['国食药监械（进）字2013第3400287号', {deviceClass: 'III'}],
  ['浙杭械备20190123号', {deviceClass: 'I'}],
  ['国药准字H20231234', {deviceClass: 'drug'}],
  ['REG-1', {}],
])('parseRegistrationNumber reads %s as %j', (number, expected) => {
  expect(parseRegistrationNumber(number)).toEqual(expected);
});
