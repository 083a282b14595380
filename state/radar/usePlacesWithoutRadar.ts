import { NOWCAST } from '../feeds/resources';
import { useFeedLookup } from '../feeds/useFeedLookup';
import { usePlaceSelection, type SelectablePlace } from '../places/usePlaceSelection';

/** Returns the places that are confirmed to be out of radar range, the current location included. */
export function usePlacesWithoutRadar(): SelectablePlace[] {
  const { places } = usePlaceSelection();
  const getNowcast = useFeedLookup(
    NOWCAST,
    places.map(({ point }) => point),
  );
  return places.filter(({ point }) => getNowcast(point).status === 'not-covered');
}
