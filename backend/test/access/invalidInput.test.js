import {describe, expect, test} from 'vitest';
import {createFixture} from './support/Fixture.js';
import {
  buildRequest,
  replaceValue,
  sendRequest,
  startRequest,
} from './support/requests.js';
import {ROUTES} from './support/routes.js';

const NESTING_DEPTH = 50_000;
const DEEP_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_HEADER =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const EXTREME_VALUES_BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000'],
  date: ['0000-01-01', '2027-02-30', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  binary: [
    {content: Buffer.alloc(0), fileName: 'empty.csv'},
    {content: Buffer.from('ffd8ffe000', 'hex'), fileName: 'truncated.jpg'},
    {content: Buffer.from('504b030400', 'hex'), fileName: 'truncated.xlsx'},
  ],
};

const MALFORMED_BODIES_BY_TYPE = {
  'application/json': [
    {label: 'truncated JSON', text: '{"opId":', status: 400},
    {label: 'a JSON scalar', text: 'null', status: 400},
    {label: 'deep nesting', text: DEEP_JSON, status: 422},
    {
      label: 'a body over 1 MB',
      text: `["${'x'.repeat(2 ** 20)}"]`,
      status: 413,
    },
    {
      label: 'an unknown charset',
      type: 'application/json; charset=x',
      text: '{}',
      status: 415,
    },
  ],
  'multipart/form-data': [
    {label: 'no boundary', text: FILE_HEADER, status: 400},
    {
      label: 'a truncated part',
      type: MULTIPART_TYPE,
      text: `${FILE_HEADER}text`,
      status: 400,
    },
    {label: 'JSON', type: 'application/json', text: '{}', status: 422},
  ],
};

const sharedFixture = await createFixture();

function getExtremeValues({type, schema}) {
  if (type === 'integer' || type === 'number') {
    return [-1, 0.5, 1e308, schema.maximum ?? Number.MAX_SAFE_INTEGER];
  }
  if (type !== 'string' || schema.enum) {
    return [];
  }
  // Distinct characters, because PostgreSQL compresses a repeated one to fit an index.
  const longText = Array.from(
    {length: Math.min(schema.maxLength ?? 1000, 1000)},
    (_, index) => String.fromCodePoint(0x4e00 + index * 17),
  ).join('');
  return (
    EXTREME_VALUES_BY_FORMAT[schema.format] ?? ['\ud800', `'"%_\\`, longText]
  );
}

function getInputFields(route) {
  return route.fields.filter(field => !route.rootFields.includes(field));
}

describe.for(ROUTES.filter(route => getInputFields(route).length > 0))(
  '$name',
  route => {
    test('gives no server error for an invalid or extreme value in any field', async () => {
      const fixture = sharedFixture.getFixtureFor(route);
      let version;
      const failures = [];

      for (const field of getInputFields(route)) {
        for (const value of [null, 'a\0b', [{}], ...getExtremeValues(field)]) {
          const request = await buildRequest(route, fixture, [field]);
          // An accepted value increments the version, and a conflict would hide later faults.
          if (request.body?.version && version) {
            request.body.version = version;
          }
          const response = await sendRequest(
            fixture.manager,
            route,
            replaceValue(request, field.path, value),
          );
          version = response.body.version ?? version;
          if (response.serverError) {
            failures.push({path: field.path, value});
          }
        }
      }

      expect(failures).toEqual([]);
    });

    test.for(MALFORMED_BODIES_BY_TYPE[route.bodyType] ?? [])(
      'refuses $label with $status',
      async ({type = route.bodyType, text, status}) => {
        const request = await buildRequest(route, sharedFixture);

        const response = await startRequest(
          sharedFixture.manager,
          route,
          request,
        )
          .type(type)
          .send(text);

        expect(response.status).toBe(status);
      },
    );
  },
);
