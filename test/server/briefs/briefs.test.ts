import axios from 'axios';
import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startLoopbackListener } from '../../../dev/server/loopback';
import { createBriefRoutes } from '../../../dev/server/routes/briefRoutes';
import { BRIEF_LOOP_NAME, FEED_RECOVERY_TIMEOUT_MS } from '../../../server/briefs/briefsFeature';
import {
  buildCityPage,
  buildForecastHour,
  buildHourlyGroup,
} from '../../builders/provider/cityPage';
import { HOME, WORK } from '../../builders/savedPlace';
import { signInUser } from '../../support/signInUser';
import { createTestServer } from '../../support/testServer';
import { OVERNIGHT_QUIET_HOURS, savePlaces } from '../notifications/notificationServer';
import { createBriefServer, DEFAULT_SETTINGS } from './briefServer';

describe('settings', () => {
  it('are part of the account', async () => {
    const { phone } = await createBriefServer({ time: '06:30' });

    const { data } = await phone.api.get('/account');

    expect(data.morningBrief).toEqual({ ...DEFAULT_SETTINGS, time: '06:30' });
  });

  it('are refused for a free user', async () => {
    const { api } = await signInUser(await createTestServer());

    const { status, data } = await api.put('/morning-brief', DEFAULT_SETTINGS);

    expect([status, data.error.code]).toEqual([403, 'PRO_REQUIRED']);
  });

  it.each([{ time: '24:00' }, { timezone: 'America/Ottawa' }])('refuse %j', async (changes) => {
    const server = await createBriefServer();

    expect((await server.saveSettings(changes)).status).toBe(400);
  });
});

describe('content', () => {
  it('covers all places in one push', async () => {
    const server = await createBriefServer();
    await savePlaces(server.phone, [HOME, WORK]);

    expect(await server.sendPushesAt('07:00')).toMatchObject([
      {
        title: 'Morning brief',
        body: expect.stringMatching(/^Home: Cloudy, high\s29°.*\nWork: Cloudy, high\s29°/),
        channel: 'brief',
        data: { kind: 'brief' },
      },
    ]);
  });

  it('applies a place’s own interest at its drop-off time', async () => {
    const server = await createBriefServer({ onlyWhenNeeded: true });
    const hourlyForecastGroup = buildHourlyGroup([
      buildForecastHour({ timestamp: '2027-07-14T13:00:00Z' }),
    ]);
    server.provider.setCollection('citypageweather-realtime', [
      buildCityPage({ hourlyForecastGroup }),
    ]);
    await savePlaces(server.phone, [
      { ...HOME, interests: ['school-drop-off'], dropOffTime: '09:15' },
    ]);

    const [{ body }] = await server.sendPushesAt('07:00');

    expect(body).toContain('Home: Drop-off at 9:15\u00a0am: 70% chance of rain');
  });

  it('is skipped on a calm day if it is only sent when needed', async () => {
    const server = await createBriefServer({ onlyWhenNeeded: true });

    expect(await server.sendPushesAt('07:00')).toEqual([]);
  });

  it('says that warnings are unavailable, although it is only sent when needed', async () => {
    const server = await createBriefServer({ onlyWhenNeeded: true });
    server.provider.failCollection('weather-alerts');

    expect(await server.sendPushesAt('07:00')).toMatchObject([
      { title: 'Morning brief · Warnings unavailable' },
    ]);
  });

  it('waits for a feed that fails once', async () => {
    const server = await createBriefServer();
    await server.sendPushesAt('06:59');
    server.provider.failCollection('weather-alerts');
    await server.sendPushesAt('07:00');
    server.provider.setCollection('weather-alerts', []);

    await server.sendPushesAt('07:01');

    expect(server.listTitles()).toEqual(['Morning brief']);
  });
});

