import {userInfo} from 'node:os';
import {promisify} from 'node:util';
import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// An idle connection is worth keeping, because it holds the prepared statements.
const IDLE_TIMEOUT_MS = 600_000;
// Compiling a report's query takes longer than running it, and the default page
// cost is that of a spinning disk. `options` in DATABASE_URL replaces these.
const SESSION_OPTIONS = '-c jit=off -c random_page_cost=1.1 -c work_mem=16MB';
// Releases the locks of a process that froze or lost its network. An import can
// spend 30 s between two statements.
const IDLE_TRANSACTION_TIMEOUT_MS = 90_000;
const DEADLOCK_DETECTED = '40P01';

// libpq's default for a URL without a user; pg reads only the USER variable.
pg.defaults.user ??= userInfo().username;

function createDrizzle(client) {
  return drizzle({client, casing: 'snake_case'});
}

export function connectDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS,
  });
  // A connection keeps one Drizzle instance, so that its prepared queries are
  // reused by later transactions.
  const dbByClient = new WeakMap();

  function logConnectionError(error) {
    logger.warn({error}, 'database connection closed');
  }

  pool.on('error', logConnectionError);
  pool.on('connect', client => {
    client.on('error', logConnectionError);
    // pg's own promise form keeps every result in memory until a full collection.
    const query = promisify(client.query).bind(client);
    dbByClient.set(client, createDrizzle({query}));
  });

  async function attemptTransaction(callback) {
    const client = await pool.connect();
    try {
      await client.query('begin');
      const result = await callback(dbByClient.get(client));
      const {command} = await client.query('commit');
      if (command !== 'COMMIT') {
        throw new Error(
          `commit ended in ${command}, because callback ignored a failed statement`,
        );
      }
      return result;
    } catch (error) {
      await client.query('rollback').catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  // Stock commands lock in a fixed order. A rare pair of other commands, such as
  // renaming a customer while its order ships, can still deadlock.
  async function runTransaction(callback) {
    try {
      return await attemptTransaction(callback);
    } catch (error) {
      if (error.cause?.code !== DEADLOCK_DETECTED) {
        throw error;
      }
      logger.warn({error}, 'retrying a transaction after a deadlock');
      return attemptTransaction(callback);
    }
  }

  return {pool, db: createDrizzle(pool), runTransaction};
}
