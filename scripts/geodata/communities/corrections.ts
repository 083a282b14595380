import type { Coordinates } from '../geometry/measurement';

/** City codes of a second entry for one town. Each is absent from the provider's newest lookup. */
export const DUPLICATE_CITY_CODES = new Set([
  'on-40', // Greater Sudbury, also on-174
  'qc-67', // Forillon, also Forillon (National Park)
]);

/** City codes whose current position is correct although the earlier site list disagrees. */
export const VERIFIED_POSITION_CITY_CODES = new Set([
  'on-118', // Ottawa (Kanata - Orléans)
  'on-146', // Killarney
  'mb-22', // Leaf Rapids
  'nl-12', // Wabush Lake
]);

type Correction = Partial<{ nameEn: string; nameFr: string; position: Coordinates }>;

export const CORRECTIONS_BY_CITY_CODE: Record<string, Correction> = {
  // Takes the name and the downtown position of its duplicate, on-40.
  'on-174': {
    nameEn: 'Greater Sudbury',
    nameFr: 'Grand Sudbury',
    position: { lat: 46.49, lon: -81 },
  },
  // Abbreviated names. People search for the full one.
  'yt-6': { nameEn: 'Dawson City', nameFr: 'Dawson City' },
  'qc-26': { nameEn: 'Les Escoumins', nameFr: 'Les Escoumins' },
  'qc-33': { nameEn: 'Sainte-Agathe-des-Monts', nameFr: 'Sainte-Agathe-des-Monts' },
  // Typing errors in siteList.xml.
  'nu-5': { nameFr: 'Qikiqtarjuaq' },
  'qc-95': { nameFr: 'Forillon (Parc national)' },
};
