import { getPlaceName } from '@nordet/core/places/placeCommunity';
import { placeNameSchema } from '@nordet/core/places/savedPlace';
import { expect, it } from 'vitest';

import { buildSavedPlace } from '../../builders/savedPlace';

const SUDBURY_CODE = 'on-174';

it('translates the name of a community that was not renamed', () => {
  const place = buildSavedPlace({ name: 'Greater Sudbury', communityCode: SUDBURY_CODE });

  expect(getPlaceName(place, 'fr')).toBe('Grand Sudbury');
});

it('keeps the name of a renamed community', () => {
  const place = buildSavedPlace({ name: 'Mum', communityCode: SUDBURY_CODE });

  expect(getPlaceName(place, 'fr')).toBe('Mum');
});

it('collapses the whitespace of a name', () => {
  expect(placeNameSchema.parse('  Lake \n house ')).toBe('Lake house');
});

it.each(['   ', 'x'.repeat(61)])('rejects the name "%s"', (name) => {
  expect(placeNameSchema.safeParse(name).success).toBe(false);
});
