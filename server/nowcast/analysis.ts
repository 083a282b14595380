import type { Coordinates } from '@nordet/core/geo/coordinates';

import type { Queryable } from '../database/connection';
import { listFrameBlocks } from '../radar/frameRepository';
import { decodeBlocks } from '../radar/raster/blocks';
import { NO_DATA_CODE } from '../radar/raster/pixelCodes';
import { copyRaster, createRaster, getRateCode, type Raster } from '../radar/raster/raster';
import { projectToPixel, splitWindow, type PixelWindow } from '../wms/pixelWindow';
import type { AnalysisFrame } from './runRepository';

/** Decoding blocks the event loop, so a frame is loaded in parts of at most 16 blocks. */
const PART_SIZE_PX = 1024;

/** A radar frame with its decoded pixels. */
export interface Analysis {
  frame: AnalysisFrame;
  raster: Raster;
}

export async function loadAnalysis(
  database: Queryable,
  frame: AnalysisFrame,
  window: PixelWindow,
): Promise<Analysis> {
  const raster = createRaster(window);
  for (const part of splitWindow(window, PART_SIZE_PX, PART_SIZE_PX)) {
    copyRaster(decodeBlocks(await listFrameBlocks(database, frame, part), part), raster);
  }
  return { frame, raster };
}

/**
 * Returns null if the frame has data at `point`. Without its coverage layer, a frame has data only
 * at its echoes, which is a failure and does not show that no radar is in range.
 */
export function getNoDataStatus(
  { frame, raster }: Analysis,
  point: Coordinates,
): 'not-covered' | 'unavailable' | null {
  if (getRateCode(raster, projectToPixel(point, raster.zoom)) !== NO_DATA_CODE) {
    return null;
  }
  return frame.coveragePolarity === null ? 'unavailable' : 'not-covered';
}
