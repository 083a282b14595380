import { HOUR_MS } from '@nordet/core/time/durations';
import { beforeEach, describe, expect, it } from 'vitest';

import { MONTREAL } from '../../builders/points';
import {
  buildCapDocument,
  buildCapStorm,
  CAP_FOG,
  CAP_TSUNAMI,
} from '../../builders/provider/capDocument';
import {
  buildEndedFeature,
  OVERNIGHT_QUIET_HOURS,
  TORNADO_WARNING,
} from '../notifications/notificationServer';
import { createWarningServer } from '../warnings/warningServer';
import { createStreamServer, type StreamServer } from './streamServer';

const EARLIER_TIME = '2027-07-13T20:35:00Z';
const STREAM_TIME = '2027-07-13T20:40:00Z';
const LATER_TIME = '2027-07-13T20:41:00Z';
const TORNADO_DOCUMENT = buildCapDocument({ sent: STREAM_TIME });
const ENDED_DOCUMENT = buildCapDocument({ sent: LATER_TIME, locationStatus: 'ended' });

let server: StreamServer;

/** Builds the collection's record of the alert in TORNADO_DOCUMENT. */
function buildTornadoFeature(issuedAt: string) {
  const properties = { ...TORNADO_WARNING.properties, publication_datetime: issuedAt };
  return { ...TORNADO_WARNING, properties };
}

async function listWarnings() {
  return (await server.getWarnings()).data;
}

beforeEach(async () => {
  server = await createStreamServer();
  await server.pollAlerts([]);
});

describe('an alert on the stream only', () => {
  it('gives one push when it is issued, updated and ended', async () => {
    await server.addHomePhone();

    await server.publishDocument(buildCapDocument({ sent: EARLIER_TIME }));
    await server.publishDocument(buildCapDocument({ areas: [buildCapStorm()] }));
    await server.publishDocument(ENDED_DOCUMENT);

    expect(server.listTitles()).toEqual(['Tornado warning (red) · Home']);
  });

  it('overrides quiet hours if it is a tsunami warning', async () => {
    const phone = await server.addHomePhone();
    await phone.api.put('/quiet-hours', { ...OVERNIGHT_QUIET_HOURS, start: '16:00' });

    await server.publishDocument(buildCapDocument(CAP_TSUNAMI));

    expect(server.listTitles()).toEqual(['Tsunami warning · Home']);
    expect(await server.listRows('notification_log')).toMatchObject([{ overrode_quiet: true }]);
  });

  it('is not added unless its hazard is critical', async () => {
    await server.publishDocument(buildCapDocument(CAP_FOG));

    expect(await listWarnings()).toEqual([]);
  });

  it('stays active through polls that lack it', async () => {
    await server.publishDocument(TORNADO_DOCUMENT);

    await server.pollAlerts([], 4);

    expect(await listWarnings()).toMatchObject([{ id: '2001' }]);
  });

  it('ends with its ending bulletin', async () => {
    await server.publishDocument(TORNADO_DOCUMENT);

    await server.publishDocument(ENDED_DOCUMENT);

    expect(await listWarnings()).toEqual([]);
  });

  it('ends where an update no longer draws its polygon', async () => {
    await server.publishDocument(buildCapDocument({ areas: [buildCapStorm()] }));

    await server.publishDocument(
      buildCapDocument({ sent: LATER_TIME, areas: [buildCapStorm(MONTREAL)] }),
    );

    expect(await listWarnings()).toEqual([]);
  });

  it('stays ended when an older bulletin arrives late', async () => {
    await server.publishDocument(ENDED_DOCUMENT);

    await server.publishDocument(TORNADO_DOCUMENT);

    expect(await listWarnings()).toEqual([]);
  });

  it('ends at its expiry while the stream is down', async () => {
    await server.publishDocument(TORNADO_DOCUMENT);
    server.broker.isConnected = false;

    await server.advanceTime(2 * HOUR_MS);

    expect(await listWarnings()).toEqual([]);
  });

  it('stays active after its expiry while its hazard continues', async () => {
    await server.publishDocument(buildCapDocument({ eventEndTime: '2027-07-14T06:00:00Z' }));

    await server.advanceTime(2 * HOUR_MS);

    expect(await listWarnings()).toHaveLength(1);
  });

  it('gives no push if it expired before it arrived', async () => {
    await server.addHomePhone();
    await server.advanceTime(2 * HOUR_MS);

    await server.publishDocument(TORNADO_DOCUMENT);

    expect(server.listTitles()).toEqual([]);
  });

  it('is served by another process', async () => {
    const otherServer = await createWarningServer();
    await otherServer.feeds.pollFeed('alertStream');

    await server.publishDocument(TORNADO_DOCUMENT);
    await otherServer.feeds.pollFeed('alertStream');

    expect((await otherServer.getWarnings()).data).toMatchObject([{ id: '2001' }]);
  });

  it('is served during a slow poll of the collection', async () => {
    let warningsDuringPoll: unknown;
    server.provider.setHandler('/collections/weather-alerts/items', async (_request, response) => {
      await server.publishDocument(TORNADO_DOCUMENT);
      warningsDuringPoll = await listWarnings();
      response.json({ type: 'FeatureCollection', features: [], numberMatched: 0 });
    });

    await server.feeds.pollFeed('warnings');

    expect(warningsDuringPoll).toMatchObject([{ id: '2001' }]);
  });
});

describe.each([
  { feature: buildTornadoFeature(EARLIER_TIME), age: 'older', expectedZoneId: '042800' },
  { feature: buildTornadoFeature(STREAM_TIME), age: 'as old', expectedZoneId: '042800' },
  { feature: buildTornadoFeature(LATER_TIME), age: 'newer', expectedZoneId: 'fea1-1000' },
])('an alert whose record in the collection is $age', ({ feature, expectedZoneId }) => {
  beforeEach(async () => {
    await server.addHomePhone();
  });

  it('is one card and one push when the stream is first', async () => {
    await server.publishDocument(TORNADO_DOCUMENT);
    await server.publishAlerts([feature]);

    expect(await listWarnings()).toMatchObject([{ areas: [{ zoneId: expectedZoneId }] }]);
    expect(server.listTitles()).toHaveLength(1);
  });

  it('is one card and one push when the collection is first', async () => {
    await server.publishAlerts([feature]);
    await server.publishDocument(TORNADO_DOCUMENT);

    expect(await listWarnings()).toMatchObject([{ areas: [{ zoneId: expectedZoneId }] }]);
    expect(server.listTitles()).toHaveLength(1);
  });
});

describe('an ending on one channel', () => {
  it('ends the alert while the collection still lists an older bulletin', async () => {
    await server.pollAlerts([buildTornadoFeature(STREAM_TIME)]);

    await server.publishDocument(ENDED_DOCUMENT);
    await server.pollAlerts([buildTornadoFeature(STREAM_TIME)]);

    expect(await listWarnings()).toEqual([]);
  });

  it('ends the alert when the stream missed it', async () => {
    await server.publishDocument(TORNADO_DOCUMENT);

    await server.pollAlerts([buildEndedFeature(buildTornadoFeature(LATER_TIME))]);

    expect(await listWarnings()).toEqual([]);
  });
});
