import { describe, expect, it } from 'vitest';

import { createField } from '../../../server/nowcast/numerics/field';
import { estimateMotion } from '../../../server/nowcast/numerics/motionEstimation';
import {
  averageAlongTrajectories,
  sampleVelocity,
  scaleMotionField,
  traceOrigin,
  type Vector,
} from '../../../server/nowcast/numerics/motionField';
import {
  accumulateEquations,
  createEquations,
  solveEquations,
  warpEarlierFrame,
} from '../../../server/nowcast/numerics/normalEquations';
import { NO_DATA_CODE } from '../../../server/radar/raster/pixelCodes';
import {
  buildDiscRaster,
  buildUniformMotion,
  SMALL_WINDOW,
  type Disc,
} from '../../builders/movingEchoes';

const ONE_CELL_WINDOW = { ...SMALL_WINDOW, width: 16, height: 16 };
const NO_MOTION = buildUniformMotion({ x: 0, y: 0 }, ONE_CELL_WINDOW);

/** Each disc has its given position in the last frame. */
function buildFrames(
  discs: (Disc & { velocity: Vector })[],
  { window = SMALL_WINDOW, times = [-18, -12, -6, 0] } = {},
) {
  return times.map((timeMinutes) => {
    const movedDiscs = discs.map((disc) => ({
      ...disc,
      x: disc.x + disc.velocity.x * timeMinutes,
      y: disc.y + disc.velocity.y * timeMinutes,
    }));
    return { timeMinutes, raster: buildDiscRaster(movedDiscs, window) };
  });
}

/** Matches within 0.05 pixels per minute, which is 3 km/h. */
function matchVelocity({ x, y }: Vector) {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) };
}

describe('normal equations', () => {
  function buildRamp(row: number[]) {
    return { width: row.length, height: 3, values: Float32Array.from([...row, ...row, ...row]) };
  }
  // A gradient of 10 per pixel that moves one pixel east in one minute.
  const pair = {
    earlier: buildRamp([10, 20, 30]),
    later: buildRamp([0, 10, 20]),
    scale: 1,
    intervalMinutes: 1,
  };

  it('warp the earlier frame along the motion', () => {
    const warped = warpEarlierFrame(pair, buildUniformMotion({ x: 1, y: 0 }));

    expect(warped).toEqual(buildRamp([NaN, 10, 20]));
  });

  it('sum the products of gradient and residual', () => {
    const equations = createEquations(() => createField(1, 1));

    accumulateEquations(equations, pair, NO_MOTION);

    const terms = Object.entries(equations).map(([name, { values }]) => [name, values[0]]);
    expect(Object.fromEntries(terms)).toEqual({ xx: 100, xy: 0, yy: 0, xt: 100, yt: 0 });
  });

  it('are solved for the velocity', () => {
    const terms = { xx: 2, xy: 1, yy: 3, xt: 3, yt: -1 };
    const equations = createEquations((name) => ({
      width: 1,
      height: 1,
      values: Float32Array.of(terms[name]),
    }));

    const motion = solveEquations(equations, NO_MOTION);

    expect(sampleVelocity(motion, 8, 8)).toEqual(matchVelocity({ x: 2, y: -1 }));
  });
});

