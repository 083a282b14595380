import { z } from 'zod';

import { coordinatesSchema } from '../geo/coordinates';
import { localeSchema } from '../locale/locale';
import { timestampSchema } from '../time/timestamp';

/** All that the phone sends to a watch. It holds no token and no precise position. */
export const watchConfigSchema = z.object({
  apiUrl: z.url(),
  locale: localeSchema,
  proExpiresAt: timestampSchema.nullable(),
  places: z.array(coordinatesSchema.extend({ id: z.string(), name: z.string() })),
});
export type WatchConfig = z.infer<typeof watchConfigSchema>;
