import {describe, expect, test} from 'vitest';
import {getCoveredClasses} from '../../src/rules/certificates.js';
import {checkCompliance} from '../../src/rules/compliance.js';

const EXPIRED = {validTo: '2027-01-09'};

function buildCertificate(ownerType, {type, coveredClasses, ...fields}) {
  const id = `${ownerType} ${type} ${fields.validTo}`;
  return {
    id,
    chainId: id,
    ownerType,
    ownerId: ownerType,
    productId: ownerType === 'product' ? 'product' : null,
    type,
    number: 'NO-1',
    validFrom: null,
    validTo: null,
    coveredClasses: getCoveredClasses(type, coveredClasses),
    scopeCodes: [],
    verifiedAt: new Date('2027-01-01T00:00:00Z'),
    archivedAt: null,
    ...fields,
  };
}

/** The blocking checks of a one-line order that passes unless an option overrides a part of it. */
function listProblems({
  kind = 'sales',
  product,
  licences = [{}],
  permits = [{type: 'institution_permit'}],
  registrations = [{}],
  companyCertificates = [],
}) {
  const partyType = kind === 'sales' ? 'customer' : 'partner';
  const checks = checkCompliance({
    kind,
    company: {id: 'company', name: 'Hengkang Medical'},
    counterparty: {id: partyType, name: 'Yongan Medical'},
    products: [
      {
        id: 'product',
        name: 'Locking plate',
        deviceClass: 'III',
        catalogCode: '13-01-01',
        ...product,
      },
    ],
    certificates: [
      ...licences.map(fields =>
        buildCertificate(partyType, {type: 'business_licence', ...fields}),
      ),
      ...permits.map(fields => buildCertificate(partyType, fields)),
      ...registrations.map(fields =>
        buildCertificate('product', {type: 'registration', ...fields}),
      ),
      ...companyCertificates.map(fields => buildCertificate('company', fields)),
    ],
    today: '2027-01-10',
    requiresVerification: true,
  });
  return checks
    .filter(check => check.isBlocking)
    .map(check => `${check.ownerType} ${check.requirement} ${check.status}`);
}

describe.each([
  ['licences', 'customer licence', {}],
  ['permits', 'customer permit', {type: 'institution_permit'}],
  ['registrations', 'product registration', {}],
])('%s', (optionName, subject, baseFields) => {
  test.each([
    ['expired', EXPIRED],
    ['not_yet_valid', {validFrom: '2027-01-11'}],
    ['unverified', {verifiedAt: null}],
    ['missing', {archivedAt: '2027-01-02T00:00:00Z'}],
  ])('block as %s with %j', (status, fields) => {
    expect(listProblems({[optionName]: [{...baseFields, ...fields}]})).toEqual([
      `${subject} ${status}`,
    ]);
  });

  test('block when none is on file', () => {
    expect(listProblems({[optionName]: []})).toEqual([`${subject} missing`]);
  });

  test.each([
    {validFrom: '2027-01-10'},
    {validTo: '2027-01-10'},
    {validTo: null},
  ])('pass with %j', fields => {
    expect(listProblems({[optionName]: [{...baseFields, ...fields}]})).toEqual(
      [],
    );
  });
});

describe('permit coverage', () => {
  test.each([
    [{type: 'device_trading_permit'}, ['I', 'III']],
    [{type: 'production_permit'}, ['I']],
    [{type: 'permit_exemption'}, ['I']],
    [{type: 'device_trading_permit', coveredClasses: ['III']}, ['III']],
    [
      {type: 'production_permit', coveredClasses: ['II', 'drug']},
      ['II', 'drug'],
    ],
    [{type: 'permit_exemption', coveredClasses: ['II']}, ['II']],
    [{type: 'device_trading_filing'}, ['I', 'II']],
    [{type: 'device_trading_filing', coveredClasses: ['III']}, ['I', 'II']],
    [{type: 'institution_permit'}, ['I', 'II', 'III', 'drug']],
    [{type: 'drug_trading_permit'}, ['drug']],
    [{type: 'gmp'}, []],
    [{type: 'authorization'}, []],
    [{type: 'other'}, []],
  ])('%j passes %j and blocks the other classes', (permit, expectedClasses) => {
    const passingClasses = ['I', 'II', 'III', 'drug'].filter(
      deviceClass =>
        listProblems({permits: [permit], product: {deviceClass}}).length === 0,
    );

    expect(passingClasses).toEqual(expectedClasses);
  });

  test('an institution permit does not let a supplier sell', () => {
    expect(listProblems({kind: 'purchase'})).toEqual([
      'partner permit missing',
    ]);
  });

  test.each([
    [['04'], '13-01-01', ['customer permit scope_not_covered']],
    [['04', '13'], '13-01-01', []],
    [['6840'], '6840', []],
    [['04'], '', []],
  ])(
    'scopeCodes %j and catalogCode "%s" give %j',
    (scopeCodes, catalogCode, expectedProblems) => {
      const permits = [{type: 'device_trading_permit', scopeCodes}];

      expect(listProblems({permits, product: {catalogCode}})).toEqual(
        expectedProblems,
      );
    },
  );

  test('an expired authorization does not block', () => {
    const permits = [
      {type: 'institution_permit'},
      {type: 'authorization', ...EXPIRED},
    ];

    expect(listProblems({permits})).toEqual([]);
  });
});

describe('the own company', () => {
  test.each([
    ['business_licence', 'company licence expired'],
    ['device_trading_permit', 'company permit expired'],
  ])('blocks with an expired %s', (type, expectedProblem) => {
    expect(listProblems({companyCertificates: [{type, ...EXPIRED}]})).toEqual([
      expectedProblem,
    ]);
  });

  test('passes with nothing on file', () => {
    expect(listProblems({companyCertificates: []})).toEqual([]);
  });

  test('passes once the expired licence is renewed', () => {
    const companyCertificates = [
      {type: 'business_licence', ...EXPIRED},
      {type: 'business_licence'},
    ];

    expect(listProblems({companyCertificates})).toEqual([]);
  });

  test('passes with an expired permit that the order does not need', () => {
    expect(
      listProblems({
        companyCertificates: [{type: 'drug_trading_permit', ...EXPIRED}],
      }),
    ).toEqual([]);
  });
});

test('a purchase needs the registration too', () => {
  const problems = listProblems({
    kind: 'purchase',
    permits: [{type: 'device_trading_permit'}],
    registrations: [EXPIRED],
  });

  expect(problems).toEqual(['product registration expired']);
});

test('a product without a class blocks', () => {
  expect(listProblems({product: {deviceClass: null}})).toEqual([
    'product classification missing',
  ]);
});

test('reports every problem at once', () => {
  expect(
    listProblems({licences: [EXPIRED], permits: [], registrations: []}),
  ).toEqual([
    'customer licence expired',
    'customer permit missing',
    'product registration missing',
  ]);
});
