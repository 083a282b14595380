/** FCM carries the body twice in 4096 bytes, and JSON escapes can double its size. */
const MAX_BODY_BYTES = 600;

/** Returns `text`, cut at a word and ended with an ellipsis if it exceeds MAX_BODY_BYTES in UTF-8. */
export function truncatePushBody(text: string): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_BODY_BYTES));
  return read === text.length ? text : `${text.slice(0, read).replace(/\s+\S*$/, '')}…`;
}
