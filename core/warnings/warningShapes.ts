import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Coordinates } from '../geo/coordinates';
import { compareSeverity } from './severity';
import type { WarningShape } from './warning';

/** Returns the most severe of the `shapes` that contain the point, or null. */
export function findShapeAtPoint(
  shapes: WarningShape[],
  { lat, lon }: Coordinates,
): WarningShape | null {
  const matches = shapes.filter(({ polygon }) => booleanPointInPolygon([lon, lat], polygon));
  return matches.sort(compareSeverity)[0] ?? null;
}
