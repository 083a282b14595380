import type { NowcastMinute, PrecipitationIntensity } from '@nordet/core/nowcast/nowcast';

import { decodeRate, TYPE_CODES } from '../radar/raster/pixelCodes';
import type { PixelCodes } from './numerics/forecast';

/** Lower bounds in mm/h. Those of snow are liquid equivalents: 1 mm/h is about 1 cm/h. */
const RAIN_BOUNDS = { moderate: 2.5, heavy: 7.6 };
const SNOW_BOUNDS = { moderate: 1, heavy: 2.5 };

const TYPES_BY_CODE: Record<number, NowcastMinute['type']> = {
  [TYPE_CODES.unknown]: null,
  [TYPE_CODES.rain]: 'rain',
  [TYPE_CODES.snow]: 'snow',
  [TYPE_CODES.mix]: 'mix',
  [TYPE_CODES.freezingRain]: 'mix',
};

function classifyIntensity(rateMmPerHour: number, typeCode: number): PrecipitationIntensity {
  const bounds = typeCode === TYPE_CODES.snow ? SNOW_BOUNDS : RAIN_BOUNDS;
  if (rateMmPerHour >= bounds.heavy) {
    return 'heavy';
  }
  if (rateMmPerHour >= bounds.moderate) {
    return 'moderate';
  }
  return rateMmPerHour > 0 ? 'light' : 'none';
}

function createMinute(offsetMin: number, { rateCode, typeCode }: PixelCodes): NowcastMinute {
  const rateMmPerHour = decodeRate(rateCode);
  return {
    offsetMin,
    intensity: classifyIntensity(rateMmPerHour, typeCode),
    rateMmPerHour: Number(rateMmPerHour.toPrecision(2)),
    type: TYPES_BY_CODE[typeCode],
    isFreezingRain: typeCode === TYPE_CODES.freezingRain,
  };
}

const minutesByKey = new Map<number, NowcastMinute>();

/** Returns the same object for the same arguments, so that it is serialized only once. */
export function describeMinute(offsetMin: number, codes: PixelCodes): NowcastMinute {
  const key = (offsetMin << 16) | (codes.typeCode << 8) | codes.rateCode;
  let minute = minutesByKey.get(key);
  if (minute === undefined) {
    minute = createMinute(offsetMin, codes);
    minutesByKey.set(key, minute);
  }
  return minute;
}
