import {beforeAll, describe, expect, test} from 'vitest';
import {dumpCompanyRows} from '../support/companyData.js';
import {createFixture} from './support/Fixture.js';
import {
  buildRequest,
  replaceValue,
  sendRequest,
  sendValidRequest,
} from './support/requests.js';
import {PROTECTED_ROUTES} from './support/routes.js';

const WRITE_ROUTES = PROTECTED_ROUTES.filter(route => route.isWrite);

const sharedFixture = await createFixture();

function findVersionField(route) {
  return route.fields.find(field => field.path === 'body.version');
}

function countAuditEntries(rows) {
  return rows.filter(row => row.startsWith('audit_entries ')).length;
}

describe.for(WRITE_ROUTES)('$name', route => {
  let fixture;
  let request;
  let firstResponse;
  let rowsBefore;
  let rowsAfter;

  beforeAll(async () => {
    fixture = sharedFixture.getFixtureFor(route);
    request = await buildRequest(route, fixture);
    rowsBefore = await dumpCompanyRows(fixture.companyId);
    firstResponse = await sendValidRequest(fixture.manager, route, request);
    rowsAfter = await dumpCompanyRows(fixture.companyId);
  });

  test('adds an audit entry', () => {
    expect(countAuditEntries(rowsAfter)).toBeGreaterThan(
      countAuditEntries(rowsBefore),
    );
  });

  test('returns the first response to a replay and changes nothing', async () => {
    const response = await sendRequest(fixture.manager, route, request);

    expect(response.body).toEqual(firstResponse.body);
    expect(await dumpCompanyRows(fixture.companyId)).toEqual(rowsAfter);
  });
});

test.for(WRITE_ROUTES.filter(findVersionField))(
  '$name refuses another version and returns the current record',
  async route => {
    const fixture = sharedFixture.getFixtureFor(route);
    const request = await buildRequest(route, fixture, [
      findVersionField(route),
    ]);

    const response = await sendRequest(
      fixture.manager,
      route,
      replaceValue(request, 'body.version', 99),
    );

    expect(response.body.error).toMatchObject({
      code: 'version_conflict',
      details: {current: {version: request.body.version}},
    });
  },
);
