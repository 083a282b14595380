import { nowcastSchema } from '@nordet/core/nowcast/nowcast';
import { classifyNowcast } from '@nordet/core/nowcast/nowcastOutlook';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { TYPE_CODES } from '../../../server/radar/raster/pixelCodes';
import { BAKER_LAKE, SEATTLE } from '../../builders/points';
import { formatTestTime, TEST_NOW, TEST_NOW_MS } from '../../support/fakeClock';
import { createNowcastServer, getPointEastOfOttawa } from './nowcastServer';

/** Its leading edge is 20 km, and so 20 minutes, from Ottawa. */
const APPROACHING_ECHO = { eastKm: -35, radiusKm: 15 };

describe('GET /nowcast', () => {
  it('lists minutes 0 to 60', async () => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar();

    const { minutes } = nowcastSchema.parse((await fetchEnvelope('/nowcast')).data);

    expect(minutes.map(({ offsetMin }) => offsetMin)).toEqual([...Array(61).keys()]);
  });

  it('starts now and keeps the times of its radar and its run', async () => {
    const { clock, feeds, ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar();
    clock.advanceTime(3.5 * MINUTE_MS);
    await feeds.pollFeed('nowcast');

    expect(await fetchEnvelope('/nowcast')).toMatchObject({
      status: 'fresh',
      data: { startsAt: formatTestTime(3), radarTime: formatTestTime(-6), generatedAt: TEST_NOW },
    });
  });

  it('forecasts a cached point again in the next minute', async () => {
    const { clock, ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar();
    await fetchEnvelope('/nowcast');

    clock.advanceTime(MINUTE_MS);

    expect((await fetchEnvelope('/nowcast')).data.startsAt).toBe(formatTestTime(1));
  });

  it.each([
    { radarAgeMinutes: 0, frameMinutes: [-12, -6, 0] },
    { radarAgeMinutes: 18, frameMinutes: [-30, -24, -18] },
  ])(
    'counts the onset from now with radar $radarAgeMinutes minutes old',
    async ({ frameMinutes }) => {
      const { ingestRadar, fetchEnvelope } = await createNowcastServer();
      await ingestRadar({ echoes: [APPROACHING_ECHO], frameMinutes });

      const { data } = await fetchEnvelope('/nowcast');

      expect(classifyNowcast(data, TEST_NOW_MS)).toMatchObject({
        trend: 'starting',
        leadMinutes: 20,
      });
    },
  );

  it('is dry behind an echo that has passed', async () => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar({ echoes: [{ eastKm: 25 }] });

    const { data } = await fetchEnvelope('/nowcast');

    expect(classifyNowcast(data, TEST_NOW_MS)).toEqual({ trend: 'dry' });
  });

  it('names freezing rain that is still upwind', async () => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar({ echoes: [{ ...APPROACHING_ECHO, typeCode: TYPE_CODES.freezingRain }] });

    const { data } = await fetchEnvelope('/nowcast');

    expect(data.minutes[35]).toMatchObject({ type: 'mix', isFreezingRain: true });
  });

  it('uses the type of a frame that is stored again', async () => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar({ echoes: [{ ...APPROACHING_ECHO, typeCode: TYPE_CODES.unknown }] });
    await ingestRadar({
      echoes: [{ ...APPROACHING_ECHO, typeCode: TYPE_CODES.snow }],
      frameMinutes: [-6],
    });

    const { data } = await fetchEnvelope('/nowcast');

    expect(data.minutes[35].type).toBe('snow');
  });

  it('ends at the first minute whose air comes from outside coverage', async () => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar({ echoes: [{ eastKm: 40 }], coveredWestKm: 36 });

    const { data } = await fetchEnvelope('/nowcast');

    expect(data.minutes.length).toBeOneOf([29, 30, 31]);
  });

  it.each([
    { location: 'out of radar range', point: getPointEastOfOttawa(-50) },
    { location: 'outside the grid', point: BAKER_LAKE },
  ])('is not covered $location', async ({ point }) => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar({ coveredWestKm: 30 });

    expect(await fetchEnvelope('/nowcast', point)).toMatchObject({
      status: 'not-covered',
      data: null,
    });
  });

  it.each([
    { problem: 'no frame', sequence: { frameMinutes: [] } },
    { problem: 'two frames', sequence: { frameMinutes: [-12, -6] } },
    { problem: 'one frame after an outage', sequence: { frameMinutes: [-66, -60, -54, -6] } },
    { problem: 'no coverage layer', sequence: { hasCoverageLayer: false } },
  ])('is unavailable with $problem', async ({ sequence }) => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar(sequence);

    expect(await fetchEnvelope('/nowcast')).toMatchObject({ status: 'unavailable', data: null });
  });

  it('has no data once the radar is older than 20 minutes', async () => {
    const { clock, ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar();
    clock.advanceTime(15 * MINUTE_MS);

    expect(await fetchEnvelope('/nowcast')).toMatchObject({ status: 'stale', data: null });
  });

  it('serves the run that another process computed', async () => {
    const first = await createNowcastServer();
    const second = await createNowcastServer();
    await first.ingestRadar({ echoes: [APPROACHING_ECHO] });

    await second.feeds.runTick();

    expect(await second.fetchEnvelope('/nowcast')).toEqual(await first.fetchEnvelope('/nowcast'));
  });

  it('rejects a point outside Canada', async () => {
    const { fetchEnvelope } = await createNowcastServer();

    expect(await fetchEnvelope('/nowcast', SEATTLE)).toMatchObject({
      error: { code: 'OUTSIDE_CANADA' },
    });
  });
});
