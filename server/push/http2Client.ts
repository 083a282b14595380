import { connect, type ClientHttp2Session, type IncomingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';

import { SECOND_MS } from '@nordet/core/time/durations';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Node's default of 10 is too small for the requests that wait for a stream. */
const MAX_SESSION_MEMORY_MB = 100;

export interface Http2Response {
  statusCode: number;
  headers: IncomingHttpHeaders;
  /** Null if the body is empty or not JSON. */
  body: unknown;
}

export interface Http2Client {
  /** Rejects if no response arrives. */
  postJson(path: string, headers: Record<string, string>, body: object): Promise<Http2Response>;
  /** Lets running requests finish. Later requests open new sessions. */
  closeSessions(): void;
}

/** Spreads requests over `sessionCount` long-lived sessions, and replaces those that close. */
export function createHttp2Client(origin: string, sessionCount: number): Http2Client {
  const sessions = new Map<number, ClientHttp2Session>();
  let sessionIndex = 0;

  function openSession(): ClientHttp2Session {
    // Requests wait in the session for the server's stream limit, which APNs starts at 1.
    const session = connect(origin, {
      peerMaxConcurrentStreams: 1,
      maxSessionMemory: MAX_SESSION_MEMORY_MB,
    });
    // Each request of the session reports the error.
    session.on('error', () => undefined);
    session.unref();
    return session;
  }

  function getNextSession(): ClientHttp2Session {
    sessionIndex = (sessionIndex + 1) % sessionCount;
    const current = sessions.get(sessionIndex);
    const session = current && !current.closed && !current.destroyed ? current : openSession();
    sessions.set(sessionIndex, session);
    return session;
  }

  return {
    postJson: (path, requestHeaders, requestBody) =>
      new Promise((resolve, reject) => {
        const session = getNextSession();
        const stream = session.request({
          ':method': 'POST',
          ':path': path,
          'content-type': 'application/json',
          ...requestHeaders,
        });
        const timer = setTimeout(() => {
          // The connection may have been dropped silently, so no later request uses it.
          session.close();
          stream.destroy(new Error(`POST to ${origin} exceeded timeoutMs=${REQUEST_TIMEOUT_MS}`));
        }, REQUEST_TIMEOUT_MS);

        function handleEarlyClose(): void {
          reject(new Error(`${origin} closed the stream with rstCode=${stream.rstCode}`));
        }
        stream.on('error', reject);
        stream.on('close', handleEarlyClose);
        stream.on('close', () => clearTimeout(timer));
        stream.on('response', async (headers) => {
          stream.off('close', handleEarlyClose);
          const body = await json(stream).catch(() => null);
          resolve({ statusCode: Number(headers[':status']), headers, body });
        });
        stream.end(JSON.stringify(requestBody));
      }),
    closeSessions() {
      sessions.forEach((session) => session.close());
    },
  };
}
