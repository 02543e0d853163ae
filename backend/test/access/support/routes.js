import {readFileSync} from 'node:fs';

const openApi = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

// A key is plain text unless some route resolves it to a stored file.
const HAS_KEY_ROUTE = Object.keys(openApi.paths).some(path =>
  path.includes('{key}'),
);

/** Follows references, and takes the id variant or else the first of a union. */
function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(
      openApi.components.schemas[schema.$ref.split('/').pop()],
    );
  }
  const variants = (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.map(
    resolveSchema,
  );
  return (
    variants?.find(({format}) => format === 'uuid') ?? variants?.[0] ?? schema
  );
}

/** `reference` names a stored record; `newId` is an id that the client chooses. */
function getFieldKind([location], name, schema) {
  if (location === 'body' && name === 'id') {
    return 'newId';
  }
  const isReference =
    schema.format === 'uuid' ||
    (location === 'params' && !schema.enum) ||
    (/Ids?$/.test(name) && name !== 'opId') ||
    (/Keys?$/.test(name) && HAS_KEY_ROUTE);
  return isReference ? 'reference' : 'value';
}

function describeField(schemaOrReference, keys, isRequired) {
  const schema = resolveSchema(schemaOrReference);
  const name = keys.findLast(key => key !== 0);
  const children = schema.items
    ? [describeField(schema.items, [...keys, 0], true)]
    : Object.entries(schema.properties ?? {}).map(([key, property]) =>
        describeField(property, [...keys, key], schema.required?.includes(key)),
      );
  return {
    name,
    path: keys.join('.'),
    type: [schema.type].flat()[0],
    kind: children.length > 0 ? 'container' : getFieldKind(keys, name, schema),
    isRequired,
    schema,
    children,
  };
}

function getParametersSchema({parameters = []}, location) {
  const matches = parameters.filter(parameter => parameter.in === location);
  return (
    matches.length > 0 && {
      type: 'object',
      properties: Object.fromEntries(
        matches.map(({name, schema}) => [name, schema]),
      ),
      required: matches.filter(({required}) => required).map(({name}) => name),
    }
  );
}

function flattenFields(fields) {
  return fields.flatMap(field => [field, ...flattenFields(field.children)]);
}

function describeRoute(path, method, operation) {
  const [bodyType, body] =
    Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  const rootFields = Object.entries({
    params: getParametersSchema(operation, 'path'),
    query: getParametersSchema(operation, 'query'),
    body: body?.schema,
  })
    .filter(([, schema]) => schema)
    .map(([location, schema]) => describeField(schema, [location], true));
  return {
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    isPublic: operation.security.length === 0,
    isWrite: method !== 'get' && !operation['x-read-only'],
    roles: operation['x-roles'],
    bodyType,
    rootFields,
    /** Every field of the request, with a `path` such as `body.lines.0.productId`. */
    fields: flattenFields(rootFields),
  };
}

export const ROUTES = Object.entries(openApi.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      describeRoute(path, method, operation),
    ),
);

export const PROTECTED_ROUTES = ROUTES.filter(route => !route.isPublic);

export function getFieldsOfKind(route, kind) {
  return route.fields.filter(field => field.kind === kind);
}
