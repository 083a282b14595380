import { radarFrameSchema } from '@nordet/core/radar/radarFrame';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { OTTAWA } from '../../builders/points';
import { formatTestTime } from '../../support/fakeClock';
import { fetchTileAlpha, formatTileUrl } from '../radar/radarServer';
import { createNowcastServer, getPointEastOfOttawa } from './nowcastServer';

/** Starts a server with an echo that is centered on Ottawa in the frame `in30Minutes`. */
async function createServerWithFrames(coveredWestKm?: number) {
  const server = await createNowcastServer();
  await server.ingestRadar({ echoes: [{ eastKm: -30, rateMmPerHour: 10 }], coveredWestKm });
  const frames = radarFrameSchema
    .array()
    .parse((await server.fetchEnvelope('/nowcast/frames')).data);
  const [in30Minutes] = frames.filter(({ time }) => time === formatTestTime(30));
  return { ...server, in30Minutes };
}

describe('GET /nowcast/frames', () => {
  it('lists estimated frames from now until at least 60 minutes later', async () => {
    const { clock, fetchEnvelope } = await createServerWithFrames();
    clock.advanceTime(14 * MINUTE_MS);

    const { data } = await fetchEnvelope('/nowcast/frames');

    const expectedTimes = [18, 24, 30, 36, 42, 48, 54, 60, 66, 72, 78].map(formatTestTime);
    expect(data).toMatchObject(expectedTimes.map((time) => ({ time, kind: 'estimated' })));
  });

  it('has no data once the radar is older than 20 minutes', async () => {
    const { clock, fetchEnvelope } = await createServerWithFrames();
    clock.advanceTime(15 * MINUTE_MS);

    expect(await fetchEnvelope('/nowcast/frames')).toMatchObject({ status: 'stale', data: null });
  });
});

describe('estimated tiles', () => {
  it('show an echo at its future position at every zoom', async () => {
    const { in30Minutes } = await createServerWithFrames();
    const zooms = [3, 4, 5, 6, 7, 8];

    const alphas = await Promise.all(
      zooms.map((zoom) => fetchTileAlpha(in30Minutes.tileTemplate, OTTAWA, zoom)),
    );

    expect(alphas).toEqual(zooms.map(() => 255));
  });

  it('are transparent where the echo was observed', async () => {
    const { in30Minutes } = await createServerWithFrames();

    expect(await fetchTileAlpha(in30Minutes.tileTemplate, getPointEastOfOttawa(-36))).toBe(0);
  });

  it('shade the air that comes from outside coverage', async () => {
    const { in30Minutes } = await createServerWithFrames(100);

    const alpha = await fetchTileAlpha(in30Minutes.tileTemplate, getPointEastOfOttawa(-85));

    expect(alpha).toBeGreaterThan(0);
  });

  it('are served for an earlier run by a process that never loaded it', async () => {
    const { origin, in30Minutes, ingestRadar } = await createServerWithFrames();
    await ingestRadar({ frameMinutes: [0] });
    const second = await createNowcastServer();

    const alpha = await fetchTileAlpha(
      in30Minutes.tileTemplate.replace(origin, second.origin),
      OTTAWA,
    );

    expect(alpha).toBe(255);
  });

  it.each([
    { problem: 'an unlisted lead time', search: '-36/', replacement: '-9999/' },
    { problem: 'an unknown run', search: '/tiles/', replacement: '/tiles/0' },
  ])('answer 404 for $problem', async ({ search, replacement }) => {
    const { api, in30Minutes } = await createServerWithFrames();
    const template = in30Minutes.tileTemplate.replace(search, replacement);

    expect((await api.get(formatTileUrl(template, '7/37/45'))).status).toBe(404);
  });
});
