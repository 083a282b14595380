import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';

/** A whole number from 1. Any value above 10 is displayed as "10+". */
const aqhiValueSchema = z.int().min(1);

const aqhiForecastPeriodSchema = z.object({
  /** The issuer's name, relative to the issue time, such as "Tonight". */
  nameEn: z.string(),
  nameFr: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  value: aqhiValueSchema,
  /** The forecast for areas in wildfire smoke, when one is issued. */
  valueInSmoke: aqhiValueSchema.nullable(),
});
export type AqhiForecastPeriod = z.infer<typeof aqhiForecastPeriodSchema>;

/** The `data` of `GET /aqhi`: the nearest reporting location within 50 km. */
export const aqhiReadingSchema = z.object({
  zoneId: z.string(),
  locationNameEn: z.string(),
  locationNameFr: z.string(),
  /** The observed value and its time. Both are null where only forecasts exist, as in Quebec. */
  value: aqhiValueSchema.nullable(),
  observedAt: timestampSchema.nullable(),
  /** The periods that have not ended, in order. `forecastMax` is the value of the first. */
  forecast: z.array(aqhiForecastPeriodSchema),
  forecastMax: aqhiValueSchema.nullable(),
  forecastIssuedAt: timestampSchema.nullable(),
  /** Advice for `value`, or for `forecastMax` when there is no observation. */
  adviceGeneral: z.string(),
  adviceGeneralFr: z.string(),
  adviceAtRisk: z.string(),
  adviceAtRiskFr: z.string(),
  specialNoteEn: z.string().nullable(),
  specialNoteFr: z.string().nullable(),
});
export type AqhiReading = z.infer<typeof aqhiReadingSchema>;
