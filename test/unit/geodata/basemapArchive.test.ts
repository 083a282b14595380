import { classifyRings } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import earcut, { deviation, flatten } from 'earcut';
import { describe, expect, it } from 'vitest';

import { archiveBytes, readTileAt } from './basemapArchive';

const ZOOMS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const TILE_UNITS_PER_PIXEL = 8;
const QUEBEC_CITY = { lat: 46.81, lon: -71.21 };

async function getSurface(zoom, point) {
  const { x, y, listFeatures } = await readTileAt(zoom, point);
  const topLayerName = ['water', 'land_canada', 'land'].find((layerName) =>
    listFeatures(layerName).some((feature) =>
      booleanPointInPolygon([point.lon, point.lat], feature.toGeoJSON(x, y, zoom)),
    ),
  );
  return topLayerName ?? 'water';
}

function getRingArea(ring) {
  const crossProducts = ring
    .slice(1)
    .map(([x, y], index) => ring[index][0] * y - x * ring[index][1]);
  return Math.abs(crossProducts.reduce((total, value) => total + value, 0)) / 2;
}

function getTriangulationErrorPx(polygon) {
  const rings = polygon.map((ring) =>
    ring.map(({ x, y }) => [x / TILE_UNITS_PER_PIXEL, y / TILE_UNITS_PER_PIXEL]),
  );
  const { vertices, holes } = flatten(rings);
  return getRingArea(rings[0]) * deviation(vertices, holes, 2, earcut(vertices, holes));
}

describe('basemap.pmtiles', () => {
  it('is at most 25 MB', () => {
    expect(archiveBytes.length).toBeLessThanOrEqual(25_000_000);
  });

  it.each([
    ['Lake Superior', 'water', 47.7, -87.5],
    ['Great Slave Lake', 'water', 61.5, -114.5],
    ['Hudson Bay', 'water', 60, -86],
    ['Regina', 'land_canada', 50.47, -104.6],
    ['Montana', 'land', 47, -109],
  ])('draws %s as %s at every zoom', async (_name, expectedSurface, lat, lon) => {
    const surfaces = await Promise.all(ZOOMS.map((zoom) => getSurface(zoom, { lat, lon })));

    expect(surfaces).toEqual(ZOOMS.map(() => expectedSurface));
  });

  it.each([
    ['Georgian Bay', 45.3, -80.2],
    ['the coast of British Columbia', 52.2, -128.1],
    ['the Mackenzie delta', 68.8, -135],
  ])('triangulates %s with at most 20 px² of error per polygon', async (_name, lat, lon) => {
    const tiles = await Promise.all(ZOOMS.map((zoom) => readTileAt(zoom, { lat, lon })));

    const errorsPx = tiles
      .flatMap((tile) => ['land_canada', 'water'].flatMap(tile.listFeatures))
      .flatMap((feature) => classifyRings(feature.loadGeometry()))
      .map(getTriangulationErrorPx);

    expect(errorsPx).not.toHaveLength(0);
    expect(Math.max(...errorsPx)).toBeLessThanOrEqual(20);
  });

  it('labels Québec, and not its suburb Lévis, at zoom 5', async () => {
    const tile = await readTileAt(5, QUEBEC_CITY);

    const names = tile.listFeatures('place').map(({ properties }) => properties.name);

    expect(names.filter((name) => name === 'Québec' || name === 'Lévis')).toEqual(['Québec']);
  });

  it('names lakes in both languages', async () => {
    const tile = await readTileAt(4, { lat: 47.7, lon: -87.5 });

    expect(tile.listFeatures('water_label').map(({ properties }) => properties)).toContainEqual({
      name: 'Lake Superior',
      name_fr: 'Lac Supérieur',
    });
  });
});
