import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { isReadingStale } from '@nordet/core/feeds/staleness';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Timestamp } from '@nordet/core/time/timestamp';

import type { FeatureContext } from '../feature';
import { sendComputedEnvelope } from '../http/envelopeResponse';
import { stringifySharedItems } from '../http/jsonText';
import { parsePointQuery } from '../http/pointQuery';
import { getRadarGrid } from '../radar/raster/raster';
import { containsPoint, halveWindow } from '../wms/pixelWindow';
import { createLightningIndex } from './lightningIndex';
import { createLightningPoller } from './lightningPoller';
import { listLightningSteps } from './lightningRepository';

export function registerLightning(context: FeatureContext): void {
  const { database, feeds, radarExtent, router } = context;
  // At half the radar's resolution a pixel is at most 1.9 km, still less than a 2.5 km cell.
  const window = halveWindow(getRadarGrid(radarExtent));
  let index = createLightningIndex([]);
  let newestTime: Timestamp | undefined;

  function createLightningEnvelope(point: Coordinates): FeedEnvelope<LightningCell[]> {
    const { status, fetchedAt } = feeds.getFreshness('lightning');
    if (!containsPoint(window, point)) {
      return { status: 'not-covered', fetchedAt, data: null };
    }
    if (newestTime === undefined) {
      return { status: 'unavailable', fetchedAt, data: null };
    }
    return {
      status: status === 'fresh' ? 'fresh' : 'stale',
      fetchedAt,
      data: index.findNearbyCells(point),
    };
  }

  feeds.addFeed({
    name: 'lightning',
    pollIntervalMs: 2 * MINUTE_MS,
    pollProvider: createLightningPoller(context, window),
    isSnapshotStale: (nowMs) =>
      newestTime === undefined || isReadingStale('lightning', newestTime, nowMs),
    async loadSnapshot() {
      const steps = await listLightningSteps(database);
      index = createLightningIndex(steps);
      newestTime = steps.at(-1)?.time;
    },
  });

  router.get('/lightning', (request, response) => {
    const envelope = createLightningEnvelope(parsePointQuery(request.query));
    sendComputedEnvelope(response, envelope, stringifySharedItems);
  });
}
