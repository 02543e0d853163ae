import {accountErrors} from './accountErrors.js';
import {certificateErrors} from './certificateErrors.js';
import {commonErrors} from './commonErrors.js';
import {exportErrors} from './exportErrors.js';
import {financeErrors} from './financeErrors.js';
import {fulfilmentErrors} from './fulfilmentErrors.js';
import {importErrors} from './importErrors.js';
import {orderErrors} from './orderErrors.js';
import {productErrors} from './productErrors.js';
import {stockErrors} from './stockErrors.js';
import {teamErrors} from './teamErrors.js';

const STATUS_BY_CODE = {
  ...commonErrors,
  ...accountErrors,
  ...certificateErrors,
  ...financeErrors,
  ...fulfilmentErrors,
  ...orderErrors,
  ...productErrors,
  ...stockErrors,
  ...importErrors,
  ...exportErrors,
  ...teamErrors,
};

export const ERROR_CODES = Object.keys(STATUS_BY_CODE);

export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.details = details;
  }
}

/** A `validation_failed` error for one field, such as `lines.0.qty`. */
export function createFieldError(fieldPath, fieldCode, message) {
  return new ApiError('validation_failed', message, {
    fields: {[fieldPath]: fieldCode},
  });
}
