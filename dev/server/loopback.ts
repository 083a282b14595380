import type { RequestListener } from 'node:http';

import { startListener, type HttpListener } from '../../server/http/httpListener';

export const LOOPBACK_HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Listens on loopback only. A `port` of 0 picks a free one. */
export async function startLoopbackListener(
  handleRequest: RequestListener,
  port: number,
): Promise<HttpListener & { url: string }> {
  const listener = await startListener(handleRequest, port, LOOPBACK_HOST);
  return { ...listener, url: getLoopbackUrl(listener.port) };
}
