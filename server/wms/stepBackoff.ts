import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Timestamp } from '@nordet/core/time/timestamp';
import { LRUCache } from 'lru-cache';

import type { Clock } from '../clock';

const MAX_TRACKED_STEP_COUNT = 200;

/** Spaces the retries of each failing time step, so that an outage stays in the request budget. */
export interface StepBackoff {
  isStepDue(time: Timestamp): boolean;
  recordFailure(time: Timestamp): void;
}

/** A step is retried at the next poll, then after 1, 3, 7, 15… minutes. */
export function createStepBackoff(clock: Clock): StepBackoff {
  const failuresByTime = new LRUCache<Timestamp, { count: number; retryAtMs: number }>({
    max: MAX_TRACKED_STEP_COUNT,
  });
  return {
    isStepDue: (time) => clock.getTimeMs() >= (failuresByTime.get(time)?.retryAtMs ?? 0),
    recordFailure(time) {
      const previousCount = failuresByTime.get(time)?.count ?? 0;
      const delayMs = (2 ** previousCount - 1) * MINUTE_MS;
      failuresByTime.set(time, {
        count: previousCount + 1,
        retryAtMs: clock.getTimeMs() + delayMs,
      });
    },
  };
}
