import type { ApiClient } from './apiClient';

/** Returns a client that sends `token`. Weather requests use the plain client and stay anonymous. */
export function createSessionApi(api: ApiClient, token: string): ApiClient {
  return { sendRequest: (request) => api.sendRequest({ ...request, token }) };
}
