import type { PushData } from '@nordet/core/notifications/pushPayload';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePushSubscription } from '../../state/notifications/usePushSubscription';
import { useServices } from '../../state/runtime/runtimeContext';
import { openWarning } from '../warnings/openWarning';

function openPushTarget(data: PushData): void {
  switch (data.kind) {
    case 'warning':
      return openWarning(data.warningId, data.placeId);
    case 'brief':
      return router.navigate('/places');
    case 'test':
      return router.navigate('/notifications');
  }
}

/** The background work of notifications. Mount it once, beside the navigator. */
export function NotificationEffects(): null {
  const { push } = useServices();
  usePushSubscription();
  useEffect(() => push.onTap(openPushTarget), [push]);
  return null;
}
