import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {migrateDatabase} from '../../src/database/migrateDatabase.js';

const LOCAL_SERVER_URL = 'postgresql://127.0.0.1:5432/postgres';

async function executeOnServer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createEmptyDatabase() {
  const serverUrl = process.env.DATABASE_URL ?? LOCAL_SERVER_URL;
  const name = `lotwise_test_${randomBytes(6).toString('hex')}`;
  await executeOnServer(
    serverUrl,
    `create database ${name} encoding 'UTF8' template template0`,
  );

  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    dropDatabase: () =>
      executeOnServer(serverUrl, `drop database ${name} with (force)`),
  };
}

export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.databaseUrl);
  return database;
}
