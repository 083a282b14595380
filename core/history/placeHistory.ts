import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';
import { warningSchema } from '../warnings/warning';
import { wildfireSchema } from '../wildfires/wildfire';

export const HISTORY_DAY_COUNT = 30;

/** An alert as it applied to one place. `severityColour` is the highest that it reached there. */
const pastWarningSchema = warningSchema
  .pick({ id: true, type: true, event: true, eventFr: true, severityColour: true })
  .extend({
    startedAt: timestampSchema,
    /** Null while the alert is in effect. */
    endedAt: timestampSchema.nullable(),
  });
export type PastWarning = z.infer<typeof pastWarningSchema>;

const fireChangeSchema = wildfireSchema.pick({ hectares: true, stage: true }).extend({
  kind: z.enum(['reported', 'updated', 'ended']),
  changedAt: timestampSchema,
});
export type FireChange = z.infer<typeof fireChangeSchema>;

/** A fire's last report, and its changes, oldest first. */
const pastWildfireSchema = wildfireSchema.extend({
  isActive: z.boolean(),
  lastSeenAt: timestampSchema,
  changes: z.array(fireChangeSchema),
});
export type PastWildfire = z.infer<typeof pastWildfireSchema>;

/** From the first to the last of a run of complete polls. */
export const recordedPeriodSchema = z.object({
  feedName: z.enum(['warnings', 'wildfires']),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type RecordedPeriod = z.infer<typeof recordedPeriodSchema>;

/** The data of `GET /places/:id/history`. */
export const placeHistorySchema = z.object({
  warnings: z.array(pastWarningSchema),
  wildfires: z.array(pastWildfireSchema),
  recordedPeriods: z.array(recordedPeriodSchema),
});
export type PlaceHistory = z.infer<typeof placeHistorySchema>;
