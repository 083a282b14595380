import type { StormCell } from '@nordet/core/storms/stormCell';
import type { Timestamp } from '@nordet/core/time/timestamp';

import type { MotionField } from '../nowcast/numerics/motionField';
import { decodeBlocks, type Block } from '../radar/raster/blocks';
import type { PixelWindow } from '../wms/pixelWindow';
import { describeCell } from './cellDescription';
import { detectCells } from './cellDetection';
import { linkCells } from './cellTracking';

interface TrackingInput {
  time: Timestamp;
  grid: PixelWindow;
  blocks: Block[];
  motion: MotionField;
  previousCells: StormCell[];
}

export function trackCells({
  time,
  grid,
  blocks,
  motion,
  previousCells,
}: TrackingInput): StormCell[] {
  const detectedCells = detectCells(decodeBlocks(blocks, grid));
  const currentCells = detectedCells.map((cell) => describeCell(cell, motion, time));
  return linkCells(previousCells, currentCells, Date.parse(time));
}

export const TRACKING_TASK = { moduleUrl: import.meta.url, runTask: trackCells };
