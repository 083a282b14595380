import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { SECOND_MS } from '@nordet/core/time/durations';
import { z } from 'zod';

import { StartupError } from '../startupError';

const DRAIN_TIMEOUT_MS = 5 * SECOND_MS;
/** A client that sends its headers and body more slowly than `requestTimeout` gets 408. */
const SERVER_OPTIONS = {
  requestTimeout: 30 * SECOND_MS,
  connectionsCheckingInterval: 5 * SECOND_MS,
};
const addressSchema = z.object({ port: z.number() });

export interface HttpListener {
  port: number;
  /** Stops accepting connections and lets running requests finish, up to DRAIN_TIMEOUT_MS. */
  closeListener(): Promise<void>;
}

/** Listens on `port` (0 picks a free one), on every interface unless `host` is given. */
export async function startListener(
  handleRequest: RequestListener,
  port: number,
  host?: string,
): Promise<HttpListener> {
  const server = createServer(SERVER_OPTIONS, handleRequest).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on port ${port} (${error})`);
  }
  return {
    port: addressSchema.parse(server.address()).port,
    async closeListener() {
      // Otherwise a busy connection stays open until the timer cuts one of its requests.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(drainTimer);
    },
  };
}
