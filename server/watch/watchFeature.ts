import type { Coordinates } from '@nordet/core/geo/coordinates';
import { localeSchema } from '@nordet/core/locale/locale';
import { getPlaceCommunity } from '@nordet/core/places/placeCommunity';
import { isKnownTimeZone } from '@nordet/core/time/timeZone';
import { z } from 'zod';

import type { FeatureContext } from '../feature';
import { parsePointQuery } from '../http/pointQuery';
import { parseInput } from '../http/requestInput';
import { composeSummary, type WatchFeeds } from './summaryComposition';

const formatQuerySchema = z.object({
  locale: localeSchema.default('en'),
  /** The watch's zone. No Canadian zone equals UTC, so without it every time names its zone. */
  timeZone: z.string().refine(isKnownTimeZone).catch('UTC'),
});

export function registerWatch(
  { clock, router }: FeatureContext,
  readFeeds: (point: Coordinates) => WatchFeeds,
): void {
  router.get('/watch/summary', (request, response) => {
    const point = parsePointQuery(request.query);
    const { locale, timeZone: deviceTimeZone } = parseInput(formatQuerySchema, request.query);
    const { timeZone } = getPlaceCommunity(point);
    const context = { locale, nowMs: clock.getTimeMs(), timeZone, deviceTimeZone };
    response.json(composeSummary(readFeeds(point), point, context));
  });
}
