import {expect, test} from 'vitest';
import {createManager} from '../support/accounts.js';
import {queryRows} from '../support/companyData.js';

async function queryNames(statement) {
  const rows = await queryRows(statement);
  return rows.map(row => row.name).sort();
}

function queryTriggerTables(triggerName, events) {
  return queryNames(
    `select event_object_table as name from information_schema.triggers
     where trigger_name = '${triggerName}' and action_timing = 'BEFORE'
     group by name
     having string_agg(event_manipulation, ' ' order by event_manipulation) = '${events}'`,
  );
}

test('every table with updated_at has its trigger', async () => {
  const tableNames = await queryNames(
    `select table_name as name from information_schema.columns
     where table_schema = 'public' and column_name = 'updated_at'`,
  );

  expect(tableNames).toContain('customers');
  expect(await queryTriggerTables('set_updated_at', 'INSERT UPDATE')).toEqual(
    tableNames,
  );
});

test('the ledger tables have the append-only trigger', async () => {
  expect(await queryTriggerTables('reject_change', 'DELETE UPDATE')).toEqual(
    expect.arrayContaining([
      'audit_entries',
      'credit_notes',
      'payments',
      'stock_documents',
      'stock_moves',
    ]),
  );
});

test.for([
  `update audit_entries set action = 'update'`,
  'delete from audit_entries',
])('the append-only trigger refuses: %s', async statement => {
  const {user} = await createManager();

  const result = queryRows(`${statement} where company_id = $1`, [
    user.companyId,
  ]);

  await expect(result).rejects.toThrow('table audit_entries is append-only');
});

test('company_id leads every primary and foreign key of company data', async () => {
  const otherKeyNames = await queryNames(
    `select conname as name from pg_constraint
     join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where connamespace = 'public'::regnamespace and contype in ('p', 'f')
       and attname <> 'company_id'`,
  );

  expect(otherKeyNames).toEqual(['companies_pkey', 'rate_limits_pkey']);
});

test('every amount is a bigint', async () => {
  const typeNames = await queryNames(
    `select distinct data_type as name from information_schema.columns
     where table_schema = 'public' and column_name ~ '_fen$'`,
  );

  expect(typeNames).toEqual(['bigint']);
});
