import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';

const precipitationIntensitySchema = z.enum(['none', 'light', 'moderate', 'heavy']);
export type PrecipitationIntensity = z.infer<typeof precipitationIntensitySchema>;

const nowcastMinuteSchema = z.object({
  /** Minutes after the nowcast's `startsAt`. */
  offsetMin: z.int(),
  intensity: precipitationIntensitySchema,
  /** The liquid equivalent. */
  rateMmPerHour: z.number(),
  /** Null when `intensity` is "none", or when the radar does not tell the type. */
  type: z.enum(['rain', 'snow', 'mix']).nullable(),
  /** Freezing rain has `type` "mix". */
  isFreezingRain: z.boolean(),
});
export type NowcastMinute = z.infer<typeof nowcastMinuteSchema>;

/** The `data` of `GET /nowcast`. */
export const nowcastSchema = z.object({
  /** The rounded point, as "lat,lon". */
  placeKey: z.string(),
  /** The minute of the request. */
  startsAt: timestampSchema,
  /**
   * One entry per minute, from 0 to 60. The list ends early at the first minute whose
   * precipitation would come from outside radar coverage: later minutes are unknown, not dry.
   */
  minutes: z.array(nowcastMinuteSchema),
  /** The time of the newest radar frame used. */
  radarTime: timestampSchema,
  generatedAt: timestampSchema,
  estimate: z.literal(true),
});
export type Nowcast = z.infer<typeof nowcastSchema>;
