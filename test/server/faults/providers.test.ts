import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import type { Response } from 'express';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { buildCapDocument } from '../../builders/provider/capDocument';
import { buildCapabilities } from '../../builders/wms';
import { TEST_NOW } from '../../support/fakeClock';
import { createStreamServer } from '../alertStream/streamServer';
import { TORNADO_WARNING } from '../notifications/notificationServer';
import { createProviderServer, JSON_BODIES_BY_PATH, type ProviderServer } from './providerServer';

type Fault = (response: Response, validBody: Buffer) => void;

const timeoutControllers: AbortController[] = [];

beforeEach(() => {
  vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
    const controller = new AbortController();
    timeoutControllers.push(controller);
    return controller.signal;
  });
});
afterEach(() => vi.restoreAllMocks());

function expireTimeouts() {
  timeoutControllers.splice(0).forEach((controller) => controller.abort());
}

const FAULTS: Record<string, Fault> = {
  hangs: expireTimeouts,
  'closes the connection in the body': (response, body) =>
    response.write(body.subarray(0, -20), () => response.destroy()),
  'truncates the body': (response, body) => response.send(body.subarray(0, -20)),
  'returns an HTML page': (response) => response.send('<html><h1>Maintenance</h1></html>'),
  'returns other JSON': (response) => response.json({ features: [] }),
};

function failProviders({ provider }: ProviderServer, sendFault: Fault) {
  const capabilities = Buffer.from(buildCapabilities('RADAR_1KM_RRAI', TEST_NOW));
  for (const [path, body] of Object.entries({ ...JSON_BODIES_BY_PATH, '/geomet': capabilities })) {
    provider.setHandler(path, (_request, response) => sendFault(response, body));
  }
}

describe.each(Object.entries(FAULTS))('when each provider %s', (_name, sendFault) => {
  it('keeps the data and its fetch time, and no feed is fresh', async () => {
    const server = await createProviderServer();
    const [warnings, ...others] = await server.pollEnvelopes();

    failProviders(server, sendFault);
    server.clock.advanceTime(MINUTE_MS);

    expect(await server.pollEnvelopes()).toEqual([
      { ...warnings, status: 'unavailable' },
      ...others.map((envelope) => ({ ...envelope, status: 'stale' })),
    ]);
  });

  it('stores a CAP document at its next download', async () => {
    const server = await createStreamServer();
    const body = Buffer.from(buildCapDocument());
    const sendResponse = vi
      .fn<Fault>((response) => response.send(body))
      .mockImplementationOnce(sendFault);
    await server.announceHandler((_request, response) => sendResponse(response, body));
    await server.drainLoops();

    await server.advanceTime(MINUTE_MS);

    expect((await server.getWarnings()).data).toMatchObject([{ event: 'tornado warning' }]);
  });
});

it('makes every feed fresh at the first poll after an outage', async () => {
  const server = await createProviderServer();
  failProviders(server, FAULTS.hangs);
  await server.pollEnvelopes();

  server.restoreProviders();

  const envelopes = await server.pollEnvelopes();
  expect(envelopes.filter(({ status }) => status !== 'fresh')).toEqual([]);
});

it('reports radar and lightning as stale in /health while only old steps are advertised', async () => {
  const server = await createProviderServer();
  server.clock.advanceTime(HOUR_MS);

  await server.pollEnvelopes();

  const { feeds } = await server.getBody('/health');
  expect(feeds).toMatchObject({ radar: { status: 'stale' }, lightning: { status: 'stale' } });
});

it('logs the start and the end of an outage, and no retry', async () => {
  const server = await createProviderServer();

  await server.failPoll();
  await server.failPoll();
  await server.pollAlerts([], 2);

  const messages = server.logLines.map((line) => JSON.parse(line).msg);
  expect(messages).toEqual(['Feed poll failed', 'Feed poll recovered']);
});

it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-05:00'])(
  'serves an alert whose hazard ends at %s, which PostgreSQL cannot store',
  async (time) => {
    const server = await createProviderServer();

    await server.pollAlerts([buildAlertFeature({ event_end_datetime: time })]);

    expect((await server.getWarnings()).data).toMatchObject([{ hazardEndsAt: null }]);
  },
);

it('does not let a CAP document that is dated in the future end an alert', async () => {
  const server = await createStreamServer();
  await server.pollAlerts([TORNADO_WARNING]);

  await server.publishDocument(
    buildCapDocument({ sent: '2072-07-13T20:40:00-00:00', locationStatus: 'ended' }),
  );

  expect((await server.getWarnings()).data).toHaveLength(1);
});
