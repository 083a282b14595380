import { z } from 'zod';

import { coordinatesSchema, roundCoordinates } from '../geo/coordinates';
import { localeSchema } from '../locale/locale';
import { getPlaceName } from '../places/placeCommunity';
import type { SavedPlace } from '../places/savedPlace';
import { timestampSchema } from '../time/timestamp';

/** All that the phone sends to a watch. It holds no token and no precise position. */
export const watchConfigSchema = z.object({
  apiUrl: z.url(),
  locale: localeSchema,
  proExpiresAt: timestampSchema.nullable(),
  places: z.array(coordinatesSchema.extend({ id: z.string(), name: z.string() })),
});
export type WatchConfig = z.infer<typeof watchConfigSchema>;

export function createWatchConfig({
  apiUrl,
  locale,
  proExpiresAt,
  places,
}: Omit<WatchConfig, 'places'> & { places: SavedPlace[] }): WatchConfig {
  return {
    apiUrl,
    locale,
    proExpiresAt,
    places: places.map((place) => ({
      id: place.id,
      name: getPlaceName(place, locale),
      ...roundCoordinates(place),
    })),
  };
}
