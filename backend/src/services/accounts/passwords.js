import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

// Verified for an unknown e-mail, so that response time does not reveal it.
const UNMATCHABLE_HASH = await hash(randomUUID());

/** Argon2id, the library's default. */
export function hashPassword(password) {
  return hash(password);
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash ?? UNMATCHABLE_HASH, password);
}
