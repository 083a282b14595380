import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { timestampSchema } from '../time/timestamp';

export const NEARBY_STORM_RADIUS_KM = 150;

/** An item of `GET /storms`. */
export const stormCellSchema = coordinatesSchema.extend({
  /** Persists between radar frames. */
  id: z.string(),
  /** 1 weak, 2 moderate, 3 strong, 4 very strong. */
  intensity: z.int().min(1).max(4),
  peakRateMmPerHour: z.number(),
  /** The radius of a circle with the cell's area. */
  radiusKm: z.number(),
  /** The direction that the cell moves toward, clockwise from true north. Null if unknown. */
  motionDeg: z.number().nullable(),
  speedKmh: z.number().nullable(),
  /** Earlier positions, oldest first. */
  track: z.array(coordinatesSchema.extend({ time: timestampSchema })),
  time: timestampSchema,
  estimate: z.literal(true),
});
export type StormCell = z.infer<typeof stormCellSchema>;
