import { aqhiReadingSchema } from '@nordet/core/aqhi/aqhiReading';
import { createEnvelopeSchema } from '@nordet/core/feeds/envelope';
import type { FeedName } from '@nordet/core/feeds/feedName';
import { lightningCellSchema } from '@nordet/core/lightning/lightningCell';
import { nowcastSchema } from '@nordet/core/nowcast/nowcast';
import { radarFrameSchema } from '@nordet/core/radar/radarFrame';
import { stormCellSchema } from '@nordet/core/storms/stormCell';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { warningSchema, warningShapeSchema } from '@nordet/core/warnings/warning';
import { weatherSchema } from '@nordet/core/weather/weather';
import { wildfireSchema } from '@nordet/core/wildfires/wildfire';
import type { z } from 'zod';

import type { FeedResource } from './useFeed';

export const SLOW_REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export function defineResource<Data>(
  feedName: FeedName,
  path: string,
  dataSchema: z.ZodType<Data>,
  refetchIntervalMs = MINUTE_MS,
): FeedResource<Data> {
  return { feedName, path, envelopeSchema: createEnvelopeSchema(dataSchema), refetchIntervalMs };
}

export const WARNINGS = defineResource('warnings', '/warnings', warningSchema.array());
export const WARNING_SHAPES = defineResource(
  'warnings',
  '/warnings/map',
  warningShapeSchema.array(),
);
export const WEATHER = defineResource(
  'weather',
  '/weather',
  weatherSchema,
  SLOW_REFETCH_INTERVAL_MS,
);
export const AQHI = defineResource('aqhi', '/aqhi', aqhiReadingSchema, SLOW_REFETCH_INTERVAL_MS);
export const RADAR_FRAMES = defineResource('radar', '/radar/frames', radarFrameSchema.array());
export const NOWCAST = defineResource('nowcast', '/nowcast', nowcastSchema);
export const NOWCAST_FRAMES = defineResource(
  'nowcast',
  '/nowcast/frames',
  radarFrameSchema.array(),
);
export const STORMS = defineResource('storms', '/storms', stormCellSchema.array());
export const LIGHTNING = defineResource('lightning', '/lightning', lightningCellSchema.array());
export const WILDFIRES = defineResource(
  'wildfires',
  '/wildfires',
  wildfireSchema.array(),
  SLOW_REFETCH_INTERVAL_MS,
);
