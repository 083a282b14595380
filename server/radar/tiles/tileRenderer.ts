import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import type { Queryable } from '../../database/connection';
import { decodeBlocks, type TileAddress } from '../raster/blocks';
import type { Raster } from '../raster/raster';
import { findBlock } from '../raster/rasterRepository';
import { getSourceBlockAddress, getSourceWindow } from './tileSampling';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const MAX_CACHED_TILE_COUNT = 20_000;

export interface TileRequest extends TileAddress {
  rasterId: string;
}

/** Returns RGBA pixels, or null for a transparent tile. */
export type TilePainter = (source: Raster, address: TileAddress) => Uint8ClampedArray | null;

export type TileRenderer = (tile: TileRequest) => Promise<Buffer>;

function encodePng(rgba: Uint8ClampedArray): Promise<Buffer> {
  return sharp(rgba, {
    raw: { width: RADAR_TILE_SIZE_PX, height: RADAR_TILE_SIZE_PX, channels: 4 },
  })
    .png({ compressionLevel: 2 })
    .toBuffer();
}

let transparentPng: Promise<Buffer> | undefined;

function encodeTile(rgba: Uint8ClampedArray | null): Promise<Buffer> {
  if (rgba !== null) {
    return encodePng(rgba);
  }
  transparentPng ??= encodePng(new Uint8ClampedArray(RADAR_TILE_SIZE_PX ** 2 * 4));
  return transparentPng;
}

/** Encodes the tiles of `paintTile` as PNG through an LRU cache. Concurrent requests share a render. */
export function createCachingRenderer(
  paintTile: (tile: TileRequest) => Promise<ReturnType<TilePainter>>,
): TileRenderer {
  const cache = new LRUCache<string, Buffer, TileRequest>({
    max: MAX_CACHED_TILE_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (png) => png.length,
    // A render that is evicted while it runs must still answer its requests.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stalePng, { context: tile }) => encodeTile(await paintTile(tile)),
  });
  return (tile) =>
    cache.forceFetch(`${tile.rasterId}/${tile.zoom}/${tile.x}/${tile.y}`, { context: tile });
}

/** Renders the tiles of stored rasters. */
export function createTileRenderer(database: Queryable, paintTile: TilePainter): TileRenderer {
  return createCachingRenderer(async (tile) => {
    const block = await findBlock(database, tile.rasterId, getSourceBlockAddress(tile));
    return paintTile(decodeBlocks(block ? [block] : [], getSourceWindow(tile)), tile);
  });
}
