import { router, usePathname } from 'expo-router';

import { useSavedPlaces } from '../../state/places/useSavedPlaces';

/** Returns a function that opens Place Search, or Upgrade when the list is at its limit. */
export function useAddPlaceNavigation(): () => void {
  const { isAtLimit } = useSavedPlaces();
  const searchUrl = usePathname() === '/places' ? '/search?source=places' : '/search';
  return () => router.navigate(isAtLimit ? '/upgrade?feature=places' : searchUrl);
}