describe('estimateMotion', () => {
  it.each([
    { echo: 'a stationary echo', radiusPx: 20, velocity: { x: 0, y: 0 } },
    { echo: 'a slow echo', radiusPx: 20, velocity: { x: -0.2, y: 0.3 } },
    { echo: 'an echo at 130 km/h', radiusPx: 20, velocity: { x: 2, y: -0.8 } },
    { echo: 'a shower 8 km wide', radiusPx: 4, velocity: { x: 1, y: 0.5 } },
    { echo: 'a shower 8 km wide at 100 km/h', radiusPx: 4, velocity: { x: 1.6, y: -0.5 } },
  ])('recovers the velocity of $echo', ({ radiusPx, velocity }) => {
    const motion = estimateMotion(buildFrames([{ x: 140, y: 120, radiusPx, velocity }]), 1);

    expect(sampleVelocity(motion, 140, 120)).toEqual(matchVelocity(velocity));
  });

  it('gives distant echoes their own velocities', () => {
    const discs = [
      { x: 9100, y: 5128, velocity: { x: 1, y: 0 } },
      { x: 9400, y: 5128, velocity: { x: 0, y: -0.5 } },
    ];
    const window = { ...SMALL_WINDOW, left: 9000, top: 5000, width: 512 };

    const motion = estimateMotion(buildFrames(discs, { window }), 1);

    expect(discs.map(({ x, y }) => sampleVelocity(motion, x, y))).toEqual(
      discs.map(({ velocity }) => matchVelocity(velocity)),
    );
  });

  const eastbound = { x: 100, y: 128, velocity: { x: 1, y: 0 } };

  it('extends the motion into the dry area ahead of an echo', () => {
    const motion = estimateMotion(buildFrames([eastbound]), 1);

    expect(sampleVelocity(motion, 220, 128)).toEqual(matchVelocity(eastbound.velocity));
  });

  it('allows for a missing frame', () => {
    const motion = estimateMotion(buildFrames([eastbound], { times: [-18, -12, 0] }), 1);

    expect(sampleVelocity(motion, 100, 128)).toEqual(matchVelocity(eastbound.velocity));
  });

  it('does not take a radar outage for motion', () => {
    const frames = buildFrames([eastbound]);
    frames[3].raster.rates.fill(NO_DATA_CODE, 0, 128 * SMALL_WINDOW.width);

    const motion = estimateMotion(frames, 1);

    expect(sampleVelocity(motion, 100, 128)).toEqual(matchVelocity(eastbound.velocity));
  });

  it('is zero without any echo', () => {
    expect(sampleVelocity(estimateMotion(buildFrames([]), 1), 100, 128)).toEqual({ x: 0, y: 0 });
  });

  it('rejects a single frame', () => {
    expect(() => estimateMotion(buildFrames([], { times: [0] }), 1)).toThrow('expected at least 2');
  });
});

describe('traceOrigin', () => {
  it('moves against a uniform flow', () => {
    expect(traceOrigin(buildUniformMotion({ x: 1, y: -0.5 }), 100, 100, 30)).toEqual({
      x: 70,
      y: 115,
    });
  });

  it('stays in position at a lead of 0', () => {
    expect(traceOrigin(buildUniformMotion({ x: 1, y: 1 }), 100, 100, 0)).toEqual({
      x: 100,
      y: 100,
    });
  });

  it('follows a flow that changes along the trajectory', () => {
    const motion = buildUniformMotion({ x: 2, y: 0 }, { ...ONE_CELL_WINDOW, width: 32 });
    motion.y.values[0] = 1;

    expect(traceOrigin(motion, 28, 8, 20)).toEqual({ x: -12, y: -2 });
  });
});

describe('averageAlongTrajectories', () => {
  it('gives the displacement of a trajectory through varying motion', () => {
    const motion = buildUniformMotion({ x: 0, y: 0 }, { ...ONE_CELL_WINDOW, width: 256 });
    motion.x.values = motion.x.values.map((_, column) => column / 10);

    const meanMotion = averageAlongTrajectories(motion, { ...ONE_CELL_WINDOW, left: 200 }, 60);

    expect(205 - 60 * sampleVelocity(meanMotion, 205, 8).x).toBeCloseTo(
      traceOrigin(motion, 205, 8, 60).x,
    );
  });
});

describe('scaleMotionField', () => {
  it('halves positions and velocities one zoom level lower', () => {
    const motion = buildUniformMotion({ x: 0, y: 0 }, { ...ONE_CELL_WINDOW, left: 96, width: 32 });
    motion.x.values[1] = 3;

    const scaled = scaleMotionField(motion, 0.5, { left: 48, top: 0, width: 16, height: 8 });

    expect(sampleVelocity(scaled, 60, 4)).toEqual({ x: 1.5, y: 0 });
  });
});
