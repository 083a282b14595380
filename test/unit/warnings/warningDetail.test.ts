import type { Warning } from '@nordet/core/warnings/warning';
import { selectBulletin, selectWarningFeed } from '@nordet/core/warnings/warningDetail';
import { describe, expect, it } from 'vitest';

import { buildEnvelope } from '../../builders/envelope';
import { MONTREAL, OTTAWA, VANCOUVER } from '../../builders/points';
import { buildSquare, buildWarning, buildWarningArea } from '../../builders/warning';
import { TEST_NOW_MS } from '../../support/fakeClock';

function buildTwoAreaWarning(ottawaArea = buildWarningArea({ textEn: 'Ottawa text' })) {
  const warning = buildWarning({
    polygon: buildSquare(MONTREAL),
    severityColour: 'red',
    textEn: 'Montreal text',
  });
  return { ...warning, areas: [...warning.areas, ottawaArea] };
}

describe('selectBulletin', () => {
  it('prefers the area of the place to a more severe area', () => {
    const { bulletin } = selectBulletin(buildTwoAreaWarning(), [{ point: OTTAWA }]);

    expect(bulletin).toMatchObject({ textEn: 'Ottawa text', severityColour: 'orange' });
  });

  it('skips a place outside the alert', () => {
    const { place } = selectBulletin(buildTwoAreaWarning(), [
      { point: VANCOUVER },
      { point: OTTAWA },
    ]);

    expect(place).toEqual({ point: OTTAWA });
  });

  it('uses the most severe area when the alert covers no place', () => {
    expect(selectBulletin(buildTwoAreaWarning(), []).bulletin.textEn).toBe('Montreal text');
  });

  it('keeps the active bulletin when the alert has ended only at the place', () => {
    const warning = buildTwoAreaWarning(buildWarningArea({ status: 'ended' }));

    expect(selectBulletin(warning, [{ point: OTTAWA }])).toMatchObject({
      bulletin: { textEn: 'Montreal text' },
      hasEndedOnlyAtPlace: true,
    });
  });
});

describe('selectWarningFeed', () => {
  const warning = buildWarning();
  const pointFeed = buildEnvelope([warning]);

  it('falls back on the point response when the alert cannot be loaded', () => {
    const detailFeed = buildEnvelope<Warning>(null, { status: 'unavailable', fetchedAt: null });

    expect(selectWarningFeed(warning.id, detailFeed, pointFeed, TEST_NOW_MS).data).toBe(warning);
  });

  it('prefers the point response to an older cached copy', () => {
    const detailFeed = buildEnvelope(buildWarning(), {
      status: 'stale',
      fetchedAt: '2027-07-13T19:00:00Z',
    });

    expect(selectWarningFeed(warning.id, detailFeed, pointFeed, TEST_NOW_MS).data).toBe(warning);
  });

  it('prefers a fresh copy of the whole alert', () => {
    const detailFeed = buildEnvelope(buildTwoAreaWarning());

    expect(selectWarningFeed(warning.id, detailFeed, pointFeed, TEST_NOW_MS)).toBe(detailFeed);
  });
});
