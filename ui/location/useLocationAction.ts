import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import { useServices } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';

/** Returns what the user can do to get a current location, or null if there is nothing to do. */
export function useLocationAction(): { label: string; onPress(): void } | null {
  const t = useTranslator();
  const { system } = useServices();
  const { status, requestLocation } = useCurrentLocation();
  switch (status) {
    case 'undetermined':
      return { label: t('forecast.location.continue'), onPress: requestLocation };
    case 'denied':
      return { label: t('forecast.location.openSettings'), onPress: system.openSettings };
    case 'unavailable':
      return { label: t('common.retry'), onPress: requestLocation };
    default:
      return null;
  }
}
