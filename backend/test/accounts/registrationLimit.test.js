import supertest from 'supertest';
import {expect, test} from 'vitest';
import {createApp} from '../../src/app.js';
import {createLogger} from '../../src/config/logger.js';
import {anonymous, buildRegistration} from '../support/accounts.js';
import {database, getClientAddress, JWT_SECRET} from '../support/testServer.js';

// Unlike the shared test server, this app has the default limit.
const app = createApp({
  database,
  logger: createLogger('error'),
  jwtSecret: JWT_SECRET,
  trustedProxyCount: 1,
});

function sendRegistration(
  body = buildRegistration(),
  ipAddress = getClientAddress(),
) {
  return supertest(app)
    .post('/auth/register')
    .set('X-Forwarded-For', ipAddress)
    .send(body);
}

function sendRegistrations(count, body) {
  return Promise.all(Array.from({length: count}, () => sendRegistration(body)));
}

test('accepts only 10 of 12 parallel registrations', async () => {
  const responses = await sendRegistrations(12);

  expect(responses.flatMap(({body}) => body.error?.code ?? [])).toEqual([
    'too_many_requests',
    'too_many_requests',
  ]);
});

test('counts registrations that are refused for a known e-mail', async () => {
  await sendRegistrations(10, buildRegistration());

  const response = await sendRegistration();

  expect(response.status).toBe(429);
});

test('an address over the limit can still sign in', async () => {
  const registration = buildRegistration();
  await sendRegistrations(11, registration);

  const {email, password} = registration;
  const response = await anonymous.post('/auth/login', {email, password});

  expect(response.status).toBe(200);
});

test.each([
  ['one IPv6 network share a limit', '2001:db8:ffff:1::', 429],
  [
    'IPv4 clients on an IPv6 socket have a limit each',
    '::ffff:198.51.100.',
    201,
  ],
])(
  'the addresses of %s',
  async (description, addressPrefix, expectedStatus) => {
    await Promise.all(
      Array.from({length: 10}, (_, index) =>
        sendRegistration(buildRegistration(), `${addressPrefix}${index}`),
      ),
    );

    const response = await sendRegistration(
      buildRegistration(),
      `${addressPrefix}10`,
    );

    expect(response.status).toBe(expectedStatus);
  },
);
