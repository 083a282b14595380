import type { Bilingual } from '../wireFormat';

export type ConditionName =
  | 'sunny'
  | 'mainlySunny'
  | 'partlyCloudy'
  | 'mostlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'smoke'
  | 'chanceOfShowers'
  | 'rain'
  | 'thunderstorms'
  | 'chanceOfFlurries'
  | 'snow'
  | 'rainAndSnow'
  | 'freezingRain'
  | 'blizzard';

export interface Condition {
  iconCodes: { day: number; night: number };
  popPct: number;
  windKmh: number;
  visibilityKm?: number;
  summary: Bilingual;
  nightSummary?: Bilingual;
  /** The opening of a period's text, if it says more than the summary. */
  description?: Bilingual;
}

export const CONDITIONS: Record<ConditionName, Condition> = {
  sunny: {
    iconCodes: { day: 0, night: 30 },
    popPct: 0,
    windKmh: 6,
    summary: { en: 'Sunny', fr: 'Ensoleillé' },
    nightSummary: { en: 'Clear', fr: 'Dégagé' },
  },
  mainlySunny: {
    iconCodes: { day: 1, night: 31 },
    popPct: 0,
    windKmh: 10,
    summary: { en: 'Mainly sunny', fr: 'Généralement ensoleillé' },
    nightSummary: { en: 'A few clouds', fr: 'Quelques nuages' },
  },
  partlyCloudy: {
    iconCodes: { day: 2, night: 32 },
    popPct: 10,
    windKmh: 14,
    summary: { en: 'A mix of sun and cloud', fr: 'Alternance de soleil et de nuages' },
    nightSummary: { en: 'Partly cloudy', fr: 'Partiellement nuageux' },
  },
  mostlyCloudy: {
    iconCodes: { day: 3, night: 33 },
    popPct: 20,
    windKmh: 16,
    summary: { en: 'Mostly cloudy', fr: 'Généralement nuageux' },
  },
  cloudy: {
    iconCodes: { day: 10, night: 10 },
    popPct: 20,
    windKmh: 14,
    summary: { en: 'Cloudy', fr: 'Nuageux' },
  },
  fog: {
    iconCodes: { day: 24, night: 24 },
    popPct: 20,
    windKmh: 0,
    visibilityKm: 0.4,
    summary: { en: 'Fog', fr: 'Brouillard' },
    description: {
      en: 'Cloudy. Fog, dense near the coast',
      fr: 'Nuageux. Brouillard, dense près de la côte',
    },
  },
  smoke: {
    iconCodes: { day: 44, night: 44 },
    popPct: 0,
    windKmh: 0,
    visibilityKm: 2.4,
    summary: { en: 'Smoke', fr: 'Fumée' },
    description: { en: 'Widespread smoke', fr: 'Fumée généralisée' },
  },
  chanceOfShowers: {
    iconCodes: { day: 6, night: 36 },
    popPct: 40,
    windKmh: 16,
    summary: { en: 'Chance of showers', fr: "Possibilité d'averses" },
    description: {
      en: 'Mainly cloudy with 40 percent chance of showers',
      fr: "Généralement nuageux avec 40 pour cent de probabilité d'averses",
    },
  },
  rain: {
    iconCodes: { day: 12, night: 12 },
    popPct: 90,
    windKmh: 22,
    visibilityKm: 8,
    summary: { en: 'Periods of rain', fr: 'Pluie intermittente' },
    description: {
      en: 'Periods of rain. Amount 10 to 15 mm',
      fr: 'Pluie intermittente. Hauteur prévue de 10 à 15 mm',
    },
  },
  thunderstorms: {
    iconCodes: { day: 9, night: 39 },
    popPct: 70,
    windKmh: 26,
    summary: {
      en: 'Chance of showers. Risk of thunderstorms',
      fr: "Possibilité d'averses. Risque d'orages",
    },
    description: {
      en: 'Mainly cloudy with 70 percent chance of showers and risk of a severe thunderstorm. Local amount 30 to 50 mm',
      fr: "Généralement nuageux avec 70 pour cent de probabilité d'averses et risque d'un orage violent. Hauteur prévue de 30 à 50 mm par endroits",
    },
  },
  chanceOfFlurries: {
    iconCodes: { day: 8, night: 38 },
    popPct: 40,
    windKmh: 18,
    summary: { en: 'Chance of flurries', fr: "Possibilité d'averses de neige" },
    description: {
      en: 'Mainly cloudy with 40 percent chance of flurries',
      fr: "Généralement nuageux avec 40 pour cent de probabilité d'averses de neige",
    },
  },
  snow: {
    iconCodes: { day: 17, night: 17 },
    popPct: 100,
    windKmh: 32,
    visibilityKm: 0.8,
    summary: { en: 'Snow', fr: 'Neige' },
    description: {
      en: 'Snow at times heavy and local blowing snow. Amount 10 to 15 cm',
      fr: 'Neige parfois forte et poudrerie par endroits. Accumulation de 10 à 15 cm',
    },
  },
  rainAndSnow: {
    iconCodes: { day: 15, night: 15 },
    popPct: 90,
    windKmh: 24,
    visibilityKm: 4,
    summary: { en: 'Rain mixed with snow', fr: 'Pluie mêlée de neige' },
  },
  freezingRain: {
    iconCodes: { day: 14, night: 14 },
    popPct: 100,
    windKmh: 24,
    visibilityKm: 4,
    summary: { en: 'Freezing rain', fr: 'Pluie verglaçante' },
    description: {
      en: 'Freezing rain mixed with ice pellets',
      fr: 'Pluie verglaçante mêlée de grésil',
    },
  },
  blizzard: {
    iconCodes: { day: 40, night: 40 },
    popPct: 90,
    windKmh: 60,
    visibilityKm: 0.2,
    summary: { en: 'Snow and blowing snow', fr: 'Neige et poudrerie' },
    description: { en: 'Blizzard. Amount 10 cm', fr: 'Blizzard. Accumulation de 10 cm' },
  },
};

export function getConditionSummary(
  { summary, nightSummary }: Condition,
  isNight: boolean,
): Bilingual {
  return isNight && nightSummary ? nightSummary : summary;
}
