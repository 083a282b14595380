export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the same direction in [0, 360). */
export function normalizeAngle(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`, in [-180, 180). Clockwise is positive. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeAngle(toDeg - fromDeg + 180) - 180;
}
