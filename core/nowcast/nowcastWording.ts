import type { Locale } from '../locale/locale';
import type { NowcastOutlook, Precipitation } from './nowcastOutlook';

export type SentenceKey = NowcastOutlook['trend'] | 'continuingAtLeast' | 'intermittentLater';

interface NowcastWording {
  precipitation: Record<Precipitation['kind'], Record<Precipitation['intensity'], string>>;
  sentences: Record<SentenceKey, string>;
}

/** In core rather than locales, because the server formats the same sentences for the watch. */
export const NOWCAST_WORDING: Record<Locale, NowcastWording> = {
  en: {
    precipitation: {
      rain: { light: 'Light rain', moderate: 'Rain', heavy: 'Heavy rain' },
      snow: { light: 'Light snow', moderate: 'Snow', heavy: 'Heavy snow' },
      mix: {
        light: 'Light rain and snow',
        moderate: 'Rain and snow',
        heavy: 'Heavy rain and snow',
      },
      freezingRain: {
        light: 'Light freezing rain',
        moderate: 'Freezing rain',
        heavy: 'Heavy freezing rain',
      },
      unknown: {
        light: 'Light precipitation',
        moderate: 'Precipitation',
        heavy: 'Heavy precipitation',
      },
    },
    sentences: {
      dry: 'Dry for the next hour',
      incomplete: 'Radar can’t see the whole hour ahead',
      outdated: 'Radar is too old for an estimate',
      starting: '{precipitation} starting in ~{minutes}\u00a0min',
      stopping: '{precipitation} stopping in ~{minutes}\u00a0min',
      continuing: '{precipitation} for the next hour',
      continuingAtLeast: '{precipitation} for at least {minutes}\u00a0min',
      intermittent: '{precipitation} on and off for the next hour',
      intermittentLater: '{precipitation} on and off, starting in ~{minutes}\u00a0min',
    },
  },
  fr: {
    precipitation: {
      rain: { light: 'Faible pluie', moderate: 'Pluie', heavy: 'Forte pluie' },
      snow: { light: 'Faible neige', moderate: 'Neige', heavy: 'Forte neige' },
      mix: {
        light: 'Faible pluie mêlée de neige',
        moderate: 'Pluie mêlée de neige',
        heavy: 'Forte pluie mêlée de neige',
      },
      freezingRain: {
        light: 'Faible pluie verglaçante',
        moderate: 'Pluie verglaçante',
        heavy: 'Forte pluie verglaçante',
      },
      unknown: {
        light: 'Faibles précipitations',
        moderate: 'Précipitations',
        heavy: 'Fortes précipitations',
      },
    },
    sentences: {
      dry: 'Temps sec pour l’heure à venir',
      incomplete: 'Le radar ne couvre pas toute l’heure à venir',
      outdated: 'Radar trop ancien pour une estimation',
      starting: '{precipitation} dans ~{minutes}\u00a0min',
      stopping: '{precipitation} cessant dans ~{minutes}\u00a0min',
      continuing: '{precipitation} pour l’heure à venir',
      continuingAtLeast: '{precipitation} pendant au moins {minutes}\u00a0min',
      intermittent: '{precipitation} par moments dans l’heure à venir',
      intermittentLater: '{precipitation} par moments, débutant dans ~{minutes}\u00a0min',
    },
  },
};
