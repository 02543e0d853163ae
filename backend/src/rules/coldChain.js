import {ApiError, createFieldError} from '../errors/ApiError.js';

export const TRANSPORT_MODES = [
  'refrigerated_vehicle',
  'refrigerated_box',
  'insulated_box',
];

const REFRIGERATED_RANGE = {minCelsius: 2, maxCelsius: 8};
const TEMPERATURE_FIELD_NAMES = ['minCelsius', 'maxCelsius', 'arrivalCelsius'];

const NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;
const UNIT = '(?:°C|度)';
const TOLERANCE_PATTERN = new RegExp(`${NUMBER}${UNIT}?±${NUMBER}${UNIT}`, 'i');
const RANGE_PATTERN = new RegExp(
  `${NUMBER}${UNIT}?(?:[-~至到]|to)${NUMBER}${UNIT}`,
  'i',
);
const LIMIT_PATTERN = new RegExp(`${NUMBER}${UNIT}`, 'i');

/**
 * Reads the range in a product's storage conditions, such as `2–8 ℃` or
 * `-20±5℃`. A single temperature is an upper limit; none means 2 to 8 °C.
 */
export function parseTemperatureRange(storageConditions) {
  const text = storageConditions
    .normalize('NFKC')
    .replace(/[–—−]|零下/g, '-')
    .replace(/\s/g, '');
  const matchNumbers = pattern => text.match(pattern)?.slice(1).map(Number);

  const tolerance = matchNumbers(TOLERANCE_PATTERN);
  if (tolerance) {
    const [target, deviation] = tolerance;
    return {minCelsius: target - deviation, maxCelsius: target + deviation};
  }
  const bounds = matchNumbers(RANGE_PATTERN);
  if (bounds) {
    return {minCelsius: Math.min(...bounds), maxCelsius: Math.max(...bounds)};
  }
  const limit = matchNumbers(LIMIT_PATTERN);
  return limit ? {minCelsius: null, maxCelsius: limit[0]} : REFRIGERATED_RANGE;
}

function assertTemperatures(product, transport) {
  const {minCelsius, maxCelsius} = parseTemperatureRange(
    product.storageConditions,
  );
  const fieldName = TEMPERATURE_FIELD_NAMES.find(
    name =>
      transport[name] < (minCelsius ?? -Infinity) ||
      transport[name] > maxCelsius,
  );
  if (fieldName) {
    const range =
      minCelsius === null
        ? `≤ ${maxCelsius} °C`
        : `${minCelsius} ~ ${maxCelsius} °C`;
    throw new ApiError(
      'temperature_out_of_range',
      `transport.${fieldName} ${transport[fieldName]} is outside the range ${range} of sku ${product.sku}`,
      {
        productId: product.id,
        name: product.name,
        celsius: transport[fieldName],
        range,
        fields: {[`transport.${fieldName}`]: 'temperature_out_of_range'},
      },
    );
  }
}

/** Cold-chain `products` are accepted only with a `transport` record within their range. */
export function assertColdChain(products, transport, now) {
  if (transport?.departedAt > now) {
    throw createFieldError(
      'transport.departedAt',
      'in_future',
      `transport.departedAt ${transport.departedAt.toISOString()} is in the future`,
    );
  }
  for (const product of products.filter(({isColdChain}) => isColdChain)) {
    if (!transport) {
      throw createFieldError(
        'transport',
        'required',
        `transport is required for cold-chain sku ${product.sku}`,
      );
    }
    assertTemperatures(product, transport);
  }
}
