import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {createEmail} from '../../support/accounts.js';
import {getNow} from '../../support/testServer.js';
import {FIELD_VALUES, ROUTE_VALUES} from './Fixture.js';
import {Reference} from './Reference.js';

const FIXTURE_FILE =
  "the area's file in test/access/fixtures (see test/access/README.md)";

/** A path parameter is named by the path up to it, such as `/orders/{id}`. */
function getFieldKey(route, {path, name}) {
  const placeholder = `{${name}}`;
  return path.startsWith('params.')
    ? route.path.split(placeholder)[0] + placeholder
    : name;
}

function getRouteValue(route, field) {
  return ROUTE_VALUES[route.name]?.[field.path];
}

/** The fixture files' entry for `field`: a Reference, a function, a literal or undefined. */
export function getDeclaredValue(route, field) {
  const routeValue = getRouteValue(route, field);
  return routeValue === undefined && field.kind === 'reference'
    ? FIELD_VALUES[getFieldKey(route, field)]
    : routeValue;
}

function generateText({format, minLength = 0, maxLength = Infinity}) {
  switch (format) {
    case 'uuid':
      return randomUUID();
    case 'email':
      return createEmail();
    case 'date':
      return getNow().toISOString().slice(0, 10);
    case 'date-time':
      return getNow().toISOString();
    case 'binary':
      return {content: Buffer.from('text'), fileName: 'file.txt'};
    default:
      return randomUUID().padEnd(minLength, 'x').slice(0, maxLength);
  }
}

function generateValue({schema, type}) {
  if (schema.enum) {
    return schema.enum[0];
  }
  const number = Math.max(schema.minimum ?? 1, 1);
  const valueByType = {integer: number, number, boolean: true, object: {}};
  return valueByType[type] ?? generateText(schema);
}

async function getPathRecordVersion(route, fixture) {
  const idField = route.fields.find(field => field.path === 'params.id');
  const {recordName} = (idField && getDeclaredValue(route, idField)) ?? {};
  return recordName ? (await fixture.getRecord(recordName)).version : 1;
}

export async function resolveValue(route, field, fixture) {
  const value = getDeclaredValue(route, field);
  if (value instanceof Reference) {
    return value.selectValue(await fixture.getRecord(value.recordName));
  }
  if (value !== undefined) {
    return typeof value === 'function' ? value(fixture) : value;
  }
  if (field.kind === 'reference') {
    throw new Error(
      `${field.path} of ${route.name} has no fixture. Add fieldValues['${getFieldKey(route, field)}'] ` +
        `or routeValues['${route.name}']['${field.path}'] to ${FIXTURE_FILE}.`,
    );
  }
  return field.name === 'version'
    ? getPathRecordVersion(route, fixture)
    : generateValue(field);
}

// An optional Reference is omitted, so that a list is also tested without its filter.
function isAlwaysSent(route, field) {
  const value = getRouteValue(route, field);
  return value !== undefined && !(value instanceof Reference);
}

/** Returns a valid `{params, query, body}` that includes `optionalFields`. */
export async function buildRequest(route, fixture, optionalFields = []) {
  const isRequested = field =>
    optionalFields.includes(field) ||
    isAlwaysSent(route, field) ||
    field.children.some(isRequested);

  async function buildValue(field) {
    if (field.kind !== 'container' || getRouteValue(route, field)) {
      return resolveValue(route, field, fixture);
    }
    return field.type === 'array'
      ? [await buildValue(field.children[0])]
      : buildObject(field.children);
  }

  async function buildObject(fields) {
    const object = {};
    for (const field of fields) {
      if (field.isRequired || isRequested(field)) {
        object[field.name] = await buildValue(field);
      }
    }
    return object;
  }

  return buildObject(route.rootFields);
}

/** Returns a copy of `container` with `value` at the dotted `path`. */
export function replaceValue(container, path, value) {
  const [key, ...remainingKeys] = path.split('.');
  const copy = Array.isArray(container) ? [...container] : {...container};
  copy[key] =
    remainingKeys.length > 0
      ? replaceValue(copy[key], remainingKeys.join('.'), value)
      : value;
  return copy;
}

function formatText(value) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : JSON.stringify(value);
}

/** Returns an unsent supertest request that has the path and the query, and no body. */
export function startRequest(client, route, {params, query = {}}) {
  const url = route.path.replaceAll(/\{(\w+)\}/g, (placeholder, name) =>
    encodeURIComponent(formatText(params[name])),
  );
  const queryEntries = Object.entries(query).map(([name, value]) => [
    name,
    formatText(value),
  ]);
  return client
    .buildRequest(route.method, url)
    .query(Object.fromEntries(queryEntries));
}

export function sendRequest(client, route, request) {
  const httpRequest = startRequest(client, route, request);
  if (route.bodyType !== 'multipart/form-data') {
    return httpRequest.send(request.body);
  }
  for (const [name, value] of Object.entries(request.body)) {
    if (value?.content) {
      httpRequest.attach(name, value.content, value.fileName);
    } else {
      httpRequest.field(name, formatText(value));
    }
  }
  return httpRequest;
}

export async function sendValidRequest(client, route, request) {
  const response = await sendRequest(client, route, request);
  expect(
    response.ok,
    `${route.name} refused the generated request: ${response.text}. ` +
      `Add the values that it needs to routeValues['${route.name}'] in ${FIXTURE_FILE}`,
  ).toBe(true);
  return response;
}
