import {
  NOW_POSITION,
  buildTimeline,
  getFrameIndex,
  selectMountedFrames,
} from '@nordet/core/radar/radarTimeline';
import { expect, it } from 'vitest';

import { buildEstimatedFrames, buildObservedFrames } from '../../builders/radarFrames';
import { TEST_NOW_MS } from '../../support/fakeClock';

it('spreads the observed frames up to "Now"', () => {
  const { positions } = buildTimeline(buildObservedFrames(3), [], TEST_NOW_MS);

  expect(positions).toEqual([0, NOW_POSITION / 2, NOW_POSITION]);
});

it('gives the observed frames the whole width without a next hour', () => {
  expect(buildTimeline(buildObservedFrames(3), null, TEST_NOW_MS).positions).toEqual([0, 0.5, 1]);
});

it('places an estimated frame by its time', () => {
  const { frames, positions } = buildTimeline([], buildEstimatedFrames(), TEST_NOW_MS);

  expect(positions[getFrameIndex(frames, '2027-07-13T21:12:00Z')]).toBe(0.75);
});

it('keeps only the estimated frames of the next hour', () => {
  const { frames } = buildTimeline([], buildEstimatedFrames(14), TEST_NOW_MS);

  expect([frames[0].time, frames.at(-1).time]).toEqual([
    '2027-07-13T20:48:00Z',
    '2027-07-13T21:42:00Z',
  ]);
});

it('falls back to the newest observed frame when the selected one has expired', () => {
  const frames = [...buildObservedFrames(3), ...buildEstimatedFrames()];

  expect(getFrameIndex(frames, '2027-07-13T18:00:00Z')).toBe(2);
});

it.each([0, 240, 479])('mounts a bounded window that holds frame %i of 48 hours', (index) => {
  const frames = buildObservedFrames(480);

  const mountedFrames = selectMountedFrames(frames, index);

  expect(mountedFrames).toHaveLength(24);
  expect(mountedFrames).toContain(frames[index]);
});
