import { getZoneAbbreviation } from '../time/timeZone';
import type { Locale } from './locale';

type ZoneLabel = Record<Locale, string>;

const LOCAL_TIME_LABEL: ZoneLabel = { en: 'local', fr: '(h.\u00a0locale)' };

/**
 * These zones keep one UTC offset all year, which IANA abbreviates as the standard time of the zone
 * to their east: "MST" for Vancouver. Residents would read that as another province's time.
 */
const LABELS_BY_ZONE: Partial<Record<string, ZoneLabel>> = {
  'America/Vancouver': { en: 'PT', fr: 'HP' },
  'America/Dawson': LOCAL_TIME_LABEL,
  'America/Edmonton': LOCAL_TIME_LABEL,
  'America/Inuvik': LOCAL_TIME_LABEL,
  'America/Whitehorse': LOCAL_TIME_LABEL,
  'America/Winnipeg': LOCAL_TIME_LABEL,
};

const FRENCH_ABBREVIATIONS: Partial<Record<string, string>> = {
  NST: 'HNT',
  NDT: 'HAT',
  AST: 'HNA',
  ADT: 'HAA',
  EST: 'HNE',
  EDT: 'HAE',
  CST: 'HNC',
  CDT: 'HAC',
  MST: 'HNR',
  MDT: 'HAR',
  PST: 'HNP',
  PDT: 'HAP',
};

/** Returns the label that follows a time in `timeZone`, such as "EDT" or "HAE". */
export function getZoneLabel(timeMs: number, timeZone: string, locale: Locale): string {
  const abbreviation = getZoneAbbreviation(timeMs, timeZone);
  const label = LABELS_BY_ZONE[timeZone] ?? {
    en: abbreviation,
    fr: FRENCH_ABBREVIATIONS[abbreviation] ?? abbreviation,
  };
  return label[locale];
}
