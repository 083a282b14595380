import type { Locale } from '@nordet/core/locale/locale';

import { composeSummary, type WatchFeeds } from '../../server/watch/summaryComposition';
import { TEST_NOW_MS } from '../support/fakeClock';
import { buildAqhiReading } from './aqhi';
import { buildEnvelope } from './envelope';
import { buildNowcast } from './nowcast';
import { OTTAWA } from './points';
import { buildWeather } from './weather';

/** Builds the summary of a calm afternoon in Ottawa, with `overrides` in place of its feeds. */
export function buildWatchSummary(overrides: Partial<WatchFeeds> = {}, locale: Locale = 'en') {
  const feeds = {
    warnings: buildEnvelope([]),
    weather: buildEnvelope(buildWeather()),
    aqhi: buildEnvelope(buildAqhiReading()),
    nowcast: buildEnvelope(buildNowcast()),
    storms: buildEnvelope([]),
    ...overrides,
  };
  const timeZone = 'America/Toronto';
  return composeSummary(feeds, OTTAWA, {
    locale,
    nowMs: TEST_NOW_MS,
    timeZone,
    deviceTimeZone: timeZone,
  });
}
