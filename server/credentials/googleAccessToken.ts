import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import axios from 'axios';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Clock } from '../clock';
import type { ServiceAccount } from './googleServiceAccount';
import { createTokenSource, type TokenSource } from './tokenSource';

const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Provides OAuth access tokens for one Google API `scope`, from the account's `token_uri`. */
export function createAccessTokenSource(
  account: ServiceAccount,
  scope: string,
  clock: Clock,
): TokenSource {
  return createTokenSource(clock, async () => {
    const nowMs = clock.getTimeMs();
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt(new Date(nowMs))
      .setExpirationTime(new Date(nowMs + HOUR_MS))
      .sign(account.private_key);
    const form = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
    const response = await axios.post(account.token_uri, form, { timeout: REQUEST_TIMEOUT_MS });
    const body = tokenResponseSchema.parse(response.data);
    return {
      token: body.access_token,
      refreshAtMs: nowMs + body.expires_in * SECOND_MS - EXPIRY_MARGIN_MS,
    };
  });
}
