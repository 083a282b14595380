import { MINUTE_MS } from '@nordet/core/time/durations';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { IDLE_TRANSACTION_TIMEOUT_MS, QUERY_TIMEOUT_MS } from '../../../server/database/connection';
import { runWithAdvisoryLock } from '../../../server/database/transaction';
import { DATABASE_CHECK_TIMEOUT_MS } from '../../../server/health/healthFeature';
import { HOME, WORK } from '../../builders/savedPlace';
import { signInUser } from '../../support/signInUser';
import {
  createNotificationServer,
  savePlaces,
  TORNADO_WARNING,
} from '../notifications/notificationServer';
import { createProxiedServer } from './databaseProxy';

const FRESH_TORNADO_ENVELOPE = { status: 'fresh', data: [{ event: 'tornado warning' }] };

afterEach(() => void vi.useRealTimers());

describe('while PostgreSQL drops every connection', () => {
  it('serves the known warnings as unavailable after 15 minutes', async () => {
    const server = await createProxiedServer();
    await server.pollAlerts([TORNADO_WARNING]);

    server.proxy.startFault('drop');
    server.clock.advanceTime(16 * MINUTE_MS);
    await server.pollAlerts([TORNADO_WARNING]);

    expect(await server.getWarnings()).toMatchObject({
      ...FRESH_TORNADO_ENVELOPE,
      status: 'unavailable',
    });
  });

  it('answers 500 to a signed-in phone, since 401 would sign it out', async () => {
    const server = await createProxiedServer();
    const { api } = await signInUser(server);

    server.proxy.startFault('drop');

    expect((await api.get('/places')).status).toBe(500);
  });
});

describe('after PostgreSQL dropped every connection', () => {
  it.each([
    ['taking the lock', 'pg_try_advisory_xact_lock'],
    ['holding the lock', 'SET is_polling'],
    ['storing the alerts', 'INSERT INTO warning_areas'],
    ['recording the outcome', 'INSERT INTO feed_states'],
    ['loading the snapshot', 'ORDER BY warning_id, name_en'],
  ])('serves the warning of a poll that was %s', async (_step, statement) => {
    const server = await createProxiedServer();
    await server.pollAlerts([]);
    await Promise.all([
      server.proxy.startFaultAt(statement, 'drop'),
      server.pollAlerts([TORNADO_WARNING]),
    ]);

    await server.proxy.endFault();
    await server.pollAlerts([TORNADO_WARNING]);

    expect(await server.getWarnings()).toMatchObject(FRESH_TORNADO_ENVELOPE);
  });

  it.each([
    ['queueing it', 'INSERT INTO pending_pushes'],
    ['advancing its scan', 'UPDATE area_scans'],
    ['reading its batch', 'failure_count AS'],
  ])('sends one push if the fan-out was %s', async (_step, statement) => {
    const server = await createProxiedServer();
    await server.addHomePhone();
    await Promise.allSettled([
      server.proxy.startFaultAt(statement, 'drop'),
      server.publishAlerts([TORNADO_WARNING]),
    ]);

    await server.proxy.endFault();
    await server.drainLoops();

    expect(server.listTitles()).toEqual(['Tornado warning (red) · Home']);
  });

  it('keeps the places that an interrupted write was replacing', async () => {
    const server = await createProxiedServer();
    const phone = await server.addHomePhone();
    await Promise.all([
      server.proxy.startFaultAt('INSERT INTO saved_places', 'drop'),
      savePlaces(phone, [WORK]),
    ]);

    await server.proxy.endFault();

    expect((await phone.api.get('/places')).data.places).toMatchObject([{ id: HOME.id }]);
  });
});

describe('when PostgreSQL hangs', () => {
  it('reports the database as unavailable in /health', async () => {
    const server = await createProxiedServer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const health = server.getBody('/health');
    await server.proxy.startFaultAt('SELECT 1', 'hang');

    vi.advanceTimersByTime(DATABASE_CHECK_TIMEOUT_MS);

    expect(await health).toMatchObject({ database: 'unavailable' });
  });

  it('polls again after a query that is never answered', async () => {
    const server = await createProxiedServer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    void server.pollAlerts([]);
    await server.proxy.startFaultAt('FROM feed_states', 'hang');

    await server.proxy.endFault();
    vi.advanceTimersByTime(QUERY_TIMEOUT_MS).useRealTimers();
    await server.pollAlerts([TORNADO_WARNING]);

    expect(await server.getWarnings()).toMatchObject(FRESH_TORNADO_ENVELOPE);
  });
});

describe('the lock of a poll', () => {
  it('passes to another process when its host fails without closing its connections', async () => {
    const failingServer = await createProxiedServer({ idle_in_transaction_session_timeout: '500' });
    const server = await createNotificationServer();
    void failingServer.pollAlerts([]);

    await failingServer.proxy.startFaultAt('SET is_polling', 'hang');

    await expect
      .poll(() => server.pollAlerts([TORNADO_WARNING]).then(() => server.getWarnings()), {
        timeout: MINUTE_MS,
      })
      .toMatchObject(FRESH_TORNADO_ENVELOPE);
  });

  it('sends a heartbeat before the idle timeout', async () => {
    const { database } = await createNotificationServer();
    const heartbeatQuery = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND state = 'idle in transaction' AND query = 'SELECT 1'`;
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });

    await runWithAdvisoryLock(database, 'test', async () => {
      vi.advanceTimersByTime(IDLE_TRANSACTION_TIMEOUT_MS / 2).useRealTimers();

      await expect
        .poll(() => database.query(heartbeatQuery), { timeout: MINUTE_MS })
        .toMatchObject({ rowCount: 1 });
    });
  });
});
