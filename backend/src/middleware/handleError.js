import {ApiError} from '../errors/ApiError.js';

const UNIQUE_VIOLATION = '23505';

const DUPLICATE_BY_CONSTRAINT = {
  products_sku_unique: {code: 'duplicate_sku', field: 'sku'},
  users_email_unique: {code: 'duplicate_email', field: 'email'},
};
const DUPLICATE_ID = {code: 'duplicate_id', field: 'id'};

const CODE_BY_PARSER_STATUS = {
  400: 'malformed_request',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.cause?.code === UNIQUE_VIOLATION) {
    const {constraint, table} = error.cause;
    const {code, field} = DUPLICATE_BY_CONSTRAINT[constraint] ?? DUPLICATE_ID;
    return new ApiError(code, `${field} already exists in ${table}`, {
      fields: {[field]: code},
    });
  }
  if (CODE_BY_PARSER_STATUS[error.status]) {
    return new ApiError(CODE_BY_PARSER_STATUS[error.status], error.message);
  }
  return new ApiError('internal_error', 'the request failed on the server');
}

export function rejectUnknownRoute(request) {
  throw new ApiError(
    'not_found',
    `no route matches ${request.method} ${request.path}`,
  );
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status, code, message, details} = convertToApiError(error);
  if (code === 'internal_error') {
    request.log.error({error}, 'unhandled error');
  }
  if (code === 'too_many_requests') {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status).json({error: {code, message, details}});
}
