import { once } from 'node:events';
import {
  constants,
  createServer,
  type Http2ServerRequest,
  type IncomingHttpHeaders,
  type ServerHttp2Session,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

const MAX_PAYLOAD_BYTES = 4096;

interface StubResponse {
  statusCode: number;
  headers?: Record<string, string>;
  body?: object | string;
  isAfterGoaway?: boolean;
}

/** Starts an HTTP/2 server on loopback. It answers with `queuedResponses` in order, then with 200. */
export async function startStubPushService(maxConcurrentStreams = 100) {
  const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
  const queuedResponses: (StubResponse | 'refuse-stream')[] = [];
  const sessions: ServerHttp2Session[] = [];

  async function chooseResponse(request: Http2ServerRequest) {
    const bodyText = await text(request);
    requests.push({ headers: request.headers, body: JSON.parse(bodyText) });
    const statusCode = Buffer.byteLength(bodyText) > MAX_PAYLOAD_BYTES ? 413 : 200;
    return queuedResponses.shift() ?? { statusCode };
  }

  const server = createServer({ settings: { maxConcurrentStreams } }, async (request, response) => {
    const stubResponse = await chooseResponse(request);
    if (stubResponse === 'refuse-stream') {
      request.stream.close(constants.NGHTTP2_REFUSED_STREAM);
      return;
    }
    const { statusCode, headers, body = '', isAfterGoaway } = stubResponse;
    if (isAfterGoaway) {
      request.stream.session?.goaway();
    }
    response
      .writeHead(statusCode, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    sessions.forEach((session) => session.destroy());
    server.close();
  });

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    queuedResponses,
    sessions,
  };
}
