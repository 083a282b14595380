import type { SeverityColour } from '@nordet/core/warnings/warning';

import type { AlertKind } from '../../controls/weatherControls';
import type { Bilingual } from '../wireFormat';

interface AlertTemplate {
  code: string;
  type: 'warning' | 'watch' | 'advisory' | 'statement';
  color: SeverityColour | null;
  name: Bilingual;
  shortName: Bilingual;
  /** The time from publication to the start of the hazard. */
  leadHours?: number;
  durationHours: number;
}

export const ALERT_TEMPLATES: Record<AlertKind, AlertTemplate> = {
  'tornado-warning': {
    code: 'TRW',
    type: 'warning',
    color: 'red',
    name: { en: 'tornado warning', fr: 'avertissement de tornade' },
    shortName: { en: 'Tornado', fr: 'Tornade' },
    durationHours: 1,
  },
  'thunderstorm-warning': {
    code: 'STW',
    type: 'warning',
    color: 'orange',
    name: { en: 'severe thunderstorm warning', fr: "avertissement d'orages violents" },
    shortName: { en: 'Severe thunderstorm', fr: 'Orages violents' },
    durationHours: 2,
  },
  'thunderstorm-watch': {
    code: 'STV',
    type: 'watch',
    color: 'yellow',
    name: { en: 'severe thunderstorm watch', fr: "veille d'orages violents" },
    shortName: { en: 'Severe thunderstorm', fr: 'Orages violents' },
    durationHours: 8,
  },
  'heat-warning': {
    code: 'EHW',
    type: 'warning',
    color: 'yellow',
    name: { en: 'heat warning', fr: 'avertissement de chaleur' },
    shortName: { en: 'Heat', fr: 'Chaleur' },
    durationHours: 16,
  },
  'air-quality-warning': {
    code: 'AQW',
    type: 'warning',
    color: 'orange',
    name: { en: 'air quality warning', fr: "avertissement de qualité de l'air" },
    shortName: { en: 'Air quality', fr: "Qualité de l'air" },
    durationHours: 16,
  },
  'fog-advisory': {
    code: 'FGA',
    type: 'advisory',
    color: 'yellow',
    name: { en: 'fog advisory', fr: 'avis de brouillard' },
    shortName: { en: 'Fog', fr: 'Brouillard' },
    durationHours: 10,
  },
  'special-statement': {
    code: 'SPS',
    type: 'statement',
    color: null,
    name: { en: 'special weather statement', fr: 'bulletin météorologique spécial' },
    shortName: { en: 'Special weather', fr: 'Bulletin spécial' },
    leadHours: 12,
    durationHours: 16,
  },
  'snowfall-warning': {
    code: 'SFW',
    type: 'warning',
    color: 'orange',
    name: { en: 'snowfall warning', fr: 'avertissement de neige' },
    shortName: { en: 'Snowfall', fr: 'Neige' },
    durationHours: 16,
  },
  'freezing-rain-warning': {
    code: 'FRW',
    type: 'warning',
    color: 'orange',
    name: { en: 'freezing rain warning', fr: 'avertissement de pluie verglaçante' },
    shortName: { en: 'Freezing rain', fr: 'Pluie verglaçante' },
    durationHours: 12,
  },
  'blizzard-warning': {
    code: 'BZW',
    type: 'warning',
    color: 'red',
    name: { en: 'blizzard warning', fr: 'avertissement de blizzard' },
    shortName: { en: 'Blizzard', fr: 'Blizzard' },
    durationHours: 16,
  },
  'winter-storm-watch': {
    code: 'WSV',
    type: 'watch',
    color: 'yellow',
    name: { en: 'winter storm watch', fr: 'veille de tempête hivernale' },
    shortName: { en: 'Winter storm', fr: 'Tempête hivernale' },
    leadHours: 9,
    durationHours: 16,
  },
  'tsunami-warning': {
    code: 'TSW',
    type: 'warning',
    color: null,
    name: { en: 'tsunami warning', fr: 'alerte de tsunami' },
    shortName: { en: 'Tsunami', fr: 'Tsunami' },
    durationHours: 12,
  },
};
