import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nordet/core/time/durations';
import { beforeEach, describe, expect, it } from 'vitest';

import { formatCapPath } from '../../../dev/provider/alerts/capXml';
import { OTTAWA, VANCOUVER } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { buildCapDocument, CAP_FOG, CAP_TSUNAMI } from '../../builders/provider/capDocument';
import { TEST_NOW } from '../../support/fakeClock';
import { createStreamServer, type StreamServer } from './streamServer';

const HALIFAX = { lat: 44.65, lon: -63.6 };

let server: StreamServer;

beforeEach(async () => {
  server = await createStreamServer();
  await server.pollAlerts([]);
  await server.feeds.pollFeed('alertStream');
});

describe('without the stream', () => {
  beforeEach(() => {
    server.broker.isConnected = false;
  });

  it('reports each channel in /health', async () => {
    await server.advanceTime(MINUTE_MS);

    expect((await server.getBody('/health')).feeds).toMatchObject({
      warnings: { status: 'fresh' },
      alertStream: { status: 'stale', fetchedAt: TEST_NOW },
    });
  });

  it('reports no unavailable hazard for 15 minutes', async () => {
    await server.advanceTime(15 * MINUTE_MS);

    expect(await server.getWarnings(VANCOUVER)).not.toHaveProperty('unavailableHazards');
  });

  it.each([VANCOUVER, HALIFAX])(
    'then reports tsunami alerts as unavailable at %o',
    async (point) => {
      await server.advanceTime(15 * MINUTE_MS + SECOND_MS);

      expect(await server.getWarnings(point)).toMatchObject({
        status: 'fresh',
        unavailableHazards: ['tsunami'],
      });
    },
  );

  it('reports no unavailable hazard inland', async () => {
    await server.advanceTime(HOUR_MS);

    expect(await server.getWarnings(OTTAWA)).not.toHaveProperty('unavailableHazards');
  });

  it('reports no unavailable hazard after reconnecting', async () => {
    await server.advanceTime(HOUR_MS);

    server.broker.isConnected = true;
    await server.drainLoops();

    expect(await server.getWarnings(VANCOUVER)).not.toHaveProperty('unavailableHazards');
  });

  it('serves new alerts from the collection', async () => {
    await server.advanceTime(HOUR_MS);

    await server.pollAlerts([buildAlertFeature()]);

    expect(await server.getWarnings()).toMatchObject({ status: 'fresh', data: [{ id: '1001' }] });
  });
});

it('reports tsunami alerts as unavailable while a document stays unread', async () => {
  await server.source.announcePath(formatCapPath('missing'));

  await server.advanceTime(16 * MINUTE_MS);

  expect((await server.getWarnings(VANCOUVER)).unavailableHazards).toEqual(['tsunami']);
});

describe('when the collection lacks announced alerts', () => {
  async function publishAlerts(alertIds: string[], overrides: object = CAP_FOG) {
    for (const alertId of alertIds) {
      await server.publishDocument(buildCapDocument({ ...overrides, alertId }));
    }
  }

  async function getStatusAfter(durationMs: number) {
    await server.advanceTime(durationMs);
    return (await server.getWarnings()).status;
  }

  it('is unavailable once two are 15 minutes old', async () => {
    await publishAlerts(['1', '2']);

    expect(await getStatusAfter(15 * MINUTE_MS)).toBe('unavailable');
  });

  it('is fresh before they are 15 minutes old', async () => {
    await publishAlerts(['1', '2']);

    expect(await getStatusAfter(14 * MINUTE_MS)).toBe('fresh');
  });

  it('is fresh if one alert is announced repeatedly', async () => {
    await publishAlerts(['1', '1']);

    expect(await getStatusAfter(15 * MINUTE_MS)).toBe('fresh');
  });

  it('is fresh if they are tsunami alerts', async () => {
    await publishAlerts(['1', '2'], CAP_TSUNAMI);

    expect(await getStatusAfter(15 * MINUTE_MS)).toBe('fresh');
  });

  it('is fresh if they have ended', async () => {
    await publishAlerts(['1', '2']);
    await publishAlerts(['1', '2'], { ...CAP_FOG, sent: TEST_NOW, locationStatus: 'ended' });

    expect(await getStatusAfter(15 * MINUTE_MS)).toBe('fresh');
  });

  it('recovers when the collection lists them', async () => {
    await publishAlerts(['1', '2']);
    await server.advanceTime(15 * MINUTE_MS);

    await server.pollAlerts(['1', '2'].map((alertId) => buildAlertFeature({ alertId })));

    expect((await server.getWarnings()).status).toBe('fresh');
  });

  it('still pushes a tornado warning from the stream', async () => {
    await server.addHomePhone();
    await publishAlerts(['1', '2']);
    await server.advanceTime(15 * MINUTE_MS);

    await server.publishDocument(buildCapDocument());

    expect(server.listTitles()).toEqual(['Tornado warning (red) · Home']);
  });
});
