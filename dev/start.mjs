import {existsSync} from 'node:fs';
import {randomBytes} from 'node:crypto';
import concurrently from 'concurrently';
import {TEST_LOGINS, TEST_PASSWORD} from './testLogins.mjs';

const {
  DATABASE_URL = 'postgresql://127.0.0.1:5432/lotwise_dev',
  HOST = '127.0.0.1',
  PORT = '3000',
  PREVIEW_PORT = '5173',
  METRO_PORT = '8081',
} = process.env;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!existsSync('backend/node_modules')) {
  exitWithMessage(
    'The server packages are missing. Run: npm ci --prefix backend',
  );
}
const {createDatabaseIfMissing, prepareDatabase} =
  await import('./prepareDatabase.mjs');

await createDatabaseIfMissing(DATABASE_URL).catch(error =>
  exitWithMessage(
    `Cannot use PostgreSQL: ${error.message || error.code}\n` +
      'Start it, or set DATABASE_URL, for example:\n' +
      '  DATABASE_URL=postgresql://user:password@localhost:5432/lotwise_dev npm run dev',
  ),
);
console.log(
  'Preparing the database. The first run also loads the demo company.',
);
await prepareDatabase(DATABASE_URL);

const serverUrl = `http://127.0.0.1:${PORT}`;
const {result} = concurrently(
  [
    {
      name: 'server',
      command: 'node --watch-path=src src/server.js',
      cwd: 'backend',
      env: {
        DATABASE_URL,
        HOST,
        PORT,
        JWT_SECRET: randomBytes(32).toString('hex'),
        REGISTRATION_LIMIT: '10000',
        LOG_LEVEL: 'warn',
      },
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${HOST} --port ${METRO_PORT}`,
    },
    {
      name: 'preview',
      command: `vite serve dev --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
      env: {VITE_SERVER_URL: serverUrl},
    },
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);

console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  Server   ${serverUrl}
  Metro    http://127.0.0.1:${METRO_PORT}

  Sign in as ${TEST_LOGINS[0].email} with the password ${TEST_PASSWORD}.
  Press Ctrl-C to stop.
`);

await result.catch(() => {
  process.exitCode = 1;
});
