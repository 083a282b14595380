import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { describe, expect, it, onTestFinished } from 'vitest';

import { SCAN_CHUNK_SIZE } from '../../../server/notifications/fanOut';
import { buildSavedPlace } from '../../builders/savedPlace';
import { signInUser, type SignedInUser } from '../../support/signInUser';
import {
  createNotificationServer,
  TORNADO_WARNING,
  type NotificationServer,
} from '../notifications/notificationServer';

const MAIN_PATH = join(import.meta.dirname, '../../../server/main.ts');
const PHONE_COUNT = 4;

/** Runs the production entry with the database and loopback providers of `server`, and no credentials. */
async function startProductionProcess({ context, provider, inbox }: NotificationServer) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...provider.environment,
      ...inbox.environment,
      ECCC_AMQP_URL: provider.origin.replace('http', 'amqp'),
      DATABASE_URL: context.config.DATABASE_URL,
      NODE_ENV: 'production',
      PORT: '0',
    },
  });
  const exit = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));
  const port = await new Promise((resolve) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('Server listening') && resolve(JSON.parse(line).port),
    );
  });

  return {
    origin: `http://127.0.0.1:${port}`,
    async terminateProcess() {
      child.kill('SIGTERM');
      expect(await exit).toEqual([0, null]);
    },
  };
}

/** Writes until the server is unreachable. Returns the last revision that it confirmed. */
async function writePlacesRepeatedly({ api }: SignedInUser) {
  for (let revision = 0; ; revision++) {
    const response = await api
      .put('/places', { revision, places: [buildSavedPlace()] })
      .catch(() => null);
    if (response === null) {
      return revision;
    }
    expect(response.status).toBe(200);
  }
}

function waitForRow({ listRows }: NotificationServer, tableName: string) {
  return expect.poll(() => listRows(tableName), { timeout: MINUTE_MS }).not.toEqual([]);
}

describe('two servers', () => {
  it('start together on an empty database', async () => {
    const { database } = await createNotificationServer();
    await database.query('DROP SCHEMA IF EXISTS public, pgboss CASCADE; CREATE SCHEMA public');

    const startups = [1, 2].map(async () => (await createNotificationServer()).drainLoops());

    await expect(Promise.all(startups)).resolves.toHaveLength(2);
  });

  it('keep a feed fresh when the one that polls it shuts down', async () => {
    const stoppingServer = await createNotificationServer();
    const server = await createNotificationServer();
    await server.pollAlerts([]);
    stoppingServer.provider.setHandler('/collections/weather-alerts/items', () =>
      stoppingServer.context.provider.abortRequests(),
    );

    await stoppingServer.feeds.pollFeed('warnings');
    await server.feeds.runTick();

    expect((await server.getWarnings()).status).toBe('fresh');
  });
});

describe('SIGTERM', () => {
  it('lets the server answer each write that it has stored', async () => {
    const server = await createNotificationServer();
    const { origin, terminateProcess } = await startProductionProcess(server);
    const phones = await Promise.all(
      Array.from({ length: PHONE_COUNT }, () => signInUser({ ...server, origin })),
    );
    const confirmedRevisions = Promise.all(phones.map(writePlacesRepeatedly));
    await waitForRow(server, 'deleted_places');

    await terminateProcess();

    const responses = await Promise.all(
      phones.map(({ api }) => api.get(`${server.origin}/places`)),
    );
    expect(responses.map(({ data }) => data.revision)).toEqual(await confirmedRevisions);
  });

  it('loses no push of a running fan-out', async () => {
    const userCount = SCAN_CHUNK_SIZE + 100;
    const server = await createNotificationServer();
    await server.insertUsers(userCount);
    server.provider.setCollection('weather-alerts', [TORNADO_WARNING]);
    const { terminateProcess } = await startProductionProcess(server);
    await waitForRow(server, 'area_scans');

    await terminateProcess();
    // The process had no push credentials, and scheduled its retries on the system clock.
    server.clock.setTime(formatTimestamp(Date.now() + HOUR_MS));
    await server.publishAlerts([TORNADO_WARNING]);

    expect(server.listTitles()).toHaveLength(userCount);
  });
});
