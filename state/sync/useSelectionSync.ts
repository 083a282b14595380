import { findDuplicatePlace } from '@nordet/core/places/placeLimits';
import { useEffect } from 'react';

import { useRuntime } from '../runtime/runtimeContext';
import { useSetting } from '../settings/useSetting';

/** Keeps a place selected when a merge gives it another id. */
export function useSelectionSync(): void {
  const { placesStore } = useRuntime();
  const [selectedId, selectPlace] = useSetting('selectedPlaceId');
  useEffect(
    () =>
      placesStore.subscribe(({ places }, previousState) => {
        const selectedPlace = previousState.places.find(({ id }) => id === selectedId);
        const replacement = selectedPlace && findDuplicatePlace(places, selectedPlace);
        if (replacement && replacement.id !== selectedId) {
          void selectPlace(replacement.id);
        }
      }),
    [placesStore, selectedId, selectPlace],
  );
}
