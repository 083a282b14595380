import {
  findFirstRecentEnvelope,
  resolveFeedView,
  retainKnownData,
} from '@nordet/core/feeds/feedView';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { expect, it } from 'vitest';

import { buildEnvelope } from '../../builders/envelope';
import { TEST_NOW_MS } from '../../support/fakeClock';

const INPUT = {
  feedName: 'warnings',
  envelope: buildEnvelope([]),
  hasFailed: false,
  isFromCache: false,
  nowMs: TEST_NOW_MS,
} as const;

it('is loading before any response', () => {
  expect(resolveFeedView({ ...INPUT, envelope: undefined }).status).toBe('loading');
});

it('is unavailable when the first request fails', () => {
  expect(resolveFeedView({ ...INPUT, envelope: undefined, hasFailed: true }).status).toBe(
    'unavailable',
  );
});

it('is stale when a later request fails', () => {
  expect(resolveFeedView({ ...INPUT, hasFailed: true }).status).toBe('stale');
});

it.each([
  [15 * MINUTE_MS, 'fresh'],
  [15 * MINUTE_MS + 1, 'stale'],
])('treats warnings fetched %i ms ago as %s', (ageMs, expectedStatus) => {
  expect(resolveFeedView({ ...INPUT, nowMs: TEST_NOW_MS + ageMs }).status).toBe(expectedStatus);
});

it.each([
  [MINUTE_MS, 'fresh'],
  [60 * MINUTE_MS, 'stale'],
])('treats a fetch %i ms in the future as %s', (leadMs, expectedStatus) => {
  expect(resolveFeedView({ ...INPUT, nowMs: TEST_NOW_MS - leadMs }).status).toBe(expectedStatus);
});

it.each([
  ['warnings', 'stale'],
  ['weather', 'fresh'],
] as const)('treats recently cached %s as %s', (feedName, expectedStatus) => {
  expect(resolveFeedView({ ...INPUT, feedName, isFromCache: true }).status).toBe(expectedStatus);
});

it('keeps earlier data and its time when the server has none', () => {
  const previous = buildEnvelope(['warning']);

  const envelope = retainKnownData(
    { status: 'unavailable', fetchedAt: null, data: null },
    previous,
  );

  expect(envelope).toEqual({ ...previous, status: 'unavailable' });
});

it.each([
  [5, 'first'],
  [20, 'newest'],
])(
  'with a first envelope %i minutes older than the newest, selects the %s',
  (minuteCount, expected) => {
    const fetchedAt = formatTimestamp(TEST_NOW_MS - minuteCount * MINUTE_MS);
    const envelopes = [buildEnvelope('first', { fetchedAt }), buildEnvelope('newest')];

    expect(findFirstRecentEnvelope('warnings', envelopes)?.data).toBe(expected);
  },
);
