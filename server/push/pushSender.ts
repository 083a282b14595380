import type { DeviceToken } from '@nordet/core/notifications/deviceToken';
import type { PushPayload } from '@nordet/core/notifications/pushPayload';

/** `reason` is logged, so it never holds a token. */
export type SendResult =
  /** The service accepted the push. This is not proof of delivery. */
  | { status: 'sent' }
  /** A later attempt may succeed, no sooner than `retryAfterMs`. */
  | { status: 'failed'; reason: string; retryAfterMs?: number }
  /** No attempt with this token and payload will succeed. */
  | { status: 'rejected'; reason: string }
  /** The token is dead, unless it was registered again after `unregisteredAtMs`. */
  | { status: 'unregistered'; reason: string; unregisteredAtMs?: number };

export interface PushSender {
  /** A rejection counts as the status "failed". */
  send(token: DeviceToken, payload: PushPayload): Promise<SendResult>;
}
