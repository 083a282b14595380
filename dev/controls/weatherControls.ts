import { feedNameSchema } from '@nordet/core/feeds/feedName';
import { coordinatesSchema } from '@nordet/core/geo/coordinates';
import { DAY_MS } from '@nordet/core/time/durations';
import { severityColourSchema } from '@nordet/core/warnings/warning';
import { z } from 'zod';

export const scenarioNameSchema = z.enum(['summer', 'winter']);
export type ScenarioName = z.infer<typeof scenarioNameSchema>;

/** The feeds that have a provider. The server derives the others from radar. */
export const providerFeedNameSchema = feedNameSchema.exclude(['nowcast', 'storms']);
export type ProviderFeedName = z.infer<typeof providerFeedNameSchema>;

/**
 * - failing: the provider answers 503, and the server keeps what it has.
 * - aged: the server's last successful fetch was `ageMs` ago, and the provider answers 503.
 * - delayed: fetches succeed, but the provider's data is `ageMs` old.
 * - unavailable: the provider answers 503, and the server has no data.
 */
const feedModeSchema = z.enum(['healthy', 'failing', 'aged', 'delayed', 'unavailable']);
export type FeedMode = z.infer<typeof feedModeSchema>;

const MAX_AGE_MS = 30 * DAY_MS;

export const feedConditionSchema = z.object({
  mode: feedModeSchema,
  ageMs: z.number().min(0).max(MAX_AGE_MS).default(0),
});
export type FeedCondition = z.infer<typeof feedConditionSchema>;

export const HEALTHY_CONDITION: FeedCondition = { mode: 'healthy', ageMs: 0 };

export const alertKindSchema = z.enum([
  'tornado-warning',
  'thunderstorm-warning',
  'thunderstorm-watch',
  'heat-warning',
  'air-quality-warning',
  'fog-advisory',
  'special-statement',
  'snowfall-warning',
  'freezing-rain-warning',
  'blizzard-warning',
  'winter-storm-watch',
  'tsunami-warning',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertRequestSchema = z.object({
  kind: alertKindSchema,
  position: coordinatesSchema,
  /** Overrides the usual color of `kind`. */
  color: severityColourSchema.optional(),
});
export type AlertRequest = z.infer<typeof alertRequestSchema>;

export const sampleStatusSchema = z.object({
  scenarioName: scenarioNameSchema,
  feedConditions: z.partialRecord(providerFeedNameSchema, feedConditionSchema),
  activeAlerts: z.array(
    z.object({
      id: z.string(),
      kind: alertKindSchema,
      color: severityColourSchema.nullable(),
      areaNames: z.array(z.string()),
    }),
  ),
});
export type SampleStatus = z.infer<typeof sampleStatusSchema>;
