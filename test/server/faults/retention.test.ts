import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { expect, it } from 'vitest';

import { insertDownload } from '../../../server/alertStream/downloadRepository';
import { MAX_EVENTS_PER_USER } from '../../../server/analytics/analyticsFeature';
import { FAN_OUT_LOOP_NAME } from '../../../server/notifications/notificationsFeature';
import { MAX_TOMBSTONE_COUNT } from '../../../server/places/placeRepository';
import { buildAqhiObservationFeature } from '../../builders/provider/aqhiFeature';
import { buildCapDocument } from '../../builders/provider/capDocument';
import { buildCityPage } from '../../builders/provider/cityPage';
import { HOME } from '../../builders/savedPlace';
import { signInProUser } from '../../support/proUser';
import { signInUser } from '../../support/signInUser';
import { listTimes } from '../../support/stubWms';
import { savePlaces, TORNADO_WARNING } from '../notifications/notificationServer';
import { sendWrites } from './accountWrites';
import { listAllRows } from './databaseRows';
import { createProviderServer, type ProviderServer } from './providerServer';

/** These hold a fixed number of rows, or a bounded number for each account. */
const PERMANENT_TABLE_NAMES = [
  'devices',
  'pgboss.queue',
  'pgboss.version',
  'quiet_hours',
  'saved_places',
  'schema_migrations',
  'sessions',
  'users',
];

async function runAllWork(server: ProviderServer) {
  for (const name of server.feeds.listFeedNames()) {
    await server.feeds.pollFeed(name);
  }
  await server.drainLoops();
  await server.context.tasks.runTasks();
}

async function fillTables(server: ProviderServer) {
  const { provider, database, clock } = server;
  const phone = await signInProUser(server);
  await sendWrites(phone);
  await server.api.post('/auth/code', { email: 'visitor@example.com', locale: 'en' });
  provider.setHandler('/datamart/alert.cap', (_request, response) =>
    response.send(buildCapDocument({ alertId: '2002' })),
  );
  await insertDownload(database, 'alert.cap', new Date(clock.getTimeMs()));
  await insertDownload(database, 'missing.cap', new Date(clock.getTimeMs()));
  provider.setCollection('weather-alerts', [TORNADO_WARNING, {}]);
  server.wms.setRadarTimes(listTimes(-12, -6, 0));
  await runAllWork(server);
  // This leaves a tombstone, and queued pushes with their job.
  await savePlaces(phone, [HOME]);
  await server.runStep(FAN_OUT_LOOP_NAME);
}

/** Moves the clock by `dayCount`, and makes each provider list only records that are new. */
async function replaceProviderData(server: ProviderServer, dayCount: number) {
  const { provider, clock, wms } = server;
  clock.advanceTime(dayCount * DAY_MS);
  const times = [12, 6, 0].map((minutes) =>
    formatTimestamp(clock.getTimeMs() - minutes * MINUTE_MS),
  );
  provider.setCollection('citypageweather-realtime', [
    buildCityPage({
      identifier: 'on-143',
      lastUpdated: times[0],
      currentConditions: { timestamp: { en: times[0] } },
      forecastGroup: null,
      hourlyForecastGroup: null,
      riseSet: null,
    }),
  ]);
  provider.setCollection('aqhi-observations-realtime', [
    buildAqhiObservationFeature({ location_id: 'NEW', observation_datetime: times[0] }),
  ]);
  provider.setCollection('aqhi-forecasts-realtime', []);
  wms.setRadarTimes(times);
  wms.coverage.listDiscs = () => [];
  wms.lightning.times = times;
  await server.pollAlerts([], 3);
}

it('deletes every old row except those of the permanent tables', async () => {
  const server = await createProviderServer();
  await fillTables(server);
  const oldRows = new Set((await listAllRows(server)).map(({ json }) => json));

  // The first round ends the alerts and the fire, which starts their retention periods.
  for (const dayCount of [366, 31]) {
    await replaceProviderData(server, dayCount);
    await runAllWork(server);
  }

  // A row that was updated still holds one of its original times.
  const keptRows = (await listAllRows(server)).filter(
    ({ json }) => oldRows.has(json) || json.includes('2027-07-13T'),
  );
  expect(new Set(keptRows.map(({ tableName }) => tableName))).toEqual(
    new Set(PERMANENT_TABLE_NAMES),
  );
});

it('keeps a bounded number of tombstones for one account', async () => {
  const server = await createProviderServer();
  const phone = await signInUser(server);
  await savePlaces(phone, [HOME]);
  await server.database.query(
    `INSERT INTO deleted_places SELECT $1, gen_random_uuid(), 'epoch' FROM generate_series(1, $2)`,
    [phone.user.id, MAX_TOMBSTONE_COUNT],
  );

  await savePlaces(phone, []);

  const placeIds = (await server.listRows('deleted_places')).map((row) => row.place_id);
  expect([placeIds.length, placeIds.includes(HOME.id)]).toEqual([MAX_TOMBSTONE_COUNT, true]);
});

it('keeps a bounded number of analytics events for one account', async () => {
  const server = await createProviderServer();
  const phone = await signInProUser(server);
  await server.database.query(
    `INSERT INTO analytics_events (user_id, name, properties, received_at)
     SELECT $1, 'app_opened', '{}', 'epoch' FROM generate_series(1, $2)`,
    [phone.user.id, MAX_EVENTS_PER_USER],
  );

  await sendWrites(phone);

  expect(await server.listRows('analytics_events')).toHaveLength(MAX_EVENTS_PER_USER);
});
