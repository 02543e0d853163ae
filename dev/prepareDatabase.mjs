import {createLogger} from '../backend/src/config/logger.js';
import {connectDatabase} from '../backend/src/database/connection.js';
import {migrateDatabase} from '../backend/src/database/migrateDatabase.js';
import {loadDemoCompany} from './demo/loadDemoCompany.mjs';

const UNKNOWN_DATABASE = '3D000';

async function executeStatement(databaseUrl, statement) {
  const {pool} = connectDatabase(databaseUrl, createLogger('silent'));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

/** Rejects if the PostgreSQL server refuses the connection. */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    const url = new URL(databaseUrl);
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = 'postgres';
    await executeStatement(
      url.href,
      `create database "${name.replaceAll('"', '""')}" encoding 'UTF8' template template0`,
    );
  }
}

export async function prepareDatabase(databaseUrl) {
  await migrateDatabase(databaseUrl);
  await loadDemoCompany(databaseUrl);
}
