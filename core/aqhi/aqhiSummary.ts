import {
  getReadingFreshness,
  type FeedState,
  type ReadingFreshness,
} from '../feeds/readingFreshness';
import { HOUR_MS } from '../time/durations';
import { getAgeMs, type Timestamp } from '../time/timestamp';
import { getAqhiAdvice, type AqhiAdvice } from './aqhiAdvice';
import type { AqhiForecastPeriod, AqhiReading } from './aqhiReading';

/** Hourly observations are published 40 minutes late, so the newest is often flagged as old. */
const ADVICE_MAX_AGE_MS = 2 * HOUR_MS;

export interface AqhiSummary {
  kind: 'observation' | 'forecast';
  value: number;
  /** When `value` was observed or issued. */
  time: Timestamp;
  freshness: ReadingFreshness;
  /** Null when `value` may no longer describe the air. */
  advice: AqhiAdvice | null;
  /** The forecast periods that have not ended. */
  periods: AqhiForecastPeriod[];
}

/** Leads with the observation, or else with the next forecast period. Null if there is neither. */
export function summarizeAqhi(
  reading: AqhiReading,
  feed: FeedState,
  nowMs: number,
): AqhiSummary | null {
  const periods = reading.forecast.filter(({ end }) => Date.parse(end) > nowMs);
  const { value, observedAt, forecastIssuedAt } = reading;
  if (value !== null && observedAt !== null) {
    const freshness = getReadingFreshness('observation', observedAt, feed, nowMs);
    const isAdviceCurrent =
      freshness !== 'stale' && getAgeMs(observedAt, nowMs) <= ADVICE_MAX_AGE_MS;
    const advice = isAdviceCurrent ? getAqhiAdvice(value) : null;
    return { kind: 'observation', value, time: observedAt, freshness, advice, periods };
  }

  const [period] = periods;
  if (period === undefined || forecastIssuedAt === null) {
    return null;
  }
  const freshness = getReadingFreshness('forecast', forecastIssuedAt, feed, nowMs);
  const advice = freshness === 'stale' ? null : getAqhiAdvice(period.value);
  return {
    kind: 'forecast',
    value: period.value,
    time: forecastIssuedAt,
    freshness,
    advice,
    periods,
  };
}
