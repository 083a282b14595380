import { getTier } from '@nordet/core/account/tier';
import type { User, UserChanges } from '@nordet/core/account/user';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';

export interface UserRow {
  id: string;
  email: string;
  locale: User['locale'];
  interest_profile: User['interestProfile'];
  analytics_consent: boolean;
  pro_expires_at: Date | null;
  created_at: Date;
}

export function convertUserRow(row: UserRow, nowMs: number): User {
  const proExpiresAt = row.pro_expires_at === null ? null : formatTimestamp(row.pro_expires_at);
  return {
    id: row.id,
    email: row.email,
    locale: row.locale,
    tier: getTier(proExpiresAt, nowMs),
    proExpiresAt,
    interestProfile: row.interest_profile,
    analyticsConsent: row.analytics_consent,
    createdAt: formatTimestamp(row.created_at),
  };
}

/** `locale` applies only to a new user. */
export async function findOrCreateUser(
  database: Queryable,
  { email, locale }: Pick<User, 'email' | 'locale'>,
  nowMs: number,
): Promise<User> {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await database.query<UserRow>(
    `INSERT INTO users (email, locale, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET locale = users.locale
     RETURNING *`,
    [email, locale, new Date(nowMs)],
  );
  return convertUserRow(rows[0], nowMs);
}

/** Leaves the fields that `changes` omits as they are. */
export async function updateUser(
  database: Queryable,
  userId: string,
  { locale, analyticsConsent, interestProfile }: UserChanges,
): Promise<void> {
  await database.query(
    `UPDATE users
     SET locale = COALESCE($2, locale),
         analytics_consent = COALESCE($3, analytics_consent),
         interest_profile = CASE WHEN $4 THEN $5 ELSE interest_profile END
     WHERE id = $1`,
    [userId, locale, analyticsConsent, interestProfile !== undefined, interestProfile],
  );
}

/** Deletes the user and, by cascade, every row that references it. Returns its id, if it existed. */
export async function deleteUser(database: Queryable, email: string): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    'DELETE FROM users WHERE email = $1 RETURNING id',
    [email],
  );
  return rows.at(0)?.id ?? null;
}
