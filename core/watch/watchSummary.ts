import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

/** One reading's text in every size, which a watch shows unchanged. */
const watchDisplaySchema = z.object({
  /**
   * "alert" is filled with `color`. "stale" is grey with a stale mark. "unknown" is grey and has no
   * value. "failure" has a dashed outline, and means that warnings are unavailable.
   */
  style: z.enum(['normal', 'alert', 'stale', 'unknown', 'failure']),
  /** For a small complication, such as "27°". Wear OS shows 7 characters. */
  value: z.string().max(7),
  /** Shown under `value`. Null stands for the place's name. */
  label: z.string().nullable(),
  /** For a row of the place list, such as "Rain ~20 min". */
  rowText: z.string(),
  headline: z.string(),
  /** The most important first: a large complication has room for one. */
  details: z.array(z.string()),
  /** The reading's time, such as "Observed 4:00 pm". */
  caption: z.string().nullable(),
  color: colorSchema,
  /** The color of text: on `color` for an alert, and otherwise on a dark background. */
  textColor: colorSchema,
});
export type WatchDisplay = z.infer<typeof watchDisplaySchema>;

/** A watch shows `current` before `staleAt` and `stale` from then on, without a request. */
const watchReadingSchema = z.object({
  source: z.enum(['official', 'estimate']),
  /** The reading's name and its source, such as "Storm · Estimate". */
  title: z.string(),
  /** When the reading was observed, issued or checked. Null if there is no reading. */
  time: timestampSchema.nullable(),
  staleAt: timestampSchema,
  current: watchDisplaySchema,
  stale: watchDisplaySchema,
});
export type WatchReading = z.infer<typeof watchReadingSchema>;

/** The response of `GET /watch/summary`. */
export const watchSummarySchema = z.object({
  alerts: watchReadingSchema,
  temperature: watchReadingSchema,
  aqhi: watchReadingSchema,
  rain: watchReadingSchema,
  storm: watchReadingSchema,
});
export type WatchSummary = z.infer<typeof watchSummarySchema>;
