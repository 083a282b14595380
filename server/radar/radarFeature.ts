import { isReadingStale } from '@nordet/core/feeds/staleness';

import { MINUTE_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import { getPublicUrl } from '../http/publicUrl';
import { createFramesEnvelope } from './frameEnvelope';
import { listFrameVersions, listRecentFrames, type StoredFrame } from './frameRepository';
import { createRadarPoller } from './ingestion/radarPoller';
import { LOOP_DURATION_MS, PUBLIC_TILES_DURATION_MS } from './radarDurations';
import { paintCoverageTile } from './tiles/coverageTile';
import { paintPrecipitationTile } from './tiles/precipitationTile';
import { createTileRenderer } from './tiles/tileRenderer';
import { addTileRoute } from './tiles/tileRoute';

const PRECIPITATION_TILES_PATH = '/radar/tiles';
export const COVERAGE_TILES_PATH = '/radar/coverage';

export function registerRadar(context: FeatureContext): void {
  const { config, database, feeds, router } = context;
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

  feeds.addFeed({
    name: 'radar',
    pollIntervalMs: MINUTE_MS,
    pollProvider: createRadarPoller(context),
    isSnapshotStale: (nowMs) =>
      loopFrames.every(({ time }) => isReadingStale('radar', time, nowMs)),
    async loadSnapshot() {
      publicFrames = await listFrameVersions(database, PUBLIC_TILES_DURATION_MS);
      loopFrames = await listRecentFrames(database, LOOP_DURATION_MS);
    },
  });

  router.get('/radar/frames', (request, response) => {
    const baseUrl = `${getPublicUrl(config, request)}/radar`;
    response.json(createFramesEnvelope(context, loopFrames, baseUrl));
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
