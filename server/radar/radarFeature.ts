import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { isReadingStale } from '@nordet/core/feeds/staleness';
import type { RadarFrame } from '@nordet/core/radar/radarFrame';
import { MINUTE_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import { getPublicUrl } from '../http/publicUrl';
import { listFrameVersions, listRecentFrames, type StoredFrame } from './frameRepository';
import { createRadarPoller } from './ingestion/radarPoller';
import { LOOP_DURATION_MS, PUBLIC_TILES_DURATION_MS } from './radarDurations';
import { paintCoverageTile } from './tiles/coverageTile';
import { paintPrecipitationTile } from './tiles/precipitationTile';
import { createTileRenderer } from './tiles/tileRenderer';
import { addTileRoute, formatTileTemplate } from './tiles/tileRoute';

const PRECIPITATION_TILES_PATH = '/radar/tiles';
export const COVERAGE_TILES_PATH = '/radar/coverage';

function describeFrame({ time, rasterId, coverageId }: StoredFrame, publicUrl: string): RadarFrame {
  return {
    time,
    kind: 'observed',
    tileTemplate: formatTileTemplate(publicUrl + PRECIPITATION_TILES_PATH, rasterId),
    coverageTileTemplate: formatTileTemplate(publicUrl + COVERAGE_TILES_PATH, coverageId),
  };
}

export function registerRadar(context: FeatureContext): void {
  const { config, clock, database, feeds, router } = context;
  let loopFrames: StoredFrame[] = [];
  let publicFrames: StoredFrame[] = [];

  async function hasPublicFrame(isMatch: (frame: StoredFrame) => boolean): Promise<boolean> {
    if (publicFrames.some(isMatch)) {
      return true;
    }
    // Another process can list a new frame before this one has reloaded its snapshot.
    const storedFrames = await listFrameVersions(database, PUBLIC_TILES_DURATION_MS);
    return storedFrames.some(isMatch);
  }

  function createFramesEnvelope(publicUrl: string): FeedEnvelope<RadarFrame[]> {
    const { status, fetchedAt } = feeds.getFreshness('radar');
    const newestFrame = loopFrames.at(-1);
    if (newestFrame === undefined) {
      return { status: 'unavailable', fetchedAt, data: null };
    }
    const isFresh =
      status === 'fresh' && !isReadingStale('radar', newestFrame.time, clock.getTimeMs());
    const data = loopFrames.map((frame) => describeFrame(frame, publicUrl));
    return { status: isFresh ? 'fresh' : 'stale', fetchedAt, data };
  }

  feeds.addFeed({
    name: 'radar',
    pollIntervalMs: MINUTE_MS,
    pollProvider: createRadarPoller(context),
    async loadSnapshot() {
      publicFrames = await listFrameVersions(database, PUBLIC_TILES_DURATION_MS);
      loopFrames = await listRecentFrames(database, LOOP_DURATION_MS);
    },
  });

  router.get('/radar/frames', (request, response) => {
    response.json(createFramesEnvelope(getPublicUrl(config, request)));
  });
  addTileRoute(router, {
    path: PRECIPITATION_TILES_PATH,
    renderTile: createTileRenderer(database, paintPrecipitationTile),
    isRasterPublic: (id) => hasPublicFrame(({ rasterId }) => rasterId === id),
  });
  addTileRoute(router, {
    path: COVERAGE_TILES_PATH,
    renderTile: createTileRenderer(database, paintCoverageTile),
    isRasterPublic: (id) => hasPublicFrame(({ coverageId }) => coverageId === id),
  });
}
