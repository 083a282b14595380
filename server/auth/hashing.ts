import { createHash, createHmac } from 'node:crypto';

import type { Config } from '../config';

/** A token has 256 random bits, so it needs no key, and sessions survive a new AUTH_SECRET. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Hashes a guessable value, so that a copy of the database is not enough to recover it. */
export function hashWithSecret({ AUTH_SECRET }: Config, value: string): Buffer {
  return createHmac('sha256', AUTH_SECRET).update(value).digest();
}
