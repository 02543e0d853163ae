import {sql} from 'drizzle-orm';
import supertest from 'supertest';
import {beforeEach, expect, test} from 'vitest';
import {createApp} from '../../src/app.js';
import {createLogger} from '../../src/config/logger.js';
import {PASSWORD, registerCompany} from '../support/accounts.js';
import {database, JWT_SECRET} from '../support/testServer.js';

let logLines;

const logger = createLogger('info', {write: line => logLines.push(line)});
const app = createApp({database, logger, jwtSecret: JWT_SECRET});

beforeEach(() => {
  logLines = [];
});

test('logs requests without credentials, tokens or search text', async () => {
  const {email} = (await registerCompany()).user;
  const {body} = await supertest(app)
    .post('/auth/login')
    .send({email, password: PASSWORD});
  await supertest(app)
    .get('/customers?q=binjiang')
    .auth(body.accessToken, {type: 'bearer'});
  await supertest(app)
    .post('/auth/login')
    .type('json')
    .send(`{"password":"${PASSWORD}"`);

  const secrets = [
    email,
    PASSWORD,
    body.accessToken,
    body.refreshToken,
    'binjiang',
  ];

  expect(logLines.map(line => JSON.parse(line).res.status)).toEqual([
    200, 200, 400,
  ]);
  expect(secrets.filter(secret => logLines.join().includes(secret))).toEqual(
    [],
  );
});

test('logs a failed query without its parameters', async () => {
  const error = await database.db
    .execute(sql`insert into passwords (password_hash) values (${PASSWORD})`)
    .catch(queryError => queryError);

  logger.error({error}, 'unhandled error');

  expect(logLines.join()).toContain('violates not-null constraint');
  expect(logLines.join()).not.toContain(PASSWORD);
});
