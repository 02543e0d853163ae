import {createHmac} from 'node:crypto';
import {ApiError} from '../../errors/ApiError.js';

// Without 0, 1, I, L, O and U, which are easily misread.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 5;

function createDigest(tokenKey, message) {
  return createHmac('sha256', tokenKey).update(message).digest();
}

/**
 * The code of an invite or a password reset, such as K7M2P-9XQ4D (49 bits). It
 * is derived from the record's id and the server's key, so no table stores it.
 */
export function deriveCode({tokenKey, company}, recordId) {
  const digest = createDigest(tokenKey, `code ${company.id} ${recordId}`);
  const characters = [...digest.subarray(0, 2 * GROUP_LENGTH)]
    .map(byte => ALPHABET[byte % ALPHABET.length])
    .join('');
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

/** A keyed lookup hash that ignores case, character width and separators. */
export function hashCode({tokenKey}, code) {
  const characters = code
    .normalize('NFKC')
    .toUpperCase()
    .replaceAll(/[^0-9A-Z]/g, '');
  return createDigest(tokenKey, `lookup ${characters}`).toString('hex');
}

/** One error for every cause, so that the response reveals nothing about a code. */
export function createCodeError(errorCode) {
  return new ApiError(errorCode, 'code is unknown, used, revoked or expired', {
    fields: {code: errorCode},
  });
}
