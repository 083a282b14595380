import { pino } from 'pino';
import { expect, it } from 'vitest';

import { parseConfig } from '../../../server/config';
import { connectDatabase } from '../../../server/database/connection';
import { startListener } from '../../../server/http/httpListener';
import { TEST_NOW_MS } from '../../support/fakeClock';
import { createTestServer } from '../../support/testServer';

it('answers an unknown path with a JSON error', async () => {
  const { api } = await createTestServer();

  expect(await api.get('/unknown')).toMatchObject({
    status: 404,
    data: { error: { code: 'NOT_FOUND' } },
  });
});

it('refuses requests beyond RATE_LIMIT_PER_MINUTE', async () => {
  const { api } = await createTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
  await api.get('/health');

  expect(await api.get('/health')).toMatchObject({
    status: 429,
    data: { error: { code: 'RATE_LIMITED' } },
  });
});

it('sends its clock in the Date header', async () => {
  const { api } = await createTestServer();

  const { headers } = await api.get('/health');

  expect(Date.parse(headers.date)).toBe(TEST_NOW_MS);
});

it('names each invalid setting', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow(/DATABASE_URL: .*; PORT: /);
});

it('reports an unreachable database in one line without its password', async () => {
  const { port, closeListener } = await startListener(
    (_request, response) => response.end(),
    0,
    '127.0.0.1',
  );
  await closeListener();

  const connection = connectDatabase(`postgres://user:secret@127.0.0.1:${port}/nordet`, pino());

  await expect(connection).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1(?!.*secret).*$/,
  );
});
