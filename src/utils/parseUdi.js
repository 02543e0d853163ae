import {getDaysInMonth} from 'date-fns/getDaysInMonth';

const MAX_UDI_LENGTH = 300;

const GROUP_SEPARATOR = '\u001d';
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;
const BARE_GTIN = /^\d{13,14}$/;
const DATE_AND_NUMBER = /^(11|17)\d{6}(10|21)/;
const PRINTABLE_ASCII = /^[!-~]+$/;
const MA_CODE = /^(MA\.156\.M\d\.[A-Za-z0-9]+\.[A-Za-z0-9]+)((?:\.[^.]+)*)$/;

// GS1 application identifiers: numeric data of a fixed length, or data that
// ends at a group separator.
const FIXED_LENGTHS = new Map([
  ['01', 14],
  ['11', 6],
  ['13', 6],
  ['15', 6],
  ['17', 6],
  ['20', 2],
]);
const MAX_LENGTHS = new Map([
  ['10', 20],
  ['21', 20],
  ['30', 8],
  ['240', 30],
  ['241', 30],
  ['8012', 20],
  ...[...'123456789'].map(digit => [`9${digit}`, 90]),
]);
const GS1_IDENTIFIERS = [...FIXED_LENGTHS.keys(), ...MAX_LENGTHS.keys()];
const FIELD_BY_GS1_IDENTIFIER = {
  '01': 'udiDi',
  10: 'batchNo',
  11: 'producedOn',
  17: 'expiresOn',
  21: 'serialNo',
};

// D is the sterilization batch and C the check character; neither is recorded.
const MA_SEGMENT = /^[LSMPEVDC][!-~]+$/;
const FIELD_BY_MA_IDENTIFIER = {
  L: 'batchNo',
  S: 'serialNo',
  M: 'producedOn',
  P: 'producedOn',
  E: 'expiresOn',
  V: 'expiresOn',
};

export class UdiError extends Error {
  /** @param {'invalid_format' | 'invalid_check_digit' | 'invalid_date'} code */
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** `text` is YYMMDD or YYYYMMDD; day 00 means the month's last day. */
function parseDate(text) {
  const [, century = '20', shortYear, month, day] =
    text.match(/^(19|20)?(\d\d)(0[1-9]|1[0-2])(\d\d)$/) ?? [];
  const year = century + shortYear;
  const dayCount = getDaysInMonth(new Date(Number(year), Number(month) - 1));
  if (!month || Number(day) > dayCount) {
    throw new UdiError('invalid_date', `invalid date ${text}`);
  }
  return `${year}-${month}-${day === '00' ? dayCount : day}`;
}

function assertCheckDigit(gtin) {
  const sum = [...gtin].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  if (sum % 10 !== 0) {
    throw new UdiError(
      'invalid_check_digit',
      `wrong check digit in GTIN ${gtin}`,
    );
  }
}

function assertGs1Element({identifier, value}) {
  const isValid = FIXED_LENGTHS.has(identifier)
    ? /^\d+$/.test(value) && value.length === FIXED_LENGTHS.get(identifier)
    : MAX_LENGTHS.has(identifier) &&
      PRINTABLE_ASCII.test(value) &&
      value.length <= MAX_LENGTHS.get(identifier);
  if (!isValid) {
    throw new UdiError(
      'invalid_format',
      `invalid GS1 element (${identifier})${value}`,
    );
  }
  if (identifier === '01') {
    assertCheckDigit(value);
  }
}

/** Splits the form printed under a barcode, such as `(01)…(17)…`. */
function splitBracketedElements(text) {
  return text.split(/(?=\(\d{2,4}\))/).map(element => {
    const endIndex = element.indexOf(')');
    return {
      identifier: element.slice(1, endIndex),
      value: element
        .slice(endIndex + 1)
        .replaceAll(GROUP_SEPARATOR, ' ')
        .trim(),
    };
  });
}

/** Splits the text between two group separators. */
function splitConcatenatedElements(text) {
  if (text === '') {
    return [];
  }
  const identifier = GS1_IDENTIFIERS.find(prefix => text.startsWith(prefix));
  if (!identifier) {
    throw new UdiError(
      'invalid_format',
      `no supported GS1 application identifier at ${text}`,
    );
  }
  const endIndex =
    identifier.length + (FIXED_LENGTHS.get(identifier) ?? text.length);
  return [
    {identifier, value: text.slice(identifier.length, endIndex)},
    ...splitConcatenatedElements(text.slice(endIndex)),
  ];
}

function splitGs1Elements(text) {
  if (BARE_GTIN.test(text) && !DATE_AND_NUMBER.test(text)) {
    return [{identifier: '01', value: text.padStart(14, '0')}];
  }
  return /^\(\d{2,4}\)/.test(text)
    ? splitBracketedElements(text)
    : text.split(GROUP_SEPARATOR).flatMap(splitConcatenatedElements);
}

function listGs1Fields(text) {
  const elements = splitGs1Elements(text);
  elements.forEach(assertGs1Element);
  return elements.map(({identifier, value}) => [
    FIELD_BY_GS1_IDENTIFIER[identifier],
    value,
  ]);
}

function listMaFields(text) {
  const [, udiDi, productionData = ''] = text.match(MA_CODE) ?? [];
  const segments = productionData.split('.').slice(1);
  if (!udiDi || !segments.every(segment => MA_SEGMENT.test(segment))) {
    throw new UdiError('invalid_format', `invalid MA code ${text}`);
  }
  return [
    ['udiDi', udiDi],
    ...segments.map(segment => [
      FIELD_BY_MA_IDENTIFIER[segment[0]],
      segment.slice(1),
    ]),
  ];
}

function buildUdi(fields) {
  const udi = {
    udiDi: null,
    batchNo: null,
    serialNo: null,
    producedOn: null,
    expiresOn: null,
  };
  for (const [name, text] of fields) {
    const value = name.endsWith('On') ? parseDate(text) : text;
    if (udi[name] !== null && udi[name] !== value) {
      throw new UdiError(
        'invalid_format',
        `${name} is both ${udi[name]} and ${value}`,
      );
    }
    udi[name] = value;
  }
  return udi;
}

/**
 * Parses a GS1 or MA code to `{udiDi, batchNo, serialNo, producedOn, expiresOn}`,
 * or throws a UdiError. An absent field is null; so is `udiDi` in the second
 * barcode of a split label.
 */
export function parseUdi(text) {
  if (text.length > MAX_UDI_LENGTH) {
    throw new UdiError(
      'invalid_format',
      `text length ${text.length} exceeds ${MAX_UDI_LENGTH}`,
    );
  }
  // A Chinese keyboard types full-width brackets and digits.
  const code = text.normalize('NFKC').trim().replace(SYMBOLOGY_IDENTIFIER, '');
  const fields = code.startsWith('MA.')
    ? listMaFields(code)
    : listGs1Fields(code);
  const udiFields = fields.filter(([name]) => name);
  if (udiFields.length === 0) {
    throw new UdiError('invalid_format', `no UDI data in "${code}"`);
  }
  return buildUdi(udiFields);
}
