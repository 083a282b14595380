import { placeListInputSchema } from '@nordet/core/places/placeList';
import { placeNameSchema } from '@nordet/core/places/savedPlace';
import { expect, it } from 'vitest';

import { buildSavedPlace, HOME } from '../../builders/savedPlace';

it.each([
  ['NUL in a name', [{ ...HOME, name: 'Ho\0me' }]],
  ['an unpaired surrogate in a name', [{ ...HOME, name: 'Home \ud83c' }]],
  ['NUL in a community code', [{ ...HOME, communityCode: '\0' }]],
  ['a creation time in year 0', [{ ...HOME, createdAt: '0000-01-01T00:00:00Z' }]],
  ['one id in two letter cases', [HOME, { ...HOME, id: HOME.id.toUpperCase() }]],
  ['21 places', Array.from({ length: 21 }, () => buildSavedPlace())],
])('refuses a place list with %s', (_description, places) => {
  expect(placeListInputSchema.safeParse({ revision: 0, places }).success).toBe(false);
});

it('removes from a typed name what the server would refuse', () => {
  expect(placeNameSchema.parse('My\0home 🏡\ud83c')).toBe('My home 🏡');
});
