import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Feature } from 'geojson';

export interface Bilingual<Value = string> {
  en: Value;
  fr: Value;
}

export function createPointFeature(
  id: string,
  { lat, lon }: Coordinates,
  properties: Feature['properties'],
): Feature {
  return { type: 'Feature', id, geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

/** Returns the latest multiple of `stepMs` that is not after `timeMs`. */
export function floorToStep(timeMs: number, stepMs: number): number {
  return Math.floor(timeMs / stepMs) * stepMs;
}
