/** A refusal by the server, or a request that got no answer from it. */
export class ApiError extends Error {
  /**
   * @param {import('./schema').components['schemas']['ErrorCode'] | 'offline' | 'timeout' | 'unreachable'} code
   */
  constructor(code, message, {details = {}, status = null} = {}) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

const TEMPORARY_STATUSES = [401, 408, 429];

/** Whether the server decided against the request, so that repeating it is useless. */
export function isRefusal(error) {
  return (
    error.status >= 400 &&
    error.status < 500 &&
    !TEMPORARY_STATUSES.includes(error.status)
  );
}

export function isConnectionFailure(error) {
  return ['timeout', 'unreachable'].includes(error.code);
}
