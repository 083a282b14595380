import { readFileSync } from 'node:fs';

import { bboxPolygon } from '@turf/bbox-polygon';
import { find } from 'geo-tz/all';
import geobuf from 'geobuf';
import type { Feature } from 'geojson';
import Pbf from 'pbf';

import { getPackagePath, readJson } from '../files';
import type { Coordinates } from '../geometry/measurement';
import { type Bounds, isInBounds } from '../geometry/shapes';

/** The IANA zones in use in each province and territory, without the "America/" prefix. */
const ZONE_CITIES_BY_PROVINCE: Record<string, string[]> = {
  AB: ['Edmonton'],
  BC: ['Vancouver', 'Creston', 'Dawson_Creek', 'Fort_Nelson', 'Edmonton'],
  MB: ['Winnipeg'],
  NB: ['Moncton'],
  NL: ['St_Johns', 'Goose_Bay'],
  NS: ['Halifax', 'Glace_Bay'],
  NT: ['Edmonton', 'Inuvik'],
  NU: ['Iqaluit', 'Rankin_Inlet', 'Resolute', 'Cambridge_Bay', 'Atikokan'],
  ON: ['Toronto', 'Winnipeg', 'Atikokan'],
  PE: ['Halifax'],
  QC: ['Toronto', 'Blanc-Sablon', 'Halifax'],
  SK: ['Regina', 'Swift_Current', 'Edmonton', 'Winnipeg'],
  YT: ['Whitehorse', 'Dawson'],
};

function listProvinceZones(province: string): string[] {
  return ZONE_CITIES_BY_PROVINCE[province].map((city) => `America/${city}`);
}

const CANADIAN_ZONES = new Set(Object.keys(ZONE_CITIES_BY_PROVINCE).flatMap(listProvinceZones));

/** Areas that observe another zone than the one that geo-tz gives. */
const ZONE_CORRECTIONS: { bounds: Bounds; zone: string }[] = [
  { bounds: [-85.5, 72.9, -84.9, 73.2], zone: 'America/Iqaluit' }, // Arctic Bay
  { bounds: [-63, 50.1, -61.7, 50.5], zone: 'America/Toronto' }, // Minganie, with Natashquan
];

/** Returns true if `point` is in the land or territorial water of a country other than Canada. */
export function isInForeignCountry({ lat, lon }: Coordinates): boolean {
  return find(lat, lon).some((zone) => !CANADIAN_ZONES.has(zone) && !zone.startsWith('Etc/'));
}

/** Returns the zone at `point`, or the main zone of `province` if `point` is across its border. */
export function findTimeZone(point: Coordinates, province: string): string {
  const correction = ZONE_CORRECTIONS.find(({ bounds }) =>
    isInBounds([point.lon, point.lat], bounds),
  );
  if (correction) {
    return correction.zone;
  }
  const provinceZones = listProvinceZones(province);
  const pointZones = find(point.lat, point.lon);
  const zone = pointZones.find((pointZone) => provinceZones.includes(pointZone));
  if (!zone) {
    console.warn(`${point.lat},${point.lon} is in ${pointZones.join()}, not a zone of ${province}`);
  }
  return zone ?? provinceZones[0];
}

// geo-tz's private quadtree format, which is why package.json pins its version.
type ZoneIndexes = number[];
type GeobufSlice = { pos: number; len: number };
type Quadrants = { a?: QuadtreeNode; b?: QuadtreeNode; c?: QuadtreeNode; d?: QuadtreeNode };
type QuadtreeNode = ZoneIndexes | GeobufSlice | Quadrants;

const QUADTREE_BOUNDS: Bounds = [-179.9999, -89.9999, 179.9999, 89.9999];

/** Returns the Canadian time zones as polygons, cut along geo-tz's quadtree cells. */
export function readCanadianZonePolygons(): Feature[] {
  const geobufData = readFileSync(getPackagePath('geo-tz/data/timezones.geojson.geo.dat'));
  const { timezones, lookup } = readJson<{ timezones: string[]; lookup: QuadtreeNode }>(
    getPackagePath('geo-tz/data/timezones.geojson.index.json'),
  );

  function collectPolygons(node: QuadtreeNode | undefined, bounds: Bounds): Feature[] {
    if (!node) {
      return [];
    }
    if (Array.isArray(node)) {
      const isCanadian = node.some((zoneIndex) => CANADIAN_ZONES.has(timezones[zoneIndex]));
      return isCanadian ? [bboxPolygon(bounds)] : [];
    }
    if ('pos' in node) {
      const cell = geobuf.decode(new Pbf(geobufData.subarray(node.pos, node.pos + node.len)));
      const features = cell.type === 'FeatureCollection' ? cell.features : [];
      return features.filter((feature) => CANADIAN_ZONES.has(feature.properties?.tzid));
    }
    const [west, south, east, north] = bounds;
    const centerLon = (west + east) / 2;
    const centerLat = (south + north) / 2;
    return [
      ...collectPolygons(node.a, [centerLon, centerLat, east, north]),
      ...collectPolygons(node.b, [west, centerLat, centerLon, north]),
      ...collectPolygons(node.c, [west, south, centerLon, centerLat]),
      ...collectPolygons(node.d, [centerLon, south, east, centerLat]),
    ];
  }

  return collectPolygons(lookup, QUADTREE_BOUNDS);
}
