import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Response } from 'express';

export function serializeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value));
}

const NULL_JSON = serializeJson(null);
const ENVELOPE_SUFFIX = Buffer.from('}');

/** Sends a feed envelope whose `data` is already serialized, so that a read serializes nothing. */
export function sendEnvelope(
  response: Response,
  { data, ...metadata }: FeedEnvelope<Buffer>,
): void {
  const prefix = `${JSON.stringify(metadata).slice(0, -1)},"data":`;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(Buffer.concat([Buffer.from(prefix), data ?? NULL_JSON, ENVELOPE_SUFFIX]));
}
