import type { PushPayload } from '@nordet/core/notifications/pushPayload';

/** Builds a push that expires one hour after TEST_NOW. */
export function buildPushPayload(overrides: Partial<PushPayload> = {}): PushPayload {
  return {
    title: 'Morning brief',
    body: 'Rain by noon.',
    data: { kind: 'brief' },
    channel: 'brief',
    collapseId: 'brief',
    expiresAt: '2027-07-13T21:42:00Z',
    ...overrides,
  };
}
