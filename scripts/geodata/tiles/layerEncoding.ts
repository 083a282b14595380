import { featureCollection } from '@turf/helpers';
import { groups } from 'd3-array';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { zxyToTileId } from 'pmtiles';
import { fromGeojsonVt } from 'vt-pbf';

import type { LayerFeature } from '../layers/layerFeature';
import { unionRings } from './polygonUnion';
import { listTileAddresses, MAX_ZOOM, TILE_EXTENT } from './tileGrid';

/** Encoded vector tiles by PMTiles tile ID. */
export type TileSet = Map<number, Uint8Array>;

const POINT_TYPE = 1;
const LINE_TYPE = 2;
const POLYGON_TYPE = 3;

// geojson-vt does not simplify at its own `maxZoom`, so that has to exceed MAX_ZOOM.
const TILER_OPTIONS = { extent: TILE_EXTENT, buffer: 48, tolerance: 2.5, maxZoom: 14 };

/** Keeps the features whose zoom range includes `zoom`, and removes the range from their tags. */
function selectFeatures(features: LegacyFeature[], zoom: number): LegacyFeature[] {
  return features.flatMap((feature) => {
    const { minZoom, maxZoom = MAX_ZOOM, ...tags } = feature.tags ?? {};
    return zoom >= Number(minZoom) && zoom <= Number(maxZoom) ? [{ ...feature, tags }] : [];
  });
}

/** Merges all polygons into one feature, and lines into one feature for each set of tags. */
function mergeFeatures(features: LegacyFeature[]): LegacyFeature[] {
  const merged: LegacyFeature[] = features.filter(({ type }) => type === POINT_TYPE);
  for (const [, group] of groups(features, ({ tags }) => JSON.stringify(tags))) {
    const lines = group.flatMap((feature) => (feature.type === LINE_TYPE ? feature.geometry : []));
    merged.push({ type: LINE_TYPE, tags: group[0].tags, geometry: lines });
  }
  const rings = features.flatMap((feature) =>
    feature.type === POLYGON_TYPE ? feature.geometry : [],
  );
  merged.push({ type: POLYGON_TYPE, tags: {}, geometry: unionRings(rings) });
  return merged.filter(({ geometry }) => geometry.length > 0);
}

export function encodeLayer(layerName: string, layerFeatures: LayerFeature[]): TileSet {
  const tiler = new GeoJSONVT(featureCollection(layerFeatures), TILER_OPTIONS);
  const tiles: TileSet = new Map();
  for (const { zoom, x, y } of listTileAddresses()) {
    const features = mergeFeatures(selectFeatures(tiler.getTile(zoom, x, y)?.features ?? [], zoom));
    if (features.length > 0) {
      const tile = fromGeojsonVt(
        { [layerName]: { features } },
        { version: 2, extent: TILE_EXTENT },
      );
      tiles.set(zxyToTileId(zoom, x, y), tile);
    }
  }
  return tiles;
}
