import { constants, gzipSync } from 'node:zlib';

import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Response } from 'express';

import { stringifyWithProperties } from './jsonText';

/** A smaller body fits in one packet. */
const MIN_SHARED_GZIP_BYTES = 1000;
/** A smaller body fits in TCP's initial window, so compressing it would save no round trip. */
const MIN_UNSHARED_GZIP_LENGTH = 14_000;

interface SharedBody {
  metadataJson: string;
  identity: Buffer;
  gzip: Buffer | null;
}

const bodiesByData = new WeakMap<Buffer, SharedBody>();

function compressBody(body: Buffer | string): Buffer {
  return gzipSync(body, { level: constants.Z_BEST_SPEED });
}

/** Returns true, and sets Content-Encoding, if the client accepts gzip. */
function negotiateGzip(response: Response): boolean {
  const isAccepted = response.req.acceptsEncodings('gzip') !== false;
  response.vary('Accept-Encoding');
  if (isAccepted) {
    response.setHeader('Content-Encoding', 'gzip');
  }
  return isAccepted;
}

function sendBody(response: Response, body: Buffer | string): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(body);
}

function getSharedBody(metadata: object, data: Buffer): SharedBody {
  const metadataJson = JSON.stringify(metadata);
  let body = bodiesByData.get(data);
  if (body?.metadataJson !== metadataJson) {
    const identity = Buffer.from(stringifyWithProperties(metadata, { data: data.toString() }));
    const gzip = identity.length >= MIN_SHARED_GZIP_BYTES ? compressBody(identity) : null;
    body = { metadataJson, identity, gzip };
    bodiesByData.set(data, body);
  }
  return body;
}

/** Sends an envelope whose `data` was computed for this request. */
export function sendComputedEnvelope<Data>(
  response: Response,
  { data, ...metadata }: FeedEnvelope<Data>,
  stringifyData: (data: Data) => string,
): void {
  const json = stringifyWithProperties(metadata, {
    data: data === null ? 'null' : stringifyData(data),
  });
  const isCompressed = json.length >= MIN_UNSHARED_GZIP_LENGTH && negotiateGzip(response);
  sendBody(response, isCompressed ? compressBody(json) : json);
}

/**
 * Sends an envelope whose `data` is JSON that a snapshot holds. Its body is built and compressed
 * again only when the rest of the envelope changes.
 */
export function sendEnvelope(response: Response, envelope: FeedEnvelope<Buffer>): void {
  const { data, ...metadata } = envelope;
  if (data === null) {
    sendBody(response, JSON.stringify(envelope));
    return;
  }
  const { identity, gzip } = getSharedBody(metadata, data);
  sendBody(response, gzip !== null && negotiateGzip(response) ? gzip : identity);
}
