import type { Pool } from 'pg';
import PgBoss from 'pg-boss';

import type { Queryable } from '../database/connection';
import { acquireTransactionLock, runInTransaction } from '../database/transaction';
import type { WorkLoops } from './workLoops';

const POLL_INTERVAL_MS = 250;
/** Applies to a job whose handler throws. */
const RETRY_OPTIONS = { retryLimit: 1000, retryDelay: 5 };

interface JobQueue {
  name: string;
  concurrency: number;
  /** `client` is in the transaction that holds the job. The job is deleted when it commits. */
  handleJob(client: Queryable, jobId: string): Promise<void>;
}

/** A job is only an id. Its feature stores what to do, in rows that account deletion reaches. */
export interface JobQueues {
  /** Also adds a work loop with the queue's name. */
  addQueue(queue: JobQueue): void;
  /** Inserts the job in the transaction of `client`. */
  insertJob(client: Queryable, queueName: string, jobId: string): Promise<void>;
}

function adaptConnection(database: Queryable): { db: PgBoss.Db } {
  return { db: { executeSql: (text, values) => database.query(text, values) } };
}

/** Installs pg-boss at its first use, so a server that runs no job does not pay for it. */
export function createJobQueues(database: Pool, loops: WorkLoops): JobQueues {
  const queueNames: string[] = [];
  let bossStartup: Promise<PgBoss> | undefined;

  async function startBoss(client: Queryable): Promise<PgBoss> {
    // Concurrent createQueue calls deadlock.
    await acquireTransactionLock(client, 'pg-boss-startup');
    // Jobs are never left active or completed, so there is nothing to supervise.
    const boss = new PgBoss({ ...adaptConnection(database), supervise: false, schedule: false });
    await boss.start();
    for (const name of queueNames) {
      await boss.createQueue(name, { name, ...RETRY_OPTIONS });
    }
    return boss;
  }

  function getBoss(): Promise<PgBoss> {
    bossStartup ??= runInTransaction(database, startBoss).catch((error) => {
      bossStartup = undefined;
      throw error;
    });
    return bossStartup;
  }

  /** Fetches inside a transaction, so the job of a killed process is available again at once. */
  async function runNextJob({ name, handleJob }: JobQueue): Promise<boolean> {
    const boss = await getBoss();
    let jobId: string | undefined;
    try {
      await runInTransaction(database, async (client) => {
        jobId = (await boss.fetch(name, adaptConnection(client))).at(0)?.id;
        if (jobId !== undefined) {
          await handleJob(client, jobId);
          await boss.deleteJob(name, jobId, adaptConnection(client));
        }
      });
    } catch (error) {
      if (jobId !== undefined) {
        // This delays the job, so that it does not block those behind it.
        await boss.fail(name, jobId);
      }
      throw error;
    }
    return jobId !== undefined;
  }

  return {
    addQueue(queue) {
      queueNames.push(queue.name);
      loops.addLoop({
        name: queue.name,
        pollIntervalMs: POLL_INTERVAL_MS,
        concurrency: queue.concurrency,
        runStep: () => runNextJob(queue),
      });
    },
    async insertJob(client, queueName, jobId) {
      const boss = await getBoss();
      await boss.insert([{ name: queueName, id: jobId }], adaptConnection(client));
    },
  };
}
