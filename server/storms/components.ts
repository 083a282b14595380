import { NO_DATA_CODE } from '../radar/raster/pixelCodes';
import type { Raster } from '../radar/raster/raster';

/** Returns the indexes of the echo pixels whose rate code is at least `minCode`. */
export function listPixelsFromCode({ rates }: Raster, minCode: number): number[] {
  const pixelIndexes: number[] = [];
  for (let index = 0; index < rates.length; index++) {
    if (rates[index] >= minCode && rates[index] !== NO_DATA_CODE) {
      pixelIndexes.push(index);
    }
  }
  return pixelIndexes;
}

/** Groups row-major `pixelIndexes` of a raster of `width` into 8-connected components. */
export function findComponents(pixelIndexes: number[], width: number): number[][] {
  const unvisited = new Set(pixelIndexes);
  const components: number[][] = [];
  for (const seedIndex of pixelIndexes) {
    if (!unvisited.delete(seedIndex)) {
      continue;
    }
    // The component is also the queue of the breadth-first search.
    const component = [seedIndex];
    for (const index of component) {
      const column = index % width;
      const firstStep = column === 0 ? 0 : -1;
      const lastStep = column === width - 1 ? 0 : 1;
      for (const centerIndex of [index - width, index, index + width]) {
        for (let step = firstStep; step <= lastStep; step++) {
          if (unvisited.delete(centerIndex + step)) {
            component.push(centerIndex + step);
          }
        }
      }
    }
    components.push(component);
  }
  return components;
}
