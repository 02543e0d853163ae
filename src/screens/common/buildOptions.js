/** `{value, label}` for each of `values`, whose label is the text `<keyPrefix>.<value>`. */
export function buildOptions(t, keyPrefix, values) {
  return values.map(value => ({value, label: t(`${keyPrefix}.${value}`)}));
}
