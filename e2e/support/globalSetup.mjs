import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {build, preview} from 'vite';
import {createApp} from '../../backend/src/app.js';
import {createLogger} from '../../backend/src/config/logger.js';
import {connectDatabase} from '../../backend/src/database/connection.js';
import {createMigratedDatabase} from '../../backend/test/support/databases.js';

/** Starts the real server on a throwaway database, with builds of the desktop app and the preview. */
export default async function startServers() {
  const {databaseUrl, dropDatabase} = await createMigratedDatabase();
  const logger = createLogger('error');
  const database = connectDatabase(databaseUrl, logger);
  const jwtSecret = randomBytes(32).toString('hex');
  const apiServer = createApp({
    database,
    logger,
    jwtSecret,
    registrationLimit: 10_000,
  }).listen(0, '127.0.0.1');
  await once(apiServer, 'listening');
  process.env.VITE_SERVER_URL = `http://127.0.0.1:${apiServer.address().port}`;

  await build({root: 'web', logLevel: 'error'});
  await build({root: 'dev', logLevel: 'error'});
  const previewServer = await preview({
    root: 'dev',
    preview: {host: '127.0.0.1', port: 0},
  });
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls.local[0];
  process.env.E2E_DATABASE_URL = databaseUrl;

  return async function stopServers() {
    await previewServer.close();
    apiServer.close();
    await database.pool.end();
    await dropDatabase();
  };
}
