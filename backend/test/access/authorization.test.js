import {describe, expect, test} from 'vitest';
import {routes as servedRoutes} from '../../src/routes/index.js';
import {ROLES} from '../../src/rules/enums.js';
import {anonymous, createColleague} from '../support/accounts.js';
import {createFixture, ROUTE_VALUES} from './support/Fixture.js';
import {buildRequest, sendRequest} from './support/requests.js';
import {PROTECTED_ROUTES, ROUTES} from './support/routes.js';

const PUBLIC_ROUTE_NAMES = [
  'GET /health',
  'POST /auth/change-password',
  'POST /auth/join',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/register',
  'POST /auth/reset-password',
];

const fixture = await createFixture();
const clientByRole = {};
for (const role of ROLES) {
  clientByRole[role] = await createColleague(fixture.manager, role);
}

function getSortedNames(routes) {
  return routes.map(route => route.name).sort();
}

test('only the listed routes are public', () => {
  expect(getSortedNames(ROUTES.filter(route => route.isPublic))).toEqual(
    PUBLIC_ROUTE_NAMES,
  );
});

test('openapi.json lists every route that the server serves', () => {
  const servedNames = servedRoutes.map(
    ({method, path}) =>
      `${method.toUpperCase()} ${path.replaceAll(/:(\w+)/g, '{$1}')}`,
  );

  expect(getSortedNames(ROUTES)).toEqual(servedNames.sort());
});

test('routeValues names only fields of existing routes', () => {
  const fieldNames = ROUTES.flatMap(route =>
    route.fields.map(field => `${route.name} ${field.path}`),
  );
  const declaredNames = Object.entries(ROUTE_VALUES).flatMap(
    ([routeName, values]) =>
      Object.keys(values).map(path => `${routeName} ${path}`),
  );

  expect(declaredNames.filter(name => !fieldNames.includes(name))).toEqual([]);
});

describe.for(PROTECTED_ROUTES)('$name', route => {
  test('refuses a request without a token', async () => {
    const response = await sendRequest(
      anonymous,
      route,
      await buildRequest(route, fixture),
    );

    expect(response.status).toBe(401);
  });

  test.for(ROLES.filter(role => !route.roles.includes(role)))(
    'refuses the role %s',
    async role => {
      const request = await buildRequest(route, fixture);

      const response = await sendRequest(clientByRole[role], route, request);

      expect(response.status).toBe(403);
    },
  );
});
