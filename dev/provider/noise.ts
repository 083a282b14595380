import { createNoise3D } from 'simplex-noise';

const SEED = 11;
const OCTAVE_COUNT = 4;

/** The Park–Miller generator: equal seeds give equal sequences in [0, 1). */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns smooth, repeatable noise in [-1, 1], with features about one unit wide. */
export const sampleNoise = createNoise3D(createRandomGenerator(SEED));

/** Adds finer detail to `sampleNoise`. Each octave has twice the frequency and half the weight. */
export function sampleFractalNoise(x: number, y: number, z: number): number {
  let sum = 0;
  for (let octave = 0, frequency = 1; octave < OCTAVE_COUNT; octave++, frequency *= 2) {
    sum += sampleNoise(x * frequency, y * frequency, z + 10 * octave) / frequency;
  }
  return sum / 1.5;
}
