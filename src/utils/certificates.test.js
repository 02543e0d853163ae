import {getValidity, summarizeCertificates} from './certificates';

const TODAY = '2027-06-30';

function buildCertificate(fields) {
  return {
    type: 'business_licence',
    validFrom: null,
    validTo: null,
    verifiedAt: '2027-01-10T02:00:00Z',
    ...fields,
  };
}

function summarizePermits(permits) {
  return summarizeCertificates(
    'customer',
    [{}, ...permits].map(buildCertificate),
    TODAY,
  );
}

test.each([
  [{validTo: '2027-06-29'}, 'expired'],
  [{validTo: '2027-06-30'}, 'expiring'],
  [{validTo: '2027-08-29'}, 'expiring'],
  [{validTo: '2027-08-30'}, 'valid'],
  [{validTo: null}, 'valid'],
  [{validFrom: '2027-07-01'}, 'not_yet_valid'],
  [{verifiedAt: null}, 'unverified'],
])('a certificate with %j is %s', (fields, expectedValidity) => {
  expect(getValidity(buildCertificate(fields), TODAY)).toBe(expectedValidity);
});

test('the summary reports a missing permit', () => {
  expect(summarizePermits([])).toEqual({
    requirement: 'permit',
    validity: 'missing',
  });
});

test('the summary reports an expired permit beside a valid one of another type', () => {
  const summary = summarizePermits([
    {type: 'device_trading_filing'},
    {type: 'device_trading_permit', validTo: '2027-02-28'},
  ]);

  expect(summary).toMatchObject({requirement: 'permit', validity: 'expired'});
});

test('the summary ignores an expired permit once a valid one of its type is on file', () => {
  const summary = summarizePermits([
    {type: 'device_trading_permit', validTo: '2027-02-28'},
    {type: 'device_trading_permit', validTo: '2032-02-28'},
  ]);

  expect(summary).toMatchObject({
    validity: 'valid',
    certificate: {validTo: '2032-02-28'},
  });
});
