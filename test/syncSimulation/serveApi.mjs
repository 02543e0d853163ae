// The real server on a throwaway database, as a child process of the test: Jest
// cannot load its ES modules. It answers each message with a command's result.
import {createSecretKey, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createApp} from '../../backend/src/app.js';
import {createLogger} from '../../backend/src/config/logger.js';
import {connectDatabase} from '../../backend/src/database/connection.js';
import {companies} from '../../backend/src/models/companies.js';
import {signAccessToken} from '../../backend/src/services/accounts/accessTokens.js';
import {insertUser} from '../../backend/src/services/accounts/insertUser.js';
import {runCommand} from '../../backend/src/services/common/context.js';
import {createMigratedDatabase} from '../../backend/test/support/databases.js';

const {databaseUrl, dropDatabase} = await createMigratedDatabase();
const logger = createLogger('error');
const database = connectDatabase(databaseUrl, logger);
const jwtSecret = randomUUID();
const tokenKey = createSecretKey(jwtSecret, 'utf8');

function createSessions(roles) {
  return runCommand({database, now: new Date()}, async context => {
    const {db, now} = context;
    const [company] = await db
      .insert(companies)
      .values({
        name: 'Hengkang Medical',
        licenceNo: '91330108MA2GK7L339',
        createdAt: now,
      })
      .returning();
    const sessions = [];
    for (const role of roles) {
      const user = await insertUser(context, company, {
        displayName: `A ${role} user`,
        email: `${randomUUID()}@example.com`,
        passwordHash: '',
        role,
      });
      sessions.push({
        user,
        accessToken: signAccessToken(user, {tokenKey, now}),
      });
    }
    return sessions;
  });
}

async function readAuditedValues(companyId) {
  const {rows} = await database.pool.query(
    'select changes from audit_entries where company_id = $1',
    [companyId],
  );
  return rows.flatMap(row => Object.values(row.changes).map(({to}) => to));
}

const COMMANDS = {createSessions, readAuditedValues};

const server = createApp({
  database,
  logger,
  jwtSecret,
  registrationLimit: 10_000,
}).listen(0, '127.0.0.1');
await once(server, 'listening');

process.on('message', async ({commandName, argument}) =>
  process.send(await COMMANDS[commandName](argument)),
);
process.once('disconnect', async () => {
  server.close();
  server.closeAllConnections();
  await database.pool.end();
  await dropDatabase();
});
process.send(`http://127.0.0.1:${server.address().port}`);
