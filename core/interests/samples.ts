import type { AqhiReading } from '../aqhi/aqhiReading';
import { isReadingStale } from '../feeds/staleness';
import { HOUR_MS } from '../time/durations';
import type { Timestamp } from '../time/timestamp';
import type { DailyPeriod, HourlyPeriod, Observation, Weather, Wind } from '../weather/weather';

export const DAILY_PERIOD_MS = 12 * HOUR_MS;

const SAMPLE_KINDS = { hourly: 'hour', daily: 'period' } as const;
const DURATIONS_MS = { observation: 0, hour: HOUR_MS, period: DAILY_PERIOD_MS };

/** An observation, a forecast hour or a forecast day or night, in one shape for the rules. */
export interface Sample {
  kind: 'observation' | 'hour' | 'period';
  startMs: number;
  endMs: number;
  /** When it was observed or issued. */
  sourceTime: Timestamp;
  tempC?: number | null;
  humidex?: number | null;
  windChill?: number | null;
  wind?: Wind | null;
  popPct?: number | null;
  conditionCode?: string | null;
  summaryEn?: string | null;
  aqhi?: number | null;
}

function createWeatherSample(source: Observation | HourlyPeriod | DailyPeriod): Sample {
  const { tempC, humidex, windChill, wind, conditionCode, summaryEn } = source;
  const isForecast = 'kind' in source;
  const kind = isForecast ? SAMPLE_KINDS[source.kind] : 'observation';
  const startMs = Date.parse(isForecast ? source.start : source.observedAt);
  return {
    kind,
    startMs,
    endMs: startMs + DURATIONS_MS[kind],
    sourceTime: isForecast ? source.issuedAt : source.observedAt,
    tempC,
    humidex,
    windChill,
    wind,
    popPct: isForecast ? source.popPct : null,
    conditionCode,
    summaryEn,
  };
}

function createWeatherSamples({ observation, hourly, daily }: Weather): Sample[] {
  return [observation, ...hourly, ...daily]
    .filter((source) => source !== null)
    .map(createWeatherSample);
}

// The server applies the rules to one community's weather for thousands of users.
const samplesByWeather = new WeakMap<Weather, Sample[]>();

/** Returns the observation, then the hours, then the periods: the most precise samples first. */
export function listWeatherSamples(weather: Weather): Sample[] {
  const samples = samplesByWeather.get(weather) ?? createWeatherSamples(weather);
  samplesByWeather.set(weather, samples);
  return samples;
}

export function listAqhiSamples({
  value,
  observedAt,
  forecast,
  forecastIssuedAt,
}: AqhiReading): Sample[] {
  const samples: Sample[] = [];
  if (observedAt !== null) {
    const startMs = Date.parse(observedAt);
    samples.push({
      kind: 'observation',
      startMs,
      endMs: startMs,
      sourceTime: observedAt,
      aqhi: value,
    });
  }
  if (forecastIssuedAt === null) {
    return samples;
  }
  return samples.concat(
    forecast.map((period) => ({
      kind: 'period',
      startMs: Date.parse(period.start),
      endMs: Date.parse(period.end),
      sourceTime: forecastIssuedAt,
      aqhi: Math.max(period.value, period.valueInSmoke ?? period.value),
    })),
  );
}

export function getMidpointMs({ startMs, endMs }: Sample): number {
  return (startMs + endMs) / 2;
}

export function isSampleStale({ kind, sourceTime }: Sample, nowMs: number): boolean {
  return isReadingStale(kind === 'observation' ? 'observation' : 'forecast', sourceTime, nowMs);
}

/** Returns the samples that describe the `hourCount` hours from `nowMs`. */
export function selectUpcomingSamples(
  samples: Sample[],
  nowMs: number,
  hourCount: number,
): Sample[] {
  const limitMs = nowMs + hourCount * HOUR_MS;
  const overlapping = samples.filter((sample) =>
    sample.kind === 'observation'
      ? !isSampleStale(sample, nowMs)
      : sample.endMs > nowMs && sample.startMs < limitMs,
  );
  if (!overlapping.some(({ kind }) => kind === 'hour')) {
    return overlapping;
  }
  // The extreme of a period that is mostly outside the range may be too; the hours cover the rest.
  return overlapping.filter(
    (sample) =>
      sample.kind !== 'period' ||
      (getMidpointMs(sample) >= nowMs && getMidpointMs(sample) < limitMs),
  );
}
