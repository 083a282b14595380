import type { Locale } from '../locale/locale';
import type { Measure } from './findings';
import type { Interest } from './interest';

/** `{value}` is a number, `{measure}` an entry of `measures`, and `{when}` a time or an entry of `times`. */
interface InterestWording {
  matches: Record<Interest, string>;
  measures: Record<Measure, string>;
  times: Record<
    'now' | 'today' | 'tonight' | 'tomorrow' | 'tomorrowNight' | 'todayAt' | 'tomorrowAt',
    string
  >;
}

/** In core rather than locales, because the server's notifications use the same wording. */
export const INTEREST_WORDING: Record<Locale, InterestWording> = {
  en: {
    matches: {
      frost: 'Frost risk {when}, low {measure}',
      heat: 'Hot {when}, {measure}',
      cold: 'Very cold {when}, {measure}',
      'air-quality': '{measure} {when}',
      wind: '{measure} {when}',
      precipitation: '{measure} {when}',
      'slippery-roads': 'Slippery roads: {measure} {when}',
      'school-drop-off': 'Drop-off {when}: {measure}',
    },
    measures: {
      temperature: '{value}°',
      humidex: 'humidex {value}',
      windChill: 'wind chill {value}',
      aqhi: 'air quality risk (AQHI\u00a0{value})',
      wind: 'wind {value}\u00a0km/h',
      gust: 'gusts to {value}\u00a0km/h',
      rainChance: '{value}% chance of rain',
      snowChance: '{value}% chance of snow',
      precipitationChance: '{value}% chance of precipitation',
      snow: 'snow',
      freezingPrecipitation: 'freezing precipitation',
    },
    times: {
      now: 'now',
      today: 'today',
      tonight: 'tonight',
      tomorrow: 'tomorrow',
      tomorrowNight: 'tomorrow night',
      todayAt: 'at',
      tomorrowAt: 'tomorrow at',
    },
  },
  fr: {
    matches: {
      frost: 'Risque de gel {when}, minimum de {measure}',
      heat: 'Temps chaud {when}, {measure}',
      cold: 'Très froid {when}, {measure}',
      'air-quality': '{measure} {when}',
      wind: '{measure} {when}',
      precipitation: '{measure} {when}',
      'slippery-roads': 'Routes glissantes\u00a0: {measure} {when}',
      'school-drop-off': 'École {when}\u00a0: {measure}',
    },
    measures: {
      temperature: '{value}°',
      humidex: 'humidex de {value}',
      windChill: 'refroidissement éolien de {value}',
      aqhi: 'pollution de l’air (CAS\u00a0{value})',
      wind: 'vent de {value}\u00a0km/h',
      gust: 'rafales de {value}\u00a0km/h',
      rainChance: '{value}\u00a0% de risque de pluie',
      snowChance: '{value}\u00a0% de risque de neige',
      precipitationChance: '{value}\u00a0% de risque de précipitations',
      snow: 'neige',
      freezingPrecipitation: 'précipitations verglaçantes',
    },
    times: {
      now: 'en ce moment',
      today: 'aujourd’hui',
      tonight: 'cette nuit',
      tomorrow: 'demain',
      tomorrowNight: 'demain soir',
      todayAt: 'à',
      tomorrowAt: 'demain à',
    },
  },
};
