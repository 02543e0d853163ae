import {isValidCreditCode} from './creditCode';

export const EXAMPLE_NUMBER_BY_TYPE = {
  business_licence: '91330108MA2GK7L339',
  registration: '国械注准20233130482',
  institution_permit: 'PDY10023533010817A1002',
  device_trading_permit: '浙杭药监械经营许20220118号',
  device_trading_filing: '浙杭药监械经营备20220118号',
  drug_trading_permit: '浙AA571000123',
  production_permit: '浙药监械生产许20220118号',
};

const PATTERNS_BY_TYPE = {
  registration: [
    /^.械注[准进许]\d{11}$/,
    /药监械\([准进许]\)字\d{4}第\d{7}$/,
    /械备\d{8}$/,
    /^国药准字[A-Z]{1,2}\d{8}$/,
  ],
  institution_permit: [/^[A-Z\d-]{22}$/],
  device_trading_permit: [/药监械经营许\d{8}$/],
  device_trading_filing: [/药监械经营备\d{8}$/],
  drug_trading_permit: [/^.[A-Z]{2}\d{8,9}$/],
  production_permit: [/药监械生产[许备]\d{8}$/],
};

const CLASS_BY_DIGIT = {1: 'I', 2: 'II', 3: 'III'};
const FIRST_SUB_CATALOG_YEAR = 2019;
const SUB_CATALOG_CODE = /^(0[1-9]|1\d|2[0-2])$/;

function normalizeNumber(number) {
  return number
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/号$/, '')
    .toUpperCase();
}

/** The `deviceClass` and the sub-catalogue, as `catalogCode`, where the number states them. */
export function parseRegistrationNumber(number) {
  const normalizedNumber = normalizeNumber(number);
  if (/^国药准字[A-Z]{1,2}\d{8}$/.test(normalizedNumber)) {
    return {deviceClass: 'drug'};
  }
  if (/械备\d{8}$/.test(normalizedNumber)) {
    return {deviceClass: 'I'};
  }
  const [, year, classDigit, category] =
    normalizedNumber.match(
      /械(?:注[准进许]|\([准进许]\)字)(\d{4})第?([123])(\d\d)\d{4}$/,
    ) ?? [];
  // In earlier years the category digits may be a code of the 2002 catalogue.
  const isSubCatalog =
    Number(year) >= FIRST_SUB_CATALOG_YEAR && SUB_CATALOG_CODE.test(category);
  return {
    deviceClass: CLASS_BY_DIGIT[classDigit],
    catalogCode: isSubCatalog ? category : undefined,
  };
}

/** For a hint only: older formats are still in use. */
export function hasUnusualFormat(type, number) {
  const normalizedNumber = normalizeNumber(number);
  if (type === 'business_licence') {
    return !isValidCreditCode(normalizedNumber);
  }
  const patterns = PATTERNS_BY_TYPE[type];
  return (
    Boolean(patterns) &&
    !patterns.some(pattern => pattern.test(normalizedNumber))
  );
}

/** Returns the distinct codes in `text`, or null if it holds anything else. */
export function parseScopeCodes(text) {
  const codes = text
    .normalize('NFKC')
    .split(/[\s,;、]+/)
    .filter(Boolean)
    .map(code => code.padStart(2, '0'));
  return codes.every(code => /^(68)?\d{2}$/.test(code))
    ? [...new Set(codes)]
    : null;
}
