import { MINUTE_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../../feature';
import { FeedError } from '../../feeds/feedError';
import type { Feed } from '../../feeds/feedRunner';
import { createStepBackoff } from '../../wms/stepBackoff';
import { deleteExpiredFrames, listRecentFrames } from '../frameRepository';
import { PUBLIC_TILES_DURATION_MS, RETENTION_MS } from '../radarDurations';
import { listFramePlans, type FramePlan } from './framePlan';
import { storeFrame } from './frameStorage';
import { createRadarProvider } from './radarProvider';

/** A backfill continues at the next poll after either limit, so that it never delays a new frame. */
const MAX_FRAMES_PER_POLL = 12;
const MAX_POLL_DURATION_MS = MINUTE_MS;

export function createRadarPoller(context: FeatureContext): Feed['pollProvider'] {
  const { clock, database, logger } = context;
  const provider = createRadarProvider(context);
  const backoff = createStepBackoff(clock);

  /** Returns true if a frame was stored. A failed or partial frame is retried at a later poll. */
  async function ingestFrame(plan: FramePlan): Promise<boolean> {
    try {
      const isStored = await storeFrame(context, plan, await provider.fetchFrameImages(plan));
      if (isStored) {
        return true;
      }
    } catch (error) {
      logger.warn({ stepTime: plan.time, reason: String(error) }, 'Radar frame skipped');
    }
    backoff.recordFailure(plan.time);
    return false;
  }

  return async function pollRadar(publishProgress) {
    const startMs = clock.getTimeMs();
    const advertisedTimes = await provider.fetchAdvertisedTimes();
    await deleteExpiredFrames(database, {
      frame: new Date(startMs - RETENTION_MS),
      replacedVersion: new Date(startMs - PUBLIC_TILES_DURATION_MS),
    });
    const storedFrames = await listRecentFrames(database, RETENTION_MS);
    const plans = listFramePlans(advertisedTimes, storedFrames)
      .filter(({ time }) => Date.parse(time) >= startMs - RETENTION_MS && backoff.isStepDue(time))
      .slice(0, MAX_FRAMES_PER_POLL);

    const newestTime = advertisedTimes.rate.at(-1);
    let hasNewestFrame = storedFrames.some(({ time }) => time === newestTime);
    for (const plan of plans) {
      if (await ingestFrame(plan)) {
        hasNewestFrame ||= plan.time === newestTime;
        if (hasNewestFrame) {
          await publishProgress();
        }
      }
      if (clock.getTimeMs() - startMs > MAX_POLL_DURATION_MS) {
        break;
      }
    }
    if (!hasNewestFrame) {
      throw new FeedError(`The newest radar frame, time=${newestTime}, is not stored`);
    }
    // Expired frames may have been deleted even if none was added.
    return { hasChanged: true };
  };
}
