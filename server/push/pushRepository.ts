import type { PushPayload } from '@nordet/core/notifications/pushPayload';

import type { Queryable } from '../database/connection';
import type { DevicePush } from './pushDelivery';

export interface UserPush {
  userId: string;
  payload: PushPayload;
}

export interface PendingPush extends DevicePush {
  id: string;
  failureCount: number;
}

export interface PushRetry {
  id: string;
  failureCount: number;
  retryAt: Date;
}

interface Batch {
  batchId: string;
  queueName: string;
}

/** Inserts one row for each device of each push's user. */
export async function insertBatch(
  client: Queryable,
  { batchId, queueName }: Batch,
  pushes: UserPush[],
): Promise<void> {
  await client.query(
    `INSERT INTO pending_pushes (device_id, payload, batch_id, queue_name)
     SELECT device.id, push.payload, $1, $2
     FROM json_to_recordset($3) AS push ("userId" uuid, payload json),
          LATERAL (SELECT id FROM devices WHERE user_id = push."userId" FOR KEY SHARE) AS device`,
    [batchId, queueName, JSON.stringify(pushes)],
  );
}

/** Moves pushes whose retry is due into the batch. Returns their number. */
export async function claimDueRetries(
  client: Queryable,
  { batchId, queueName }: Batch,
  nowMs: number,
  maxCount: number,
): Promise<number> {
  const { rowCount } = await client.query(
    `UPDATE pending_pushes
     SET batch_id = $1, retry_at = NULL
     WHERE id = ANY(ARRAY(
       SELECT id FROM pending_pushes
       WHERE queue_name = $2 AND retry_at <= $3
       ORDER BY retry_at
       LIMIT $4
       FOR UPDATE SKIP LOCKED
     ))`,
    [batchId, queueName, new Date(nowMs), maxCount],
  );
  return rowCount ?? 0;
}

export async function listBatch(client: Queryable, batchId: string): Promise<PendingPush[]> {
  const { rows } = await client.query<PendingPush>(
    `SELECT id, payload, failure_count AS "failureCount",
            (SELECT json_build_object('token', token, 'platform', platform, 'environment', environment)
             FROM devices WHERE devices.id = device_id) AS device
     FROM pending_pushes
     WHERE batch_id = $1
     ORDER BY id`,
    [batchId],
  );
  return rows;
}

// The next two statements skip locked rows: only the deletion of a device locks a row of a running
// batch, and waiting for it could deadlock and resend the whole batch.

/** Takes the pushes out of their batch. */
export async function scheduleRetries(client: Queryable, retries: PushRetry[]): Promise<void> {
  await client.query(
    `UPDATE pending_pushes
     SET batch_id = NULL, retry_at = retry."retryAt", failure_count = retry."failureCount"
     FROM json_to_recordset($1) AS retry (id bigint, "failureCount" int, "retryAt" timestamptz),
          LATERAL (SELECT FROM pending_pushes WHERE id = retry.id FOR UPDATE SKIP LOCKED) AS unlocked
     WHERE pending_pushes.id = retry.id`,
    [JSON.stringify(retries)],
  );
}

export async function deleteBatch(client: Queryable, batchId: string): Promise<void> {
  await client.query(
    `DELETE FROM pending_pushes
     WHERE id = ANY(ARRAY(SELECT id FROM pending_pushes WHERE batch_id = $1 FOR UPDATE SKIP LOCKED))`,
    [batchId],
  );
}
