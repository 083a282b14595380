import { roundCoordinates } from '../geo/coordinates';
import { getPlaceName } from '../places/placeCommunity';
import type { SavedPlace } from '../places/savedPlace';
import type { WatchConfig } from './watchConfig';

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
