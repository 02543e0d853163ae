import {anonymous, createApiClient, createEmail, PASSWORD} from './api.mjs';

/** Returns a client for a new user with `role` in the manager's company. */
export async function createColleague(
  manager,
  role,
  displayName = `A ${role} user`,
) {
  const {code} = await manager.create('/invites', {role});
  const session = await anonymous.create('/auth/join', {
    code,
    displayName,
    email: createEmail(),
    password: PASSWORD,
  });
  return createApiClient(session);
}
