import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import type { PollResult } from '../feeds/feedRunner';
import { endLapsedStreamAreas } from '../warnings/channelRepository';
import { hasPendingDownload } from './downloadRepository';
import { runDownloadStep } from './downloadStep';

export const DOWNLOAD_LOOP_NAME = 'cap-downloads';

const HEALTH_CHECK_INTERVAL_MS = 10 * SECOND_MS;
/** A document that is still unread after this time could be any alert, so the stream is stale. */
const MAX_DOWNLOAD_DELAY_MS = MINUTE_MS;

async function checkStream({ alertStream, clock, database }: FeatureContext): Promise<PollResult> {
  const nowMs = clock.getTimeMs();
  const endedCount = await endLapsedStreamAreas(database, new Date(nowMs));
  const isDelayed = await hasPendingDownload(database, new Date(nowMs - MAX_DOWNLOAD_DELAY_MS));
  return { hasChanged: endedCount > 0, hasFailed: isDelayed || !alertStream.isConnected() };
}

/** The stream is a feed of its own, so a slow poll of the collection cannot delay `loadSnapshot`. */
export function registerAlertStream(
  context: FeatureContext,
  loadSnapshot: () => Promise<void>,
): void {
  const { alertStream, feeds, loops } = context;

  // A connected process checks more often than the feed is due, so a disconnected process records
  // a failure only when no process is connected.
  feeds.addFeed({
    name: 'alertStream',
    pollIntervalMs: 3 * HEALTH_CHECK_INTERVAL_MS,
    pollProvider: () => checkStream(context),
    loadSnapshot,
  });
  loops.addLoop({
    name: 'alert-stream-health',
    pollIntervalMs: HEALTH_CHECK_INTERVAL_MS,
    concurrency: 1,
    async runStep() {
      if (alertStream.isConnected()) {
        await feeds.pollFeed('alertStream');
      }
      return false;
    },
  });

  loops.addLoop({
    name: DOWNLOAD_LOOP_NAME,
    pollIntervalMs: 250,
    concurrency: 8,
    runStep: () => runDownloadStep(context),
  });
}
