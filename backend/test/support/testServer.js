import {randomBytes} from 'node:crypto';
import {afterAll, beforeEach, inject} from 'vitest';
import {createApp} from '../../src/app.js';
import {createLogger} from '../../src/config/logger.js';
import {connectDatabase} from '../../src/database/connection.js';

export const JWT_SECRET = 'a secret that only the tests use';

/** Every test starts at 10:00 on 2027-01-10 in Shanghai. */
const START_TIME = '2027-01-10T02:00:00Z';

let now = new Date(START_TIME);

export function getNow() {
  return now;
}

export function setNow(isoTime) {
  now = new Date(isoTime);
}

/** An address of a random network in the range that is reserved for documentation. */
function createClientAddress() {
  const groups = randomBytes(4).toString('hex').match(/.{4}/g);
  return `2001:db8:${groups.join(':')}::1`;
}

let clientAddress = createClientAddress();

/** Each test has its own, so that tests do not share the limit on failed attempts. */
export function getClientAddress() {
  return clientAddress;
}

const logger = createLogger('error');

export const database = connectDatabase(inject('databaseUrl'), logger);

export const server = createApp({
  database,
  logger,
  jwtSecret: JWT_SECRET,
  trustedProxyCount: 1,
  registrationLimit: 10_000,
  getNow,
}).listen(0, '127.0.0.1');

await new Promise(resolve => server.once('listening', resolve));

beforeEach(() => {
  setNow(START_TIME);
  clientAddress = createClientAddress();
});

afterAll(async () => {
  server.close();
  await database.pool.end();
});
