import { getDestination } from '@nordet/core/geo/bearing';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { describe, expect, it } from 'vitest';

import { describeCell } from '../../../server/storms/cellDescription';
import { linkCells } from '../../../server/storms/cellTracking';
import { buildUniformMotion } from '../../builders/movingEchoes';
import { OTTAWA } from '../../builders/points';
import { formatTestTime, TEST_NOW, TEST_NOW_MS } from '../../support/fakeClock';

const DETECTED_CELL = { ...OTTAWA, areaKm2: 100, peakRateMmPerHour: 30 };
const EASTWARD_MOTION = buildUniformMotion({ x: 1, y: 0 });

/** A cell `eastKm` from Ottawa that moves east at 2 km per minute. */
function buildCell(id: string, { eastKm = 0, ageMinutes = 0, radiusKm = 4 } = {}) {
  const time = formatTestTime(-ageMinutes);
  const cell = describeCell(DETECTED_CELL, EASTWARD_MOTION, time);
  return { ...cell, ...getDestination(OTTAWA, eastKm, 90), id, radiusKm, speedKmh: 120 };
}

function listLinkedIds(previousCells: StormCell[], currentCells: StormCell[]) {
  return linkCells(previousCells, currentCells, TEST_NOW_MS).map(({ id }) => id);
}

describe('describeCell', () => {
  it.each([
    { velocity: { x: 0, y: -1 }, expected: 0 },
    { velocity: { x: 1, y: 1 }, expected: 135 },
    { velocity: { x: -1, y: 0 }, expected: 270 },
  ])('gives $velocity a direction of $expected degrees', ({ velocity, expected }) => {
    expect(describeCell(DETECTED_CELL, buildUniformMotion(velocity), TEST_NOW).motionDeg).toBe(
      expected,
    );
  });

  it.each([
    [45, 52],
    [60, 37],
  ])('converts one pixel per minute at latitude %s to %s km/h', (lat, expected) => {
    expect(describeCell({ ...DETECTED_CELL, lat }, EASTWARD_MOTION, TEST_NOW).speedKmh).toBe(
      expected,
    );
  });

  it.each([
    [14, 1],
    [24, 2],
    [50, 3],
    [100, 4],
  ])('gives a peak of %s mm/h intensity %s', (peakRateMmPerHour, expected) => {
    const cell = describeCell({ ...DETECTED_CELL, peakRateMmPerHour }, EASTWARD_MOTION, TEST_NOW);

    expect(cell.intensity).toBe(expected);
  });
});

describe('linkCells', () => {
  const previous = buildCell('previous', { ageMinutes: 6 });

  it('continues the cell at the predicted position, not the one at the old position', () => {
    const currentCells = [buildCell('trailing'), buildCell('leading', { eastKm: 12 })];

    expect(listLinkedIds([previous], currentCells)).toEqual(['trailing', 'previous']);
  });

  it('appends the previous position to the track', () => {
    const [cell] = linkCells([previous], [buildCell('current', { eastKm: 12 })], TEST_NOW_MS);

    expect(cell.track).toEqual([{ lat: previous.lat, lon: previous.lon, time: previous.time }]);
  });

  it('drops track positions older than an hour', () => {
    const track = [{ ...OTTAWA, time: formatTestTime(-66) }];

    const [cell] = linkCells(
      [{ ...previous, track }],
      [buildCell('current', { eastKm: 12 })],
      TEST_NOW_MS,
    );

    expect(cell.track.map(({ time }) => time)).toEqual([previous.time]);
  });

  it('gives the id to the larger part of a split', () => {
    const parent = buildCell('parent', { ageMinutes: 6, radiusKm: 10 });
    const parts = [
      buildCell('small', { eastKm: 9, radiusKm: 3 }),
      buildCell('large', { eastKm: 16, radiusKm: 9 }),
    ];

    expect(listLinkedIds([parent], parts)).toEqual(['small', 'parent']);
  });

  it('keeps the id of the larger part of a merge', () => {
    const parts = [
      buildCell('small', { ageMinutes: 6, eastKm: -3, radiusKm: 3 }),
      buildCell('large', { ageMinutes: 6, eastKm: 4, radiusKm: 9 }),
    ];

    expect(listLinkedIds(parts, [buildCell('merged', { eastKm: 12, radiusKm: 10 })])).toEqual([
      'large',
    ]);
  });

  it('starts a new track after a gap of more than 20 minutes', () => {
    const beforeOutage = buildCell('previous', { ageMinutes: 24 });

    expect(listLinkedIds([beforeOutage], [buildCell('current', { eastKm: 48 })])).toEqual([
      'current',
    ]);
  });
});
