import { readFileSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { FileSource, PMTiles } from 'pmtiles';

export const archiveBytes = readFileSync('assets/map/basemap.pmtiles');

const archive = new PMTiles(new FileSource(new File([archiveBytes], 'basemap.pmtiles')));

/** Reads the tile at `zoom` that contains the point. An absent tile has no layers. */
export async function readTileAt(zoom: number, { lat, lon }: { lat: number; lon: number }) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  const x = Math.floor((lon / 360 + 0.5) * 2 ** zoom);
  const y = Math.floor((0.5 - mercatorY / (2 * Math.PI)) * 2 ** zoom);
  const response = await archive.getZxy(zoom, x, y);
  const { layers } = new VectorTile(new Pbf(response?.data));

  function listFeatures(layerName: string) {
    const layer = layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
  }

  return { x, y, layerNames: Object.keys(layers), listFeatures };
}
