import type { PastWarning, PastWildfire, PlaceHistory } from '@nordet/core/history/placeHistory';

import { TEST_NOW } from '../support/fakeClock';
import { buildWildfire } from './hazards';

/** Builds a yellow heat warning from 4:15 am to 8:30 pm on Saturday, July 10, in Ottawa. */
export function buildPastWarning(overrides: Partial<PastWarning> = {}): PastWarning {
  return {
    id: 'past-1',
    type: 'warning',
    event: 'heat warning',
    eventFr: 'avertissement de chaleur',
    severityColour: 'yellow',
    startedAt: '2027-07-10T08:15:00Z',
    endedAt: '2027-07-11T00:30:00Z',
    ...overrides,
  };
}

export function buildPastWildfire(overrides: Partial<PastWildfire> = {}): PastWildfire {
  return { ...buildWildfire(), isActive: true, lastSeenAt: TEST_NOW, changes: [], ...overrides };
}

export function buildRecordedPeriods(startsAt: string): PlaceHistory['recordedPeriods'] {
  return [
    { feedName: 'warnings', startsAt, endsAt: TEST_NOW },
    { feedName: 'wildfires', startsAt, endsAt: TEST_NOW },
  ];
}

/** Builds 30 quiet days, all of them recorded. */
export function buildHistory(overrides: Partial<PlaceHistory> = {}): PlaceHistory {
  const recordedPeriods = buildRecordedPeriods('2027-06-01T00:00:00Z');
  return { warnings: [], wildfires: [], recordedPeriods, ...overrides };
}
