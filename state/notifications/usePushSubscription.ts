import { pushChannelSchema } from '@nordet/core/notifications/pushPayload';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { FEED_QUERY_KEY } from '../feeds/useFeed';
import { useServices } from '../runtime/runtimeContext';
import { useTranslator } from '../settings/preferences';
import { REGISTRATION_QUERY_KEY, usePushStatus } from './usePushStatus';

function useLocalizedChannels(): void {
  const t = useTranslator();
  const { push } = useServices();
  useEffect(() => {
    for (const channel of pushChannelSchema.options) {
      const name = t(`notifications.channels.${channel}.name`);
      const description = t(`notifications.channels.${channel}.description`);
      push
        .saveChannel(channel, { name, description })
        .catch((error) => console.warn(`Failed to save channel="${channel}"`, error));
    }
  }, [push, t]);
}

/** Keeps this phone registered, and refreshes the feeds when a push arrives. */
export function usePushSubscription(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  useLocalizedChannels();
  usePushStatus();
  useEffect(
    () =>
      push.onTokenChange(() => queryClient.resetQueries({ queryKey: [REGISTRATION_QUERY_KEY] })),
    [push, queryClient],
  );
  useEffect(
    () => push.onMessage(() => queryClient.invalidateQueries({ queryKey: [FEED_QUERY_KEY] })),
    [push, queryClient],
  );
}
