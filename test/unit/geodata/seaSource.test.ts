import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { expect, it } from 'vitest';

import { INLAND_RING } from '../../../ui/map/seaSource';
import { readTileAt } from './basemapArchive';

const ZOOM = 8;
const SAMPLES_PER_EDGE = 40;

function sampleRing(ring) {
  return ring.slice(1).flatMap(([endLon, endLat], edgeIndex) => {
    const [lon, lat] = ring[edgeIndex];
    return Array.from({ length: SAMPLES_PER_EDGE }, (_, index) => ({
      lon: lon + ((endLon - lon) * index) / SAMPLES_PER_EDGE,
      lat: lat + ((endLat - lat) * index) / SAMPLES_PER_EDGE,
    }));
  });
}

async function isDrawnByArchive(point) {
  const { x, y, listFeatures } = await readTileAt(ZOOM, point);
  return ['land_canada', 'land', 'water']
    .flatMap(listFeatures)
    .some((feature) =>
      booleanPointInPolygon([point.lon, point.lat], feature.toGeoJSON(x, y, ZOOM)),
    );
}

it('crosses no sea along the inland ring', async () => {
  const points = sampleRing(INLAND_RING);

  const results = await Promise.all(points.map(isDrawnByArchive));

  expect(points.filter((_, index) => !results[index])).toEqual([]);
});
