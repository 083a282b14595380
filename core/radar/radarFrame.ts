import { z } from 'zod';

import { timestampSchema } from '../time/timestamp';

/** Tiles stop at this zoom, so that their URLs reveal no precise position. */
export const RADAR_MAX_ZOOM = 8;
export const RADAR_TILE_SIZE_PX = 256;

export const radarFrameSchema = z.object({
  time: timestampSchema,
  kind: z.enum(['observed', 'estimated']),
  /** The absolute `{z}/{x}/{y}` URL of the precipitation tiles. */
  tileTemplate: z.string(),
  /** The absolute `{z}/{x}/{y}` URL of the tiles that shade areas without radar coverage. */
  coverageTileTemplate: z.string(),
});
export type RadarFrame = z.infer<typeof radarFrameSchema>;
