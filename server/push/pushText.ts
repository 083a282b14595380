import { MAX_PUSH_BODY_BYTES } from '@nordet/core/notifications/pushPayload';

/** Returns `text`, cut at a word and ended with an ellipsis if it exceeds `maxBytes`. */
export function truncatePushBody(text: string, maxBytes = MAX_PUSH_BODY_BYTES): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return read === text.length ? text : `${text.slice(0, read).replace(/\s+\S*$/, '')}…`;
}
