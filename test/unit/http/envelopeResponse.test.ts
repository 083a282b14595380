import express, { type Response } from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { sendComputedEnvelope, sendEnvelope } from '../../../server/http/envelopeResponse';
import { startListener } from '../../../server/http/httpListener';
import { serializeJson, stringifySharedItems } from '../../../server/http/jsonText';
import { TEST_NOW } from '../../support/fakeClock';

const FRESH = { status: 'fresh', fetchedAt: TEST_NOW } as const;
const LONG_LIST = Array.from({ length: 1000 }, (_, index) => ({ name: 'Montréal', index }));

async function fetchResponse(sendResponse: (response: Response) => void, encoding = 'gzip') {
  const app = express().get('/', (_request, response) => sendResponse(response));
  const { port, closeListener } = await startListener(app, 0, '127.0.0.1');
  onTestFinished(closeListener);
  const response = await fetch(`http://127.0.0.1:${port}`, {
    headers: { 'Accept-Encoding': encoding },
  });
  return { encoding: response.headers.get('Content-Encoding'), body: await response.json() };
}

describe('sendEnvelope', () => {
  const envelope = { ...FRESH, data: serializeJson(LONG_LIST) };

  it('compresses a large body', async () => {
    const result = await fetchResponse((response) => sendEnvelope(response, envelope));

    expect(result).toEqual({ encoding: 'gzip', body: { ...FRESH, data: LONG_LIST } });
  });

  it('does not compress for a client that refuses gzip', async () => {
    const result = await fetchResponse((response) => sendEnvelope(response, envelope), 'gzip;q=0');

    expect(result).toEqual({ encoding: null, body: { ...FRESH, data: LONG_LIST } });
  });

  it('sends the new status of data that it has sent before', async () => {
    await fetchResponse((response) => sendEnvelope(response, envelope));

    const { body } = await fetchResponse((response) =>
      sendEnvelope(response, { ...envelope, status: 'unavailable' }),
    );

    expect(body).toMatchObject({ status: 'unavailable' });
  });
});

describe('sendComputedEnvelope', () => {
  it.each([
    { name: 'a long list', data: LONG_LIST, encoding: 'gzip' },
    { name: 'an empty list', data: [], encoding: null },
    { name: 'null', data: null, encoding: null },
  ])('sends $name with Content-Encoding $encoding', async ({ data, encoding }) => {
    const envelope = { ...FRESH, data };

    const result = await fetchResponse((response) =>
      sendComputedEnvelope(response, envelope, stringifySharedItems),
    );

    expect(result).toEqual({ encoding, body: envelope });
  });
});
