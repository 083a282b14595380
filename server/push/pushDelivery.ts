import type { DeviceToken } from '@nordet/core/notifications/deviceToken';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';
import { SECOND_MS } from '@nordet/core/time/durations';
import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

import type { Clock } from '../clock';
import type { Queryable } from '../database/connection';
import { deleteDeadTokens, type DeadToken } from '../devices/deviceRepository';
import type { PushSender, SendResult } from './pushSender';

const SEND_TIMEOUT_MS = 20 * SECOND_MS;

export interface DeliveryContext {
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
}

export interface DevicePush {
  device: DeviceToken;
  payload: PushPayload;
}

async function attemptSend(sender: PushSender, push: DevicePush): Promise<SendResult> {
  try {
    return await pTimeout(sender.send(push.device, push.payload), {
      milliseconds: SEND_TIMEOUT_MS,
    });
  } catch (error) {
    return { status: 'failed', reason: String(error) };
  }
}

function logFailures(logger: Logger, results: SendResult[]): void {
  const countsByReason = new Map<string, number>();
  for (const { reason } of results.filter((result) => result.status !== 'sent')) {
    countsByReason.set(reason, (countsByReason.get(reason) ?? 0) + 1);
  }
  for (const [reason, pushCount] of countsByReason) {
    logger.warn({ reason, pushCount }, 'Push failed');
  }
}

/** Sends each push once, logs failures and deletes dead tokens. Returns the results in order. */
export async function deliverPushes(
  { pushSender, clock, logger }: DeliveryContext,
  database: Queryable,
  pushes: DevicePush[],
): Promise<SendResult[]> {
  const startedAtMs = clock.getTimeMs();
  const results = await Promise.all(pushes.map((push) => attemptSend(pushSender, push)));
  logFailures(logger, results);

  const deadTokens = results.flatMap((result, index): DeadToken[] => {
    if (result.status !== 'unregistered') {
      return [];
    }
    const unregisteredAt = new Date(result.unregisteredAtMs ?? startedAtMs);
    return [{ token: pushes[index].device.token, unregisteredAt }];
  });
  if (deadTokens.length > 0) {
    await deleteDeadTokens(database, deadTokens);
  }
  return results;
}
