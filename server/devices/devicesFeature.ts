import type { Locale } from '@nordet/core/locale/locale';
import { deviceTokenSchema } from '@nordet/core/notifications/deviceToken';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import { ACCOUNT_WRITE_LIMIT, enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';
import { parseJsonBody } from '../http/jsonBody';
import { parseInput } from '../http/requestInput';
import { deliverPushes } from '../push/pushDelivery';
import { findDevice, saveDevice } from './deviceRepository';

export const TEST_PUSH_LIMIT: RateLimit = {
  name: 'test notifications per account',
  maxRequestCount: 5,
  windowMs: 10 * MINUTE_MS,
};

const TEST_PUSH_LIFETIME_MS = 5 * MINUTE_MS;

const TEST_PUSH_TEXTS: Record<Locale, Pick<PushPayload, 'title' | 'body'>> = {
  en: {
    title: 'Test notification',
    body: 'Nordet’s notifications reach this phone. This is not a weather alert.',
  },
  fr: {
    title: 'Notification d’essai',
    body: 'Ce téléphone reçoit bien les notifications de Nordet. Ceci n’est pas une alerte météo.',
  },
};

function createTestPayload(locale: Locale, nowMs: number): PushPayload {
  return {
    ...TEST_PUSH_TEXTS[locale],
    data: { kind: 'test' },
    // The test takes the channel that matters most, with its sound and Focus settings.
    channel: 'critical',
    collapseId: 'test',
    expiresAt: formatTimestamp(nowMs + TEST_PUSH_LIFETIME_MS),
  };
}

export function registerDevices(context: FeatureContext): void {
  const { router, database, clock, authenticate } = context;

  router.post('/devices', parseJsonBody, async (request, response) => {
    const { user, sessionId } = await authenticate(request);
    const device = parseInput(deviceTokenSchema, request.body);
    await enforceRateLimit(context, ACCOUNT_WRITE_LIMIT, user.id);
    await runInTransaction(database, (client) =>
      saveDevice(client, sessionId, device, clock.getTimeMs()),
    );
    response.sendStatus(204);
  });

  // This bypasses the queue, so that the response reports a failed send.
  router.post('/devices/test', async (request, response) => {
    const { user, sessionId } = await authenticate(request);
    await enforceRateLimit(context, TEST_PUSH_LIMIT, user.id);
    const device = await findDevice(database, sessionId);
    if (device === null) {
      throw new HttpError(409, 'DEVICE_NOT_REGISTERED', 'The session has no device token');
    }
    const payload = createTestPayload(user.locale, clock.getTimeMs());
    const [{ status }] = await deliverPushes(context, database, [{ device, payload }]);
    if (status !== 'sent') {
      throw new HttpError(502, 'PUSH_FAILED', `The send ended with status="${status}"`);
    }
    response.sendStatus(204);
  });
}
