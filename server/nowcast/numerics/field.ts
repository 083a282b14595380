/** Real values in row-major order. NaN means no data. */
export interface Field {
  width: number;
  height: number;
  values: Float32Array;
}

export function createField(width: number, height: number): Field {
  return { width, height, values: new Float32Array(width * height) };
}

/** Interpolates bilinearly at (`x`, `y`). A position outside the field takes the nearest edge. */
export function interpolateField({ width, height, values }: Field, x: number, y: number): number {
  const clampedX = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
  const clampedY = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const fractionX = clampedX - column;
  const fractionY = clampedY - row;
  const upperIndex = row * width + column;
  const lowerIndex = fractionY > 0 ? upperIndex + width : upperIndex;
  const stepX = fractionX > 0 ? 1 : 0;
  const upper = values[upperIndex] + (values[upperIndex + stepX] - values[upperIndex]) * fractionX;
  const lower = values[lowerIndex] + (values[lowerIndex + stepX] - values[lowerIndex]) * fractionX;
  return upper + (lower - upper) * fractionY;
}

function createGaussianWeights(sigma: number): Float32Array {
  const radius = Math.ceil(3 * sigma);
  const weights = Float32Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / weightSum);
}

/** Convolves each row with `weights` and transposes, so that two calls filter both axes. */
function convolveAndTranspose({ width, height, values }: Field, weights: Float32Array): Field {
  const result = createField(height, width);
  const radius = (weights.length - 1) / 2;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const lastColumn = Math.min(width - 1, column + radius);
      let sum = 0;
      for (let source = Math.max(0, column - radius); source <= lastColumn; source++) {
        sum += values[row * width + source] * weights[source - column + radius];
      }
      result.values[column * height + row] = sum;
    }
  }
  return result;
}

/** Applies a Gaussian filter of `sigma` pixels. Values outside the field count as 0. */
export function blurField(field: Field, sigma: number): Field {
  const weights = createGaussianWeights(sigma);
  return convolveAndTranspose(convolveAndTranspose(field, weights), weights);
}
