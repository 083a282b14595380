import { router } from 'expo-router';

import { useSavedPlaces } from '../../state/places/useSavedPlaces';

/** Returns a function that opens Place Search, or Upgrade when the list is at its limit. */
export function useAddPlaceNavigation(): () => void {
  const { isAtLimit } = useSavedPlaces();
  return () => router.push(isAtLimit ? '/upgrade?feature=places' : '/search');
}
