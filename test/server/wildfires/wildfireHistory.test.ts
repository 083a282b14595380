import { DAY_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { buildCiffcFeature, buildNrcanFeature } from '../../builders/provider/fireFeature';
import { createWildfireServer } from './wildfireServer';

const OTHER_NRCAN_FIRE = { national_fire_id: '2027_QC_300', latitude: 50 };

async function createServerWithFire() {
  const server = await createWildfireServer();
  await server.pollFires({ ciffc: [buildCiffcFeature()] });
  return server;
}

it.each([
  [{}, ['reported']],
  [{ field_fire_size: 900 }, ['reported', 'updated']],
  [{ field_stage_of_control_status: 'BH' }, ['reported', 'updated']],
  [{ field_stage_of_control_status: 'OUT' }, ['reported', 'ended']],
])('records a second report with %j as %j', async (overrides, expectedKinds) => {
  const server = await createServerWithFire();

  await server.pollFires({ ciffc: [buildCiffcFeature(overrides)] });

  expect(await server.listChangeKinds()).toEqual(expectedKinds);
});

it('keeps a fire’s id when the other source names it differently', async () => {
  const server = await createServerWithFire();

  await server.pollFires({ nrcan: [buildNrcanFeature()] });

  expect((await server.getFires()).data).toMatchObject([{ id: '2027_QC_101', source: 'nrcan' }]);
});

it.each([
  ['lists the fire under another id', {}],
  ['has an older size', { fire_size: 5, status_date: '2027-07-12T15:00:00Z' }],
  ['lists a different old fire', { ...OTHER_NRCAN_FIRE, status_date: '2027-07-01T15:00:00Z' }],
])('records nothing for a fallback and return when NRCan %s', async (_description, overrides) => {
  const server = await createServerWithFire();

  await server.pollFires({ nrcan: [buildNrcanFeature(overrides)] });
  await server.pollFires({ nrcan: [buildNrcanFeature(overrides)] });
  await server.pollFires({ ciffc: [buildCiffcFeature()] });

  expect(await server.listChangeKinds()).toEqual(['reported']);
});

it('records a fire that starts as the source switches', async () => {
  const server = await createServerWithFire();
  const newFire = buildNrcanFeature({ ...OTHER_NRCAN_FIRE, status_date: '2027-07-13T20:30:00Z' });

  await server.pollFires({ nrcan: [buildNrcanFeature(), newFire] });

  expect(await server.listChangeKinds()).toEqual(['reported', 'reported']);
});

it('does not reactivate an ended fire from the other source’s older report', async () => {
  const server = await createServerWithFire();
  await server.pollFires({ ciffc: [] });

  await server.pollFires({ nrcan: [buildNrcanFeature()] });

  expect((await server.getFires()).data).toEqual([]);
});

it('deletes changes after 30 days', async () => {
  const server = await createServerWithFire();

  server.clock.advanceTime(31 * DAY_MS);
  await server.pollFires({ ciffc: [buildCiffcFeature({ field_fire_size: 900 })] });

  expect(await server.listChangeKinds()).toEqual(['updated']);
});

it.each([
  { field: 'field_stage_of_control_status', dayCount: 8, expectedFireCount: 2 },
  { field: 'field_system_fire_id', dayCount: 0, expectedFireCount: 2 },
  { field: 'field_system_fire_id', dayCount: 8, expectedFireCount: 1 },
])(
  'serves $expectedFireCount of 2 fires when one has an unreadable $field after $dayCount days',
  async ({ field, dayCount, expectedFireCount }) => {
    const server = await createServerWithFire();
    const otherFire = buildCiffcFeature({ field_system_fire_id: '2027_QC_102' });

    server.clock.advanceTime(dayCount * DAY_MS);
    await server.pollFires({ ciffc: [buildCiffcFeature({ [field]: null }), otherFire] });

    expect((await server.getFires()).data).toHaveLength(expectedFireCount);
  },
);
