import type { Tier } from '@nordet/core/account/tier';
import { summarizePlace, type PlaceFeeds } from '@nordet/core/places/placeSummary';

import { TEST_NOW_MS } from '../support/fakeClock';
import { buildAqhiReading } from './aqhi';
import { buildEnvelope } from './envelope';
import { HOME } from './savedPlace';
import { buildWeather } from './weather';

export const FAILED_FEED = { status: 'unavailable', fetchedAt: null, data: null } as const;

/** Builds a cyclist's summary of a place where nothing needs attention. */
export function buildSummary(
  overrides: Partial<PlaceFeeds> = {},
  place = HOME,
  tier: Tier = 'pro',
) {
  const feeds = {
    warnings: buildEnvelope([]),
    weather: buildEnvelope(buildWeather()),
    aqhi: buildEnvelope(buildAqhiReading()),
    wildfires: buildEnvelope([]),
    ...overrides,
  };
  return summarizePlace(place, feeds, { profile: 'cyclists', tier }, TEST_NOW_MS);
}
