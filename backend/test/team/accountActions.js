import {anonymous, createEmail, PASSWORD} from '../support/accounts.js';

export function joinCompany(code, fields) {
  return anonymous.post('/auth/join', {
    code,
    displayName: 'Wang Lei',
    email: createEmail(),
    password: PASSWORD,
    ...fields,
  });
}

/** Returns the session of a new user with `role`. */
export async function inviteColleague(manager, role) {
  const {code} = await manager.create('/invites', {role});
  return (await joinCompany(code)).body;
}

export function signIn({email}, password = PASSWORD) {
  return anonymous.post('/auth/login', {email, password});
}

/** The HTTP status that each token of a session gets. */
export async function getTokenStatuses({accessToken, refreshToken}) {
  const read = await anonymous
    .buildRequest('get', '/company')
    .auth(accessToken, {type: 'bearer'});
  const refresh = await anonymous.post('/auth/refresh', {refreshToken});
  return {accessToken: read.status, refreshToken: refresh.status};
}

export function getSortedStatuses(responses) {
  return responses.map(response => response.status).sort();
}
