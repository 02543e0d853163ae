import {createLogger} from '../../backend/src/config/logger.js';
import {connectDatabase} from '../../backend/src/database/connection.js';
import {insertUser} from '../../backend/src/services/accounts/insertUser.js';
import {hashPassword} from '../../backend/src/services/accounts/passwords.js';
import {runCommand} from '../../backend/src/services/common/context.js';
import {anonymous, createApiClient, createEmail, PASSWORD} from './api.mjs';

/** Returns a client for a new user with `role` in the manager's company. */
export async function createColleague(manager, role) {
  const email = createEmail();
  const passwordHash = await hashPassword(PASSWORD);
  const database = connectDatabase(
    process.env.E2E_DATABASE_URL,
    createLogger('error'),
  );
  try {
    await runCommand({database, now: new Date()}, context =>
      insertUser(
        context,
        {id: manager.user.companyId},
        {displayName: `A ${role} user`, email, passwordHash, role},
      ),
    );
  } finally {
    await database.pool.end();
  }
  return createApiClient(
    await anonymous.create('/auth/login', {email, password: PASSWORD}),
  );
}
