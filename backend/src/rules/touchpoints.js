import {createFieldError} from '../errors/ApiError.js';
import {MS_PER_DAY} from './dates.js';

// A device's clock or time zone may be wrong.
const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

/** A future touchpoint would stay the latest, and hide every later follow-up. */
export function assertPastTime(at, now) {
  if (at - now > MAX_CLOCK_SKEW_MS) {
    throw createFieldError(
      'at',
      'in_future',
      `at ${at.toISOString()} is after the current time ${now.toISOString()}`,
    );
  }
}

export function assertCompletePosition({lat = null, lng = null}) {
  if ((lat === null) !== (lng === null)) {
    throw createFieldError(
      lat === null ? 'lat' : 'lng',
      'required',
      `lat ${lat} and lng ${lng} must be given together`,
    );
  }
}
