import { expect, it } from 'vitest';

import { createTestServer } from '../../support/testServer';
import { EMAIL, postCodeRequest, repeatRequest, requestCode, verifyCode } from './codeRequests';

const MAIL_UNAVAILABLE = { status: 503, data: { error: { code: 'MAIL_UNAVAILABLE' } } };

it.each(['refusing', 'hanging'] as const)('reports a %s SMTP server', async (mode) => {
  const server = await createTestServer();
  server.inbox.setMode(mode);

  expect(await postCodeRequest(server)).toMatchObject(MAIL_UNAVAILABLE);
});

it('keeps the earlier code valid when a resend fails', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);
  server.inbox.setMode('refusing');

  await postCodeRequest(server);

  expect((await verifyCode(server, code)).status).toBe(200);
});

it('does not count failed deliveries against the address', async () => {
  const server = await createTestServer();
  server.inbox.setMode('refusing');
  await repeatRequest(5, () => postCodeRequest(server));

  server.inbox.setMode('healthy');

  expect((await postCodeRequest(server)).status).toBe(204);
});

it('logs a failed delivery without the address', async () => {
  const server = await createTestServer();
  server.inbox.setMode('refusing');

  await postCodeRequest(server);

  expect(server.logLines).toEqual([expect.not.stringContaining(EMAIL)]);
});
