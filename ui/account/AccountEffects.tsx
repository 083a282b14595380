import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useIsSessionLost } from '../../state/account/useAccount';
import { useRuntime } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { useSettingsSync } from '../../state/sync/useSettingsSync';
import { useSyncSchedule } from '../../state/sync/useSync';
import { useToast } from '../components/Toast';

function useLostSessionToast(): void {
  const t = useTranslator();
  const showToast = useToast();
  const isSessionLost = useIsSessionLost();
  const announceLostSession = useEffectEvent(() =>
    showToast({
      message: t('account.sessionLost'),
      action: { label: t('signIn.submit'), onPress: () => router.navigate('/sign-in') },
    }),
  );
  useEffect(() => {
    if (isSessionLost) {
      announceLostSession();
    }
  }, [isSessionLost]);
}

/** Tracks the route's pattern, such as "warning/[id]", and never its parameters. */
function useScreenTracking(): void {
  const { analytics } = useRuntime();
  const screen = useSegments().join('/');
  useEffect(() => analytics.track('screen_viewed', { screen }), [analytics, screen]);
}

/** The account's background work. Mount it once, beside the navigator. */
export function AccountEffects(): null {
  useSyncSchedule();
  useSettingsSync();
  useLostSessionToast();
  useScreenTracking();
  return null;
}
