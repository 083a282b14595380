import { randomUUID } from 'node:crypto';

import { createSavedPlace, type SavedPlace } from '@nordet/core/places/savedPlace';

import { TEST_NOW_MS } from '../support/fakeClock';
import { MONTREAL, OTTAWA, VANCOUVER } from './points';

/** Builds a pin in Ottawa named "Home". */
export function buildSavedPlace(overrides: Partial<SavedPlace> = {}): SavedPlace {
  const draft = { ...OTTAWA, name: 'Home', communityCode: null };
  return { ...createSavedPlace(draft, randomUUID(), TEST_NOW_MS), ...overrides };
}

export const HOME = buildSavedPlace();
export const WORK = buildSavedPlace({ ...MONTREAL, name: 'Work', sortOrder: 1 });
export const COTTAGE = buildSavedPlace({ ...VANCOUVER, name: 'Cottage', sortOrder: 2 });
