import { getPlaceName } from '@nordet/core/places/placeCommunity';
import type { PlaceChanges, PlaceEdit } from '@nordet/core/places/placeEdit';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useToast } from '../components/Toast';

/** An edit that fails shows a toast and resolves to false. */
interface PlaceActions {
  openForecast(place: SavedPlace): void;
  movePlace(id: string, index: number): Promise<boolean>;
  updatePlace(id: string, changes: PlaceChanges): Promise<boolean>;
  deletePlace(place: SavedPlace): Promise<boolean>;
}

export function usePlaceActions(): PlaceActions {
  const t = useTranslator();
  const locale = useLocale();
  const showToast = useToast();
  const { places, editPlaces } = useSavedPlaces();
  const { selectedPlace, selectPlace } = usePlaceSelection();

  async function submitEdit(edit: PlaceEdit): Promise<boolean> {
    const result = await editPlaces(edit);
    if (result !== 'saved') {
      showToast({ message: t(`places.errors.${result}`) });
    }
    return result === 'saved';
  }

  /** The place gets a new id, because the server ignores the id of a deleted place. */
  async function restorePlace(place: SavedPlace, index: number): Promise<void> {
    const id = randomUUID();
    const isSaved = await submitEdit({ type: 'add', place: { ...place, id }, index });
    if (isSaved && selectedPlace?.id === place.id) {
      selectPlace(id);
    }
  }

  return {
    openForecast({ id }) {
      selectPlace(id);
      router.navigate('/forecast');
    },
    async movePlace(id, index) {
      const isSaved = await submitEdit({ type: 'move', id, index });
      if (isSaved) {
        AccessibilityInfo.announceForAccessibility(
          t('places.position', { position: index + 1, total: places.length }),
        );
      }
      return isSaved;
    },
    updatePlace: (id, changes) => submitEdit({ type: 'update', id, changes }),
    async deletePlace(place) {
      const index = places.findIndex(({ id }) => id === place.id);
      const isSaved = await submitEdit({ type: 'remove', id: place.id });
      if (isSaved) {
        showToast({
          message: t('places.deleted', { name: getPlaceName(place, locale) }),
          action: {
            label: t('places.undo'),
            onPress: () => void restorePlace(place, index),
          },
        });
      }
      return isSaved;
    },
  };
}
