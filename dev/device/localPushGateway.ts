import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { scheduleNotificationAsync } from 'expo-notifications';

import type { PushGateway } from '../../services/push/pushGateway';
import { createFakeRegistration } from '../fakes/fakePushRegistration';

function showLocalNotification({ title, body, data, channel, collapseId }: PushPayload): void {
  void scheduleNotificationAsync({
    identifier: collapseId,
    content: { title, body, data, sound: true },
    trigger: { channelId: channel },
  });
}

/** Shows the dev server's pushes as local notifications while the app runs. Needs no credentials. */
export function createLocalPushGateway(deviceGateway: PushGateway, apiUrl: string): PushGateway {
  return { ...deviceGateway, register: createFakeRegistration(apiUrl, showLocalNotification) };
}
