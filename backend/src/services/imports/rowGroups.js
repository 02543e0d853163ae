import {getPrefixedField} from '../../schemas/importRows.js';

/**
 * The columns of a row that describe one related record, such as `permitNumber`.
 * The first of `names` identifies the record.
 */
function defineRowGroup(prefix, names) {
  const fieldByName = Object.fromEntries(
    names.map(name => [name, getPrefixedField(prefix, name)]),
  );
  return {
    fieldByName,
    readValues(rowValues) {
      const values = {};
      for (const name of names) {
        if (fieldByName[name] in rowValues) {
          values[name] = rowValues[fieldByName[name]];
        }
      }
      return values;
    },
    getChangedFields: plan =>
      (plan.isNew ? [names[0]] : plan.getChangedNames()).map(
        name => fieldByName[name],
      ),
    writeValues(rowValues, record) {
      for (const name of names) {
        rowValues[fieldByName[name]] = record[name];
      }
    },
  };
}

const CERTIFICATE_NAMES = [
  'number',
  'type',
  'issuer',
  'validFrom',
  'validTo',
  'coveredClasses',
  'scopeCodes',
];

export const registrationGroup = defineRowGroup(
  'registration',
  CERTIFICATE_NAMES,
);
export const licenceGroup = defineRowGroup('licence', CERTIFICATE_NAMES);
export const permitGroup = defineRowGroup('permit', CERTIFICATE_NAMES);
export const filingGroup = defineRowGroup('filing', CERTIFICATE_NAMES);
export const contactGroup = defineRowGroup('contact', [
  'name',
  'title',
  'phone',
  'note',
]);

/** The values of a row that are columns of `table`. */
export function readTableValues(table, rowValues) {
  return Object.fromEntries(
    Object.entries(rowValues).filter(([name]) => name in table),
  );
}
