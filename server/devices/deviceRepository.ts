import type { DeviceToken } from '@nordet/core/notifications/deviceToken';

import type { Queryable } from '../database/connection';
import { acquireTransactionLock } from '../database/transaction';

export interface DeadToken {
  token: string;
  unregisteredAt: Date;
}

/**
 * Makes `device` the session's only token, and takes it from any other session. A rotated token
 * keeps the device's row, and so its queued pushes. Does nothing if the session has just ended.
 */
export async function saveDevice(
  client: Queryable,
  sessionId: string,
  { token, platform, environment }: DeviceToken,
  nowMs: number,
): Promise<void> {
  await acquireTransactionLock(client, `device:${token}`);
  await client.query('DELETE FROM devices WHERE token = $1 AND session_id <> $2', [
    token,
    sessionId,
  ]);
  await client.query(
    `INSERT INTO devices (session_id, user_id, token, platform, environment, updated_at)
     SELECT id, user_id, $2, $3, $4, $5 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (session_id) DO UPDATE
     SET token = $2, platform = $3, environment = $4, updated_at = $5`,
    [sessionId, token, platform, environment, new Date(nowMs)],
  );
}

export async function findDevice(
  database: Queryable,
  sessionId: string,
): Promise<DeviceToken | null> {
  const { rows } = await database.query<DeviceToken>(
    'SELECT token, platform, environment FROM devices WHERE session_id = $1',
    [sessionId],
  );
  return rows.at(0) ?? null;
}

/** Skips a device that a fan-out has locked, which could deadlock. Its next push deletes it. */
export async function deleteDeadTokens(database: Queryable, tokens: DeadToken[]): Promise<void> {
  await database.query(
    `DELETE FROM devices
     WHERE id = ANY(ARRAY(
       SELECT id
       FROM devices
       JOIN json_to_recordset($1) AS dead (token text, "unregisteredAt" timestamptz) USING (token)
       WHERE updated_at <= dead."unregisteredAt"
       FOR UPDATE OF devices SKIP LOCKED
     ))`,
    [JSON.stringify(tokens)],
  );
}
