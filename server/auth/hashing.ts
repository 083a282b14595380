import { createHash } from 'node:crypto';

/** A token has 256 random bits, so its hash needs no key. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
