import type { FeedEnvelope } from '@nordet/core/feeds/envelope';

import { TEST_NOW } from '../support/fakeClock';

export function buildEnvelope<Data>(
  data: Data | null,
  overrides: Partial<FeedEnvelope<Data>> = {},
): FeedEnvelope<Data> {
  return { status: 'fresh', fetchedAt: TEST_NOW, data, ...overrides };
}
