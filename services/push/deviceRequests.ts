import { emptyBodySchema, type ApiClient } from '../api/apiClient';
import type { PushGateway } from './pushGateway';

/** Gives the server this phone's push token. */
export async function registerDevice(sessionApi: ApiClient, push: PushGateway): Promise<void> {
  await sessionApi.sendRequest({
    method: 'POST',
    path: '/devices',
    body: await push.register(),
    responseSchema: emptyBodySchema,
  });
}

export async function requestTestPush(sessionApi: ApiClient): Promise<void> {
  await sessionApi.sendRequest({
    method: 'POST',
    path: '/devices/test',
    responseSchema: emptyBodySchema,
  });
}
