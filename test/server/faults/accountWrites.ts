import { randomUUID } from 'node:crypto';

import { buildSavedPlace } from '../../builders/savedPlace';
import type { SignedInUser } from '../../support/signInUser';
import { OVERNIGHT_QUIET_HOURS } from '../notifications/notificationServer';

/** Builds one valid request for each route that stores what a Pro user sends. */
export function buildAccountWrites(timezone = 'America/Toronto') {
  return [
    {
      method: 'PATCH',
      url: '/account',
      data: { analyticsConsent: true, locale: 'fr', interestProfile: null },
    },
    { method: 'PUT', url: '/quiet-hours', data: { ...OVERNIGHT_QUIET_HOURS, timezone } },
    {
      method: 'PUT',
      url: '/morning-brief',
      data: { enabled: true, time: '07:00', timezone, onlyWhenNeeded: false },
    },
    { method: 'PUT', url: '/places', data: { revision: 0, places: [buildSavedPlace()] } },
    { method: 'POST', url: '/devices', data: { token: randomUUID(), platform: 'ios' } },
    {
      method: 'POST',
      url: '/analytics/events',
      data: { events: [{ name: 'screen_viewed', properties: { screen: 'today' } }] },
    },
  ];
}

/** Rejects unless every request succeeds. */
export async function sendWrites({ api }: SignedInUser, requests: object[] = buildAccountWrites()) {
  for (const request of requests) {
    await api.request({ ...request, validateStatus: (status) => status < 300 });
  }
}
