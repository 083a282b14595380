import { describe, expect, it } from 'vitest';

import { assignNearestTypes } from '../../../server/radar/ingestion/nearestTypes';
import { TYPE_CODES } from '../../../server/radar/raster/pixelCodes';
import { buildDryRaster, drawEcho } from '../../builders/raster';

/** Returns the type given to an untyped echo at column 100 and row 100. */
function getAssignedType(knownTypes: { column: number; row: number; typeCode: number }[]) {
  const raster = drawEcho(buildDryRaster(), { size: 1, typeCode: TYPE_CODES.unknown });
  for (const { column, row, typeCode } of knownTypes) {
    raster.types[row * raster.width + column] = typeCode;
  }
  assignNearestTypes(raster);
  return raster.types[100 * raster.width + 100];
}

describe('assignNearestTypes', () => {
  it.each([
    [95, 95],
    [105, 95],
    [95, 105],
    [105, 105],
  ])('prefers snow at (%i, %i) to more distant rain', (column, row) => {
    const typeCode = getAssignedType([
      { column, row, typeCode: TYPE_CODES.snow },
      { column: 85, row: 100, typeCode: TYPE_CODES.rain },
      { column: 115, row: 100, typeCode: TYPE_CODES.rain },
    ]);

    expect(typeCode).toBe(TYPE_CODES.snow);
  });

  it('leaves the type unknown when the nearest is 300 pixels away', () => {
    const typeCode = getAssignedType([{ column: 400, row: 100, typeCode: TYPE_CODES.snow }]);

    expect(typeCode).toBe(TYPE_CODES.unknown);
  });
});
