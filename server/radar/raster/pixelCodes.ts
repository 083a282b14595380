/** A rate code is DRY_CODE, NO_DATA_CODE, or a rate on a logarithmic scale from 0.1 mm/h. */
export const DRY_CODE = 0;
export const NO_DATA_CODE = 255;
export const MAX_RATE_CODE = 254;

const MIN_RATE_MM_PER_HOUR = 0.1;
/** A tenfold rate adds this much to the code. */
export const CODES_PER_DECADE = 70;

/** These values are stored, so they never change. */
export const TYPE_CODES = { unknown: 0, rain: 1, snow: 2, mix: 3, freezingRain: 4 };

export function isEchoCode(rateCode: number): boolean {
  return rateCode !== DRY_CODE && rateCode !== NO_DATA_CODE;
}

export function encodeRate(rateMmPerHour: number): number {
  if (rateMmPerHour < MIN_RATE_MM_PER_HOUR) {
    return DRY_CODE;
  }
  const decades = Math.log10(rateMmPerHour / MIN_RATE_MM_PER_HOUR);
  return Math.min(MAX_RATE_CODE, 1 + Math.floor(decades * CODES_PER_DECADE));
}

/** Returns mm/h: 0 for DRY_CODE, and NaN for NO_DATA_CODE. */
export function decodeRate(rateCode: number): number {
  if (!isEchoCode(rateCode)) {
    return rateCode === DRY_CODE ? 0 : NaN;
  }
  return MIN_RATE_MM_PER_HOUR * 10 ** ((rateCode - 0.5) / CODES_PER_DECADE);
}
