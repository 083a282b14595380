import { getAqhiAdvice } from '@nordet/core/aqhi/aqhiAdvice';
import { summarizeAqhi } from '@nordet/core/aqhi/aqhiSummary';
import { DAY_MS, HOUR_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { buildAqhiPeriod, buildAqhiReading } from '../../builders/aqhi';
import { TEST_NOW_MS } from '../../support/fakeClock';

const FRESH_FEED = { status: 'fresh' } as const;
const FORECAST_ONLY_READING = buildAqhiReading({
  value: null,
  observedAt: null,
  forecast: [
    buildAqhiPeriod({ value: 3 }),
    buildAqhiPeriod({ value: 8, start: '2027-07-14T10:00:00Z', end: '2027-07-14T22:00:00Z' }),
  ],
});

describe('summarizeAqhi', () => {
  it('advises on a current observation', () => {
    const summary = summarizeAqhi(buildAqhiReading({ value: 7 }), FRESH_FEED, TEST_NOW_MS);

    expect(summary).toMatchObject({ kind: 'observation', value: 7, advice: getAqhiAdvice(7) });
  });

  it('keeps the advice while the next hourly observation is not overdue', () => {
    const summary = summarizeAqhi(buildAqhiReading(), FRESH_FEED, TEST_NOW_MS + HOUR_MS);

    expect(summary).toMatchObject({ freshness: 'latest', advice: getAqhiAdvice(2) });
  });

  it('withholds the advice of an old observation', () => {
    const summary = summarizeAqhi(buildAqhiReading(), FRESH_FEED, TEST_NOW_MS + 2 * HOUR_MS);

    expect(summary).toMatchObject({ value: 2, advice: null });
  });

  it('withholds the advice when updates fail', () => {
    const summary = summarizeAqhi(buildAqhiReading(), { status: 'stale' }, TEST_NOW_MS);

    expect(summary).toMatchObject({ freshness: 'stale', advice: null });
  });

  it('leads with the forecast where there is no observation', () => {
    expect(summarizeAqhi(FORECAST_ONLY_READING, FRESH_FEED, TEST_NOW_MS)).toMatchObject({
      kind: 'forecast',
      value: 3,
    });
  });

  it('moves to the next period and its advice when one ends', () => {
    const summary = summarizeAqhi(
      FORECAST_ONLY_READING,
      FRESH_FEED,
      Date.parse('2027-07-14T10:00:00Z'),
    );

    expect(summary).toMatchObject({ value: 8, advice: getAqhiAdvice(8) });
  });

  it('has nothing to show after every period has ended', () => {
    expect(summarizeAqhi(FORECAST_ONLY_READING, FRESH_FEED, TEST_NOW_MS + 2 * DAY_MS)).toBeNull();
  });
});
