import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../backend/openapi.json';

export const PLACEHOLDER_ID = '00000000-0000-4000-8000-000000000000';
const PLACEHOLDER_BY_FORMAT = {
  uuid: PLACEHOLDER_ID,
  date: '2027-01-01',
  'date-time': '2027-01-01T00:00:00.000Z',
};
const PATTERN_PLACEHOLDERS = ['2027-01', '01', '09:00'];
const EMPTY_VALUE_BY_TYPE = {string: '', integer: 0, number: 0, boolean: false};

const ajv = addFormats(new Ajv({strict: false}));
const validatorBySchema = new Map();

export const PERMISSIONS_BY_ROLE = openApi['x-permissions-by-role'];
export const ERROR_SCHEMA = openApi.components.schemas.ErrorResponse;

function describeRoute(path, method, operation) {
  const status = Object.keys(operation.responses).find(
    key => key !== 'default',
  );
  const content = operation.responses[status].content ?? {};
  return {
    method: method.toUpperCase(),
    path,
    pattern: new RegExp(`^${path.replaceAll(/\{\w+\}/g, '[^/]+')}$`),
    roles: operation['x-roles'],
    status: Number(status),
    mediaType: Object.keys(content)[0],
    bodySchema: operation.requestBody?.content['application/json']?.schema,
    responseSchema: content['application/json']?.schema,
  };
}

export const API_ROUTES = Object.entries(openApi.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      describeRoute(path, method, operation),
    ),
);

/** A literal path takes precedence over a path with parameters. */
export function findRoute(method, path) {
  const routes = API_ROUTES.filter(
    route => route.method === method && route.pattern.test(path),
  );
  return routes.find(route => route.path === path) ?? routes[0];
}

export function resolveSchema(schema) {
  return schema.$ref
    ? openApi.components.schemas[schema.$ref.split('/').pop()]
    : schema;
}

function findPatternPlaceholder({pattern}) {
  return pattern && PATTERN_PLACEHOLDERS.find(text => text.match(pattern));
}

/** Returns `value` with an empty value in each required field that it lacks. */
export function fillDefaults(schemaOrReference, value) {
  const schema = resolveSchema(schemaOrReference);
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [schema];
  const types = variants.flatMap(variant => variant.type);
  // The API sends null for an array only to a role that may not read it.
  const defaultsToNull = types.includes('null') && !types.includes('array');
  if (value === null || (value === undefined && defaultsToNull)) {
    return null;
  }
  if (variants[0] !== schema) {
    return fillDefaults(variants[0], value);
  }
  if (types.includes('array')) {
    return (value ?? []).map(item => fillDefaults(schema.items, item));
  }
  if (types.includes('object')) {
    const fields = Object.entries(schema.properties ?? {})
      .filter(([name]) => schema.required?.includes(name))
      .map(([name, field]) => [name, fillDefaults(field, value?.[name])]);
    return {...value, ...Object.fromEntries(fields)};
  }
  return (
    value ??
    schema.enum?.[0] ??
    schema.example ??
    schema.minimum ??
    PLACEHOLDER_BY_FORMAT[schema.format] ??
    findPatternPlaceholder(schema) ??
    (schema.minLength && 'Sample') ??
    EMPTY_VALUE_BY_TYPE[types[0]]
  );
}

/** Throws if `value` does not match `schema`. `label` names it in the message. */
export function assertMatchesSchema(schema, value, label) {
  if (!validatorBySchema.has(schema)) {
    const {components} = openApi;
    validatorBySchema.set(schema, ajv.compile({...schema, components}));
  }
  const validateValue = validatorBySchema.get(schema);
  if (!validateValue(value)) {
    throw new Error(
      `${label} violates openapi.json: ${ajv.errorsText(validateValue.errors)}`,
    );
  }
}
