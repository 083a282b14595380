import type { ApiClient } from '../../services/api/apiClient';
import { hasStatusCode } from '../../services/api/apiError';
import type { Runtime } from '../runtime/runtime';
import { useRuntime } from '../runtime/runtimeContext';
import { useFeed, type FeedResource, type FeedResult } from './useFeed';

/** A 403 means an outdated tier and a 404 an unsent place, so both sync before one more attempt. */
function createProApi({ api, accountStore, syncStore }: Runtime): ApiClient {
  return {
    async sendRequest(request) {
      const token = accountStore.getState().session?.token;
      try {
        return await api.sendRequest({ ...request, token });
      } catch (error) {
        if (!hasStatusCode(error, 403) && !hasStatusCode(error, 404)) {
          throw error;
        }
        await syncStore.getState().requestSync();
        return api.sendRequest({ ...request, token });
      }
    },
  };
}

/** Reads a feed that the server gives only to a Pro account. */
export function useProFeed<Data>(resource: FeedResource<Data>): FeedResult<Data> {
  return useFeed({ ...resource, api: createProApi(useRuntime()) });
}
