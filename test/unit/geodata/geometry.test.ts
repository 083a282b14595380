import { multiPolygonSchema } from '@nordet/core/geo/geometry';
import { expect, it } from 'vitest';

const OPEN_RING = [
  [-76, 45],
  [-75, 45],
  [-75, 46],
];

function isRingAccepted(ring: unknown) {
  return multiPolygonSchema.safeParse({ type: 'MultiPolygon', coordinates: [[ring]] }).success;
}

it('accepts a ring of four positions', () => {
  expect(isRingAccepted([...OPEN_RING, [-76, 45]])).toBe(true);
});

it.each([
  ['three positions', OPEN_RING],
  ['a position of one number', [...OPEN_RING, [-76]]],
  ['a coordinate as text', [...OPEN_RING, [-76, '45']]],
  ['an infinite coordinate', [...OPEN_RING, [-76, Infinity]]],
  ['a null position', [...OPEN_RING, null]],
])('rejects a ring with %s', (_description, ring) => {
  expect(isRingAccepted(ring)).toBe(false);
});
