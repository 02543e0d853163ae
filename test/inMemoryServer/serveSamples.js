import {API_ROUTES, fillDefaults, resolveSchema} from './contract';

/** A value of `schemaOrReference` without nulls, whose arrays hold one item or every enum value. */
function buildSample(schemaOrReference, options) {
  const schema = resolveSchema(schemaOrReference);
  const [variant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (variant) {
    return buildSample(variant, options);
  }
  if (schema.enum) {
    return schema.enum[options.enumIndex % schema.enum.length];
  }
  const [type] = [schema.type].flat();
  if (type === 'array') {
    return (
      resolveSchema(schema.items).enum ?? [buildSample(schema.items, options)]
    );
  }
  if (type === 'object') {
    const {valueByField} = options;
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        name in valueByField ? valueByField[name] : buildSample(field, options),
      ]),
    );
  }
  return fillDefaults({...schema, type}) || options.valueByType[type];
}

/**
 * Makes `server` answer every JSON GET route with a sample of its schema, in
 * which every id is PLACEHOLDER_ID. `options` is `{valueByType, valueByField,
 * enumIndex}`.
 */
export function serveSamples(server, options) {
  for (const {method, path, responseSchema} of API_ROUTES) {
    if (method === 'GET' && responseSchema) {
      server.handleRoute(`GET ${path}`, () =>
        buildSample(responseSchema, options),
      );
    }
  }
}
