import { randomUUID } from 'node:crypto';

import type { PushSender, SendResult } from '../../server/push/pushSender';
import type { SentPush } from '../controls/pushControls';

export interface FakePushSender extends PushSender {
  /** The accepted pushes, oldest first. */
  sentPushes: SentPush[];
  /** Makes later sends to `token` end with `result`. */
  setResult(token: string, result: SendResult): void;
}

export function createFakePushSender(): FakePushSender {
  const sentPushes: SentPush[] = [];
  const resultsByToken = new Map<string, SendResult>();
  return {
    sentPushes,
    setResult(token, result) {
      resultsByToken.set(token, result);
    },
    async send({ token }, payload) {
      const result = resultsByToken.get(token) ?? { status: 'sent' };
      if (result.status === 'sent') {
        sentPushes.push({ id: randomUUID(), token, payload });
      }
      return result;
    },
  };
}
