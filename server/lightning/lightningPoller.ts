import { MINUTE_MS } from '@nordet/core/time/durations';
import { getAgeMs, type Timestamp } from '@nordet/core/time/timestamp';

import type { FeatureContext } from '../feature';
import { FeedError } from '../feeds/feedError';
import type { Feed } from '../feeds/feedRunner';
import type { PixelWindow } from '../wms/pixelWindow';
import { createStepBackoff } from '../wms/stepBackoff';
import { createWmsClient, type WmsLayer } from '../wms/wmsClient';
import { DECODE_LIGHTNING_IMAGE_TASK } from './lightningImage';
import { insertLightningStep, listLightningSteps } from './lightningRepository';

const LIGHTNING_LAYER: WmsLayer = { name: 'Lightning_2.5km_Density', style: 'Lightning' };

/** Counted back from the newest step. A step sums 10 minutes, so this keeps three. */
const RETENTION_MS = 30 * MINUTE_MS;

export function createLightningPoller(
  context: FeatureContext,
  window: PixelWindow,
): Feed['pollProvider'] {
  const { clock, database, logger, workers } = context;
  const wms = createWmsClient(context);
  const backoff = createStepBackoff(clock);

  /** Returns the recent advertised times that are not stored, newest first. */
  async function listMissingTimes(): Promise<Timestamp[]> {
    const times = await wms.fetchTimes(LIGHTNING_LAYER);
    const newestMs = Math.max(...times.map(Date.parse));
    const storedTimes = (await listLightningSteps(database)).map(({ time }) => time);
    return times
      .filter((time) => getAgeMs(time, newestMs) < RETENTION_MS && !storedTimes.includes(time))
      .reverse();
  }

  /** Returns true if the step was stored. */
  async function ingestStep(time: Timestamp): Promise<boolean> {
    try {
      const cellLists = await wms.fetchImages({
        layer: LIGHTNING_LAYER,
        time,
        window,
        decodeImage: (image) => workers.runTask(DECODE_LIGHTNING_IMAGE_TASK, image),
      });
      await insertLightningStep(database, { time, cells: cellLists.flat() }, RETENTION_MS);
      return true;
    } catch (error) {
      logger.warn({ stepTime: time, reason: String(error) }, 'Lightning step skipped');
      backoff.recordFailure(time);
      return false;
    }
  }

  return async function pollLightning() {
    const missingTimes = await listMissingTimes();
    const failedTimes: Timestamp[] = [];
    for (const time of missingTimes) {
      const isStored = backoff.isStepDue(time) && (await ingestStep(time));
      if (!isStored) {
        failedTimes.push(time);
      }
    }
    // With a step missing, an empty list must not be presented as "no lightning".
    if (failedTimes.length > 0) {
      throw new FeedError(`Lightning steps are missing: ${failedTimes.join(', ')}`);
    }
    return { hasChanged: missingTimes.length > 0 };
  };
}
