import type { Timestamp } from '@nordet/core/time/timestamp';
import type { HourlyPeriod, Observation, Wind } from '@nordet/core/weather/weather';

import type {
  WireConditions,
  WireHour,
  WireObservation,
  WireText,
  WireWind,
} from './cityPageSchema';

/** The issuer reports no humidex below this temperature. */
const MIN_HUMIDEX_TEMP_C = 20;
/** An observed gust beside a lighter mean wind than this is a leftover. */
const MIN_GUSTING_WIND_KMH = 10;

type Conditions = Pick<Observation, keyof Observation & keyof HourlyPeriod>;

export function getEnglishText(text: WireText | undefined): string | null {
  return text?.en ?? text?.fr ?? null;
}

export function getFrenchText(text: WireText | undefined): string | null {
  return text?.fr ?? text?.en ?? null;
}

export function formatConditionCode(iconCode: number | null | undefined): string | null {
  return iconCode?.toString().padStart(2, '0') ?? null;
}

export function convertWind(wind: WireWind): Wind | null {
  const speedKmh = wind?.speed?.value?.en;
  if (wind === null || speedKmh === undefined) {
    return null;
  }
  const gustKmh = wind.gust?.value?.en ?? 0;
  return {
    speedKmh,
    gustKmh: gustKmh > speedKmh ? gustKmh : null,
    direction: speedKmh === 0 ? null : (wind.direction?.value?.en ?? null),
  };
}

/** The provider's records can keep a humidex, wind chill or gust from an earlier reading. */
function convertConditions(conditions: WireConditions, placeKey: string): Conditions {
  const tempC = conditions.temperature?.value?.en ?? null;
  const hasHumidex = tempC !== null && Math.round(tempC) >= MIN_HUMIDEX_TEMP_C;
  const hasWindChill = tempC !== null && tempC <= 0;
  return {
    placeKey,
    tempC,
    humidex: hasHumidex ? (conditions.humidex?.value?.en ?? null) : null,
    windChill: hasWindChill ? (conditions.windChill?.value?.en ?? null) : null,
    wind: convertWind(conditions.wind),
    conditionCode: formatConditionCode(conditions.iconCode?.value),
    summaryEn: getEnglishText(conditions.condition),
    summaryFr: getFrenchText(conditions.condition),
  };
}

export function convertObservation(observation: WireObservation, placeKey: string): Observation {
  const conditions = convertConditions(observation, placeKey);
  const { wind } = conditions;
  return {
    ...conditions,
    wind: wind && wind.speedKmh < MIN_GUSTING_WIND_KMH ? { ...wind, gustKmh: null } : wind,
    humidityPct: observation.relativeHumidity?.value?.en ?? null,
    pressureKpa: observation.pressure?.value?.en ?? null,
    dewPointC: observation.dewpoint?.value?.en ?? null,
    visibilityKm: observation.visibility?.value?.en ?? null,
    stationName: getEnglishText(observation.station?.value),
    stationNameFr: getFrenchText(observation.station?.value),
    observedAt: observation.timestamp.en,
    official: true,
  };
}

export function convertHour(hour: WireHour, issuedAt: Timestamp, placeKey: string): HourlyPeriod {
  return {
    kind: 'hourly',
    start: hour.timestamp,
    popPct: hour.lop?.value?.en ?? null,
    uvIndex: hour.uv?.index?.value?.en ?? null,
    issuedAt,
    ...convertConditions(hour, placeKey),
  };
}
