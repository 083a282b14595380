import { computeHeading, getDeclinationDeg, type Vector } from '@nordet/core/compass/orientation';
import { getTurnDeg } from '@nordet/core/geo/angles';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

/** In microteslas toward magnetic east, north and up, with the steep dip of southern Canada. */
const EARTH_FIELD = { x: 0, y: 18, z: -50 };

function rotateAxes(first: number, second: number, angleDeg: number) {
  const [sine, cosine] = [
    Math.sin((angleDeg * Math.PI) / 180),
    Math.cos((angleDeg * Math.PI) / 180),
  ];
  return [first * cosine + second * sine, second * cosine - first * sine];
}

/** Returns what a phone measures after it is turned, raised, then twisted about its screen's normal. */
function simulateSensors({ headingDeg = 0, tiltDeg = 0, twistDeg = 0, declinationDeg = 0 }) {
  function convertToPhoneAxes(vector: Vector) {
    const [right, forward] = rotateAxes(vector.x, vector.y, -headingDeg);
    const [top, z] = rotateAxes(forward, vector.z, tiltDeg);
    const [x, y] = rotateAxes(right, top, twistDeg);
    return { x, y, z };
  }
  const up = convertToPhoneAxes({ x: 0, y: 0, z: 9.8 });
  return { up, magneticField: convertToPhoneAxes(EARTH_FIELD), declinationDeg };
}

describe('computeHeading', () => {
  it('reads east on a flat phone whose left edge faces magnetic north', () => {
    const sensors = { up: { x: 0, y: 0, z: 1 }, magneticField: { x: -18, y: 0, z: -50 } };

    expect(computeHeading({ ...sensors, declinationDeg: 0 })?.headingDeg).toBeCloseTo(90);
  });

  it('keeps the heading from flat to pointing straight at the sky', () => {
    const poses = fc.record({
      headingDeg: fc.integer({ min: 0, max: 359 }),
      tiltDeg: fc.integer({ min: -30, max: 180 }),
    });

    fc.assert(
      fc.property(poses, (pose) => {
        const headingDeg = computeHeading(simulateSensors(pose))?.headingDeg ?? NaN;
        expect(getTurnDeg(pose.headingDeg, headingDeg)).toBeCloseTo(0);
      }),
      { seed: 1 },
    );
  });

  it('keeps the heading when an upright phone leans sideways', () => {
    const sensors = simulateSensors({ headingDeg: 262, tiltDeg: 90, twistDeg: 30 });

    expect(computeHeading(sensors)?.headingDeg).toBeCloseTo(262);
  });

  it('measures a tilt past upright', () => {
    expect(computeHeading(simulateSensors({ tiltDeg: 130 }))?.tiltDeg).toBeCloseTo(130);
  });

  it('corrects magnetic north to true north', () => {
    const sensors = simulateSensors({ headingDeg: 5, declinationDeg: -17 });

    expect(computeHeading(sensors)?.headingDeg).toBeCloseTo(348);
  });

  it('is inaccurate with the phone on its side', () => {
    expect(computeHeading(simulateSensors({ tiltDeg: 90, twistDeg: 85 }))?.isAccurate).toBe(false);
  });

  it('has no reading without a magnetic field', () => {
    expect(
      computeHeading({ ...simulateSensors({}), magneticField: { x: 0, y: 0, z: 0 } }),
    ).toBeNull();
  });
});

describe('getDeclinationDeg', () => {
  it('is unknown when the true heading is -1', () => {
    expect(getDeclinationDeg({ trueHeading: -1, magHeading: 40 })).toBeNull();
  });

  it.each([-12, 348])('reads a western declination from trueHeading=%i', (trueHeading) => {
    expect(getDeclinationDeg({ trueHeading, magHeading: 5 })).toBe(-17);
  });
});
