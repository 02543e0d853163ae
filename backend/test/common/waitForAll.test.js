import {setImmediate} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {runStatement} from '../../src/database/statements.js';
import {waitForAll} from '../../src/database/waitForAll.js';
import {createManager} from '../support/accounts.js';
import {database} from '../support/testServer.js';

test('a step that outlasts a failed one is rolled back with it', async () => {
  const manager = await createManager();
  const company = await manager.read('/company');
  async function renameCompany(db) {
    await runStatement(db, sql`select 1`);
    await runStatement(
      db,
      sql`update companies set name = 'Renamed' where id = ${company.id}`,
    );
  }
  let renameStep;

  const result = database.runTransaction(db => {
    renameStep = renameCompany(db);
    return waitForAll([Promise.reject(new Error('refused')), renameStep]);
  });

  await expect(result).rejects.toThrow('refused');
  await renameStep;
  expect(await manager.read('/company')).toEqual(company);
});

test('throws the error of the statement that failed first', async () => {
  const result = database.runTransaction(db =>
    waitForAll([
      setImmediate().then(() => runStatement(db, sql`select 1`)),
      runStatement(db, sql`select 1 / 0`),
    ]),
  );

  await expect(result).rejects.toMatchObject({
    cause: {message: 'division by zero'},
  });
});
