import { getDistanceKm } from '@nordet/core/geo/coordinates';
import { stormCellSchema } from '@nordet/core/storms/stormCell';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { BAKER_LAKE } from '../../builders/points';
import { formatTestTime } from '../../support/fakeClock';
import { createNowcastServer, getPointEastOfOttawa } from '../nowcast/nowcastServer';

const STORM = { eastKm: -34, radiusKm: 8, rateMmPerHour: 60 };

async function createServerWithStorm() {
  const server = await createNowcastServer();
  await server.ingestRadar({ echoes: [STORM] });
  const [cell] = stormCellSchema.array().parse((await server.fetchEnvelope('/storms')).data);
  return { ...server, cell };
}

describe('GET /storms', () => {
  it('places a cell where the newest frame shows it', async () => {
    const { cell } = await createServerWithStorm();

    expect(getDistanceKm(cell, getPointEastOfOttawa(-40))).toBeLessThan(0.5);
  });

  it('gives the direction and speed of a cell', async () => {
    const { cell } = await createServerWithStorm();

    expect(cell).toMatchObject({ motionDeg: 90, speedKmh: expect.toBeOneOf([59, 60, 61]) });
  });

  it('tracks the frames that were stored before its first poll', async () => {
    const { cell } = await createServerWithStorm();

    expect(cell.track.map(({ time }) => time)).toEqual([-24, -18, -12].map(formatTestTime));
  });

  it('keeps the id when another process tracks the next frame', async () => {
    const { cell } = await createServerWithStorm();
    const second = await createNowcastServer();

    await second.ingestRadar({ echoes: [STORM], frameMinutes: [0] });

    const { data } = await second.fetchEnvelope('/storms');
    expect(data).toMatchObject([{ id: cell.id, time: formatTestTime(0) }]);
  });

  it('leaves the cells unchanged when there is no new frame', async () => {
    const { cell, feeds, fetchEnvelope } = await createServerWithStorm();

    await feeds.pollFeed('storms');

    expect(await fetchEnvelope('/storms')).toMatchObject({ status: 'fresh', data: [cell] });
  });

  it('omits a cell more than 300 km away', async () => {
    const { fetchEnvelope } = await createServerWithStorm();

    const envelope = await fetchEnvelope('/storms', getPointEastOfOttawa(270));

    expect(envelope).toMatchObject({ status: 'fresh', data: [] });
  });

  it('dates an empty list from its radar frame', async () => {
    const { cell, fetchEnvelope } = await createServerWithStorm();

    const envelope = await fetchEnvelope('/storms', getPointEastOfOttawa(270));

    expect(envelope.fetchedAt).toBe(cell.time);
  });

  it('is not covered, rather than empty, without radar', async () => {
    const { fetchEnvelope } = await createServerWithStorm();

    expect(await fetchEnvelope('/storms', BAKER_LAKE)).toMatchObject({
      status: 'not-covered',
      data: null,
    });
  });

  it('lists a nearby cell for a point out of radar range', async () => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar({ echoes: [STORM], coveredWestKm: 100 });

    const { data } = await fetchEnvelope('/storms', getPointEastOfOttawa(-120));

    expect(data).toHaveLength(1);
  });

  it('flags cells as stale once the radar is older than 20 minutes', async () => {
    const { cell, clock, fetchEnvelope } = await createServerWithStorm();
    clock.advanceTime(15 * MINUTE_MS);

    expect(await fetchEnvelope('/storms')).toMatchObject({ status: 'stale', data: [cell] });
  });

  it('does not confirm the absence of cells from stale radar', async () => {
    const { clock, ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar();
    clock.advanceTime(15 * MINUTE_MS);

    expect(await fetchEnvelope('/storms')).toMatchObject({ status: 'stale', data: null });
  });

  it('is unavailable before any radar frame is stored', async () => {
    const { ingestRadar, fetchEnvelope } = await createNowcastServer();
    await ingestRadar({ frameMinutes: [] });

    expect(await fetchEnvelope('/storms')).toMatchObject({ status: 'unavailable', data: null });
  });
});
