import type { Logger } from 'pino';

import { createFailureLog, type FailureLog } from '../failureLog';

/** Background work that every process polls for, and does in short steps. */
interface WorkLoop {
  name: string;
  pollIntervalMs: number;
  /** The number of steps that may run at once in one process. */
  concurrency: number;
  /** Resolves with false if there was no work. */
  runStep(): Promise<boolean>;
}

export interface WorkLoops {
  addLoop(loop: WorkLoop): void;
  /** Runs one step of the loop `name`. */
  runStep(name: string): Promise<boolean>;
  /** Runs the steps of every loop, one at a time, until none has work. */
  drainLoops(): Promise<void>;
  startTimers(): void;
  /** Resolves once running steps have finished. */
  stopTimers(): Promise<void>;
}

interface ScheduledLoop extends WorkLoop {
  activeRuns: Set<Promise<void>>;
  failureLog: FailureLog;
}

export function createWorkLoops(logger: Logger): WorkLoops {
  const loops: ScheduledLoop[] = [];
  let timers: NodeJS.Timeout[] = [];

  async function runUntilIdle(loop: ScheduledLoop): Promise<void> {
    let hasWork = true;
    while (hasWork && timers.length > 0) {
      hasWork = await loop.runStep();
      loop.failureLog.recordSuccess();
    }
  }

  function startRun(loop: ScheduledLoop): void {
    if (loop.activeRuns.size < loop.concurrency) {
      const run = runUntilIdle(loop)
        .catch(loop.failureLog.recordFailure)
        .finally(() => loop.activeRuns.delete(run));
      loop.activeRuns.add(run);
    }
  }

  return {
    addLoop(loop) {
      const failureLog = createFailureLog(logger.child({ loop: loop.name }), 'error', 'Step');
      loops.push({ ...loop, activeRuns: new Set(), failureLog });
    },
    runStep(name) {
      const loop = loops.find((candidate) => candidate.name === name);
      if (loop === undefined) {
        throw new Error(`No work loop is registered with name="${name}"`);
      }
      return loop.runStep();
    },
    async drainLoops() {
      let hasWork = true;
      while (hasWork) {
        hasWork = false;
        for (const loop of loops) {
          hasWork = (await loop.runStep()) || hasWork;
        }
      }
    },
    startTimers() {
      if (timers.length === 0) {
        timers = loops.map((loop) => setInterval(startRun, loop.pollIntervalMs, loop));
      }
    },
    async stopTimers() {
      timers.forEach(clearInterval);
      timers = [];
      await Promise.all(loops.flatMap(({ activeRuns }) => [...activeRuns]));
    },
  };
}
