import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Timestamp } from '../time/timestamp';
import type { FeedName } from './feedName';

/** The age of a feed's last complete fetch beyond which the feed is stale. */
export const FEED_MAX_AGE_MS: Record<FeedName, number> = {
  warnings: 15 * MINUTE_MS,
  alertStream: 15 * MINUTE_MS,
  weather: 45 * MINUTE_MS,
  aqhi: 45 * MINUTE_MS,
  radar: 20 * MINUTE_MS,
  nowcast: 20 * MINUTE_MS,
  storms: 20 * MINUTE_MS,
  lightning: 20 * MINUTE_MS,
  wildfires: HOUR_MS,
};

/** The age of a reading, from when it was observed or issued, beyond which it is stale. */
export const READING_MAX_AGE_MS = {
  observation: 90 * MINUTE_MS,
  forecast: 6 * HOUR_MS,
  radar: 20 * MINUTE_MS,
  // The provider publishes a 10-minute lightning step 12 to 18 minutes late.
  lightning: 40 * MINUTE_MS,
  wildfire: 7 * DAY_MS,
};
export type ReadingKind = keyof typeof READING_MAX_AGE_MS;

export function getFeedExpiryMs(feedName: FeedName, fetchedAt: Timestamp): number {
  return Date.parse(fetchedAt) + FEED_MAX_AGE_MS[feedName];
}

export function getReadingExpiryMs(kind: ReadingKind, time: Timestamp): number {
  return Date.parse(time) + READING_MAX_AGE_MS[kind];
}

export function isFeedStale(feedName: FeedName, fetchedAt: Timestamp, nowMs: number): boolean {
  return nowMs > getFeedExpiryMs(feedName, fetchedAt);
}

export function isReadingStale(kind: ReadingKind, time: Timestamp, nowMs: number): boolean {
  return nowMs > getReadingExpiryMs(kind, time);
}
