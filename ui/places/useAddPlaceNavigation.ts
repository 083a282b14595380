import { router, usePathname } from 'expo-router';

import { useTier } from '../../state/account/useAccount';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';
import { useToast } from '../components/Toast';

/** Returns a function that opens Place Search, or Upgrade when a free list is at its limit. */
export function useAddPlaceNavigation(): () => void {
  const t = useTranslator();
  const showToast = useToast();
  const tier = useTier();
  const { isAtLimit } = useSavedPlaces();
  const searchUrl = usePathname() === '/places' ? '/search?source=places' : '/search';
  return () => {
    if (!isAtLimit) {
      router.navigate(searchUrl);
    } else if (tier === 'free') {
      router.navigate({ pathname: '/upgrade', params: { feature: 'places', next: searchUrl } });
    } else {
      showToast({ message: t('places.errors.limit-reached') });
    }
  };
}
