import {randomUUID} from 'node:crypto';
import {insertUser} from '../../src/services/accounts/insertUser.js';
import {hashPassword} from '../../src/services/accounts/passwords.js';
import {runCommand} from '../../src/services/common/context.js';
import {createApiClient} from './apiClient.js';
import {database, getNow} from './testServer.js';

export const PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(PASSWORD);

export const anonymous = createApiClient();

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildRegistration(fields) {
  return {
    companyName: 'Hengkang Medical',
    licenceNo: '91330108MA2GK7L339',
    displayName: 'Chen Jing',
    email: createEmail(),
    password: PASSWORD,
    ...fields,
  };
}

/** Returns the session of a new company's manager. */
export function registerCompany(fields) {
  return anonymous.create('/auth/register', buildRegistration(fields));
}

/** Returns a client for the manager of a new company. */
export async function createManager() {
  const {user} = await registerCompany();
  return createApiClient(user);
}

/** Returns a client for a new user with `role` in the manager's company. */
export async function createColleague(manager, role) {
  const user = await runCommand({database, now: getNow()}, context =>
    insertUser(
      context,
      {id: manager.user.companyId},
      {displayName: `A ${role} user`, email: createEmail(), passwordHash, role},
    ),
  );
  return createApiClient(user);
}
