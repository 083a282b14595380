import type { Locale } from '../locale/locale';
import type { CheckName } from '../places/placeSummary';

export type FailureName = CheckName | 'forecast';

/** `{value}` is a formatted number or time. */
interface BriefWording {
  title: string;
  placeSeparator: string;
  failures: Record<FailureName, string>;
  checkOfficialSources: string;
  noAlerts: string;
  source: string;
  wildfire: string;
  high: string;
  low: string;
  stale: string;
  omitted: string;
}

export const BRIEF_WORDING: Record<Locale, BriefWording> = {
  en: {
    title: 'Morning brief',
    placeSeparator: ': ',
    failures: {
      warnings: 'Warnings unavailable',
      tsunamis: 'Tsunami alerts unavailable',
      wildfires: 'Wildfire data unavailable',
      forecast: 'Forecast unavailable',
      interests: 'Couldn’t check your interests',
    },
    checkOfficialSources: 'check official sources',
    source: 'Official forecast issued {value}',
    noAlerts: 'No alerts as of {value}',
    wildfire: 'Out-of-control wildfire {value}\u00a0km away',
    high: 'high\u00a0{value}',
    low: 'low\u00a0{value}',
    stale: 'as of {value}',
    omitted: '{value} more in Nordet',
  },
  fr: {
    title: 'Résumé du matin',
    placeSeparator: '\u00a0: ',
    failures: {
      warnings: 'Alertes indisponibles',
      tsunamis: 'Alertes de tsunami indisponibles',
      wildfires: 'Données sur les feux indisponibles',
      forecast: 'Prévisions indisponibles',
      interests: 'Impossible de vérifier vos champs d’intérêt',
    },
    checkOfficialSources: 'consultez les sources officielles',
    source: 'Prévisions officielles émises {value}',
    noAlerts: 'Aucune alerte {value}',
    wildfire: 'Feu de forêt hors de contrôle à {value}\u00a0km',
    high: 'maximum de\u00a0{value}',
    low: 'minimum de\u00a0{value}',
    stale: 'mise à jour {value}',
    omitted: '{value} de plus dans Nordet',
  },
};
