import { useEffect } from 'react';

import { useSavedPlace } from '../places/useSavedPlaces';
import { useSetting } from '../settings/useSetting';

/** Stores the selected place's new id, so that it is still selected at the next launch. */
export function useSelectionSync(): void {
  const [storedId, selectPlace] = useSetting('selectedPlaceId');
  const currentId = useSavedPlace(storedId)?.id;
  useEffect(() => {
    if (currentId !== undefined && currentId !== storedId) {
      void selectPlace(currentId);
    }
  }, [currentId, storedId, selectPlace]);
}
