import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {
  runPreparedStatement,
  selectResponseRows,
} from '../../src/database/statements.js';
import {batches} from '../../src/models/batches.js';
import {certificates} from '../../src/models/certificates.js';
import {orders} from '../../src/models/orders.js';
import {products} from '../../src/models/products.js';
import {
  matchCompany,
  selectRecords,
} from '../../src/services/common/records.js';
import {createManager} from '../support/accounts.js';
import {database} from '../support/testServer.js';
import {createRegisteredProduct, receiveBatch} from '../support/trading.js';

test.for(Object.entries({batches, certificates, orders, products}))(
  'selectRecords gives the same %s as Drizzle',
  async ([, table]) => {
    const manager = await createManager();
    await receiveBatch(manager, await createRegisteredProduct(manager));
    const context = {db: database.db, company: {id: manager.user.companyId}};

    const records = await selectRecords(
      context,
      table,
      sql`true`,
      sql`order by id`,
    );

    expect(records).not.toEqual([]);
    expect(records).toEqual(
      await database.db
        .select()
        .from(table)
        .where(matchCompany(context, table))
        .orderBy(table.id),
    );
  },
);

test.for([
  '2027-01-10T02:00:00.000Z',
  '2027-01-10T02:00:00.500Z',
  '2027-01-10T23:59:59.012Z',
  '1900-01-01T00:00:00.000Z',
])('selectResponseRows gives the time %s as JSON does', async time => {
  const rows = await selectResponseRows(
    database.db,
    sql`select ${time}::timestamptz as time`,
  );

  expect(rows).toEqual([{time}]);
});

test('a connection keeps at most 300 prepared statements', async () => {
  const statementCount = await database.runTransaction(async db => {
    for (let index = 0; index < 400; index += 1) {
      await runPreparedStatement(db, sql.raw(`select ${index}`));
    }
    return db.$count(sql`pg_prepared_statements`, sql`name like 'statement%'`);
  });

  expect(statementCount).toBeLessThanOrEqual(300);
});

test('a transaction that ignores a failed statement is not acknowledged', async () => {
  const result = database.runTransaction(db =>
    db.execute(sql`select 1 / 0`).catch(() => 'ignored'),
  );

  await expect(result).rejects.toThrow('commit ended in ROLLBACK');
});
