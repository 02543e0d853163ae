import {randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';

async function sendRequest(method, path, {accessToken, body}) {
  const response = await fetch(process.env.VITE_SERVER_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${accessToken}`,
    },
    body: body && JSON.stringify({opId: randomUUID(), ...body}),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** A client for a session, as the builders in backend/test/support expect. */
export function createApiClient({accessToken, user}) {
  return {
    user,
    read: (path, query = {}) =>
      sendRequest('GET', `${path}?${new URLSearchParams(query)}`, {
        accessToken,
      }),
    create: (path, body = {}) => sendRequest('POST', path, {accessToken, body}),
    update: (path, body) => sendRequest('PATCH', path, {accessToken, body}),
  };
}

export const anonymous = createApiClient({});

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a client for the manager of a new company. */
export async function createManager() {
  const session = await anonymous.create('/auth/register', {
    companyName: 'Hengkang Medical',
    licenceNo: '91330108MA2GK7L339',
    displayName: 'Chen Jing',
    email: createEmail(),
    password: PASSWORD,
  });
  return createApiClient(session);
}
