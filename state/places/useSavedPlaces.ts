import { isPlaceReadOnly } from '@nordet/core/places/readOnlyPlaces';
import { createSavedPlace, type PlaceDraft, type SavedPlace } from '@nordet/core/places/savedPlace';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { useRuntime } from '../runtime/runtimeContext';
import { selectPlaceById, type EditResult, type PlacesState } from './placesStore';

export interface SavedPlaces extends PlacesState {
  isAtLimit: boolean;
  addPlace(draft: PlaceDraft): Promise<{ id: string; result: EditResult }>;
}

export function useSavedPlaces(): SavedPlaces {
  const { placesStore, clockStore } = useRuntime();
  const state = useStore(placesStore);
  return {
    ...state,
    isAtLimit: state.places.length >= state.placeLimit,
    async addPlace(draft) {
      const place = createSavedPlace(draft, randomUUID(), clockStore.getState().nowMs);
      return { id: place.id, result: await state.editPlaces({ type: 'add', place }) };
    },
  };
}

/** Resolves an id from a route, a setting or a push, even if the place has since got another. */
export function useSavedPlace(id: string | null | undefined): SavedPlace | null {
  return useStore(useRuntime().placesStore, (state) => selectPlaceById(state, id));
}

export function useIsPlaceReadOnly(place: SavedPlace): boolean {
  return useStore(useRuntime().placesStore, ({ placeLimit }) => isPlaceReadOnly(place, placeLimit));
}
