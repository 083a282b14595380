import { isNearCanada } from '@nordet/core/geo/canada';
import {
  coordinatesSchema,
  roundCoordinates,
  type Coordinates,
} from '@nordet/core/geo/coordinates';
import { z } from 'zod';

import { HttpError } from './httpError';
import { parseInput } from './requestInput';

const degreesSchema = z
  .string('expected one value in decimal degrees')
  .trim()
  .regex(/^[-+]?\d{1,3}(\.\d{1,20})?$/, 'expected decimal degrees, such as 45.42')
  .transform(Number);

const pointQuerySchema = z.compile(
  z.object({ lat: degreesSchema, lon: degreesSchema }).pipe(coordinatesSchema),
);

/** Returns `lat` and `lon` rounded to their grid cell. Answers 422 for a point outside Canada. */
export function parsePointQuery(query: unknown): Coordinates {
  const point = roundCoordinates(parseInput(pointQuerySchema, query));
  if (!isNearCanada(point)) {
    throw new HttpError(422, 'OUTSIDE_CANADA', 'lat and lon must be a point in Canada');
  }
  return point;
}