describe('schedule', () => {
  it.each([
    ['06:59', 0],
    ['10:59', 1],
    ['11:00', 0],
  ])('sends, when the server first runs at %s, %i briefs', async (time, expectedCount) => {
    const server = await createBriefServer();

    expect(await server.sendPushesAt(time)).toHaveLength(expectedCount);
  });

  it('sends one each day', async () => {
    const server = await createBriefServer();
    await server.sendPushesAt('07:00');

    expect(await server.sendPushesAt('07:00', '2027-07-15')).toHaveLength(1);
  });

  it('sends only today’s after an outage of days', async () => {
    const server = await createBriefServer();

    expect(await server.sendPushesAt('07:30', '2027-07-17')).toHaveLength(1);
  });

  it('keeps a time inside quiet hours', async () => {
    const server = await createBriefServer({ time: '06:00' });
    await server.phone.api.put('/quiet-hours', OVERNIGHT_QUIET_HOURS);

    expect(await server.sendPushesAt('06:00')).toHaveLength(1);
  });

  it('sends none while it is turned off', async () => {
    const server = await createBriefServer({ enabled: false });

    expect(await server.sendPushesAt('07:00')).toEqual([]);
  });

  it('sends none after a lapse', async () => {
    const server = await createBriefServer();

    expect(await server.sendPushesAt('07:00', '2027-07-20')).toEqual([]);
  });

  it('resumes after a renewal', async () => {
    const server = await createBriefServer();
    await server.sendPushesAt('07:00', '2027-07-20');
    await server.database.query(`UPDATE users SET pro_expires_at = '2027-08-20'`);

    expect(await server.sendPushesAt('07:00', '2027-07-21')).toHaveLength(1);
  });

  it('sends none after the account is deleted', async () => {
    const server = await createBriefServer();
    await server.phone.api.delete('/account');

    expect(await server.sendPushesAt('07:00')).toEqual([]);
  });

  it('sends a pending brief whose new time has just passed', async () => {
    const server = await createBriefServer();
    await server.sendPushesAt('06:45');

    await server.saveSettings({ time: '06:30' });

    expect(await server.sendPushesAt('06:45')).toHaveLength(1);
  });
});

describe('sends once', () => {
  it.each([{ time: '10:00' }, { timezone: 'America/Vancouver' }])(
    'across the edit %j',
    async (changes) => {
      const server = await createBriefServer();
      await server.sendPushesAt('07:00');

      await server.saveSettings(changes);

      expect(await server.sendPushesAt('10:00')).toEqual([]);
    },
  );

  it('when the server’s clock is set back', async () => {
    const server = await createBriefServer();
    await server.sendPushesAt('07:05');

    await server.sendPushesAt('06:30');

    expect(await server.sendPushesAt('07:00')).toEqual([]);
  });

  it('when another server takes over a queued brief', async () => {
    const server = await createBriefServer();
    const { clock, pushSender } = server;
    await server.setLocalTime('07:00');
    await server.runStep(BRIEF_LOOP_NAME);
    const otherServer = await createTestServer({ clock, pushSender });
    clock.advanceTime(FEED_RECOVERY_TIMEOUT_MS);

    await otherServer.context.loops.drainLoops();

    expect(server.listTitles()).toEqual(['Morning brief']);
  });

  it('when two servers run at the same time', async () => {
    const server = await createBriefServer();
    const { clock, pushSender } = server;
    const otherServer = await createTestServer({ clock, pushSender });
    await server.setLocalTime('07:00');

    await Promise.all(
      [server, otherServer].map(({ context }) => context.loops.runStep(BRIEF_LOOP_NAME)),
    );
    await server.drainLoops();

    expect(server.listPayloads()).toHaveLength(1);
  });
});

it('sends today’s brief again at the dev page’s request', async () => {
  const server = await createBriefServer();
  const routes = createBriefRoutes({ getContext: () => server.context });
  const { url, closeListener } = await startLoopbackListener(express().use(routes), 0);
  onTestFinished(closeListener);
  await server.sendPushesAt('07:00');

  await axios.post(`${url}/due-briefs`);

  expect(await server.sendPushesAt('07:00')).toHaveLength(1);
});
