import type { DeviceToken } from '@nordet/core/notifications/deviceToken';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { SECOND_MS } from '@nordet/core/time/durations';
import axios from 'axios';

import { SENT_PUSHES_PATH, sentPushSchema } from '../controls/pushControls';

const POLL_INTERVAL_MS = SECOND_MS;

/**
 * Returns a `PushGateway.register` that stands in for APNs and FCM. From its first call, it polls the
 * dev server for the pushes sent to its token, which is new at each launch.
 */
export function createFakeRegistration(
  apiUrl: string,
  deliverPush: (payload: PushPayload) => void,
): () => Promise<DeviceToken> {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const deliveredIds = new Set<string>();
  let isPolling = false;

  async function deliverNewPushes(): Promise<void> {
    const { data } = await axios.get(`${apiUrl}${SENT_PUSHES_PATH}`);
    for (const push of sentPushSchema.array().parse(data)) {
      if (push.token === token && !deliveredIds.has(push.id)) {
        deliveredIds.add(push.id);
        deliverPush(push.payload);
      }
    }
  }

  return async () => {
    if (!isPolling) {
      isPolling = true;
      // An offline phone gets its pushes at a later poll.
      setInterval(() => deliverNewPushes().catch(() => undefined), POLL_INTERVAL_MS);
    }
    return { token, platform: 'ios', environment: 'development' };
  };
}
