import { getTurnDeg, normalizeAngle, RADIANS_PER_DEGREE } from '../geo/angles';

const UNKNOWN_HEADING = -1;
// Beyond about 65° of roll, the phone's right edge is too near vertical to have a bearing.
const MAX_ROLL_SINE = 0.9;
const SMOOTHING_FACTOR = 0.3;

/** In the phone's axes: x toward its right edge, y toward its top edge and z out of its screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface HeadingReading {
  /** Where the user faces, clockwise from true north, in [0, 360). */
  headingDeg: number;
  /** 0 with the phone flat, 90 upright, and more with its back turned to the sky. */
  tiltDeg: number;
  isAccurate: boolean;
}

interface SensorValues {
  /** Points away from the ground, in any unit. */
  up: Vector;
  magneticField: Vector;
  declinationDeg: number;
}

function computeCrossProduct(left: Vector, right: Vector): Vector {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

function normalizeVector({ x, y, z }: Vector): Vector | null {
  const length = Math.hypot(x, y, z);
  return length > 0 ? { x: x / length, y: y / length, z: z / length } : null;
}

/** A low-pass filter against hand tremor and sensor noise. */
export function smoothVector(previous: Vector | null, sample: Vector): Vector {
  const { x, y, z } = previous ?? sample;
  return {
    x: x + (sample.x - x) * SMOOTHING_FACTOR,
    y: y + (sample.y - y) * SMOOTHING_FACTOR,
    z: z + (sample.z - z) * SMOOTHING_FACTOR,
  };
}

/** Returns null until the system has a position. On Android, other negative headings are valid. */
export function getDeclinationDeg(heading: {
  trueHeading: number;
  magHeading: number;
}): number | null {
  const { trueHeading, magHeading } = heading;
  return trueHeading === UNKNOWN_HEADING ? null : getTurnDeg(magHeading, trueHeading);
}

/**
 * The system's heading follows the phone's top edge, which reverses once the phone tilts past
 * upright. Tilting leaves the right edge in place, so the heading is that edge's bearing less 90°.
 */
export function computeHeading(sensors: SensorValues): HeadingReading | null {
  const up = normalizeVector(sensors.up);
  const east = normalizeVector(computeCrossProduct(sensors.magneticField, sensors.up));
  if (up === null || east === null) {
    return null;
  }
  const north = computeCrossProduct(up, east);
  const rightEdgeDeg = Math.atan2(east.x, north.x) / RADIANS_PER_DEGREE;
  return {
    headingDeg: normalizeAngle(rightEdgeDeg - 90 + sensors.declinationDeg),
    tiltDeg: 90 - Math.atan2(up.z, up.y) / RADIANS_PER_DEGREE,
    isAccurate: Math.abs(up.x) < MAX_ROLL_SINE,
  };
}
