import { isPlaceReadOnly } from '@nordet/core/places/readOnlyPlaces';
import { createSavedPlace, type PlaceDraft, type SavedPlace } from '@nordet/core/places/savedPlace';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { useRuntime } from '../runtime/runtimeContext';
import type { EditResult, PlacesState } from './placesStore';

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

export function useIsPlaceReadOnly(place: SavedPlace): boolean {
  return useStore(useRuntime().placesStore, ({ placeLimit }) => isPlaceReadOnly(place, placeLimit));
}
