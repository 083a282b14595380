import { MINUTE_MS } from '@nordet/core/time/durations';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { OTTAWA, VANCOUVER } from '../../builders/points';
import { listTimes } from '../../support/stubWms';
import { createTestServer } from '../../support/testServer';
import { createRadarServer, fetchTileAlpha, formatTileUrl } from './radarServer';

const OTTAWA_TILE = '7/37/45';

describe('precipitation tiles', () => {
  it('are 256 px PNG images', async () => {
    const { pollFrames } = await createRadarServer();
    const [{ tileTemplate }] = await pollFrames();

    const response = await fetch(formatTileUrl(tileTemplate, OTTAWA_TILE));

    const metadata = await sharp(await response.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ format: 'png', width: 256, height: 256 });
  });

  it('are cached as immutable', async () => {
    const { api, pollFrames } = await createRadarServer();
    const [{ tileTemplate }] = await pollFrames();

    const response = await api.get(formatTileUrl(tileTemplate, OTTAWA_TILE));

    expect(response.headers['cache-control']).toBe('public, max-age=86400, immutable');
  });

  it('show a storm of 3 km at its position at every zoom', async () => {
    const { wms, pollFrames } = await createRadarServer();
    wms.rate.listDiscs = () => [{ center: OTTAWA, radiusKm: 1.5, color: '#ff0000' }];
    const [{ tileTemplate }] = await pollFrames();
    const zooms = [0, 1, 2, 3, 4, 5, 6, 7, 8];

    const alphas = await Promise.all(
      zooms.map((zoom) => fetchTileAlpha(tileTemplate, OTTAWA, zoom)),
    );

    expect(alphas).toEqual(zooms.map(() => 255));
  });

  it('are transparent outside the extent', async () => {
    const { pollFrames } = await createRadarServer();

    const [{ tileTemplate }] = await pollFrames();

    expect(await fetchTileAlpha(tileTemplate, VANCOUVER)).toBe(0);
  });

  it.each([
    [200, 90],
    [404, 96],
  ])('answer %i for a frame %i minutes before the newest', async (status, ageMinutes) => {
    const { api, wms, clock, pollFrames } = await createRadarServer();
    const [{ tileTemplate }] = await pollFrames();
    const cachedTileUrl = formatTileUrl(tileTemplate, OTTAWA_TILE);
    await api.get(cachedTileUrl);
    clock.advanceTime(ageMinutes * MINUTE_MS);
    wms.setRadarTimes(listTimes(ageMinutes));
    await pollFrames();

    const response = await api.get(cachedTileUrl);

    expect(response.status).toBe(status);
  });

  it('are served by a process that has not yet reloaded its snapshot', async () => {
    const { origin, pollFrames } = await createRadarServer();
    const otherServer = await createTestServer();
    const [{ tileTemplate }] = await pollFrames();

    const alpha = await fetchTileAlpha(tileTemplate.replace(origin, otherServer.origin), OTTAWA);

    expect(alpha).toBe(255);
  });

  it.each(['9/0/0', '3/8/0', '3/0/8', '3/-1/0', '3/1.5/0', '3/01/0', 'z/x/y'])(
    'answer 400 for the address %s',
    async (tilePath) => {
      const { api } = await createTestServer();

      const response = await api.get(`/radar/tiles/unknown/${tilePath}.png`);

      expect(response).toMatchObject({ status: 400, data: { error: { code: 'INVALID_INPUT' } } });
    },
  );
});
