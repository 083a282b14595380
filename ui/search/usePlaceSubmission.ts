import type { PlaceDraft } from '@nordet/core/places/savedPlace';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useTier } from '../../state/account/useAccount';
import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';

interface PlaceSubmission {
  errorMessage: string | null;
  /** Saves `draft` and returns to the tab that opened the search. */
  submitPlace(draft: PlaceDraft): Promise<void>;
}

function returnToTabs(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  } else {
    router.replace('/places');
  }
}

/** `input` is the query or the pin's position. An error lasts until it changes. */
export function usePlaceSubmission(input: unknown): PlaceSubmission {
  const t = useTranslator();
  const { source } = useLocalSearchParams();
  const tier = useTier();
  const { addPlace } = useSavedPlaces();
  const { selectPlace } = usePlaceSelection();
  const [error, setError] = useState<{ input: unknown; message: string } | null>(null);

  async function submitPlace(draft: PlaceDraft): Promise<void> {
    const { id, result } = await addPlace(draft);
    if (result === 'limit-reached' && tier === 'free') {
      router.navigate('/upgrade?feature=places');
      return;
    }
    if (result !== 'saved') {
      setError({ input, message: t(`places.errors.${result}`) });
      return;
    }
    // Extending the list must not move Today away from the user's own warnings.
    if (source !== 'places') {
      selectPlace(id);
    }
    void notificationAsync(NotificationFeedbackType.Success);
    returnToTabs();
  }

  return {
    errorMessage: error !== null && error.input === input ? error.message : null,
    submitPlace,
  };
}
