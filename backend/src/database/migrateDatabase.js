import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {createLogger} from '../config/logger.js';
import {connectDatabase} from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export async function migrateDatabase(databaseUrl) {
  const {db, pool} = connectDatabase(databaseUrl, createLogger('error'));
  try {
    await migrate(db, {migrationsFolder: MIGRATIONS_DIRECTORY});
  } finally {
    await pool.end();
  }
}
