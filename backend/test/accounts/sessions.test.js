import jwt from 'jsonwebtoken';
import {beforeEach, describe, expect, test} from 'vitest';
import {anonymous, PASSWORD, registerCompany} from '../support/accounts.js';
import {dumpCompanyRows, queryRows} from '../support/companyData.js';
import {setNow} from '../support/testServer.js';

let session;

beforeEach(async () => {
  session = await registerCompany();
});

function listPartners({accessToken}) {
  return anonymous
    .buildRequest('get', '/partners')
    .auth(accessToken, {type: 'bearer'});
}

function refreshSession({refreshToken}) {
  return anonymous.post('/auth/refresh', {refreshToken});
}

function revokeSession({refreshToken}) {
  return anonymous.post('/auth/logout', {refreshToken});
}

function signInAgain() {
  return anonymous.create('/auth/login', {
    email: session.user.email,
    password: PASSWORD,
  });
}

function selectRefreshTokens() {
  return queryRows('select id from refresh_tokens where user_id = $1', [
    session.user.id,
  ]);
}

describe('access token', () => {
  test('holds the user, the company and the role', () => {
    expect(jwt.decode(session.accessToken)).toMatchObject({
      sub: session.user.id,
      companyId: session.company.id,
      role: 'manager',
    });
  });

  test.for([
    ['2027-01-10T02:14:59Z', 200],
    ['2027-01-10T02:15:00Z', 401],
  ])('issued at 02:00 and sent at %s gives %i', async ([time, status]) => {
    setNow(time);

    expect((await listPartners(session)).status).toBe(status);
  });

  test.for([
    ['another secret', 'another secret', 'HS256'],
    ['no signature', '', 'none'],
  ])('is refused with %s', async ([, secret, algorithm]) => {
    const accessToken = jwt.sign(jwt.decode(session.accessToken), secret, {
      algorithm,
    });

    expect((await listPartners({accessToken})).status).toBe(401);
  });

  test('has the permissions of the current role', async () => {
    await queryRows(`update users set role = 'sales' where id = $1`, [
      session.user.id,
    ]);

    expect((await listPartners(session)).status).toBe(403);
  });
});

test.for([
  ['a call', listPartners],
  ['a refresh', refreshSession],
  [
    'a sign-in',
    ({user}) =>
      anonymous.post('/auth/login', {email: user.email, password: PASSWORD}),
  ],
])('deactivation refuses %s at once', async ([, sendRequest]) => {
  await queryRows('update users set active = false where id = $1', [
    session.user.id,
  ]);

  const response = await sendRequest(session);

  expect(response.body.error.code).toBe('account_deactivated');
});

describe('refresh token', () => {
  test('is not stored as text', async () => {
    const rows = await dumpCompanyRows(session.company.id);

    expect(await selectRefreshTokens()).toHaveLength(1);
    expect(rows.join()).not.toContain(session.refreshToken);
  });

  test('is refused once its successor has been used', async () => {
    const {body: successor} = await refreshSession(session);
    await refreshSession(successor);

    expect((await refreshSession(session)).status).toBe(401);
  });

  test('can be sent again after a lost response', async () => {
    await refreshSession(session);

    const {body: successor} = await refreshSession(session);

    expect((await refreshSession(successor)).status).toBe(200);
  });

  test('of a lost response is refused once another successor has been used', async () => {
    const {body: lostSession} = await refreshSession(session);
    const {body: successor} = await refreshSession(session);
    await refreshSession(successor);

    expect((await refreshSession(lostSession)).status).toBe(401);
  });

  test('expires after 60 days', async () => {
    setNow('2027-03-11T02:00:00Z');

    expect((await refreshSession(session)).status).toBe(401);
  });

  test('is deleted by the first sign-in after its expiry', async () => {
    setNow('2027-03-11T02:00:00Z');

    await signInAgain();

    expect(await selectRefreshTokens()).toHaveLength(1);
  });
});

describe('logout', () => {
  test('revokes the token and its successor', async () => {
    const {body: successor} = await refreshSession(session);

    await revokeSession(session);

    expect((await refreshSession(session)).status).toBe(401);
    expect((await refreshSession(successor)).status).toBe(401);
  });

  test('leaves no token of a concurrent refresh', async () => {
    await Promise.all([
      ...Array.from({length: 5}, () => refreshSession(session)),
      revokeSession(session),
    ]);

    expect(await selectRefreshTokens()).toEqual([]);
  });

  test("keeps the user's other devices signed in", async () => {
    const otherSession = await signInAgain();

    await revokeSession(session);

    expect((await refreshSession(otherSession)).status).toBe(200);
  });
});
