import { HOUR_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { describe, expect, it } from 'vitest';

import { TEST_NOW_MS } from '../../support/fakeClock';
import { signInProUser } from '../../support/proUser';
import { signInUser } from '../../support/signInUser';
import { createRadarServer, formatTileUrl } from '../radar/radarServer';

const OLD_FRAME_TIME = formatTimestamp(TEST_NOW_MS - 47 * HOUR_MS);

/** Starts a server whose oldest frame is 47 hours old. */
async function createRewindServer() {
  const server = await createRadarServer();
  await server.pollFrames();
  await server.database.query(
    'UPDATE radar_frames SET time = $1 WHERE time = (SELECT min(time) FROM radar_frames)',
    [OLD_FRAME_TIME],
  );
  const { api: proApi } = await signInProUser(server);
  const [oldFrame] = (await proApi.get('/radar/rewind')).data.data;
  const urls = {
    frames: '/radar/rewind',
    tile: formatTileUrl(oldFrame.tileTemplate, '0/0/0'),
    coverage: formatTileUrl(oldFrame.coverageTileTemplate, '0/0/0'),
  };
  return { ...server, proApi, oldFrame, urls };
}

async function listStatusCodes(api, urls: Record<string, string>) {
  const responses = await Promise.all(Object.values(urls).map((url) => api.get(url)));
  return responses.map(({ status }) => status);
}

describe('radar rewind', () => {
  it('lists frames that are older than the live loop', async () => {
    const { oldFrame } = await createRewindServer();

    expect(oldFrame).toMatchObject({ time: OLD_FRAME_TIME, kind: 'observed' });
  });

  it('serves tiles that no shared cache may store', async () => {
    const { proApi, urls } = await createRewindServer();

    const { headers } = await proApi.get(urls.tile);

    expect(headers['content-type']).toBe('image/png');
    expect(headers['cache-control']).toMatch(/^private,/);
  });

  it('refuses frames and tiles without a session', async () => {
    const { api, urls } = await createRewindServer();

    expect(await listStatusCodes(api, urls)).toEqual([401, 401, 401]);
  });

  it('refuses a free user the frames and tiles that a Pro user has just fetched', async () => {
    const server = await createRewindServer();
    const { api } = await signInUser(server);
    await listStatusCodes(server.proApi, server.urls);

    expect(await listStatusCodes(api, server.urls)).toEqual([403, 403, 403]);
  });

  it('answers 404 instead of a transparent tile for an unknown frame', async () => {
    const { proApi } = await createRewindServer();

    const response = await proApi.get('/radar/rewind/tiles/unknown/0/0/0.png');

    expect(response.status).toBe(404);
  });
});
