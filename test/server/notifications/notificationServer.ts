import { randomUUID } from 'node:crypto';

import type { SavedPlace } from '@nordet/core/places/savedPlace';

import { OTTAWA } from '../../builders/points';
import { buildAlertFeature } from '../../builders/provider/alertFeature';
import { HOME } from '../../builders/savedPlace';
import { signInDevice } from '../../support/signInDevice';
import type { SignedInUser } from '../../support/signInUser';
import type { TestServerOptions } from '../../support/testServer';
import { createWarningServer } from '../warnings/warningServer';

export const OVERNIGHT_QUIET_HOURS = {
  enabled: true,
  start: '22:00',
  end: '07:00',
  timezone: 'America/Toronto',
};
export const LOCAL_23_00 = '2027-07-14T03:00:00Z';
export const SEND_FAILURE = { status: 'failed', reason: 'APNs 503 Shutdown' } as const;

export const WIND_WARNING = buildAlertFeature();

export const TORNADO_WARNING = buildAlertFeature({
  alertId: '2001',
  alert_code: 'TRW',
  alert_name_en: 'tornado warning',
  alert_name_fr: 'avertissement de tornade',
  risk_colour_en: 'red',
});

export const FOG_ADVISORY = buildAlertFeature({
  alertId: '3001',
  alert_code: 'FGA',
  alert_type: 'advisory',
  alert_name_en: 'fog advisory',
  alert_name_fr: 'avis de brouillard',
});

export function buildEndedFeature(feature: typeof WIND_WARNING) {
  return { ...feature, properties: { ...feature.properties, status_en: 'ended' } };
}

export async function savePlaces({ api }: Pick<SignedInUser, 'api'>, places: SavedPlace[]) {
  const { revision } = (await api.get('/places')).data;
  await api.put('/places', { revision, places });
}

export async function createNotificationServer(options?: TestServerOptions) {
  const server = await createWarningServer(options);
  const { drainLoops, runStep } = server.context.loops;

  return {
    ...server,
    drainLoops,
    runStep,

    /** Signs in a registered phone whose only place is HOME. */
    async addHomePhone(options?: Parameters<typeof signInDevice>[1]) {
      const phone = await signInDevice(server, options);
      await savePlaces(phone, [HOME]);
      await drainLoops();
      return phone;
    },

    /** Inserts users who each have one device and one place at `point`. */
    async insertUsers(userCount: number, { lat, lon } = OTTAWA) {
      await server.database.query(
        `WITH new_users AS (
           INSERT INTO users (email, locale, created_at)
           SELECT $4::text || generate_series(1, $1), 'en', now()
           RETURNING id
         ), new_sessions AS (
           INSERT INTO sessions (id, user_id, token_hash, created_at)
           SELECT id, id, uuid_send(id), now() FROM new_users
         ), new_devices AS (
           INSERT INTO devices (session_id, user_id, token, platform, environment, updated_at)
           SELECT id, id, id, 'android', 'production', now() FROM new_users
         )
         INSERT INTO saved_places (id, user_id, name, lat, lon, sort_order, created_at, updated_at)
         SELECT id, id, 'Home', $2, $3, 0, now(), now() FROM new_users`,
        [userCount, lat, lon, randomUUID()],
      );
      await server.database.query('DELETE FROM user_checks; ANALYZE');
    },

    /** Polls `features`, then sends every push that is due. */
    async publishAlerts(features: unknown[]) {
      await server.pollAlerts(features);
      await drainLoops();
    },

    /** Moves the clock, polls the same alerts again, then sends every push that is due. */
    async advanceTime(durationMs: number) {
      server.clock.advanceTime(durationMs);
      await server.feeds.pollFeed('warnings');
      await drainLoops();
    },

    listPayloads: () => server.pushSender.sentPushes.map(({ payload }) => payload),
    listTitles: () => server.pushSender.sentPushes.map(({ payload }) => payload.title),

    async listRows(tableName: string) {
      return (await server.database.query(`SELECT * FROM ${tableName}`)).rows;
    },
  };
}

export type NotificationServer = Awaited<ReturnType<typeof createNotificationServer>>;
