import { randomInt } from 'node:crypto';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeRequest,
  type CodeSubmission,
} from '@nordet/core/account/signIn';
import type { Locale } from '@nordet/core/locale/locale';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { ipKeyGenerator } from 'express-rate-limit';

import type { Config } from '../config';
import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';
import { buildCodeMail } from '../mail/codeMail';
import { sendMail } from '../mail/mailer';
import { recordCodeAttempt, saveCode, type CodePurpose, type HashedCode } from './codeRepository';
import { hashWithSecret } from './hashing';
import { enforceRateLimit, refundRateLimit } from './rateLimit';

const ADDRESS_LIMITS = [
  { name: 'codes per address', maxRequestCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'daily codes per address', maxRequestCount: 20, windowMs: DAY_MS },
];
// A mobile carrier puts many phones behind one IP address.
const CLIENT_CODE_LIMIT = { name: 'codes per client', maxRequestCount: 100, windowMs: HOUR_MS };
const CLIENT_ATTEMPT_LIMIT = {
  name: 'attempts per client',
  maxRequestCount: 300,
  windowMs: HOUR_MS,
};

interface CodeScope {
  purpose: CodePurpose;
  /** Undefined once the client has disconnected. */
  clientIp: string | undefined;
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function hashCode(
  config: Config,
  { email, code }: CodeSubmission,
  purpose: CodePurpose,
): HashedCode {
  return {
    purpose,
    emailHash: hashWithSecret(config, email),
    codeHash: hashWithSecret(config, `${email} ${code}`),
  };
}

/** It never reads `users`, so neither its result nor its timing reveals who has an account. */
export async function sendCode(
  context: FeatureContext,
  { email, locale }: CodeRequest,
  { purpose, clientIp = '' }: CodeScope,
): Promise<void> {
  await enforceRateLimit(context, CLIENT_CODE_LIMIT, ipKeyGenerator(clientIp));
  for (const limit of ADDRESS_LIMITS) {
    await enforceRateLimit(context, limit, email);
  }
  const code = generateCode();
  try {
    await sendMail(context, email, buildCodeMail(code, purpose, locale));
  } catch (error) {
    await Promise.all(ADDRESS_LIMITS.map((limit) => refundRateLimit(context, limit, email)));
    throw error;
  }
  // Saved after the delivery, so that a failed resend leaves the earlier code valid.
  const expiresAtMs = context.clock.getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  const hashedCode = hashCode(context.config, { email, code }, purpose);
  await saveCode(context.database, hashedCode, locale, expiresAtMs);
}

/** Uses up a correct code and returns the locale that it was sent in. Answers 401 otherwise. */
export async function consumeCode(
  context: FeatureContext,
  submission: CodeSubmission,
  { purpose, clientIp = '' }: CodeScope,
): Promise<Locale> {
  await enforceRateLimit(context, CLIENT_ATTEMPT_LIMIT, ipKeyGenerator(clientIp));
  const hashedCode = hashCode(context.config, submission, purpose);
  const attempt = await recordCodeAttempt(context.database, hashedCode, context.clock.getTimeMs());
  if (attempt?.isMatch) {
    return attempt.locale;
  }
  if (attempt !== null && attempt.remainingAttemptCount > 0) {
    throw new HttpError(401, 'INVALID_CODE', 'code is not the newest code sent to email');
  }
  throw new HttpError(401, 'CODE_EXPIRED', 'email has no usable code. Request a new one');
}
