import type { Coordinates } from '../geo/coordinates';
import { compareSeverity } from './severity';
import type { WarningShape } from './warning';
import { isPointInArea } from './warningAreas';

/** Returns the most severe of the `shapes` that contain `point`, or null. */
export function findShapeAtPoint(shapes: WarningShape[], point: Coordinates): WarningShape | null {
  const matches = shapes.filter((shape) => isPointInArea(point, shape));
  return matches.sort(compareSeverity)[0] ?? null;
}
