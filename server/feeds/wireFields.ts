import { coordinatesSchema } from '@nordet/core/geo/coordinates';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { z } from 'zod';

/** Reads a missing or invalid field as null, so that one odd field does not reject its record. */
export function allowInvalid<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return schema.nullable().default(null).catch(null);
}

/** PostgreSQL rejects a NUL or an unpaired surrogate, which would fail a whole poll. */
export const wireTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, ''))
  .min(1);

/** A keyword, such as a status, compared without regard to case or outer spaces. */
export const wireKeywordSchema = z.string().trim().toLowerCase();

/** Providers send some numbers as text. */
export const wireNumberSchema = z.union([
  z.number(),
  z.string().trim().min(1).transform(Number).pipe(z.number()),
]);

// PostgreSQL rejects the year 0, and date arithmetic in the year 9999 can reach five digits.
const MIN_TIME_MS = Date.parse('1970-01-01');
const MAX_TIME_MS = Date.parse('9999-01-01');

export const wireTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .pipe(z.number().min(MIN_TIME_MS).max(MAX_TIME_MS))
  .transform(formatTimestamp);

/** A GeoJSON Point, as coordinates. */
export const wirePointSchema = z
  .object({ coordinates: z.array(z.number()).min(2) })
  .transform(({ coordinates: [lon, lat] }) => ({ lat, lon }))
  .pipe(coordinatesSchema);
