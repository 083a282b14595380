import { z } from 'zod';

import { multiPolygonSchema } from '../geo/geometry';
import { timestampSchema } from '../time/timestamp';

/** In increasing order of severity. */
export const warningTypeSchema = z.enum(['statement', 'advisory', 'watch', 'warning']);
export type WarningType = z.infer<typeof warningTypeSchema>;

/** In increasing order of severity. */
export const severityColourSchema = z.enum(['yellow', 'orange', 'red']);
export type SeverityColour = z.infer<typeof severityColourSchema>;

/** What the issuer says about an area. Areas of one alert can differ in every field. */
const bulletinSchema = z.object({
  status: z.enum(['active', 'ended']),
  /** Null for a statement. */
  severityColour: severityColourSchema.nullable(),
  textEn: z.string(),
  textFr: z.string(),
  issuedAt: timestampSchema,
  /** When the bulletin lapses. This can precede the hazard, and is never the end of the danger. */
  expiresAt: timestampSchema,
  hazardStartsAt: timestampSchema.nullable(),
  hazardEndsAt: timestampSchema.nullable(),
});

const warningAreaSchema = bulletinSchema.extend({
  /** The zone id and names are null for a polygon drawn by a forecaster. */
  zoneId: z.string().nullable(),
  nameEn: z.string().nullable(),
  nameFr: z.string().nullable(),
  polygon: multiPolygonSchema,
});
export type WarningArea = z.infer<typeof warningAreaSchema>;

/**
 * One alert. `areas` holds the areas that the request selected: those at the point for
 * `GET /warnings`, all for `GET /warnings/:id`. The bulletin fields are those of the most severe
 * of these areas; `polygon` and `zoneIds` cover those that have its status.
 */
export const warningSchema = bulletinSchema.extend({
  /** The issuer's alert id, which survives updates. */
  id: z.string(),
  /** The issuer's three-letter code, such as "TRW". */
  code: z.string(),
  type: warningTypeSchema,
  /** The issuer's English name, such as "severe thunderstorm warning". */
  event: z.string(),
  eventFr: z.string(),
  polygon: multiPolygonSchema,
  zoneIds: z.array(z.string()),
  areas: z.array(warningAreaSchema),
});
export type Warning = z.infer<typeof warningSchema>;

/** An item of `GET /warnings/map`: an alert's active areas of one colour, simplified for drawing. */
export const warningShapeSchema = warningSchema.pick({
  id: true,
  type: true,
  event: true,
  eventFr: true,
  severityColour: true,
  expiresAt: true,
  hazardEndsAt: true,
  polygon: true,
});
export type WarningShape = z.infer<typeof warningShapeSchema>;
