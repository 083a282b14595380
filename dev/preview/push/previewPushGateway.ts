import type { PushPayload } from '@nordet/core/notifications/pushPayload';

import type { PushGateway } from '../../../services/push/pushGateway';
import { createFakePushGateway } from '../../fakes/fakePushGateway';
import { createFakeRegistration } from '../../fakes/fakePushRegistration';
import { deviceStore } from '../device/deviceStore';
import { showSystemDialog } from '../device/dialogStore';
import { showPushBanner } from './pushBanner';

const ALLOW_LABEL = 'Allow';

export function createPreviewPushGateway(apiUrl: string): PushGateway {
  const gateway = createFakePushGateway({ launchTap: deviceStore.getState().launchTap });

  function deliverPush(payload: PushPayload): void {
    gateway.fireMessage(payload.data);
    showPushBanner(payload, () => gateway.fireTap(payload.data));
  }

  return {
    ...gateway,
    register: createFakeRegistration(apiUrl, deliverPush),
    getPermission: async () => deviceStore.getState().notificationPermission,
    async requestPermission() {
      if (deviceStore.getState().notificationPermission === 'undetermined') {
        const label = await showSystemDialog({
          title: '“Nordet” would like to send you notifications',
          message: 'On a phone, the system asks this once.',
          buttonLabels: [ALLOW_LABEL, 'Don’t Allow'],
        });
        deviceStore.setState({
          notificationPermission: label === ALLOW_LABEL ? 'granted' : 'denied',
        });
      }
      return deviceStore.getState().notificationPermission;
    },
  };
}
