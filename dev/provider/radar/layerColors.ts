import type { PrecipitationType } from './weatherSystem';

// Colors are 0xRRGGBBAA. They repeat the provider's legends independently of the server's decoder,
// so that a mistake in either one shows.

export const TRANSPARENT = 0;
export const NO_COVERAGE_COLOR = 0x80808080;
export const LIGHTNING_COLOR = 0x001aecff;

const RATE_CLASSES = [
  { minRateMmPerHour: 0.1, color: 0x99ccffff },
  { minRateMmPerHour: 1, color: 0x0099ffff },
  { minRateMmPerHour: 2, color: 0x00ff66ff },
  { minRateMmPerHour: 4, color: 0x00cc00ff },
  { minRateMmPerHour: 8, color: 0x009900ff },
  { minRateMmPerHour: 12, color: 0x006600ff },
  { minRateMmPerHour: 16, color: 0xffff00ff },
  { minRateMmPerHour: 24, color: 0xffcc00ff },
  { minRateMmPerHour: 32, color: 0xff9900ff },
  { minRateMmPerHour: 50, color: 0xff6600ff },
  { minRateMmPerHour: 64, color: 0xff0000ff },
  { minRateMmPerHour: 100, color: 0xff0299ff },
  { minRateMmPerHour: 125, color: 0x9933ccff },
  { minRateMmPerHour: 200, color: 0x660099ff },
];

const TYPE_COLORS = {
  rain: { light: 0x9bfe9bff, moderate: 0x00cc00ff, heavy: 0x008000ff },
  snow: { light: 0x7fe0ecff, moderate: 0x47a4f0ff, heavy: 0x0000e0ff },
  mix: { light: 0xe1bee7ff, moderate: 0xc36dd2ff, heavy: 0x9b27afff },
  freezingRain: { light: 0xfecbc8ff, moderate: 0xfe1e0dff, heavy: 0xfe1e0dff },
};

export function getRateColor(rateMmPerHour: number): number {
  return (
    RATE_CLASSES.findLast(({ minRateMmPerHour }) => rateMmPerHour >= minRateMmPerHour)?.color ??
    TRANSPARENT
  );
}

export function getTypeColor(type: PrecipitationType, rateMmPerHour: number): number {
  const { light, moderate, heavy } = TYPE_COLORS[type];
  if (rateMmPerHour <= 5) {
    return light;
  }
  return rateMmPerHour <= 25 ? moderate : heavy;
}
