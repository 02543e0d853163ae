const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 60_000,
};
const STATUS_BY_ERROR_CODE = {1: 'denied', 3: 'timeout'};

/**
 * Reads one position from `geolocation`, an implementation of the W3C API.
 *
 * @returns {Promise<import('./deviceServices').PositionResult>}
 */
export function readPosition(geolocation, options) {
  return new Promise(resolve => {
    geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'ok', lat: coords.latitude, lng: coords.longitude}),
      ({code}) =>
        resolve({status: STATUS_BY_ERROR_CODE[code] ?? 'unavailable'}),
      {...POSITION_OPTIONS, ...options},
    );
  });
}
