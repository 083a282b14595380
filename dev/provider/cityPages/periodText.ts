import type { Bilingual } from '../wireFormat';
import { getWindDirection } from './cityPageFields';
import { getConditionSummary } from './conditions';
import type { LocalWeather } from './localWeather';

const MIN_REPORTED_WIND_KMH = 20;

const UV_CATEGORIES = [
  { minIndex: 8, en: 'very high', fr: 'très élevé' },
  { minIndex: 6, en: 'high', fr: 'élevé' },
  { minIndex: 3, en: 'moderate', fr: 'modéré' },
  { minIndex: 1, en: 'low', fr: 'bas' },
];

function describeValue(label: Bilingual, value: number | null): Bilingual | null {
  if (value === null) {
    return null;
  }
  return value < 0
    ? { en: `${label.en} minus ${-value}`, fr: `${label.fr} moins ${-value}` }
    : { en: `${label.en} ${value}`, fr: `${label.fr} ${value}` };
}

function describeWind({ windKmh, gustKmh, windBearingDeg }: LocalWeather): Bilingual | null {
  if (windKmh < MIN_REPORTED_WIND_KMH) {
    return null;
  }
  const { phrase } = getWindDirection(windBearingDeg);
  return {
    en: `Wind ${phrase.en} ${windKmh} km/h${gustKmh ? ` gusting to ${gustKmh}` : ''}`,
    fr: `Vents ${phrase.fr} de ${windKmh} km/h${gustKmh ? ` avec rafales à ${gustKmh}` : ''}`,
  };
}

function describeUvIndex(uvIndex: number): Bilingual | null {
  const category = UV_CATEGORIES.find(({ minIndex }) => uvIndex >= minIndex);
  if (category === undefined) {
    return null;
  }
  return {
    en: `UV index ${uvIndex} or ${category.en}`,
    fr: `Indice UV de ${uvIndex} ou ${category.fr}`,
  };
}

/** Writes a period's full text in the telegraphic style of the official forecasts. */
export function composePeriodText(weather: LocalWeather): Bilingual {
  const { condition, isNight } = weather;
  const temperatureLabel = isNight ? { en: 'Low', fr: 'Minimum' } : { en: 'High', fr: 'Maximum' };
  const sentences = [
    condition.description ?? getConditionSummary(condition, isNight),
    describeWind(weather),
    describeValue(temperatureLabel, weather.tempC),
    describeValue({ en: 'Humidex', fr: 'Humidex' }, weather.humidex),
    describeValue({ en: 'Wind chill', fr: 'Refroidissement éolien' }, weather.windChill),
    describeUvIndex(weather.uvIndex),
  ].filter((sentence) => sentence !== null);
  return {
    en: sentences.map(({ en }) => `${en}.`).join(' '),
    fr: sentences.map(({ fr }) => `${fr}.`).join(' '),
  };
}
