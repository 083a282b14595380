import { getReadingFreshness } from '@nordet/core/feeds/readingFreshness';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { describe, expect, it } from 'vitest';

import { TEST_NOW, TEST_NOW_MS } from '../../support/fakeClock';

describe('getReadingFreshness', () => {
  it.each([
    ['observation', 90, 'fresh', 'current'],
    ['observation', 91, 'fresh', 'latest'],
    ['observation', 5, 'stale', 'stale'],
    ['forecast', 360, 'fresh', 'current'],
    ['forecast', 361, 'fresh', 'latest'],
    ['forecast', 361, 'unavailable', 'stale'],
  ] as const)('%s aged %i minutes in a %s feed is %s', (kind, ageMinutes, status, expected) => {
    expect(
      getReadingFreshness(kind, TEST_NOW, { status }, TEST_NOW_MS + ageMinutes * MINUTE_MS),
    ).toBe(expected);
  });

  it('does not flag a recent reading while its feed is revalidated', () => {
    expect(
      getReadingFreshness(
        'forecast',
        TEST_NOW,
        { status: 'stale', isRevalidating: true },
        TEST_NOW_MS,
      ),
    ).toBe('current');
  });
});
