import type { Locale } from '@nordet/core/locale/locale';

import type { Queryable } from '../database/connection';

const MAX_ATTEMPT_COUNT = 5;

export type CodePurpose = 'sign-in' | 'account-deletion';

export interface HashedCode {
  emailHash: Buffer;
  purpose: CodePurpose;
  codeHash: Buffer;
}

interface CodeAttempt {
  isMatch: boolean;
  remainingAttemptCount: number;
  locale: Locale;
}

/** Replaces the address's earlier code for the same purpose. */
export async function saveCode(
  database: Queryable,
  { emailHash, purpose, codeHash }: HashedCode,
  locale: Locale,
  expiresAtMs: number,
): Promise<void> {
  await database.query(
    `INSERT INTO email_codes (email_hash, purpose, code_hash, locale, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (email_hash, purpose) DO UPDATE
     SET code_hash = $3, locale = $4, expires_at = $5, attempt_count = 0`,
    [emailHash, purpose, codeHash, locale, new Date(expiresAtMs)],
  );
}

/**
 * Compares and counts in one statement, so concurrent requests share the same attempts. A match
 * uses up all of them. Returns null if the address has no usable code.
 */
export async function recordCodeAttempt(
  database: Queryable,
  { emailHash, purpose, codeHash }: HashedCode,
  nowMs: number,
): Promise<CodeAttempt | null> {
  const { rows } = await database.query<CodeAttempt>(
    `UPDATE email_codes
     SET attempt_count = CASE WHEN code_hash = $3 THEN $5 ELSE attempt_count + 1 END
     WHERE email_hash = $1 AND purpose = $2 AND expires_at > $4 AND attempt_count < $5
     RETURNING code_hash = $3 AS "isMatch", $5 - attempt_count AS "remainingAttemptCount", locale`,
    [emailHash, purpose, codeHash, new Date(nowMs), MAX_ATTEMPT_COUNT],
  );
  return rows.at(0) ?? null;
}

export async function deleteCodes(database: Queryable, emailHash: Buffer): Promise<void> {
  await database.query('DELETE FROM email_codes WHERE email_hash = $1', [emailHash]);
}

export async function deleteExpiredCodes(database: Queryable, nowMs: number): Promise<void> {
  await database.query('DELETE FROM email_codes WHERE expires_at <= $1', [new Date(nowMs)]);
}
