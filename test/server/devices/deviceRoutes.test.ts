import { describe, expect, it } from 'vitest';

import { TEST_PUSH_LIMIT } from '../../../server/devices/devicesFeature';
import { signInDevice } from '../../support/signInDevice';
import { signInUser } from '../../support/signInUser';
import { createTestServer, type TestServer } from '../../support/testServer';
import { repeatRequest } from '../auth/codeRequests';

async function listDevices({ database }: TestServer) {
  return (await database.query('SELECT token, user_id AS "userId" FROM devices')).rows;
}

describe('POST /devices', () => {
  it('requires a session', async () => {
    const { api } = await createTestServer();

    expect((await api.post('/devices', { token: 'abc', platform: 'ios' })).status).toBe(401);
  });

  it('refuses a token that would change the path of an APNs request', async () => {
    const { api } = await signInUser(await createTestServer());

    expect((await api.post('/devices', { token: '../abc', platform: 'ios' })).status).toBe(400);
  });

  it('moves a token to the session that registered it last', async () => {
    const server = await createTestServer();
    const { deviceToken: token } = await signInDevice(server);
    const { api, user } = await signInUser(server);

    await api.post('/devices', { token, platform: 'ios' });

    expect(await listDevices(server)).toEqual([{ token, userId: user.id }]);
  });

  it('replaces the token of a session when it rotates', async () => {
    const server = await createTestServer();
    const { api } = await signInDevice(server);

    await api.post('/devices', { token: 'rotated', platform: 'ios' });

    expect(await listDevices(server)).toMatchObject([{ token: 'rotated' }]);
  });

  it('keeps the token only until sign-out', async () => {
    const server = await createTestServer();
    const { api } = await signInDevice(server);

    await api.post('/auth/sign-out');

    expect(await listDevices(server)).toEqual([]);
  });
});

describe('POST /devices/test', () => {
  it('sends to the calling phone only, in the user’s language', async () => {
    const server = await createTestServer();
    const { api, user, deviceToken } = await signInDevice(server, { locale: 'fr' });
    await signInDevice(server, { email: user.email });

    await api.post('/devices/test');

    expect(server.pushSender.sentPushes).toMatchObject([
      { token: deviceToken, payload: { title: 'Notification d’essai' } },
    ]);
  });

  it('answers 409 to a phone that has not registered', async () => {
    const { api } = await signInUser(await createTestServer());

    expect((await api.post('/devices/test')).status).toBe(409);
  });

  it('answers 502 when the send fails', async () => {
    const server = await createTestServer();
    const { api, deviceToken } = await signInDevice(server);
    server.pushSender.setResult(deviceToken, { status: 'failed', reason: 'APNs 503 Shutdown' });

    expect((await api.post('/devices/test')).status).toBe(502);
  });

  it('answers 429 past its rate limit', async () => {
    const { api } = await signInDevice(await createTestServer());
    await repeatRequest(TEST_PUSH_LIMIT.maxRequestCount, () => api.post('/devices/test'));

    expect((await api.post('/devices/test')).status).toBe(429);
  });
});
