import {filterPermits, selectCertificate} from '../../rules/compliance.js';
import {filingGroup, licenceGroup, permitGroup} from './rowGroups.js';

const PERMIT_TYPE_PATTERNS = [
  ['drug_trading_permit', /药品经营|^\p{Script=Han}[A-Z]{2}\d{7,9}$/u],
  ['device_trading_filing', /经营备/],
  ['device_trading_permit', /经营许/],
  ['production_permit', /生产[许备]/],
  ['institution_permit', /执业许可|^[A-Z\d-]{22}$/],
];
const INSTITUTION_TYPES = ['hospital', 'clinic'];

function findPermitType(text) {
  return PERMIT_TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** From the number, the kind of customer, or the header above the number. */
function inferPermitType(number, counterparty, header) {
  const isInstitution = INSTITUTION_TYPES.includes(counterparty.type);
  return (
    findPermitType(number) ??
    (isInstitution ? 'institution_permit' : findPermitType(header))
  );
}

/** Returns `{group, values}` for each certificate that `row` describes. */
export function readCertificates(row, counterparty, report) {
  const permitType = inferPermitType(
    row.values.permitNumber ?? '',
    counterparty,
    report.getColumnName('permitNumber'),
  );
  const defaultsByGroup = new Map([
    [
      licenceGroup,
      {type: 'business_licence', number: counterparty.socialCreditCode},
    ],
    [permitGroup, {type: permitType}],
    [filingGroup, {type: 'device_trading_filing'}],
  ]);

  const entries = [];
  for (const [group, {type, number}] of defaultsByGroup) {
    const cellValues = group.readValues(row.values);
    if (Object.keys(cellValues).length === 0) {
      continue;
    }
    const values = {type, number, ...cellValues};
    const missingName = ['number', 'type'].find(name => !values[name]);
    if (missingName) {
      report.addError(row, group.fieldByName[missingName], 'required');
    } else {
      entries.push({group, values});
    }
  }
  return entries;
}

function getPermitStatus(certificates, ownerType, today) {
  const permits = filterPermits(certificates, ownerType);
  const coveringPermits = permits.filter(
    permit => permit.coveredClasses.length > 0,
  );
  return permits.length > 0 && coveringPermits.length === 0
    ? 'class_not_covered'
    : selectCertificate(coveringPermits, today).status;
}

/** Checks whether a counterparty's `certificates` let it trade any class. */
export function getCounterpartyChecks(certificates, ownerType, today) {
  const licences = certificates.filter(({type}) => type === 'business_licence');
  return [
    {requirement: 'licence', status: selectCertificate(licences, today).status},
    {
      requirement: 'permit',
      status: getPermitStatus(certificates, ownerType, today),
    },
  ];
}
