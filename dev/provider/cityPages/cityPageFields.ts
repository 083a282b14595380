import type { Bilingual } from '../wireFormat';
import type { Condition } from './conditions';
import type { LocalWeather } from './localWeather';

interface WindDirection {
  code: Bilingual;
  phrase: Bilingual;
}

const WIND_DIRECTIONS: WindDirection[] = [
  { code: { en: 'N', fr: 'N' }, phrase: { en: 'north', fr: 'du nord' } },
  { code: { en: 'NE', fr: 'NE' }, phrase: { en: 'northeast', fr: 'du nord-est' } },
  { code: { en: 'E', fr: 'E' }, phrase: { en: 'east', fr: "d'est" } },
  { code: { en: 'SE', fr: 'SE' }, phrase: { en: 'southeast', fr: 'du sud-est' } },
  { code: { en: 'S', fr: 'S' }, phrase: { en: 'south', fr: 'du sud' } },
  { code: { en: 'SW', fr: 'SO' }, phrase: { en: 'southwest', fr: 'du sud-ouest' } },
  { code: { en: 'W', fr: 'O' }, phrase: { en: 'west', fr: "d'ouest" } },
  { code: { en: 'NW', fr: 'NO' }, phrase: { en: 'northwest', fr: 'du nord-ouest' } },
];

export function getWindDirection(bearingDeg: number): WindDirection {
  return WIND_DIRECTIONS[Math.round(bearingDeg / 45) % WIND_DIRECTIONS.length];
}

/** The provider repeats numbers and times in both languages. */
export function createPair<Value>(value: Value): Bilingual<Value> {
  return { en: value, fr: value };
}

/** Returns undefined for a null `value`, which leaves the field out of the JSON. */
export function createMeasurement(value: number | null, units?: string): object | undefined {
  if (value === null) {
    return undefined;
  }
  return { units: units && createPair(units), value: createPair(Math.round(value * 10) / 10) };
}

export function createIcon({ iconCodes }: Condition, isNight: boolean): object {
  return { format: 'gif', value: isNight ? iconCodes.night : iconCodes.day };
}

/** Forecasts give temperatures in whole degrees and winds in steps of 10 km/h, from 5. */
export function roundForForecast(weather: LocalWeather): LocalWeather {
  return {
    ...weather,
    tempC: Math.round(weather.tempC),
    windKmh: Math.max(5, Math.round(weather.windKmh / 10) * 10),
    gustKmh: weather.gustKmh && Math.ceil(weather.gustKmh / 10) * 10,
  };
}
