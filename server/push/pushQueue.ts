import { randomUUID } from 'node:crypto';

import type { PushData, PushPayload } from '@nordet/core/notifications/pushPayload';
import { SECOND_MS } from '@nordet/core/time/durations';
import type { Pool } from 'pg';

import { splitIntoBatches } from '../database/batches';
import type { Queryable } from '../database/connection';
import { runInTransaction } from '../database/transaction';
import type { JobQueues } from '../jobs/jobQueues';
import type { WorkLoops } from '../jobs/workLoops';
import { sendBatch, type PushValidator } from './pushBatch';
import type { DeliveryContext } from './pushDelivery';
import { claimDueRetries, insertBatch, type UserPush } from './pushRepository';

/** The pushes of one job. They are sent concurrently, and a killed process resends at most these. */
export const PUSH_BATCH_SIZE = 500;

// Critical pushes have their own workers, so a slow or long backlog cannot delay them.
export const CRITICAL_QUEUE = { name: 'critical-pushes', concurrency: 4 };
export const STANDARD_QUEUE = { name: 'standard-pushes', concurrency: 2 };
const QUEUES = [CRITICAL_QUEUE, STANDARD_QUEUE];

export interface PushQueue {
  /**
   * Queues each payload for every device of its user, in the transaction of `client`. A failed send
   * is retried until the payload's `expiresAt`.
   */
  enqueuePushes(client: Queryable, pushes: UserPush[]): Promise<void>;
  /** Makes `validatePushes`, in place of `expiresAt`, decide which pushes of `kind` are sent. */
  setValidator(kind: PushData['kind'], validatePushes: PushValidator): void;
}

interface PushQueueOptions extends DeliveryContext {
  database: Pool;
  jobs: JobQueues;
  loops: WorkLoops;
}

function getQueueName({ channel }: PushPayload): string {
  return channel === 'critical' ? CRITICAL_QUEUE.name : STANDARD_QUEUE.name;
}

export function createPushQueue(options: PushQueueOptions): PushQueue {
  const { database, jobs, loops, clock } = options;
  const validatorsByKind = new Map<PushData['kind'], PushValidator>();

  function enqueueDueRetries(queueName: string): Promise<boolean> {
    return runInTransaction(database, async (client) => {
      const batch = { batchId: randomUUID(), queueName };
      const pushCount = await claimDueRetries(client, batch, clock.getTimeMs(), PUSH_BATCH_SIZE);
      if (pushCount > 0) {
        await jobs.insertJob(client, queueName, batch.batchId);
      }
      return pushCount > 0;
    });
  }

  for (const queue of QUEUES) {
    loops.addLoop({
      name: `${queue.name}-retries`,
      pollIntervalMs: SECOND_MS,
      concurrency: 1,
      runStep: () => enqueueDueRetries(queue.name),
    });
    jobs.addQueue({
      ...queue,
      handleJob: (client, batchId) => sendBatch({ ...options, validatorsByKind }, client, batchId),
    });
  }

  return {
    async enqueuePushes(client, pushes) {
      for (const { name: queueName } of QUEUES) {
        const queuePushes = pushes.filter(({ payload }) => getQueueName(payload) === queueName);
        for (const batchPushes of splitIntoBatches(queuePushes, PUSH_BATCH_SIZE)) {
          const batchId = randomUUID();
          await insertBatch(client, { batchId, queueName }, batchPushes);
          await jobs.insertJob(client, queueName, batchId);
        }
      }
    },
    setValidator(kind, validatePushes) {
      validatorsByKind.set(kind, validatePushes);
    },
  };
}
