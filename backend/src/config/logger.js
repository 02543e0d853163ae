import {DrizzleQueryError} from 'drizzle-orm';
import pino from 'pino';

/** Omits Drizzle's message and PostgreSQL's detail: both contain row values. */
export function serializeError(error) {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  const {name, code, message, stack} = source;
  return {name, code, message, stack};
}

export function createLogger(level, destination) {
  return pino({level, serializers: {error: serializeError}}, destination);
}
