import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createLogger} from '../../src/config/logger.js';
import {connectDatabase} from '../../src/database/connection.js';
import {migrateDatabase} from '../../src/database/migrateDatabase.js';
import {createManager} from '../support/accounts.js';
import {dumpCompanyRows, selectCompanyRows} from '../support/companyData.js';
import {createEmptyDatabase} from '../support/databases.js';
import {setNow} from '../support/testServer.js';
import {
  createApprovedOrder,
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

const INITIAL_MIGRATION_COUNT = 2;

const manager = await createManager();
const {companyId} = manager.user;
const {databaseUrl, dropDatabase} = await createEmptyDatabase();
const {db, pool} = connectDatabase(databaseUrl, createLogger('error'));

async function tradeForTwoYears() {
  const product = await createRegisteredProduct(manager);
  const batch = await receiveBatch(manager, product);
  const sale = await shipBatch(manager, batch);
  const purchase = await createApprovedOrder(manager, {
    kind: 'purchase',
    product,
  });
  const cancelledSale = await createApprovedOrder(manager, {product});
  for (const {id} of [sale, purchase]) {
    await manager.create('/payments', {orderId: id, amountFen: 100});
  }
  setNow('2028-01-10T02:00:00Z');
  await manager.create(`/orders/${cancelledSale.id}/cancel`, {reason: 'Late'});
}

async function applyInitialMigrations() {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'lotwise-'));
  await cp(new URL('../../migrations', import.meta.url), migrationsFolder, {
    recursive: true,
  });
  const journalFile = path.join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  const entries = journal.entries.slice(0, INITIAL_MIGRATION_COUNT);
  await writeFile(journalFile, JSON.stringify({...journal, entries}));
  await migrate(db, {migrationsFolder});
  await rm(migrationsFolder, {recursive: true});
}

/** Copies the tables and columns of the initial schema. */
async function copyCompany() {
  const {rows: tables} = await pool.query(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by 1`,
  );
  const setTriggers = state =>
    pool.query(
      tables
        .map(({name}) => `alter table ${name} ${state} trigger user`)
        .join(';'),
    );
  const inserts = tables.map(
    ({name, columns}) => `copied_${name} as (
      insert into ${name} (${columns}) select ${columns} from jsonb_populate_recordset(
        null::${name}, jsonb_path_query_array($1, '$[*] ? (@.name == "${name}").content')))`,
  );

  await setTriggers('disable');
  // One statement, because products and certificates refer to each other.
  await pool.query(`with ${inserts.join(', ')} select`, [
    JSON.stringify(await selectCompanyRows(companyId)),
  ]);
  await setTriggers('enable');
}

beforeAll(async () => {
  await tradeForTwoYears();
  await applyInitialMigrations();
  await copyCompany();
  await migrateDatabase(databaseUrl);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase();
});

test('a company stored in the initial schema migrates to the rows that the server writes', async () => {
  expect(await dumpCompanyRows(companyId, pool)).toEqual(
    await dumpCompanyRows(companyId),
  );
});

test.for(['payments', 'stock_documents'])(
  '%s is append-only after the migrations',
  async tableName => {
    const result = pool.query(`update ${tableName} set customer_id = null`);

    await expect(result).rejects.toThrow(`table ${tableName} is append-only`);
  },
);
