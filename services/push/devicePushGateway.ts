import { deviceTokenSchema, type DeviceToken } from '@nordet/core/notifications/deviceToken';
import {
  pushDataSchema,
  type PushChannel,
  type PushData,
} from '@nordet/core/notifications/pushPayload';
import { SECOND_MS } from '@nordet/core/time/durations';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';

import type { PermissionStatus } from '../system/permissionStatus';
import type { PushGateway } from './pushGateway';

/** iOS never answers a token request while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;

const CHANNEL_IMPORTANCES: Record<PushChannel, Notifications.AndroidImportance> = {
  critical: Notifications.AndroidImportance.HIGH,
  warnings: Notifications.AndroidImportance.DEFAULT,
  brief: Notifications.AndroidImportance.DEFAULT,
};

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function readDeviceToken(): Promise<DeviceToken> {
  const { type, data } = await pTimeout(Notifications.getDevicePushTokenAsync(), {
    milliseconds: TOKEN_TIMEOUT_MS,
  });
  // A store build has no embedded provisioning profile, so its environment reads as null.
  const environment = type === 'ios' ? await getIosPushNotificationServiceEnvironmentAsync() : null;
  return deviceTokenSchema.parse({
    token: data,
    platform: type,
    environment: environment ?? 'production',
  });
}

/** Ignores a kind of push that this release does not know. */
function forwardData(
  { request }: Notifications.Notification,
  listener: (data: PushData) => void,
): void {
  const { success, data } = pushDataSchema.safeParse(request.content.data);
  if (success) {
    listener(data);
  }
}

export function createDevicePushGateway(): PushGateway {
  let hasRequestedPermission = false;
  let knownToken: string | null = null;
  let lastTapKey: string | null = null;

  // Without a handler, a push that arrives while the app is open is not displayed.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function getPermission(): Promise<PermissionStatus> {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') {
      return 'granted';
    }
    // Android 13 reports "denied" before it has ever asked.
    return !granted && canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
  }

  return {
    getPermission,

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasRequestedPermission = true;
      return getPermission();
    },

    async saveChannel(channel, text) {
      await Notifications.setNotificationChannelAsync(channel, {
        ...text,
        importance: CHANNEL_IMPORTANCES[channel],
        enableVibrate: true,
      });
    },

    async register() {
      const deviceToken = await readDeviceToken();
      knownToken = deviceToken.token;
      return deviceToken;
    },

    onTokenChange(listener) {
      // The event also fires for each token request, so an unchanged token would cause a loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (knownToken !== null && data !== knownToken) {
          knownToken = data;
          listener();
        }
      });
      return () => subscription.remove();
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        forwardData(notification, listener),
      );
      return () => subscription.remove();
    },

    onTap(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        const tapKey = `${notification.request.identifier}_${notification.date}`;
        if (tapKey !== lastTapKey) {
          lastTapKey = tapKey;
          forwardData(notification, listener);
        }
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
