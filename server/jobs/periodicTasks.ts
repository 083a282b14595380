import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { runWithAdvisoryLock } from '../database/transaction';

/** Every process schedules the task and one runs it at a time, so it must be idempotent. */
interface PeriodicTask {
  name: string;
  intervalMs: number;
  runTask(): Promise<void>;
}

export interface PeriodicTasks {
  addTask(task: PeriodicTask): void;
  /** Runs every task once, whether or not it is due. */
  runTasks(): Promise<void>;
  startTimers(): void;
  /** Resolves once running tasks have finished. */
  stopTimers(): Promise<void>;
}

export function createPeriodicTasks(database: Pool, logger: Logger): PeriodicTasks {
  const tasks: PeriodicTask[] = [];
  const activeRuns = new Set<Promise<void>>();
  let timers: NodeJS.Timeout[] = [];

  async function runExclusively({ name, runTask }: PeriodicTask): Promise<void> {
    const run = runWithAdvisoryLock(database, `task:${name}`, runTask).catch((error) => {
      logger.error({ task: name, reason: String(error) }, 'Periodic task failed');
    });
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
  }

  async function runTasks(): Promise<void> {
    await Promise.all(tasks.map(runExclusively));
  }

  return {
    runTasks,
    addTask(task) {
      tasks.push(task);
    },
    startTimers() {
      if (timers.length === 0) {
        timers = tasks.map((task) => setInterval(runExclusively, task.intervalMs, task));
        void runTasks();
      }
    },
    async stopTimers() {
      timers.forEach(clearInterval);
      timers = [];
      await Promise.all(activeRuns);
    },
  };
}
