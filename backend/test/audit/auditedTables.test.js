import {beforeAll, expect, test} from 'vitest';
import {getUniqueValues} from '../../src/rules/collections.js';
import {
  AUDIT_ACTIONS,
  AUDITED_FIELDS_BY_TABLE,
} from '../../src/services/audit/auditedTables.js';
import {createFixture} from '../access/support/Fixture.js';
import {buildRequest, sendValidRequest} from '../access/support/requests.js';
import {PROTECTED_ROUTES} from '../access/support/routes.js';
import {queryRows} from '../support/companyData.js';

const SETUP_TIMEOUT_MS = 120_000;

const entries = [];

beforeAll(async () => {
  for (const route of PROTECTED_ROUTES.filter(({method}) => method !== 'get')) {
    const fixture = await createFixture();
    await sendValidRequest(
      fixture.manager,
      route,
      await buildRequest(route, fixture),
    );
    const rows = await queryRows(
      'select table_name as "tableName", action, changes from audit_entries where company_id = $1',
      [fixture.companyId],
    );
    entries.push(...rows);
  }
}, SETUP_TIMEOUT_MS);

test('declares exactly the tables that the write routes audit', () => {
  const tableNames = getUniqueValues(entries.map(entry => entry.tableName));

  expect(tableNames.sort()).toEqual(
    Object.keys(AUDITED_FIELDS_BY_TABLE).sort(),
  );
});

test('declares every action that the write routes audit', () => {
  const actions = getUniqueValues(entries.map(entry => entry.action));

  expect(actions.filter(action => !AUDIT_ACTIONS.includes(action))).toEqual([]);
});

test('declares every field that the write routes audit', () => {
  const undeclaredFields = entries.flatMap(({tableName, changes}) =>
    Object.keys(changes)
      .filter(field => !AUDITED_FIELDS_BY_TABLE[tableName]?.[field])
      .map(field => `${tableName}.${field}`),
  );

  expect(getUniqueValues(undeclaredFields)).toEqual([]);
});
