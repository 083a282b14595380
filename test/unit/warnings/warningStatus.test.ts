import { HOUR_MS, MINUTE_MS } from '@nordet/core/time/durations';
import { resolveWarningStatus } from '@nordet/core/warnings/warningStatus';
import { describe, expect, it } from 'vitest';

import { buildEnvelope } from '../../builders/envelope';
import { MONTREAL, OTTAWA } from '../../builders/points';
import { buildWarning } from '../../builders/warning';
import { TEST_NOW_MS } from '../../support/fakeClock';

describe('resolveWarningStatus', () => {
  it('confirms an empty list from a fresh feed', () => {
    const result = resolveWarningStatus(buildEnvelope([]), OTTAWA, TEST_NOW_MS);

    expect(result).toMatchObject({ status: 'available', warnings: [] });
  });

  it.each(['stale', 'unavailable', 'not-covered'] as const)(
    'is unavailable for a %s feed',
    (status) => {
      const feed = buildEnvelope([], { status });

      expect(resolveWarningStatus(feed, OTTAWA, TEST_NOW_MS).status).toBe('unavailable');
    },
  );

  it('is unavailable for a fresh feed without data', () => {
    expect(resolveWarningStatus(buildEnvelope<[]>(null), OTTAWA, TEST_NOW_MS).status).toBe(
      'unavailable',
    );
  });

  it.each([
    ['available', 15 * MINUTE_MS],
    ['unavailable', 15 * MINUTE_MS + 1],
  ])('is %s %i ms after the last fetch', (expected, ageMs) => {
    expect(resolveWarningStatus(buildEnvelope([]), OTTAWA, TEST_NOW_MS + ageMs).status).toBe(
      expected,
    );
  });

  it('is loading while an old empty list is revalidated', () => {
    const feed = { ...buildEnvelope([], { status: 'stale' }), isRevalidating: true };

    expect(resolveWarningStatus(feed, OTTAWA, TEST_NOW_MS).status).toBe('loading');
  });

  it('sorts the most severe alert first', () => {
    const feed = buildEnvelope([
      buildWarning({ id: 'orange', severityColour: 'orange' }),
      buildWarning({ id: 'red', severityColour: 'red' }),
    ]);

    const { warnings } = resolveWarningStatus(feed, OTTAWA, TEST_NOW_MS);

    expect(warnings.map(({ id }) => id)).toEqual(['red', 'orange']);
  });

  it('omits an alert that does not contain the precise point', () => {
    const feed = buildEnvelope([buildWarning()]);

    expect(resolveWarningStatus(feed, MONTREAL, TEST_NOW_MS).warnings).toEqual([]);
  });

  it('keeps an expired alert that a fresh feed still lists', () => {
    const feed = buildEnvelope([
      buildWarning({ expiresAt: '2027-07-13T20:40:00Z', hazardEndsAt: null }),
    ]);

    expect(resolveWarningStatus(feed, OTTAWA, TEST_NOW_MS).warnings).toHaveLength(1);
  });

  it('keeps a last known alert whose hazard outlasts its bulletin', () => {
    const warning = buildWarning({ hazardEndsAt: '2027-07-14T12:00:00Z' });
    const feed = buildEnvelope([warning], { status: 'stale' });

    expect(resolveWarningStatus(feed, OTTAWA, TEST_NOW_MS + 3 * HOUR_MS).warnings).toHaveLength(1);
  });

  it('drops a last known alert after its bulletin and hazard have both passed', () => {
    const feed = buildEnvelope([buildWarning()], { status: 'stale' });

    expect(resolveWarningStatus(feed, OTTAWA, TEST_NOW_MS + 3 * HOUR_MS).warnings).toEqual([]);
  });
});
