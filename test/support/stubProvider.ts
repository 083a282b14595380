import express, { type Request, type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';

import { startListener } from '../../server/http/httpListener';

/** Starts a loopback provider for the current test. It answers 404 until a handler is set. */
export async function startStubProvider() {
  const handlersByPath = new Map<string, RequestHandler>();
  const requests: Request[] = [];
  const app = express().use((request, response, next) => {
    requests.push(request);
    const handleRequest = handlersByPath.get(request.path);
    return handleRequest ? handleRequest(request, response, next) : next();
  });
  const listener = await startListener(app, 0, '127.0.0.1');
  onTestFinished(listener.closeListener);
  const origin = `http://127.0.0.1:${listener.port}`;

  function setHandler(path: string, handleRequest: RequestHandler) {
    handlersByPath.set(path, handleRequest);
  }

  return {
    origin,
    requests,
    environment: {
      ECCC_API_URL: origin,
      ECCC_DATAMART_URL: `${origin}/datamart`,
      ECCC_WMS_URL: `${origin}/geomet`,
      CIFFC_WFS_URL: `${origin}/ciffc`,
      CWFIF_WFS_URL: `${origin}/cwfif`,
    },
    setHandler,
    setCollection(name: string, features: unknown[]) {
      setHandler(`/collections/${name}/items`, (_request, response) => {
        response.json({ type: 'FeatureCollection', features, numberMatched: features.length });
      });
    },
    failCollection(name: string, statusCode = 503) {
      setHandler(`/collections/${name}/items`, (_request, response) => {
        response.sendStatus(statusCode);
      });
    },
  };
}

export type StubProvider = Awaited<ReturnType<typeof startStubProvider>>;
