import {userInfo} from 'node:os';
import {promisify} from 'node:util';
import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
// An idle connection is worth keeping, because it holds the prepared statements.
const IDLE_TIMEOUT_MS = 600_000;
const DEADLOCK_DETECTED = '40P01';

const SESSION_SETTINGS = `
  -- formatIsoTimestamp reads times in UTC.
  set time zone 'UTC';
  -- Compiling a report's query takes longer than running it.
  set jit = off;
  -- The default is the cost on a spinning disk.
  set random_page_cost = 1.1;
  -- A year's sales are grouped in memory.
  set work_mem = '16MB';
  -- Releases the locks of a process that froze or lost its network. An import
  -- can spend 30 s between two statements.
  set idle_in_transaction_session_timeout = '90s'`;

// libpq's default for a URL without a user; pg reads only the USER variable.
pg.defaults.user ??= userInfo().username;

function createDrizzle(client) {
  return drizzle({client, casing: 'snake_case'});
}

export function connectDatabase(databaseUrl, logger) {
  // A connection keeps one Drizzle instance, so that its prepared queries are
  // reused by later transactions.
  const dbByClient = new WeakMap();

  function logConnectionError(error) {
    logger.warn({error}, 'database connection closed');
  }

  async function prepareConnection(client) {
    client.on('error', logConnectionError);
    // pg's own promise form keeps every result in memory until a full collection.
    const query = promisify(client.query).bind(client);
    dbByClient.set(client, createDrizzle({query}));
    await query(SESSION_SETTINGS);
  }

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    onConnect: prepareConnection,
    pipeline: true,
  });
  pool.on('error', logConnectionError);

  async function useConnection(callback) {
    const client = await pool.connect();
    try {
      return await callback(dbByClient.get(client));
    } finally {
      client.release();
    }
  }

  function attemptTransaction(callback) {
    return useConnection(async db => {
      try {
        await db.$client.query('begin');
        const result = await callback(db);
        const {command} = await db.$client.query('commit');
        if (command !== 'COMMIT') {
          throw new Error(
            `commit ended in ${command}, because callback ignored a failed statement`,
          );
        }
        return result;
      } catch (error) {
        await db.$client.query('rollback').catch(logConnectionError);
        throw error;
      }
    });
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

  return {pool, db: createDrizzle(pool), useConnection, runTransaction};
}
