import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import supertest from 'supertest';
import {afterAll, beforeAll, expect, inject, test} from 'vitest';
import {createApp} from '../../src/app.js';
import {createLogger} from '../../src/config/logger.js';
import {connectDatabase} from '../../src/database/connection.js';
import {uploadImage} from '../media/images.js';
import {createManager, PASSWORD} from '../support/accounts.js';
import {dumpCompanyRows} from '../support/companyData.js';
import {createEmptyDatabase} from '../support/databases.js';
import {JWT_SECRET} from '../support/testServer.js';
import {
  createRegisteredProduct,
  receiveBatch,
  shipBatch,
} from '../support/trading.js';

const runProgram = promisify(execFile);
const logger = createLogger('error');

const manager = await createManager();
const imageKey = await uploadImage(manager);
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lotwise-'));
const {databaseUrl, dropDatabase} = await createEmptyDatabase();
const restoredDatabase = connectDatabase(databaseUrl, logger);

beforeAll(async () => {
  const product = await createRegisteredProduct(manager, {
    registration: {imageKeys: [imageKey]},
  });
  const order = await shipBatch(manager, await receiveBatch(manager, product));
  await manager.create('/payments', {orderId: order.id, amountFen: 100});

  const dumpFile = path.join(outputDirectory, 'backup.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpFile}`,
    inject('databaseUrl'),
  ]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpFile,
  ]);
});

afterAll(async () => {
  await restoredDatabase.pool.end();
  await dropDatabase();
  await rm(outputDirectory, {recursive: true});
});

test('a restored backup has every row of the company', async () => {
  const {companyId} = manager.user;

  const restoredRows = await dumpCompanyRows(companyId, restoredDatabase.pool);

  expect(restoredRows).toEqual(await dumpCompanyRows(companyId));
});

test('a server on the restored backup serves the same image', async () => {
  const client = supertest(
    createApp({database: restoredDatabase, logger, jwtSecret: JWT_SECRET}),
  );
  const session = await client
    .post('/auth/login')
    .send({email: manager.user.email, password: PASSWORD});
  const original = await manager
    .buildRequest('get', `/media/${imageKey}`)
    .expect(200);

  const restored = await client
    .get(`/media/${imageKey}`)
    .auth(session.body.accessToken, {type: 'bearer'});

  expect(restored.body).toEqual(original.body);
});
