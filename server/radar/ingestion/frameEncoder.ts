import { createHash, randomUUID } from 'node:crypto';

import type { PixelWindow } from '../../wms/pixelWindow';
import { decodeBlocks, encodeCoverageBlocks, encodeEchoBlocks, type Block } from '../raster/blocks';
import type { EncodedRaster } from '../raster/rasterRepository';
import {
  applyCoverage,
  createCoverageRaster,
  deriveCoveragePolarity,
  type CoveragePolarity,
} from './coverage';
import { mergeLayerImages } from './layerImage';
import { assignNearestTypes } from './nearestTypes';
import type { FrameImages } from './radarProvider';

interface FrameInput extends FrameImages {
  grid: PixelWindow;
  /** Another frame's blocks, whose types are used if `typeImages` is null. */
  fallbackTypeBlocks: Block[];
  /** Another frame's polarity, used if this frame's echoes do not show it. */
  fallbackPolarity: CoveragePolarity | null;
}

interface EncodedFrame {
  echoes: EncodedRaster;
  coverage: EncodedRaster;
  coveragePolarity: CoveragePolarity | null;
}

function hashBlocks(blocks: Block[]): string {
  const hash = createHash('sha256');
  for (const { zoom, x, y, data } of blocks) {
    hash.update(`${zoom}/${x}/${y}`).update(data);
  }
  return hash.digest('hex').slice(0, 32);
}

/** Combines the three layers of one step into the rasters to store. */
export function encodeFrame(input: FrameInput): EncodedFrame {
  const { grid, rateImages, typeImages, coverageImages } = input;
  const rates = mergeLayerImages(rateImages, grid);
  const types = typeImages
    ? mergeLayerImages(typeImages, grid)
    : decodeBlocks(input.fallbackTypeBlocks, grid).types;
  const raster = { ...grid, rates, types };
  assignNearestTypes(raster);

  const mask = mergeLayerImages(coverageImages ?? [], grid);
  const coveragePolarity = coverageImages
    ? (deriveCoveragePolarity(mask, rates) ?? input.fallbackPolarity)
    : null;
  const coverage = createCoverageRaster(grid, mask, coveragePolarity);
  applyCoverage(raster, coverage);

  const coverageBlocks = encodeCoverageBlocks(coverage);
  return {
    echoes: { id: randomUUID(), kind: 'observed', blocks: encodeEchoBlocks(raster) },
    coverage: { id: hashBlocks(coverageBlocks), kind: 'coverage', blocks: coverageBlocks },
    coveragePolarity,
  };
}

export const ENCODE_FRAME_TASK = { moduleUrl: import.meta.url, runTask: encodeFrame };
