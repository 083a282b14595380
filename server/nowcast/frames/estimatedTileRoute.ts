import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import type { FeatureContext } from '../../feature';
import { listFrameBlocks } from '../../radar/frameRepository';
import { GRID_ZOOM } from '../../radar/raster/raster';
import { createCachingRenderer, type TileRequest } from '../../radar/tiles/tileRenderer';
import { addTileRoute } from '../../radar/tiles/tileRoute';
import { scaleMotionField } from '../numerics/motionField';
import { findRun, type NowcastRun } from '../runRepository';
import { RETAINED_RUN_COUNT } from '../runUpdate';
import { ESTIMATED_TILES_PATH, parseFrameId } from './estimatedFrames';
import { ESTIMATED_TILE_TASK, getAnalysisWindow } from './estimatedTileTask';

/** Leaves worker threads free, so that a burst of tile requests never delays a feed. */
const MAX_CONCURRENT_TILE_COUNT = 2;

interface EstimatedFrame {
  run: NowcastRun;
  leadMinutes: number;
}

export function addEstimatedTileRoute({ database, router, workers }: FeatureContext): void {
  const limitConcurrency = pLimit(MAX_CONCURRENT_TILE_COUNT);
  // Runs are read by id, because another process can list a run that this one has not loaded.
  const runsById = new LRUCache<string, NowcastRun>({ max: RETAINED_RUN_COUNT });

  async function findFrame(rasterId: string): Promise<EstimatedFrame | null> {
    const frameId = parseFrameId(rasterId);
    const run =
      frameId && (runsById.get(frameId.runId) ?? (await findRun(database, frameId.runId)));
    if (frameId === null || run === null) {
      return null;
    }
    runsById.set(run.id, run);
    return { run, leadMinutes: frameId.leadMinutes };
  }

  async function paintTile({
    rasterId,
    ...address
  }: TileRequest): Promise<Uint8ClampedArray | null> {
    const frame = await findFrame(rasterId);
    if (frame === null) {
      throw new Error(`No estimated frame has rasterId="${rasterId}"`);
    }
    const { run, leadMinutes } = frame;
    const window = getAnalysisWindow(address, leadMinutes);
    const blocks = await listFrameBlocks(database, run.frame, window);
    if (blocks.length === 0) {
      return null;
    }
    const motion = scaleMotionField(run.motion, 2 ** (window.zoom - GRID_ZOOM), window);
    const input = { address, leadMinutes, motion, blocks };
    return limitConcurrency(() => workers.runTask(ESTIMATED_TILE_TASK, input));
  }

  addTileRoute(router, {
    path: ESTIMATED_TILES_PATH,
    renderTile: createCachingRenderer(paintTile),
    isRasterPublic: async (rasterId) => (await findFrame(rasterId)) !== null,
  });
}
