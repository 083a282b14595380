import {
  countItems,
  listHistoryDays,
  listUnrecordedRanges,
} from '@nordet/core/history/historyDays';
import { describe, expect, it } from 'vitest';

import {
  buildHistory,
  buildPastWarning,
  buildPastWildfire,
  buildRecordedPeriods,
} from '../../builders/history';
import { TEST_NOW, TEST_NOW_MS } from '../../support/fakeClock';

function listDays(overrides: Parameters<typeof buildHistory>[0] = {}) {
  return listHistoryDays(buildHistory(overrides), 'America/Toronto', TEST_NOW_MS);
}

function listEntries(overrides: Parameters<typeof buildHistory>[0]) {
  return listDays(overrides).flatMap(({ entries }) => entries);
}

function buildChange(kind: 'reported' | 'updated', changedAt: string, hectares = 15) {
  return { kind, changedAt, hectares, stage: 'out-of-control' } as const;
}

describe('alerts in history', () => {
  it('are listed under the local day on which they started', () => {
    const warnings = [buildPastWarning({ startedAt: '2027-07-10T03:30:00Z' })];

    expect(listEntries({ warnings })).toMatchObject([{ date: '2027-07-09' }]);
  });

  it('are listed under the first day if they started before it', () => {
    const warnings = [buildPastWarning({ startedAt: '2027-06-01T12:00:00Z' })];

    expect(listEntries({ warnings })).toMatchObject([{ date: '2027-06-14' }]);
  });

  it('give each day the most severe tone that was in effect', () => {
    const warnings = [
      buildPastWarning({ endedAt: null }),
      buildPastWarning({ severityColour: 'red' }),
    ];

    const tones = listDays({ warnings }).map(({ tone }) => tone);

    expect(tones.slice(-5)).toEqual([null, 'red', 'yellow', 'yellow', 'yellow']);
  });
});

describe('fires in history', () => {
  it('have one entry for a day, with the last size of that day', () => {
    const changes = [
      buildChange('reported', '2027-07-12T14:00:00Z'),
      buildChange('updated', '2027-07-12T22:00:00Z', 90),
    ];

    const entries = listEntries({ wildfires: [buildPastWildfire({ changes })] });

    expect(entries).toMatchObject([{ changeKind: 'reported', hectares: 90 }]);
  });

  it('count once over several days', () => {
    const changes = [
      buildChange('reported', '2027-07-11T14:00:00Z'),
      buildChange('updated', TEST_NOW),
    ];

    const days = listDays({ wildfires: [buildPastWildfire({ changes })] });

    expect(countItems(days, 'wildfire')).toBe(1);
  });

  it('are listed even if they have burned without a change for 30 days', () => {
    const entries = listEntries({ wildfires: [buildPastWildfire()] });

    expect(entries).toMatchObject([{ changeKind: 'unchanged', date: '2027-07-13' }]);
  });
});

describe('unrecorded days', () => {
  it('are none when both feeds were polled throughout', () => {
    expect(listUnrecordedRanges(listDays())).toEqual([]);
  });

  it('include the day on which recording started', () => {
    const days = listDays({ recordedPeriods: buildRecordedPeriods('2027-07-01T16:00:00Z') });

    expect(listUnrecordedRanges(days)).toEqual([
      { firstDate: '2027-06-14', lastDate: '2027-07-01' },
    ]);
  });

  it('include today when only the warnings are out of date', () => {
    const [warnings, wildfires] = buildHistory().recordedPeriods;

    const days = listDays({
      recordedPeriods: [{ ...warnings, endsAt: '2027-07-13T20:20:00Z' }, wildfires],
    });

    expect(listUnrecordedRanges(days)).toEqual([
      { firstDate: '2027-07-13', lastDate: '2027-07-13' },
    ]);
  });
});
