import { createWatchConfig } from '@nordet/core/watch/createWatchConfig';
import { useEffect } from 'react';

import { useAccount } from '../account/useAccount';
import { useSavedPlaces } from '../places/useSavedPlaces';
import { useIsForeground } from '../runtime/lifecycle';
import { useServices } from '../runtime/runtimeContext';
import { useLocale } from '../settings/preferences';

/** Sends the watch its config at each change. Each return to the foreground repeats the send. */
export function useWatchSync(): void {
  const { apiUrl, watch } = useServices();
  const { places } = useSavedPlaces();
  const locale = useLocale();
  const proExpiresAt = useAccount()?.user.proExpiresAt ?? null;
  const isForeground = useIsForeground();

  useEffect(() => {
    watch
      .sendConfig(createWatchConfig({ apiUrl, locale, proExpiresAt, places }))
      .catch((error: unknown) => console.warn('WatchGateway.sendConfig failed', error));
  }, [watch, apiUrl, locale, proExpiresAt, places, isForeground]);
}
