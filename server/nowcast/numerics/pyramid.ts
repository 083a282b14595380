import { CODES_PER_DECADE, DRY_CODE, NO_DATA_CODE } from '../../radar/raster/pixelCodes';
import type { Raster } from '../../radar/raster/raster';
import { createField, type Field } from './field';

/** Motion estimation treats a dry pixel as one decade below the weakest echo. */
export const DRY_LOG_RATE = -CODES_PER_DECADE;

function divideByCounts({ width, height, values }: Field, counts: Uint16Array): Field {
  return { width, height, values: values.map((sum, index) => sum / counts[index]) };
}

/** Returns the mean log rate of each `scale` x `scale` square, or NaN where it has no data. */
export function downsampleRates({ width, height, rates }: Raster, scale: number): Field {
  const field = createField(Math.ceil(width / scale), Math.ceil(height / scale));
  const knownCounts = new Uint16Array(field.values.length);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / scale) * field.width;
    for (let column = 0; column < field.width; column++) {
      const endIndex = y * width + Math.min(width, (column + 1) * scale);
      let sum = 0;
      let knownCount = 0;
      for (let index = y * width + column * scale; index < endIndex; index++) {
        const code = rates[index];
        if (code !== NO_DATA_CODE) {
          sum += code === DRY_CODE ? DRY_LOG_RATE : code;
          knownCount++;
        }
      }
      field.values[rowOffset + column] += sum;
      knownCounts[rowOffset + column] += knownCount;
    }
  }
  return divideByCounts(field, knownCounts);
}

/** Returns the mean of the known values of each 2 x 2 square, or NaN where it has none. */
export function halveField({ width, height, values }: Field): Field {
  const field = createField(Math.ceil(width / 2), Math.ceil(height / 2));
  const knownCounts = new Uint16Array(field.values.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const value = values[y * width + x];
      if (!Number.isNaN(value)) {
        const index = Math.floor(y / 2) * field.width + Math.floor(x / 2);
        field.values[index] += value;
        knownCounts[index]++;
      }
    }
  }
  return divideByCounts(field, knownCounts);
}
