import { isEchoCode, TYPE_CODES } from '../raster/pixelCodes';
import type { Raster } from '../raster/raster';

/** About 200 km. A type from farther away says little about an echo. */
const MAX_DISTANCE_PX = 250;

/**
 * One pass of a Manhattan distance transform, from the north-west (`step` 1) or the south-east
 * (`step` -1). Each pixel takes the type of an already visited neighbor that has a nearer source.
 */
function propagateTypes(
  { width, height, types }: Raster,
  distances: Uint8Array,
  step: 1 | -1,
): void {
  let index = step === 1 ? 0 : types.length - 1;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++, index += step) {
      if (distances[index] === 0) {
        continue;
      }
      const horizontalIndex = column === 0 ? index : index - step;
      const verticalIndex = row === 0 ? index : index - step * width;
      const nearerIndex =
        distances[horizontalIndex] <= distances[verticalIndex] ? horizontalIndex : verticalIndex;
      if (distances[nearerIndex] + 1 < distances[index]) {
        distances[index] = distances[nearerIndex] + 1;
        types[index] = types[nearerIndex];
      }
    }
  }
}

function createInitialDistances(types: Uint8Array): Uint8Array {
  const distances = new Uint8Array(types.length);
  for (let index = 0; index < types.length; index++) {
    distances[index] = types[index] === TYPE_CODES.unknown ? MAX_DISTANCE_PX : 0;
  }
  return distances;
}

function clearTypesWithoutEcho({ rates, types }: Raster): void {
  for (let index = 0; index < types.length; index++) {
    if (!isEchoCode(rates[index])) {
      types[index] = TYPE_CODES.unknown;
    }
  }
}

/**
 * Gives each echo of unknown type the nearest known type, in place. The type layer omits light
 * echoes and can be a step older than the rates, so without this snow would be edged with rain.
 */
export function assignNearestTypes(raster: Raster): void {
  const distances = createInitialDistances(raster.types);
  propagateTypes(raster, distances, 1);
  propagateTypes(raster, distances, -1);
  clearTypesWithoutEcho(raster);
}
