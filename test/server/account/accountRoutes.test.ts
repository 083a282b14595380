import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { OTTAWA } from '../../builders/points';
import { signInUser, type SignedInUser } from '../../support/signInUser';
import { createTestServer, type TestServer } from '../../support/testServer';

const QUIET_HOURS = { enabled: true, start: '22:00', end: '07:00', timezone: 'America/St_Johns' };
const TOMORROW = '2027-07-14T20:42:00Z';

async function fillAccount({ api }: SignedInUser) {
  await api.patch('/account', { analyticsConsent: true });
  await api.post('/analytics/events', { events: [{ name: 'screen_viewed' }] });
  await api.put('/quiet-hours', QUIET_HOURS);
  for (const revision of [0, 1]) {
    await api.put('/places', { revision, places: [{ id: randomUUID(), name: 'Home', ...OTTAWA }] });
  }
}

async function countRowsByTable({ database }: TestServer) {
  const { rows } = await database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const entries = rows.map(async ({ tablename }) => [
    tablename,
    (await database.query(`SELECT FROM ${tablename}`)).rowCount,
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

it('returns a new account with no quiet hours and no subscription', async () => {
  const { api, user } = await signInUser(await createTestServer());

  expect((await api.get('/account')).data).toMatchObject({
    user,
    quietHours: null,
    morningBrief: null,
    subscription: { status: 'none' },
  });
});

it.each([
  { elapsedMs: DAY_MS - 1, expectedTier: 'pro' },
  { elapsedMs: DAY_MS, expectedTier: 'free' },
])(
  'reports tier $expectedTier after $elapsedMs ms of a one-day entitlement',
  async ({ elapsedMs, expectedTier }) => {
    const server = await createTestServer();
    const { api } = await signInUser(server, { proExpiresAt: TOMORROW });

    server.clock.advanceTime(elapsedMs);

    expect((await api.get('/account')).data.user.tier).toBe(expectedTier);
  },
);

it('changes only the fields that a patch names', async () => {
  const { api } = await signInUser(await createTestServer());
  await api.patch('/account', { interestProfile: 'cyclists' });

  await api.patch('/account', { locale: 'fr' });

  expect((await api.get('/account')).data.user).toMatchObject({
    interestProfile: 'cyclists',
    locale: 'fr',
  });
});

it('clears the interest profile with null', async () => {
  const { api } = await signInUser(await createTestServer());
  await api.patch('/account', { interestProfile: 'cyclists' });

  await api.patch('/account', { interestProfile: null });

  expect((await api.get('/account')).data.user.interestProfile).toBeNull();
});

it('does not let a patch set the tier or the address', async () => {
  const { api, user } = await signInUser(await createTestServer());

  await api.patch('/account', { tier: 'pro', proExpiresAt: TOMORROW, email: 'other@example.com' });

  expect((await api.get('/account')).data.user).toEqual(user);
});

it('replaces the quiet hours', async () => {
  const { api } = await signInUser(await createTestServer());
  await api.put('/quiet-hours', { ...QUIET_HOURS, start: '20:00' });

  await api.put('/quiet-hours', QUIET_HOURS);

  expect((await api.get('/account')).data.quietHours).toEqual(QUIET_HOURS);
});

it('refuses quiet hours in an unknown time zone', async () => {
  const { api } = await signInUser(await createTestServer());

  const { data } = await api.put('/quiet-hours', { ...QUIET_HOURS, timezone: 'America/Ottawa' });

  expect(data.error.message).toBe('timezone: expected an IANA time zone');
});

it('deletes every row of an account, and no other', async () => {
  const server = await createTestServer();
  await fillAccount(await signInUser(server));
  const expectedCounts = await countRowsByTable(server);
  const phone = await signInUser(server);
  await fillAccount(phone);

  await phone.api.delete('/account');

  expect(await countRowsByTable(server)).toEqual(expectedCounts);
});

it('signs out the other phones of a deleted account', async () => {
  const server = await createTestServer();
  const phone = await signInUser(server);
  const otherPhone = await signInUser(server, { email: phone.user.email });

  await phone.api.delete('/account');

  expect((await otherPhone.api.get('/places')).status).toBe(401);
});
