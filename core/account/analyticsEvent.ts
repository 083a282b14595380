import { z } from 'zod';

import { plainTextSchema } from '../api/plainText';

const MAX_PROPERTY_COUNT = 10;
const MAX_EVENT_COUNT = 50;

const identifierSchema = z
  .string()
  .regex(/^[a-z][\w.-]{0,63}$/i, 'expected an identifier such as purchase_completed');

const propertiesSchema = z
  .record(identifierSchema, z.union([plainTextSchema.max(100), z.number(), z.boolean()]))
  .refine(
    (properties) => Object.keys(properties).length <= MAX_PROPERTY_COUNT,
    `expected at most ${MAX_PROPERTY_COUNT} properties`,
  );

const analyticsEventSchema = z.object({
  name: identifierSchema,
  properties: propertiesSchema.default({}),
});
export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;

/** The body of POST /analytics/events. */
export const analyticsBatchSchema = z.object({
  events: z.array(analyticsEventSchema).min(1).max(MAX_EVENT_COUNT),
});
