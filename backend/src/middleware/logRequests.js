import pinoHttp from 'pino-http';
import {serializeError} from '../config/logger.js';

/** Logs no header, query string or body: they contain tokens and users' text. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: request => ({method: request.method, path: request.path}),
      res: response => ({status: response.statusCode}),
      err: serializeError,
      error: serializeError,
    },
  });
}
