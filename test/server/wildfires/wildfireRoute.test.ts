import { HOUR_MS } from '@nordet/core/time/durations';
import { wildfireSchema } from '@nordet/core/wildfires/wildfire';
import { expect, it } from 'vitest';

import { OTTAWA } from '../../builders/points';
import { buildCiffcFeature, buildNrcanFeature } from '../../builders/provider/fireFeature';
import { TEST_NOW } from '../../support/fakeClock';
import { createWildfireServer } from './wildfireServer';

const DISTANT_FIRE = buildCiffcFeature({
  field_system_fire_id: '2027_QC_102',
  field_latitude: 46.4,
});

it('has no data before the first poll', async () => {
  const server = await createWildfireServer();

  expect(await server.getFires()).toEqual({ status: 'unavailable', fetchedAt: null, data: null });
});

it('serves every fire when no point is given', async () => {
  const server = await createWildfireServer();
  await server.pollFires({ ciffc: [buildCiffcFeature(), DISTANT_FIRE] });

  expect(wildfireSchema.array().parse((await server.getFires()).data)).toHaveLength(2);
});

it('serves the fires within 100 km of a point', async () => {
  const server = await createWildfireServer();
  await server.pollFires({ ciffc: [buildCiffcFeature(), DISTANT_FIRE] });

  expect((await server.getFires(OTTAWA)).data).toMatchObject([{ id: '2027_QC_101' }]);
});

it('refuses lat without lon', async () => {
  const server = await createWildfireServer();

  expect(await server.getFires({ lat: 45 })).toMatchObject({ error: { code: 'INVALID_INPUT' } });
});

it('falls back to NRCan and names it', async () => {
  const server = await createWildfireServer();
  await server.pollFires({ nrcan: [buildNrcanFeature()] });

  expect(await server.getFires()).toMatchObject({ status: 'fresh', data: [{ source: 'nrcan' }] });
});

it('reads every page and keeps the newest record of each fire', async () => {
  const server = await createWildfireServer();
  await server.pollFires({
    nrcan: [
      buildNrcanFeature({ national_fire_id: 'A', fire_size: 20 }),
      buildNrcanFeature({ national_fire_id: 'B' }),
      buildNrcanFeature({
        national_fire_id: 'A',
        fire_size: 5,
        status_date: '2027-07-12T15:00:00Z',
      }),
      buildNrcanFeature({ national_fire_id: 'C' }),
    ],
  });

  expect((await server.getFires()).data).toMatchObject([
    { hectares: 20 },
    { id: 'B' },
    { id: 'C' },
  ]);
});

it('treats pages that stop short of the total as a failed fetch', async () => {
  const server = await createWildfireServer();
  server.provider.setHandler('/ciffc', (_request, response) => {
    response.json({ features: [], numberMatched: 3 });
  });

  await server.feeds.pollFeed('wildfires');

  expect((await server.getFires()).status).toBe('unavailable');
});

it('keeps the known fires as stale when both sources fail', async () => {
  const server = await createWildfireServer();
  await server.pollFires({ ciffc: [buildCiffcFeature()] });

  await server.pollFires({});

  expect(await server.getFires()).toMatchObject({ status: 'stale', data: [{ id: '2027_QC_101' }] });
});

it('drops a fire that has not been updated for a year', async () => {
  const server = await createWildfireServer();
  await server.pollFires({
    ciffc: [buildCiffcFeature({ field_status_date: '2026-07-01T00:00:00Z' })],
  });

  expect((await server.getFires()).data).toEqual([]);
});

it('dates a fire with a future status date from when its report was first seen', async () => {
  const server = await createWildfireServer();
  const ciffc = [buildCiffcFeature({ field_status_date: '2028-07-01T00:00:00Z' })];
  await server.pollFires({ ciffc });

  server.clock.advanceTime(HOUR_MS);
  await server.pollFires({ ciffc });

  expect((await server.getFires()).data).toMatchObject([{ updatedAt: TEST_NOW }]);
});
