import { randomUUID } from 'node:crypto';

import type { Locale } from '@nordet/core/locale/locale';
import axios from 'axios';

import { findOrCreateUser } from '../../server/account/userRepository';
import { createSession } from '../../server/auth/sessionRepository';
import type { FeatureContext } from '../../server/feature';

interface SignInOptions {
  email?: string;
  locale?: Locale;
  proExpiresAt?: string;
}

/**
 * Signs a user in without sending a code, and returns a client that carries the bearer token.
 * A second call with the same `email` is a second phone.
 */
export async function signInUser(
  { origin, context }: { origin: string; context: FeatureContext },
  { email = `${randomUUID()}@example.com`, locale = 'en', proExpiresAt }: SignInOptions = {},
) {
  const { database, clock, authenticate } = context;
  const { id } = await findOrCreateUser(database, { email, locale }, clock.getTimeMs());
  if (proExpiresAt !== undefined) {
    await database.query('UPDATE users SET pro_expires_at = $2 WHERE id = $1', [id, proExpiresAt]);
  }
  const token = await createSession(database, id, clock.getTimeMs());
  const headers = { authorization: `Bearer ${token}` };
  const { user, sessionId } = await authenticate({ headers });
  const api = axios.create({ baseURL: origin, validateStatus: null, headers });
  return { api, user, token, sessionId };
}

export type SignedInUser = Awaited<ReturnType<typeof signInUser>>;
