import type { Nowcast, NowcastMinute } from '@nordet/core/nowcast/nowcast';

import { TEST_NOW } from '../support/fakeClock';

interface WetPeriod extends Partial<NowcastMinute> {
  startMinute: number;
  /** Exclusive. By default the period lasts to the end. */
  endMinute?: number;
}

const DRY = { intensity: 'none', rateMmPerHour: 0, type: null, isFreezingRain: false } as const;
const RAIN = { ...DRY, intensity: 'moderate', rateMmPerHour: 4, type: 'rain' } as const;

function buildMinute(offsetMin: number, wetPeriods: WetPeriod[]): NowcastMinute {
  for (const { startMinute, endMinute = Infinity, ...overrides } of wetPeriods) {
    if (offsetMin >= startMinute && offsetMin < endMinute) {
      return { offsetMin, ...RAIN, ...overrides };
    }
  }
  return { offsetMin, ...DRY };
}

/** Builds an hour that is dry except in `wetPeriods`, which have moderate rain by default. */
export function buildNowcast(
  wetPeriods: WetPeriod[] = [],
  { minuteCount = 61, ...overrides }: Partial<Nowcast> & { minuteCount?: number } = {},
): Nowcast {
  return {
    placeKey: '45.42,-75.7',
    startsAt: TEST_NOW,
    minutes: Array.from({ length: minuteCount }, (_, index) => buildMinute(index, wetPeriods)),
    radarTime: '2027-07-13T20:36:00Z',
    generatedAt: '2027-07-13T20:41:00Z',
    estimate: true,
    ...overrides,
  };
}
