import { deflateSync, inflateSync } from 'node:zlib';

import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import type { PixelWindow } from '../../wms/pixelWindow';
import { createOverview } from './overview';
import { DRY_CODE, isEchoCode } from './pixelCodes';
import { copyRaster, createRaster, cropRaster, type Raster } from './raster';

/** A block repeats this much of its neighbors, so that a filtered tile needs only one block. */
export const BLOCK_MARGIN_PX = 3;

const BLOCK_SIZE_PX = RADAR_TILE_SIZE_PX + 2 * BLOCK_MARGIN_PX;
const BLOCK_PIXEL_COUNT = BLOCK_SIZE_PX ** 2;
const COMPRESSION_LEVEL = 3;

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** The pixels of one tile and its margin: the rate codes followed by the type codes, deflated. */
export interface Block extends TileAddress {
  data: Uint8Array;
}

/** Inclusive bounds. */
interface BlockRange {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function getBlockRange({ left, top, width, height }: PixelWindow): BlockRange {
  return {
    minX: Math.floor(left / RADAR_TILE_SIZE_PX),
    maxX: Math.floor((left + width - 1) / RADAR_TILE_SIZE_PX),
    minY: Math.floor(top / RADAR_TILE_SIZE_PX),
    maxY: Math.floor((top + height - 1) / RADAR_TILE_SIZE_PX),
  };
}

function getBlockWindow({ zoom, x, y }: TileAddress): PixelWindow {
  return {
    zoom,
    left: x * RADAR_TILE_SIZE_PX - BLOCK_MARGIN_PX,
    top: y * RADAR_TILE_SIZE_PX - BLOCK_MARGIN_PX,
    width: BLOCK_SIZE_PX,
    height: BLOCK_SIZE_PX,
  };
}

function hasEcho({ rates }: Raster): boolean {
  for (let index = 0; index < rates.length; index++) {
    if (isEchoCode(rates[index])) {
      return true;
    }
  }
  return false;
}

/** Encodes `raster`, which must consist of whole tiles, and its overviews down to zoom 0. */
function encodeBlocks(raster: Raster, hasContent: (pixels: Raster) => boolean): Block[] {
  const { minX, maxX, minY, maxY } = getBlockRange(raster);
  const blocks: Block[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const address = { zoom: raster.zoom, x, y };
      const pixels = cropRaster(raster, getBlockWindow(address));
      if (hasContent(pixels)) {
        const codes = Buffer.concat([pixels.rates, pixels.types]);
        // The copy drops zlib's larger backing buffer, which a worker would otherwise send whole.
        const data = new Uint8Array(deflateSync(codes, { level: COMPRESSION_LEVEL }));
        blocks.push({ ...address, data });
      }
    }
  }
  return raster.zoom === 0
    ? blocks
    : [...blocks, ...encodeBlocks(createOverview(raster), hasContent)];
}

/** Returns the blocks that hold precipitation, at every zoom. */
export function encodeEchoBlocks(raster: Raster): Block[] {
  return encodeBlocks(raster, hasEcho);
}

/** Returns the blocks that hold a covered pixel, at every zoom. `coverage` is dry where covered. */
export function encodeCoverageBlocks(coverage: Raster): Block[] {
  return encodeBlocks(coverage, ({ rates }) => rates.includes(DRY_CODE));
}

/** Later blocks overwrite earlier ones. A pixel that is in no block has no data. */
export function decodeBlocks(blocks: Block[], window: PixelWindow): Raster {
  const raster = createRaster(window);
  for (const block of blocks.filter(({ zoom }) => zoom === window.zoom)) {
    const { buffer, byteOffset } = inflateSync(block.data, { chunkSize: 2 * BLOCK_PIXEL_COUNT });
    const rates = new Uint8Array(buffer, byteOffset, BLOCK_PIXEL_COUNT);
    const types = new Uint8Array(buffer, byteOffset + BLOCK_PIXEL_COUNT, BLOCK_PIXEL_COUNT);
    copyRaster({ ...getBlockWindow(block), rates, types }, raster);
  }
  return raster;
}
