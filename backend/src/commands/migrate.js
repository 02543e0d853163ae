import {databaseEnvironment, readEnvironment} from '../config/environment.js';
import {serializeError} from '../config/logger.js';
import {migrateDatabase} from '../database/migrateDatabase.js';

try {
  await migrateDatabase(readEnvironment(databaseEnvironment).DATABASE_URL);
  console.log('The database is up to date.');
} catch (error) {
  const {message, code} = serializeError(error);
  console.error(`Migration of DATABASE_URL failed: ${message || code}`);
  process.exitCode = 1;
}
