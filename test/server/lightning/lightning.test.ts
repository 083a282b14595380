import { getDistanceKm, type Coordinates } from '@nordet/core/geo/coordinates';
import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { describe, expect, it } from 'vitest';

import { BAKER_LAKE, OTTAWA, SEATTLE } from '../../builders/points';
import { TEST_NOW } from '../../support/fakeClock';
import { listTimes, serveStubWms, TEST_EXTENT } from '../../support/stubWms';
import { createTestServer } from '../../support/testServer';

const FLASH = { center: { lat: 45.6, lon: -76 }, radiusKm: 1.25, color: '#0000be' };

async function createLightningServer() {
  const { api, feeds, provider } = await createTestServer({ radarExtent: TEST_EXTENT });
  const layer = serveStubWms(provider).lightning;
  layer.listDiscs = () => [FLASH];

  async function pollEnvelope(point: Coordinates = OTTAWA) {
    await feeds.pollFeed('lightning');
    return (await api.get('/lightning', { params: point })).data;
  }
  return { api, layer, pollEnvelope };
}

function listDistinctTimes(cells: LightningCell[]) {
  return [...new Set(cells.map(({ time }) => time))].sort();
}

describe('GET /lightning', () => {
  it('returns a cell where the provider painted lightning', async () => {
    const { pollEnvelope } = await createLightningServer();

    const { data } = await pollEnvelope();

    expect(getDistanceKm(data[0], FLASH.center)).toBeLessThan(3);
  });

  it('confirms that there is none when the image is empty', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    layer.listDiscs = () => [];

    expect(await pollEnvelope()).toEqual({ status: 'fresh', fetchedAt: TEST_NOW, data: [] });
  });

  it('returns the last 30 minutes of published steps', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    layer.times = listTimes(-45, -35, -25, -15);

    const { data } = await pollEnvelope();

    expect(listDistinctTimes(data)).toEqual(listTimes(-35, -25, -15));
  });

  it('drops the oldest step when a new one is published', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    layer.times = listTimes(-45, -35, -25);
    await pollEnvelope();
    layer.times = listTimes(-45, -35, -25, -15);

    const { data } = await pollEnvelope();

    expect(listDistinctTimes(data)).toEqual(listTimes(-35, -25, -15));
  });

  it('is stale when the newest step is more than 40 minutes old', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    layer.times = listTimes(-41);

    expect(await pollEnvelope()).toMatchObject({ status: 'stale' });
  });

  it('is stale while one step is missing', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    layer.times = listTimes(-10, 0);
    layer.failingTimes = listTimes(-10);

    expect(await pollEnvelope()).toMatchObject({ status: 'stale' });
  });

  it('retries a missing step at the next poll', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    layer.failingTimes = [TEST_NOW];
    await pollEnvelope();
    layer.failingTimes = [];

    expect(await pollEnvelope()).toMatchObject({ status: 'fresh' });
  });

  it('keeps its cells, flagged stale, when the provider fails', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    const { data } = await pollEnvelope();
    layer.times = [];

    expect(await pollEnvelope()).toMatchObject({ status: 'stale', data });
  });

  it('is unavailable, not empty, when no step could be read', async () => {
    const { layer, pollEnvelope } = await createLightningServer();
    layer.failingTimes = [TEST_NOW];

    expect(await pollEnvelope()).toEqual({ status: 'unavailable', fetchedAt: null, data: null });
  });

  it('is not covered outside the extent', async () => {
    const { pollEnvelope } = await createLightningServer();

    expect(await pollEnvelope(BAKER_LAKE)).toMatchObject({ status: 'not-covered', data: null });
  });

  it('refuses a point outside Canada', async () => {
    const { api } = await createLightningServer();

    const response = await api.get('/lightning', { params: SEATTLE });

    expect(response.status).toBe(422);
  });
});
