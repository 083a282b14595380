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

type ValueGetter = (sample: Sample) => number | null | undefined;

function listMeasuredValues(
  samples: Sample[],
  measure: Measure,
  getValue: ValueGetter,
): (Finding & { value: number })[] {
  const findings = [];
  for (const sample of samples) {
    const value = getValue(sample);
    if (typeof value === 'number') {
      findings.push({ sample, measure, value: Math.round(value) });
    }
  }
  return findings;
}

/** Returns the first sample with the highest value, if that is at least `threshold`. */
function findHighest(
  samples: Sample[],
  measure: Measure,
  getValue: ValueGetter,
  threshold: number,
): Finding | null {
  const [highest] = listMeasuredValues(samples, measure, getValue)
    .filter(({ value }) => value >= threshold)
    .sort((left, right) => right.value - left.value);
  return highest ?? null;
}

/** Returns the first sample with the lowest value, if that is at most `threshold`. */
function findLowest(
  samples: Sample[],
  measure: Measure,
  getValue: ValueGetter,
  threshold: number,
): Finding | null {
  const [lowest] = listMeasuredValues(samples, measure, getValue)
    .filter(({ value }) => value <= threshold)
    .sort((left, right) => left.value - right.value);
  return lowest ?? null;
}

export function findFrostLow(samples: Sample[]): Finding | null {
  return findLowest(samples, 'temperature', ({ tempC }) => tempC, THRESHOLDS.frostLowC);
}

export function findHeat(samples: Sample[]): Finding | null {
  return (
    findHighest(samples, 'humidex', ({ humidex }) => humidex, THRESHOLDS.humidex) ??
    findHighest(samples, 'temperature', ({ tempC }) => tempC, THRESHOLDS.heatC)
  );
}

export function findCold(samples: Sample[]): Finding | null {
  return (
    findLowest(samples, 'windChill', ({ windChill }) => windChill, THRESHOLDS.coldC) ??
    findLowest(samples, 'temperature', ({ tempC }) => tempC, THRESHOLDS.coldC)
  );
}

/** Returns the first sample in the worst risk band, so that a present risk is not dated later. */
export function findHighAqhi(samples: Sample[], aqhiThreshold: number): Finding | null {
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
    findHighest(samples, 'gust', ({ wind }) => wind?.gustKmh, THRESHOLDS.gustKmh) ??
    findHighest(samples, 'wind', ({ wind }) => wind?.speedKmh, THRESHOLDS.windKmh)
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
