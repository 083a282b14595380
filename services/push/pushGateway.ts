import type { DeviceToken } from '@nordet/core/notifications/deviceToken';
import type { PushChannel, PushData } from '@nordet/core/notifications/pushPayload';

import type { PermissionStatus } from '../system/permissionStatus';

interface ChannelText {
  name: string;
  description: string;
}

/** The phone's push notification service. Each `on…` method returns its unsubscriber. */
export interface PushGateway {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames a channel in Android's settings. */
  saveChannel(channel: PushChannel, text: ChannelText): Promise<void>;
  /** Resolves with this installation's APNs or FCM token. */
  register(): Promise<DeviceToken>;
  /** Reports that the token which `register` returned has been replaced. */
  onTokenChange(listener: () => void): () => void;
  /** Reports each push that arrives while the app is open. */
  onMessage(listener: (data: PushData) => void): () => void;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onTap(listener: (data: PushData) => void): () => void;
}
