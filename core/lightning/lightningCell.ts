import type { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { timestampSchema } from '../time/timestamp';

/** An item of `GET /lightning`: a grid cell of about 2.5 km with lightning in one 10-minute step. */
export const lightningCellSchema = coordinatesSchema.extend({ time: timestampSchema });
export type LightningCell = z.infer<typeof lightningCellSchema>;
