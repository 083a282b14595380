import { MINUTE_MS } from '@nordet/core/time/durations';
import { expect, it } from 'vitest';

import { MAX_SESSION_COUNT } from '../../../server/auth/sessionRepository';
import { signInUser } from '../../support/signInUser';
import { createTestServer } from '../../support/testServer';
import {
  EMAIL,
  getWrongCode,
  postCodeRequest,
  repeatRequest,
  requestCode,
  verifyCode,
} from './codeRequests';

it('creates a free account without analytics consent at the first sign-in', async () => {
  const server = await createTestServer();

  const { data } = await verifyCode(server, await requestCode(server, EMAIL, 'fr'));

  expect(data.user).toMatchObject({
    email: EMAIL,
    locale: 'fr',
    tier: 'free',
    analyticsConsent: false,
  });
});

it('returns a token that authenticates requests', async () => {
  const server = await createTestServer();
  const { data } = await verifyCode(server, await requestCode(server));

  const response = await server.api.get('/account', {
    headers: { authorization: `Bearer ${data.token}` },
  });

  expect(response.data.user).toEqual(data.user);
});

it('writes the mail in the requested language', async () => {
  const server = await createTestServer();

  const code = await requestCode(server, EMAIL, 'fr');

  expect(server.inbox.listMessages()).toMatchObject([
    { to: EMAIL, subject: `${code} est votre code de connexion Nordet` },
  ]);
});

it('ignores the case and outer spaces of the address', async () => {
  const server = await createTestServer();
  const { user } = await signInUser(server, { email: EMAIL });
  const code = await requestCode(server, ' Marie@Example.com');

  const { data } = await verifyCode(server, code, 'MARIE@example.com ');

  expect(data.user.id).toBe(user.id);
});

it('accepts a code once under concurrent requests', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);

  const responses = await repeatRequest(4, () => verifyCode(server, code));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

it.each([
  { ageMs: 10 * MINUTE_MS - 1, expectedStatus: 200 },
  { ageMs: 10 * MINUTE_MS, expectedStatus: 401 },
])('answers $expectedStatus to a code that is $ageMs ms old', async ({ ageMs, expectedStatus }) => {
  const server = await createTestServer();
  const code = await requestCode(server);

  server.clock.advanceTime(ageMs);

  expect((await verifyCode(server, code)).status).toBe(expectedStatus);
});

it.each([
  { attemptCount: 4, expectedStatus: 200 },
  { attemptCount: 5, expectedStatus: 401 },
])(
  'answers $expectedStatus after $attemptCount concurrent wrong attempts',
  async ({ attemptCount, expectedStatus }) => {
    const server = await createTestServer();
    const code = await requestCode(server);

    await repeatRequest(attemptCount, () => verifyCode(server, getWrongCode(code)));

    expect((await verifyCode(server, code)).status).toBe(expectedStatus);
  },
);

it('refuses a code that was sent to another address', async () => {
  const server = await createTestServer();
  const code = await requestCode(server, 'other@example.com');

  expect((await verifyCode(server, code)).status).toBe(401);
});

it('answers a code request alike with and without an account', async () => {
  const server = await createTestServer();
  await signInUser(server, { email: EMAIL });

  const known = await postCodeRequest(server, EMAIL);
  const unknown = await postCodeRequest(server, 'nobody@example.com');

  expect([known.status, known.headers, known.data]).toEqual([
    unknown.status,
    unknown.headers,
    unknown.data,
  ]);
});

it('stores neither the code nor the token in plain text', async () => {
  const server = await createTestServer();
  const code = await requestCode(server);
  const { data } = await verifyCode(server, code);

  const { rows } = await server.database.query(
    'SELECT code_hash || token_hash AS hashes FROM email_codes, sessions',
  );

  expect(rows[0].hashes.toString()).not.toMatch(new RegExp(`${code}|${data.token}`));
});

it('ends only the session that signs out', async () => {
  const server = await createTestServer();
  const phones = await repeatRequest(2, () => signInUser(server, { email: EMAIL }));

  await phones[0].api.post('/auth/sign-out');

  const responses = await Promise.all(phones.map(({ api }) => api.get('/account')));
  expect(responses.map(({ status }) => status)).toEqual([401, 200]);
});

it('ends the oldest session past the limit', async () => {
  const server = await createTestServer();
  const oldestPhone = await signInUser(server, { email: EMAIL });
  server.clock.advanceTime(MINUTE_MS);

  for (let index = 0; index < MAX_SESSION_COUNT; index += 1) {
    await signInUser(server, { email: EMAIL });
  }

  expect((await oldestPhone.api.get('/account')).status).toBe(401);
});

it('answers 401 on every account route without a token', async () => {
  const { api } = await createTestServer();

  const responses = await Promise.all([
    api.get('/account'),
    api.patch('/account', {}),
    api.delete('/account'),
    api.get('/places'),
    api.put('/places', {}),
    api.put('/quiet-hours', {}),
    api.post('/analytics/events', {}),
    api.post('/auth/sign-out'),
  ]);

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([401]));
});
