import { AsyncLocalStorage } from 'node:async_hooks';

import type { Clock } from '../../../server/clock';

export interface BackdatingClock extends Clock {
  /** Runs `task` with the clock `ageMs` behind. Concurrent requests still read the true time. */
  runBackdated(ageMs: number, task: () => Promise<void>): Promise<void>;
}

export function createBackdatingClock(baseClock: Clock): BackdatingClock {
  const ageStorage = new AsyncLocalStorage<number>();
  return {
    getTimeMs: () => baseClock.getTimeMs() - (ageStorage.getStore() ?? 0),
    runBackdated: (ageMs, task) => ageStorage.run(ageMs, task),
  };
}
