import { expect, it } from 'vitest';
import { z } from 'zod';

import {
  loadResponseCache,
  MAX_EVICTABLE_RESPONSE_COUNT,
} from '../../../services/storage/responseCache';
import { createPlacesDatabase } from '../../support/placesDatabase';

const FIRST_REQUEST = { path: '/weather', point: { lat: 45.42, lon: -75.7 } };

/** Writes FIRST_REQUEST's response, fills the cache with others, and loads it again. */
async function loadFilledCache(savedPlaces) {
  const database = await createPlacesDatabase([]);
  const cache = await loadResponseCache(database, () => savedPlaces);
  await cache.writeResponse(FIRST_REQUEST, 'first');
  for (let index = 0; index < MAX_EVICTABLE_RESPONSE_COUNT; index++) {
    await cache.writeResponse({ path: '/weather', point: { lat: 50, lon: -index } }, 'other');
  }
  return loadResponseCache(database, () => savedPlaces);
}

it('evicts the oldest response', async () => {
  const cache = await loadFilledCache([]);

  expect(cache.readResponse(FIRST_REQUEST, z.string())).toBeUndefined();
});

it('keeps the response of a saved place', async () => {
  const cache = await loadFilledCache([{ lat: 45.4215, lon: -75.6972 }]);

  expect(cache.readResponse(FIRST_REQUEST, z.string())).toBe('first');
});
