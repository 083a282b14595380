import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useTranslator } from '../../state/settings/preferences';
import { useToast } from '../components/Toast';
import { navigateBack } from '../navigation/navigateBack';

/** A route of this app. A deep link must not redirect to another origin. */
const nextUrlSchema = z.string().regex(/^\/[a-z]/);

/** Once `hasUpgraded`, replaces the screen with its `next` parameter, or else goes back. */
export function useReturnAfterUpgrade(hasUpgraded: boolean): void {
  const t = useTranslator();
  const showToast = useToast();
  const nextUrl = nextUrlSchema.safeParse(useLocalSearchParams().next).data;
  // Sign-in is still on top when the user signs in to an account that is already Pro.
  const shouldReturn = useIsFocused() && hasUpgraded;

  const returnToFeature = useEffectEvent(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ message: t('upgrade.outcomes.subscribed.title') });
    if (nextUrl === undefined) {
      navigateBack();
    } else {
      router.replace(nextUrl);
    }
  });
  useEffect(() => {
    if (shouldReturn) {
      returnToFeature();
    }
  }, [shouldReturn]);
}
