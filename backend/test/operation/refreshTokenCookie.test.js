import {expect, test} from 'vitest';
import {anonymous, PASSWORD, registerCompany} from '../support/accounts.js';

function postWithCookieTransport(path) {
  return anonymous
    .buildRequest('post', path)
    .set('Refresh-Token-Transport', 'cookie');
}

async function signInWithCookie() {
  const {user} = await registerCompany();
  return postWithCookieTransport('/auth/login').send({
    email: user.email,
    password: PASSWORD,
  });
}

async function getCookie() {
  const response = await signInWithCookie();
  return response.get('Set-Cookie')[0].split(';')[0];
}

test('sets the refresh token as an HttpOnly, Secure, SameSite cookie', async () => {
  const response = await signInWithCookie();

  expect(response.get('Set-Cookie')[0]).toMatch(
    /^refreshToken=.+; Path=\/auth;.* HttpOnly; Secure; SameSite=Strict$/,
  );
});

test('leaves the refresh token out of the body', async () => {
  const response = await signInWithCookie();

  expect(Object.keys(response.body)).toEqual([
    'accessToken',
    'user',
    'company',
  ]);
});

test('refreshes with the cookie', async () => {
  const cookie = await getCookie();

  const response = await postWithCookieTransport('/auth/refresh').set(
    'Cookie',
    cookie,
  );

  expect(response.status).toBe(200);
});

test('ignores the cookie without the transport header', async () => {
  const cookie = await getCookie();

  const response = await anonymous
    .buildRequest('post', '/auth/refresh')
    .set('Cookie', cookie);

  expect(response.status).toBe(422);
});

test('answers 401 when the cookie is missing', async () => {
  const response = await postWithCookieTransport('/auth/refresh');

  expect(response.status).toBe(401);
});

test('signing out revokes the token in the cookie', async () => {
  const cookie = await getCookie();
  await postWithCookieTransport('/auth/logout').set('Cookie', cookie);

  const response = await postWithCookieTransport('/auth/refresh').set(
    'Cookie',
    cookie,
  );

  expect(response.status).toBe(401);
});
