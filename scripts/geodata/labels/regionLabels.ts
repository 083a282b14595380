import { buildLabel, type Label } from './label';

const MAX_REGION_ZOOM = 5;

/** Positions avoid the cities that are labelled at the same zooms. */
const REGIONS: [name: string, nameFr: string, lon: number, lat: number, minZoom: number][] = [
  ['Alberta', 'Alberta', -115, 57.6, 3],
  ['British Columbia', 'Colombie-Britannique', -125.6, 56.6, 3],
  ['Manitoba', 'Manitoba', -97.6, 54.6, 3],
  ['New Brunswick', 'Nouveau-Brunswick', -66.4, 46.85, 5],
  ['Newfoundland and Labrador', 'Terre-Neuve-et-Labrador', -61.5, 54.6, 3],
  ['Northwest Territories', 'Territoires du Nord-Ouest', -120, 64.2, 3],
  ['Nova Scotia', 'Nouvelle-Écosse', -62.4, 45.15, 5],
  ['Nunavut', 'Nunavut', -97, 66, 3],
  ['Ontario', 'Ontario', -86, 51.2, 3],
  ['Prince Edward Island', 'Île-du-Prince-Édouard', -63, 46.85, 5],
  ['Quebec', 'Québec', -73, 52.4, 3],
  ['Saskatchewan', 'Saskatchewan', -106, 56.2, 3],
  ['Yukon', 'Yukon', -135.5, 63.1, 3],
];

export function buildRegionLabels(): Label[] {
  return REGIONS.map(([name, nameFr, lon, lat, minZoom]) =>
    buildLabel([lon, lat], { name, name_fr: nameFr, minZoom, maxZoom: MAX_REGION_ZOOM }),
  );
}
