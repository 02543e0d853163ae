import openApiDocument from '../../../backend/openapi.json';
import {i18n} from '../../locales/i18n';
import {AUDITED_TABLES} from './auditedTables';
import {getEnumPrefix, getLabelKey} from './fieldTextKeys';
import {isReferenceField, STORE_NAMES_BY_FIELD} from './recordNames';

const {action, changes} =
  openApiDocument.components.schemas.AuditEntry.properties;
const FIELDS_BY_TABLE = changes['x-fields-by-table'];
const TABLE_NAMES = Object.keys(FIELDS_BY_TABLE).sort();
const FIELDS = TABLE_NAMES.flatMap(tableName =>
  Object.entries(FIELDS_BY_TABLE[tableName]).map(([name, enumValues]) => ({
    tableName,
    name,
    enumValues,
  })),
);

function listTextNames(textKey) {
  return Object.keys(i18n.t(textKey, {returnObjects: true})).sort();
}

test('every audited table has a name', () => {
  expect(listTextNames('audit.tables')).toEqual(TABLE_NAMES);
});

test('every audited table has an icon', () => {
  expect(Object.keys(AUDITED_TABLES).sort()).toEqual(TABLE_NAMES);
});

test('every audited action has a name', () => {
  expect(listTextNames('audit.actions')).toEqual([...action.enum].sort());
});

test('every audited field has a label', () => {
  const unlabelledFields = FIELDS.filter(
    ({tableName, name}) => !i18n.exists(getLabelKey(tableName, name)),
  );

  expect(unlabelledFields).toEqual([]);
});

test('every value of an audited enum has a label', () => {
  const unlabelledEnums = FIELDS.filter(({tableName, name, enumValues}) =>
    enumValues.some(
      value => !i18n.exists(`${getEnumPrefix(tableName, name)}.${value}`),
    ),
  );

  expect(unlabelledEnums).toEqual([]);
});

test('every audited id has a store that names it', () => {
  const unnamedFields = FIELDS.filter(
    ({name}) => isReferenceField(name) && !STORE_NAMES_BY_FIELD[name],
  );

  expect(unnamedFields).toEqual([]);
});
