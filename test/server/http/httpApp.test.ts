import { expect, it } from 'vitest';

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
