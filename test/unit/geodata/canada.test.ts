import { isInCanada, isNearCanada } from '@nordet/core/geo/canada';
import { roundCoordinates } from '@nordet/core/geo/coordinates';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import boundary from '../../../core/data/canada-boundary.json';

const offsetDegrees = fc.integer({ min: -2000, max: 2000 }).map((step) => (step + 0.37) / 1e5);
const pointBesideBoundary = fc
  .tuple(fc.constantFrom(...boundary.coordinates.flat(2)), offsetDegrees, offsetDegrees)
  .map(([[lon, lat], lonOffset, latOffset]) => ({ lat: lat + latOffset, lon: lon + lonOffset }));

describe('isInCanada', () => {
  it.each([
    ['Sarnia', 42.9745, -82.4066],
    ['Fort Erie', 42.9068, -78.9182],
    ['Pelee Island', 41.7745, -82.6591],
    ['Fort Frances', 48.6099, -93.3955],
    ['Edmundston', 47.3651, -68.3281],
    ['Stewart', 55.9383, -129.9911],
    ['the Magdalen Islands', 47.3797, -61.8647],
    ['Grise Fiord', 76.4176, -82.8939],
    ['the middle of Hudson Bay', 60, -86],
  ])('accepts %s', (_name, lat, lon) => {
    expect(isInCanada({ lat, lon })).toBe(true);
  });

  it.each([
    ['Port Huron', 42.9709, -82.4249],
    ['Buffalo', 42.8864, -78.8784],
    ['International Falls', 48.6011, -93.4108],
    ['Madawaska', 47.3553, -68.3217],
    ['Hyder', 55.9169, -130.0247],
    ['Miquelon', 47.1002, -56.3794],
    ['Qaanaaq', 77.4671, -69.2285],
    ['the Grand Banks', 45, -50],
    ['the North Pole', 90, 0],
  ])('rejects %s', (_name, lat, lon) => {
    expect(isInCanada({ lat, lon })).toBe(false);
  });
});

describe('isNearCanada', () => {
  it('accepts St. Stephen after rounding moves it into Maine', () => {
    const rounded = roundCoordinates({ lat: 45.1941, lon: -67.2762 });

    expect([isInCanada(rounded), isNearCanada(rounded)]).toEqual([false, true]);
  });

  it('accepts a point 0.8 km south of the 49th parallel', () => {
    expect(isNearCanada({ lat: 48.9925, lon: -105 })).toBe(true);
  });

  it('rejects a point 1.3 km south of the 49th parallel', () => {
    expect(isNearCanada({ lat: 48.988, lon: -105 })).toBe(false);
  });

  it.each([
    ['Saskatoon', true, 52.13, -106.67],
    ['Sable Island', true, 43.93, -59.9],
    ['Seattle', false, 47.61, -122.33],
    ['Fairbanks', false, 64.84, -147.72],
  ])('answers for %s, far from the boundary, with %s', (_name, expected, lat, lon) => {
    expect(isNearCanada({ lat, lon })).toBe(expected);
  });

  it('accepts every Canadian point after rounding', () => {
    fc.assert(
      fc.property(pointBesideBoundary.filter(isInCanada), (point) => {
        expect(isNearCanada(roundCoordinates(point))).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
