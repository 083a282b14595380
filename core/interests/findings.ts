import { getAqhiBand } from '../aqhi/aqhiBand';
import { hasConditionTrait, isFreezingPrecipitation } from '../weather/conditionCode';
import type { Sample } from './samples';

export const THRESHOLDS = {
  frostLowC: 3,
  frostPreviousHighC: 5,
  heatC: 30,
  humidex: 36,
  coldC: -25,
  aqhi: 7,
  sensitiveAqhi: 4,
  windKmh: 40,
  gustKmh: 60,
  popPct: 60,
};

export type Measure =
  | 'temperature'
  | 'humidex'
  | 'windChill'
  | 'aqhi'
  | 'wind'
  | 'gust'
  | 'rainChance'
  | 'snowChance'
  | 'precipitationChance'
  | 'snow'
  | 'freezingPrecipitation';

/** A value of `sample` that reached a threshold. */
export interface Finding {
  sample: Sample;
  measure: Measure;
  /** Rounded as it is displayed. Null for a measure that has no quantity, such as "snow". */
  value: number | null;
}

type Reading = number | null | undefined;

/** Returns the first sample with the highest (`sign` 1) or lowest (-1) value at or past `threshold`. */
function findExtreme(
  samples: Sample[],
  measure: Measure,
  getReading: (sample: Sample) => Reading,
  threshold: number,
  sign: 1 | -1 = 1,
): Finding | null {
  let extreme: Finding | null = null;
  let extremeValue = -sign * Infinity;
  for (const sample of samples) {
    const reading = getReading(sample);
    if (typeof reading === 'number' && sign * Math.round(reading) > sign * extremeValue) {
      extremeValue = Math.round(reading);
      extreme = { sample, measure, value: extremeValue };
    }
  }
  return sign * extremeValue >= sign * threshold ? extreme : null;
}

export function findFrostLow(samples: Sample[]): Finding | null {
  return findExtreme(samples, 'temperature', ({ tempC }) => tempC, THRESHOLDS.frostLowC, -1);
}

export function findHeat(samples: Sample[]): Finding | null {
  return (
    findExtreme(samples, 'humidex', ({ humidex }) => humidex, THRESHOLDS.humidex) ??
    findExtreme(samples, 'temperature', ({ tempC }) => tempC, THRESHOLDS.heatC)
  );
}

export function findCold(samples: Sample[]): Finding | null {
  return (
    findExtreme(samples, 'windChill', ({ windChill }) => windChill, THRESHOLDS.coldC, -1) ??
    findExtreme(samples, 'temperature', ({ tempC }) => tempC, THRESHOLDS.coldC, -1)
  );
}

/** Returns the first sample in the worst risk band, so that a present risk is not dated later. */
export function findPoorAir(samples: Sample[], aqhiThreshold: number): Finding | null {
  const findings = samples.flatMap((sample) =>
    typeof sample.aqhi === 'number' && sample.aqhi >= aqhiThreshold
      ? { sample, value: sample.aqhi }
      : [],
  );
  const worstBand = getAqhiBand(Math.max(...findings.map(({ value }) => value)));
  const finding = findings.find(({ value }) => getAqhiBand(value) === worstBand);
  return finding ? { ...finding, measure: 'aqhi' } : null;
}

export function findWind(samples: Sample[]): Finding | null {
  return (
    findExtreme(samples, 'gust', ({ wind }) => wind?.gustKmh, THRESHOLDS.gustKmh) ??
    findExtreme(samples, 'wind', ({ wind }) => wind?.speedKmh, THRESHOLDS.windKmh)
  );
}

function getChanceMeasure({ conditionCode = null }: Sample): Measure {
  const hasRain = hasConditionTrait(conditionCode, 'rain');
  const hasSnow = hasConditionTrait(conditionCode, 'snow');
  if (hasRain === hasSnow) {
    return 'precipitationChance';
  }
  return hasRain ? 'rainChance' : 'snowChance';
}

export function findPrecipitation(samples: Sample[]): Finding | null {
  const sample = samples.find(
    ({ popPct }) => typeof popPct === 'number' && popPct >= THRESHOLDS.popPct,
  );
  return sample
    ? { sample, measure: getChanceMeasure(sample), value: sample.popPct ?? null }
    : null;
}

export function findSlipperyRoads(samples: Sample[]): Finding | null {
  for (const sample of samples) {
    const { conditionCode = null, summaryEn = null } = sample;
    if (isFreezingPrecipitation({ conditionCode, summaryEn })) {
      return { sample, measure: 'freezingPrecipitation', value: null };
    }
    if (hasConditionTrait(conditionCode, 'snow')) {
      return { sample, measure: 'snow', value: null };
    }
  }
  return null;
}
