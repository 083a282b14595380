import { listHourMarks } from '@nordet/core/rewind/hourMarks';
import {
  buildRewindSteps,
  findNextPlayedIndex,
  listRecordedSpans,
  selectFrameWindow,
} from '@nordet/core/rewind/rewindSteps';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { buildObservedFrames } from '../../builders/radarFrames';
import { TEST_NOW_MS } from '../../support/fakeClock';

const FRAMES = buildObservedFrames(480);
const STEPS_WITH_GAP = buildRewindSteps(FRAMES.toSpliced(100, 20), TEST_NOW_MS);

describe('rewind steps', () => {
  it('have no gap when every frame exists', () => {
    expect(buildRewindSteps(FRAMES, TEST_NOW_MS).map(({ frame }) => frame)).toEqual(FRAMES);
  });

  it('keep an empty step for a single missing frame', () => {
    const steps = buildRewindSteps(FRAMES.toSpliced(100, 1), TEST_NOW_MS);

    expect(steps[100]).toEqual({ timeMs: Date.parse(FRAMES[100].time), frame: null });
  });

  it('span 48 hours when only the last hour is stored', () => {
    const [firstStep] = buildRewindSteps(buildObservedFrames(11), TEST_NOW_MS);

    expect(firstStep).toEqual({ timeMs: Date.parse('2027-07-11T20:48:00Z'), frame: null });
  });

  it('end in a gap when the radar has stopped', () => {
    expect(buildRewindSteps(FRAMES, TEST_NOW_MS + HOUR_MS).at(-1)).toMatchObject({ frame: null });
  });

  it('are empty when every frame has expired', () => {
    expect(buildRewindSteps(FRAMES, TEST_NOW_MS + 3 * DAY_MS)).toEqual([]);
  });

  it('split into two recorded spans that are as far apart as the gap is long', () => {
    const [earlier, later] = listRecordedSpans(STEPS_WITH_GAP);

    expect(later.startMs - earlier.endMs).toBe(2 * HOUR_MS);
  });

  it('give a bounded window of frames', () => {
    expect(selectFrameWindow(STEPS_WITH_GAP, 240)).toEqual(FRAMES.slice(236, 245));
  });
});

describe('rewind playback', () => {
  it('shows the first step of a gap', () => {
    expect(findNextPlayedIndex(STEPS_WITH_GAP, 99)).toBe(100);
  });

  it('skips the rest of a gap', () => {
    expect(findNextPlayedIndex(STEPS_WITH_GAP, 100)).toBe(120);
  });

  it('ends at the newest frame', () => {
    expect(findNextPlayedIndex(STEPS_WITH_GAP, 479)).toBeNull();
  });
});

describe('hour marks', () => {
  it('fall on the local hour in Newfoundland', () => {
    const span = { startMs: TEST_NOW_MS, endMs: TEST_NOW_MS + HOUR_MS };

    expect(listHourMarks(span, 'America/St_Johns')).toMatchObject([
      { timeMs: Date.parse('2027-07-13T21:30:00Z'), hour: 19 },
    ]);
  });

  it('repeat the hour in which clocks go back', () => {
    const startMs = Date.parse('2027-11-07T04:00:00Z');

    const marks = listHourMarks({ startMs, endMs: startMs + 3 * HOUR_MS }, 'America/Toronto');

    expect(marks.map(({ hour }) => hour)).toEqual([0, 1, 1, 2]);
  });
});
