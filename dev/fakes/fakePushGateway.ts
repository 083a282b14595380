import type { PushData } from '@nordet/core/notifications/pushPayload';

import type { PushGateway } from '../../services/push/pushGateway';
import type { PermissionStatus } from '../../services/system/permissionStatus';

interface FakePushOptions {
  /** A request turns "undetermined" into "granted". */
  permission?: PermissionStatus;
  /** The data of the notification whose tap launched the app. */
  launchTap?: PushData | null;
}

export interface FakePushGateway extends PushGateway {
  fireMessage(data: PushData): void;
  fireTap(data: PushData): void;
  rotateToken(token: string): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createFakePushGateway(options: FakePushOptions = {}): FakePushGateway {
  let { permission = 'undetermined', launchTap = null } = options;
  let token = 'fake-token';
  const tokenListeners = new Set<() => void>();
  const messageListeners = new Set<(data: PushData) => void>();
  const tapListeners = new Set<(data: PushData) => void>();

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'undetermined' ? 'granted' : permission;
      return permission;
    },
    saveChannel: async () => undefined,
    register: async () => ({ token, platform: 'ios', environment: 'development' }),
    onTokenChange: (listener) => addListener(tokenListeners, listener),
    onMessage: (listener) => addListener(messageListeners, listener),
    onTap(listener) {
      if (launchTap !== null) {
        listener(launchTap);
        launchTap = null;
      }
      return addListener(tapListeners, listener);
    },
    fireMessage: (data) => messageListeners.forEach((listener) => listener(data)),
    fireTap: (data) => tapListeners.forEach((listener) => listener(data)),
    rotateToken(newToken) {
      token = newToken;
      tokenListeners.forEach((listener) => listener());
    },
  };
}
