import type { RequestHandler } from 'express';
import { expect, it } from 'vitest';

import { parseCompleteCollection } from '../../../server/feeds/featureCollection';
import { createProviderClient } from '../../../server/feeds/providerClient';
import { startStubProvider } from '../../support/stubProvider';

const COLLECTION = { features: [{ id: 'a' }], numberMatched: 1 };

async function fetchCollection(handleRequest: RequestHandler, limits = {}) {
  const provider = await startStubProvider();
  provider.setHandler('/items', handleRequest);
  return createProviderClient({
    publicUrl: 'https://nordet.example',
    retryDelayMs: 0,
  }).fetchDocument({
    url: `${provider.origin}/items`,
    query: {},
    timeoutMs: 30_000,
    maxBytes: 1000,
    parseBody: parseCompleteCollection,
    ...limits,
  });
}

it('identifies the deployment in User-Agent', async () => {
  const features = await fetchCollection((request, response) =>
    response.json({ features: [request.get('User-Agent')], numberMatched: 1 }),
  );

  expect(features[0]).toMatch(/^Nordet\/[\d.]+ \(\+https:\/\/nordet\.example\)$/);
});

it('retries a truncated body', async () => {
  const bodies = ['{"features": [', JSON.stringify(COLLECTION)];

  const features = await fetchCollection((_request, response) => response.send(bodies.shift()));

  expect(features).toEqual(COLLECTION.features);
});

it('rejects an empty body', async () => {
  await expect(fetchCollection((_request, response) => response.end())).rejects.toThrow('JSON');
});

it('rejects a collection with fewer features than numberMatched', async () => {
  const result = fetchCollection((_request, response) =>
    response.json({ ...COLLECTION, numberMatched: 2 }),
  );

  await expect(result).rejects.toThrow('expected numberMatched=2');
});

it('rejects a body larger than maxBytes', async () => {
  const result = fetchCollection((_request, response) => response.json(COLLECTION), {
    maxBytes: 10,
  });

  await expect(result).rejects.toThrow('maxContentLength');
});

it('rejects a body that never ends', async () => {
  const result = fetchCollection((_request, response) => response.write('{'), { timeoutMs: 20 });

  await expect(result).rejects.toThrow('exceeded timeoutMs=20');
});
