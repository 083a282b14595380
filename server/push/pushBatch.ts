import type { PushData, PushPayload } from '@nordet/core/notifications/pushPayload';
import { MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';

import type { Queryable } from '../database/connection';
import { deliverPushes, type DeliveryContext } from './pushDelivery';
import {
  deleteBatch,
  listBatch,
  scheduleRetries,
  type PendingPush,
  type PushRetry,
} from './pushRepository';
import type { SendResult } from './pushSender';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_JITTER_RATIO = 0.2;
const POSTPONEMENT_MS = MINUTE_MS;
const EXPIRY_EXTENSION_MS = 15 * MINUTE_MS;

export type PushAction = 'send' | 'postpone' | 'cancel';

/** Decides just before each attempt whether queued pushes still apply. Returns one action for each. */
export type PushValidator = (client: Queryable, payloads: PushPayload[]) => Promise<PushAction[]>;

export interface BatchContext extends DeliveryContext {
  validatorsByKind: Map<PushData['kind'], PushValidator>;
}

async function groupByAction(
  { validatorsByKind, clock }: BatchContext,
  client: Queryable,
  batch: PendingPush[],
): Promise<Record<PushAction, PendingPush[]>> {
  function validateExpiry({ expiresAt }: PushPayload): PushAction {
    return Date.parse(expiresAt) > clock.getTimeMs() ? 'send' : 'cancel';
  }

  const groups: Record<PushAction, PendingPush[]> = { send: [], postpone: [], cancel: [] };
  for (const kind of new Set(batch.map(({ payload }) => payload.data.kind))) {
    const pushes = batch.filter(({ payload }) => payload.data.kind === kind);
    const payloads = pushes.map(({ payload }) => payload);
    const validatePushes = validatorsByKind.get(kind);
    const actions = validatePushes
      ? await validatePushes(client, payloads)
      : payloads.map(validateExpiry);
    pushes.forEach((push, index) => groups[actions[index]].push(push));
  }
  return groups;
}

/** A validator can approve a push past its expiry, which no service would keep for an offline device. */
function extendPastExpiry(push: PendingPush, nowMs: number): PendingPush {
  if (Date.parse(push.payload.expiresAt) > nowMs) {
    return push;
  }
  const expiresAt = formatTimestamp(nowMs + EXPIRY_EXTENSION_MS);
  return { ...push, payload: { ...push.payload, expiresAt } };
}

/** An unregistered token is retried too: its device is deleted unless it has registered again. */
function createRetry(
  { id, failureCount }: PendingPush,
  result: SendResult,
  nowMs: number,
): PushRetry {
  const minDelayMs = result.status === 'failed' ? (result.retryAfterMs ?? 0) : 0;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const delayMs = Math.max(backoffMs, minDelayMs) * (1 + Math.random() * MAX_JITTER_RATIO);
  return { id, failureCount: failureCount + 1, retryAt: new Date(nowMs + delayMs) };
}

/** Sends the batch `batchId`. Only its failed and postponed pushes stay queued. */
export async function sendBatch(
  context: BatchContext,
  client: Queryable,
  batchId: string,
): Promise<void> {
  const groups = await groupByAction(context, client, await listBatch(client, batchId));
  const pushes = groups.send.map((push) => extendPastExpiry(push, context.clock.getTimeMs()));
  const results = await deliverPushes(context, client, pushes);

  const nowMs = context.clock.getTimeMs();
  const retries = [
    ...results.flatMap((result, index) =>
      result.status === 'failed' || result.status === 'unregistered'
        ? createRetry(pushes[index], result, nowMs)
        : [],
    ),
    ...groups.postpone.map(({ id, failureCount }) => ({
      id,
      failureCount,
      retryAt: new Date(nowMs + POSTPONEMENT_MS),
    })),
  ];
  if (retries.length > 0) {
    await scheduleRetries(client, retries);
  }
  await deleteBatch(client, batchId);
}
