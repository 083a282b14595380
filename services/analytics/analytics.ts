import type { AnalyticsEvent } from '@nordet/core/account/analyticsEvent';

import { emptyBodySchema, type ApiClient } from '../api/apiClient';

export interface Analytics {
  /** Does nothing without consent. `properties` must hold no location, name or address. */
  track(name: string, properties?: AnalyticsEvent['properties']): void;
}

/** `getConsentingToken` returns the session's token while its user consents, and null otherwise. */
export function createAnalytics(
  api: ApiClient,
  getConsentingToken: () => string | null,
): Analytics {
  return {
    track(name, properties) {
      const token = getConsentingToken();
      if (token === null) {
        return;
      }
      api
        .sendRequest({
          method: 'POST',
          path: '/analytics/events',
          token,
          body: { events: [{ name, properties }] },
          responseSchema: emptyBodySchema,
        })
        // An undelivered event is dropped: a queue could outlive the consent.
        .catch(() => undefined);
    },
  };
}
