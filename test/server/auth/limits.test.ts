import { DAY_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { createTestServer } from '../../support/testServer';
import { EMAIL, postCodeRequest, repeatRequest } from './codeRequests';

const JSON_HEADERS = { headers: { 'content-type': 'application/json' } };

it('limits the codes of one address across processes', async () => {
  const [first, second] = [await createTestServer(), await createTestServer()];
  await repeatRequest(5, () => postCodeRequest(first));

  const response = await postCodeRequest(second, EMAIL.toUpperCase());

  expect([response.status, response.headers['retry-after']]).toEqual([429, '900']);
});

it('sends codes again once the window has passed', async () => {
  const server = await createTestServer();
  await repeatRequest(6, () => postCodeRequest(server));

  server.clock.advanceTime(15 * MINUTE_MS);

  expect((await postCodeRequest(server)).status).toBe(204);
});

it('limits the code requests of one client across addresses', async () => {
  const server = await createTestServer();
  await repeatRequest(100, () => postCodeRequest(server));

  expect((await postCodeRequest(server, 'other@example.com')).status).toBe(429);
});

it('deletes expired codes and counters', async () => {
  const server = await createTestServer();
  await postCodeRequest(server);
  server.clock.advanceTime(DAY_MS);

  await server.context.tasks.runTasks();

  const { rows } = await server.database.query(
    'SELECT 1 FROM email_codes UNION SELECT 1 FROM rate_limits',
  );
  expect(rows).toEqual([]);
});

it('refuses an oversized body', async () => {
  const server = await createTestServer();

  expect((await postCodeRequest(server, 'a'.repeat(70_000))).status).toBe(413);
});

it('refuses a deeply nested body', async () => {
  const { api } = await createTestServer();
  const body = `{"email":"${EMAIL}","extra":${'['.repeat(20_000)}${']'.repeat(20_000)}}`;

  const { data } = await api.post('/auth/code', Buffer.from(body), JSON_HEADERS);

  expect(data.error).toEqual({
    code: 'INVALID_INPUT',
    message: 'The request body is nested more than 8 levels deep',
  });
});

it('refuses malformed JSON', async () => {
  const { api } = await createTestServer();

  expect((await api.post('/auth/code', Buffer.from('{"email":'), JSON_HEADERS)).status).toBe(400);
});
