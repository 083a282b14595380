import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { timestampSchema } from '../time/timestamp';

export const NEARBY_WILDFIRE_RADIUS_KM = 100;

export const wildfireStageSchema = z.enum(['out-of-control', 'being-held', 'under-control']);
export type WildfireStage = z.infer<typeof wildfireStageSchema>;

/** An item of `GET /wildfires`. The position is the reported point, not the fire's edge. */
export const wildfireSchema = coordinatesSchema.extend({
  id: z.string(),
  /** Null if the agency reports no size. */
  hectares: z.number().nullable(),
  stage: wildfireStageSchema,
  /** A province's code, or "PC" for Parks Canada. */
  agencyCode: z.string().nullable(),
  source: z.enum(['ciffc', 'nrcan']),
  updatedAt: timestampSchema,
});
export type Wildfire = z.infer<typeof wildfireSchema>;
