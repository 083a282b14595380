import express, { type Request, type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';

import { getProviderEnvironment } from '../../dev/provider/providerEnvironment';
import { startLoopbackListener } from '../../dev/server/loopback';

/** Starts a loopback provider for the current test. It answers 404 until a handler is set. */
export async function startStubProvider() {
  const handlersByPath = new Map<string, RequestHandler>();
  const requests: Request[] = [];
  const app = express().use((request, response, next) => {
    requests.push(request);
    const handleRequest = handlersByPath.get(request.path);
    return handleRequest ? handleRequest(request, response, next) : next();
  });
  const listener = await startLoopbackListener(app, 0);
  onTestFinished(listener.closeListener);

  function setHandler(path: string, handleRequest: RequestHandler) {
    handlersByPath.set(path, handleRequest);
  }

  return {
    origin: listener.url,
    requests,
    environment: getProviderEnvironment(listener.url),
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
