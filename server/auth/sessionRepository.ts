import { randomBytes } from 'node:crypto';

import type { User } from '@nordet/core/account/user';

import { convertUserRow, type UserRow } from '../account/userRepository';
import type { Queryable } from '../database/connection';
import { hashToken } from './hashing';

/** Sessions never expire, because an idle phone must keep receiving warnings. This bounds them. */
export const MAX_SESSION_COUNT = 20;

export interface Session {
  sessionId: string;
  user: User;
}

/** Returns the new session's bearer token. The user's oldest sessions past the limit end. */
export async function createSession(
  database: Queryable,
  userId: string,
  nowMs: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    `WITH ended_sessions AS (
       DELETE FROM sessions
       WHERE id IN (SELECT id FROM sessions WHERE user_id = $1 ORDER BY created_at DESC OFFSET $4)
     )
     INSERT INTO sessions (user_id, token_hash, created_at)
     VALUES ($1, $2, $3)`,
    [userId, hashToken(token), new Date(nowMs), MAX_SESSION_COUNT - 1],
  );
  return token;
}

export async function findSession(
  database: Queryable,
  token: string,
  nowMs: number,
): Promise<Session | null> {
  const { rows } = await database.query<UserRow & { session_id: string }>(
    `SELECT sessions.id AS session_id, users.*
     FROM sessions
     JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1`,
    [hashToken(token)],
  );
  const row = rows.at(0);
  return row ? { sessionId: row.session_id, user: convertUserRow(row, nowMs) } : null;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}
