/** The product's columns in a row about something else, such as a batch. */
export function describeProduct({sku, name, spec, unit}) {
  return {sku, name, spec, unit};
}
