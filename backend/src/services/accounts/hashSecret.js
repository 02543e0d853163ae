import {createHash} from 'node:crypto';

/** A fast hash for random tokens and lookup keys. Passwords use Argon2id. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}
