import { readFileSync } from 'node:fs';

import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { beforeEach, describe, expect, it } from 'vitest';

import { TEST_DATABASE_URL } from '../../support/testDatabase';
import { createTestServer } from '../../support/testServer';

const STORED_SESSION = { headers: { authorization: 'Bearer stored-token' } };

/** Rebuilds the database with its first `migrationCount` migrations and the rows of `fileName`. */
async function restoreDatabase(migrationCount: number, fileName: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await runner({
    dbClient: client,
    dir: 'server/migrations',
    direction: 'up',
    count: migrationCount,
    migrationsTable: 'schema_migrations',
    log: () => undefined,
  });
  await client.query(readFileSync(`test/fixtures/formats/${fileName}`, 'utf8'));
  await client.end();
}

describe('server format 1', () => {
  beforeEach(() => restoreDatabase(17, 'server-1.sql'));

  it('keeps the account and its settings', async () => {
    const { api } = await createTestServer();

    const { data } = await api.get('/account', STORED_SESSION);

    expect(data).toMatchObject({
      user: { email: 'stored@example.com', tier: 'pro', interestProfile: 'gardeners' },
      quietHours: { enabled: true, start: '21:30', end: '06:30' },
      morningBrief: { time: '06:45', onlyWhenNeeded: true },
      subscription: { plan: 'yearly', expiresAt: '2028-01-08T14:00:00Z' },
    });
  });

  it('keeps the places and their revision', async () => {
    const { api } = await createTestServer();

    const { data } = await api.get('/places', STORED_SESSION);

    expect(data).toMatchObject({
      revision: 7,
      places: [{ name: 'École', interests: ['frost'], dropOffTime: '08:15', notify: false }],
    });
  });

  it('keeps the registered device', async () => {
    const { api, pushSender } = await createTestServer();

    await api.post('/devices/test', {}, STORED_SESSION);

    expect(pushSender.sentPushes).toHaveLength(1);
  });
});
