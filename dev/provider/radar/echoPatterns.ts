import { sampleFractalNoise, sampleNoise } from '../noise';

// Noise coordinates are a distance over a feature's size in km, and a time over its life in hours.

const DRY_LEVEL = -1;

const SQUALL_LINE = {
  /** The unit vector across the line, pointing ahead of it. */
  normal: { east: 0.74, north: -0.67 },
  /** The distance from the system's center to the first line when the scenario starts. */
  startDistanceKm: 10,
  spacingKm: 260,
  widthKm: 125,
  /** The distance from the front of the line to its thunderstorm cells. */
  coreDepthKm: 18,
};

/** Returns 1 where `offset` is 0, falling smoothly to about a third at `width`. */
function getGaussianWeight(offset: number, width: number): number {
  return Math.exp(-(offset * offset) / (width * width));
}

/** Parallel lines of thunderstorm cells, each followed by a wide area of lighter rain. */
export function getSquallLineLevel(eastKm: number, northKm: number, elapsedHours: number): number {
  const { normal, startDistanceKm, spacingKm, widthKm, coreDepthKm } = SQUALL_LINE;
  const acrossKm = eastKm * normal.east + northKm * normal.north;
  const alongKm = northKm * normal.east - eastKm * normal.north;
  const bendKm = 9 * Math.sin(alongKm / 37) + 16 * Math.sin(alongKm / 110);
  const behindKm = bendKm - acrossKm - startDistanceKm;
  const depthKm = behindKm - spacingKm * Math.floor(behindKm / spacingKm);
  if (depthKm > widthKm) {
    return DRY_LEVEL;
  }

  const edgeNoiseKm = 5 * sampleFractalNoise(alongKm / 34, acrossKm / 30, 30 + elapsedHours / 5);
  const coreOffsetKm = depthKm + edgeNoiseKm - coreDepthKm;
  const edgeRatio = coreOffsetKm / (coreOffsetKm < 0 ? coreDepthKm : widthKm - coreDepthKm);
  const rainLevel = 4.1 - 12 * edgeRatio * edgeRatio;
  const texture = 3.2 * sampleFractalNoise(alongKm / 58, acrossKm / 29, elapsedHours / 5);
  // The offsets put a strong cell on course for the system's center.
  const cellNoise = sampleFractalNoise(
    (alongKm - 41) / 46,
    (acrossKm - 15) / 34,
    50 + elapsedHours / 8,
  );
  const cellLevel =
    6.3 * Math.tanh(Math.max(0, cellNoise + 0.25)) * getGaussianWeight(coreOffsetKm, 10);
  return rainLevel + texture + cellLevel;
}

/** Isolated showers, the largest of which are thunderstorms. */
export function getScatteredCellLevel(
  eastKm: number,
  northKm: number,
  elapsedHours: number,
): number {
  const clusterNoise = sampleNoise(eastKm / 190, northKm / 190, 70 + elapsedHours / 12);
  if (clusterNoise < -0.3) {
    return DRY_LEVEL;
  }
  const cellNoise = sampleFractalNoise(eastKm / 60, northKm / 52, 90 + elapsedHours / 5);
  return 13 * cellNoise + 24 * Math.min(clusterNoise, 0.15) - 5;
}

/** Widespread precipitation in long bands that run from south-west to north-east. */
export function getBandedLevel(eastKm: number, northKm: number, elapsedHours: number): number {
  const alongKm = 0.87 * eastKm + 0.5 * northKm;
  const acrossKm = 0.87 * northKm - 0.5 * eastKm;
  const bandLevel = 2 * Math.cos(acrossKm / 24 + Math.sin(alongKm / 130));
  const texture = 2.6 * sampleFractalNoise(alongKm / 110, acrossKm / 48, 120 + elapsedHours / 6);
  return 2.3 + bandLevel + texture;
}
