import { readFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { CACHE_DIRECTORY, writeOutput } from '../files';
import type { TileSet } from '../tiles/layerEncoding';

function getCachePath(layerName: string): string {
  return path.join(CACHE_DIRECTORY, `${layerName}.tiles`);
}

export function writeCachedLayer(layerName: string, tiles: TileSet): void {
  writeOutput(getCachePath(layerName), serialize(tiles));
}

export function readCachedLayer(layerName: string): TileSet {
  return deserialize(readFileSync(getCachePath(layerName)));
}
