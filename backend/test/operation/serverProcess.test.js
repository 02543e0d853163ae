import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {text} from 'node:stream/consumers';
import supertest from 'supertest';
import {expect, inject, onTestFinished, test} from 'vitest';
import {buildRegistration} from '../support/accounts.js';
import {spawnServer, startServerProcess} from '../support/serverProcess.js';

const DATABASE_URL = inject('databaseUrl');

async function startServer(environment) {
  const server = await startServerProcess({
    DATABASE_URL,
    JWT_SECRET: 'a secret that only this test uses',
    ...environment,
  });
  onTestFinished(() => server.serverProcess.kill('SIGKILL'));
  return server;
}

test('refuses to start without JWT_SECRET', async () => {
  const serverProcess = spawnServer({DATABASE_URL});

  const [errorOutput, [exitCode]] = await Promise.all([
    text(serverProcess.stderr),
    once(serverProcess, 'exit'),
  ]);

  expect(exitCode).toBe(1);
  expect(errorOutput).toBe('Environment variable JWT_SECRET: is required\n');
});

test('answers a request in progress after SIGTERM, then exits with status 0', async () => {
  const {serverProcess, serverUrl} = await startServer();
  const request = createRequest(`${serverUrl}/auth/logout`, {
    method: 'POST',
    agent: false,
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');

  serverProcess.kill('SIGTERM');
  request.end(JSON.stringify({refreshToken: 'unknown'}));

  const [[response], [exitCode]] = await Promise.all([
    once(request, 'response'),
    once(serverProcess, 'exit'),
  ]);
  expect([response.statusCode, exitCode]).toEqual([204, 0]);
});

test('applies REGISTRATION_LIMIT to each client address', async () => {
  const {serverUrl} = await startServer({
    REGISTRATION_LIMIT: '1',
    TRUSTED_PROXY_COUNT: '1',
  });

  const statuses = [];
  for (const clientAddress of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) {
    const response = await supertest(serverUrl)
      .post('/auth/register')
      .set('X-Forwarded-For', clientAddress)
      .send(buildRegistration());
    statuses.push(response.status);
  }

  expect(statuses).toEqual([201, 429, 201]);
});

test('serves openapi.json', async () => {
  const {serverUrl} = await startServer();

  const response = await fetch(`${serverUrl}/openapi.json`);

  expect(await response.json()).toMatchObject({info: {title: 'Lotwise API'}});
});
