import {parseISO} from 'date-fns/parseISO';

export const TRANSPORT_MODES = [
  'refrigerated_vehicle',
  'refrigerated_box',
  'insulated_box',
];
export const TEMPERATURE_FIELD_NAMES = [
  'minCelsius',
  'maxCelsius',
  'arrivalCelsius',
];

/** Returns null for text that is not a temperature. */
export function parseCelsius(text) {
  const number = text.normalize('NFKC').trim().replace('−', '-');
  return /^-?\d{1,3}(\.\d{1,2})?$/.test(number) ? Number(number) : null;
}

export function buildTransportValues(today) {
  return {
    mode: null,
    departureDate: today,
    departureTime: null,
    minCelsius: '',
    maxCelsius: '',
    arrivalCelsius: '',
  };
}

export function hasTemperatures(values) {
  return TEMPERATURE_FIELD_NAMES.some(name => values[name].trim() !== '');
}

export function getDepartureTime({departureDate, departureTime}) {
  return parseISO(`${departureDate}T${departureTime}`);
}

export function buildTransportRequest(values) {
  return {
    mode: values.mode,
    departedAt: getDepartureTime(values).toISOString(),
    minCelsius: parseCelsius(values.minCelsius),
    maxCelsius: parseCelsius(values.maxCelsius),
    arrivalCelsius: parseCelsius(values.arrivalCelsius),
  };
}
