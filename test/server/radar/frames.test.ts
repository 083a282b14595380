import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { TEST_NOW } from '../../support/fakeClock';
import { listTimes } from '../../support/stubWms';
import { createTestServer } from '../../support/testServer';
import { createRadarServer } from './radarServer';

describe('GET /radar/frames', () => {
  it('is unavailable before the first frame', async () => {
    const { api } = await createRadarServer();

    const response = await api.get('/radar/frames');

    expect(response.data).toEqual({ status: 'unavailable', fetchedAt: null, data: null });
  });

  it('lists the advertised frames of the last 60 minutes, oldest first', async () => {
    const { wms, pollFrameTimes } = await createRadarServer();
    wms.setRadarTimes(listTimes(-68, -67, -31, -7));

    expect(await pollFrameTimes()).toEqual(listTimes(-67, -31, -7));
  });

  it.each([
    [20, 'fresh'],
    [21, 'stale'],
  ])('reports a newest frame of %i minutes ago as %s', async (ageMinutes, status) => {
    const { wms, pollEnvelope } = await createRadarServer();
    wms.setRadarTimes(listTimes(-ageMinutes));

    expect(await pollEnvelope()).toMatchObject({ status });
  });

  it('keeps the last frames, flagged stale, through a long outage', async () => {
    const { wms, clock, pollEnvelope } = await createRadarServer();
    const { data } = await pollEnvelope();
    wms.setRadarTimes([]);
    clock.advanceTime(5 * HOUR_MS);

    expect(await pollEnvelope()).toEqual({ status: 'stale', fetchedAt: TEST_NOW, data });
  });

  it('serves the frames that another process stored', async () => {
    const { pollFrames } = await createRadarServer();
    await pollFrames();
    const otherServer = await createTestServer();

    await otherServer.feeds.runTick();

    const response = await otherServer.api.get('/radar/frames');
    expect(response.data).toMatchObject({ status: 'fresh', data: [{ time: TEST_NOW }] });
  });
});

describe('radar ingestion', () => {
  it('serves the newest frame before it fetches older ones', async () => {
    const { api, wms, pollFrames } = await createRadarServer();
    wms.setRadarTimes(listTimes(-6, 0));
    let envelopeAtLastRequest;
    wms.rate.listDiscs = async () => {
      envelopeAtLastRequest = (await api.get('/radar/frames')).data;
      return [];
    };

    await pollFrames();

    expect(envelopeAtLastRequest).toMatchObject({ status: 'fresh', data: [{ time: TEST_NOW }] });
  });

  it('skips an older frame that is an XML error under HTTP 200', async () => {
    const { wms, pollEnvelope } = await createRadarServer();
    wms.setRadarTimes(listTimes(-12, -6, 0));
    wms.rate.failingTimes = listTimes(-6);

    const envelope = await pollEnvelope();

    expect(envelope).toMatchObject({
      status: 'fresh',
      data: listTimes(-12, 0).map((time) => ({ time })),
    });
  });

  it('serves the older frames as stale when the newest fails', async () => {
    const { wms, pollEnvelope } = await createRadarServer();
    wms.setRadarTimes(listTimes(-6, 0));
    wms.rate.failingTimes = listTimes(0);

    const envelope = await pollEnvelope();

    expect(envelope).toMatchObject({
      status: 'stale',
      data: listTimes(-6).map((time) => ({ time })),
    });
  });

  it('retries a skipped frame at the next poll', async () => {
    const { wms, pollFrameTimes } = await createRadarServer();
    wms.setRadarTimes(listTimes(-6, 0));
    wms.rate.failingTimes = listTimes(-6);
    await pollFrameTimes();
    wms.rate.failingTimes = [];

    expect(await pollFrameTimes()).toEqual(listTimes(-6, 0));
  });

  it('delays the retry of a frame that failed twice', async () => {
    const { wms, pollEnvelope } = await createRadarServer();
    wms.rate.failingTimes = [TEST_NOW];
    await pollEnvelope();
    await pollEnvelope();
    const requestCount = wms.countImageRequests();

    await pollEnvelope();

    expect(wms.countImageRequests()).toBe(requestCount);
  });

  it('requests each layer of a complete frame once', async () => {
    const { wms, pollFrames } = await createRadarServer();

    await pollFrames();
    await pollFrames();

    expect(wms.countImageRequests()).toBe(3);
  });

  it('ends a slow backfill, so that the next poll can look for a new frame', async () => {
    const { wms, clock, pollFrameTimes } = await createRadarServer();
    wms.setRadarTimes(listTimes(-6, 0));
    wms.rate.listDiscs = () => {
      clock.advanceTime(2 * MINUTE_MS);
      return [];
    };

    expect(await pollFrameTimes()).toEqual([TEST_NOW]);
  });

  it('ignores a frame that is dated in the future', async () => {
    const { wms, pollFrameTimes } = await createRadarServer();
    wms.setRadarTimes(listTimes(0, 600));

    expect(await pollFrameTimes()).toEqual([TEST_NOW]);
  });

  it.each([
    { ageHours: 48, rasterCount: 4 },
    { ageHours: 49, rasterCount: 2 },
  ])(
    'holds $rasterCount rasters when the first of two frames is $ageHours hours old',
    async ({ ageHours, rasterCount }) => {
      const { wms, clock, database, pollFrames } = await createRadarServer();
      await pollFrames();
      clock.advanceTime(ageHours * HOUR_MS);
      wms.setRadarTimes(listTimes(ageHours * 60));
      wms.coverage.listDiscs = () => [];

      await pollFrames();

      const { rows } = await database.query('SELECT DISTINCT raster_id FROM radar_blocks');
      expect(rows).toHaveLength(rasterCount);
    },
  );
});
