import { z } from 'zod';

import { communitySchema } from '../communities/community';
import { timestampSchema } from '../time/timestamp';

/** A calm wind has `speedKmh` 0. */
const windSchema = z.object({
  speedKmh: z.number(),
  gustKmh: z.number().nullable(),
  /** An English compass point such as "WSW", or "VR" for variable. */
  direction: z.string().nullable(),
});
export type Wind = z.infer<typeof windSchema>;

const conditionsSchema = z.object({
  /** The community's code. */
  placeKey: z.string(),
  tempC: z.number().nullable(),
  humidex: z.number().nullable(),
  windChill: z.number().nullable(),
  wind: windSchema.nullable(),
  /** The provider's icon code as two digits, "00" to "48". */
  conditionCode: z.string().nullable(),
  summaryEn: z.string().nullable(),
  summaryFr: z.string().nullable(),
});

const observationSchema = conditionsSchema.extend({
  humidityPct: z.number().nullable(),
  pressureKpa: z.number().nullable(),
  dewPointC: z.number().nullable(),
  visibilityKm: z.number().nullable(),
  stationName: z.string().nullable(),
  stationNameFr: z.string().nullable(),
  observedAt: timestampSchema,
  official: z.literal(true),
});
export type Observation = z.infer<typeof observationSchema>;

const forecastPeriodSchema = conditionsSchema.extend({
  start: timestampSchema,
  /** Null when the forecast states no probability, which is not 0%. */
  popPct: z.number().nullable(),
  uvIndex: z.number().nullable(),
  issuedAt: timestampSchema,
});

const hourlyPeriodSchema = forecastPeriodSchema.extend({ kind: z.literal('hourly') });
export type HourlyPeriod = z.infer<typeof hourlyPeriodSchema>;

/** A day (from 06:00, `tempC` is the high) or a night (from 18:00, `tempC` is the low). */
const dailyPeriodSchema = forecastPeriodSchema.extend({
  kind: z.literal('daily'),
  /** The local date on which the period starts. */
  date: z.iso.date(),
  isNight: z.boolean(),
  /** The full official text. */
  textEn: z.string().nullable(),
  textFr: z.string().nullable(),
});
export type DailyPeriod = z.infer<typeof dailyPeriodSchema>;

/** The `data` of `GET /weather`. */
export const weatherSchema = z.object({
  community: communitySchema,
  observation: observationSchema.nullable(),
  hourly: z.array(hourlyPeriodSchema),
  daily: z.array(dailyPeriodSchema),
  /** The observations and forecast highs of the last 24 hours by time, for the frost rule. */
  recentTempsC: z.record(timestampSchema, z.number()).default({}),
  sunriseAt: timestampSchema.nullable(),
  sunsetAt: timestampSchema.nullable(),
});
export type Weather = z.infer<typeof weatherSchema>;
