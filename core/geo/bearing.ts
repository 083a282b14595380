import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';

import { normalizeAngle } from './angles';
import { getDistanceKm, type Coordinates } from './coordinates';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Where an item is, as seen from an origin. */
export interface Located<Item> {
  item: Item;
  distanceKm: number;
  bearingDeg: number;
}

/** Returns the initial bearing in [0, 360), clockwise from true north. */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  return normalizeAngle(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

export function getDestination(
  from: Coordinates,
  distanceKm: number,
  bearingDeg: number,
): Coordinates {
  const { geometry } = destination([from.lon, from.lat], distanceKm, bearingDeg);
  const [lon = from.lon, lat = from.lat] = geometry.coordinates;
  return { lat, lon };
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const sectorIndex = Math.round((bearingDeg / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS.at(sectorIndex % COMPASS_POINTS.length) ?? 'N';
}

export function locateItem<Item extends Coordinates>(
  item: Item,
  origin: Coordinates,
): Located<Item> {
  return { item, distanceKm: getDistanceKm(origin, item), bearingDeg: getBearingDeg(origin, item) };
}

/** Returns the items within `radiusKm` of `origin`, nearest first. */
export function listNearbyItems<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
  radiusKm: number,
): Located<Item>[] {
  return items
    .filter((item) => getDistanceKm(origin, item) <= radiusKm)
    .map((item) => locateItem(item, origin))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}
