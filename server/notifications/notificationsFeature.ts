import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import { runFanOutStep } from './fanOut';
import { deleteLogsBefore } from './logRepository';
import { validateWarningPushes } from './pushValidation';

export const FAN_OUT_LOOP_NAME = 'fan-out';

const POLL_INTERVAL_MS = 250;
const LOG_RETENTION_MS = 30 * DAY_MS;

export function registerNotifications(context: FeatureContext): void {
  const { database, clock, loops, tasks, pushQueue } = context;

  loops.addLoop({
    name: FAN_OUT_LOOP_NAME,
    pollIntervalMs: POLL_INTERVAL_MS,
    concurrency: 1,
    runStep: () => runFanOutStep(context),
  });

  pushQueue.setValidator('warning', (client, payloads) =>
    validateWarningPushes(context, client, payloads),
  );

  tasks.addTask({
    name: 'notification-log-retention',
    intervalMs: 6 * HOUR_MS,
    runTask: () => deleteLogsBefore(database, clock.getTimeMs() - LOG_RETENTION_MS),
  });
}
