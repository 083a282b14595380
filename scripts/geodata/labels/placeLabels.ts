import { sort } from 'd3-array';

import type { Community } from '../communities/community';
import { COMMUNITIES_PATH, readJson } from '../files';
import { getDistanceKm } from '../geometry/measurement';
import { isInBounds } from '../geometry/shapes';
import { type GeoNamesPlace, isTown, readCities500 } from '../sources/geoNames';
import { CONTINENT_BOUNDS, DETAIL_BOUNDS, MAX_ZOOM } from '../tiles/tileGrid';
import { getQualifiedName, listCanadianTowns } from '../towns/canadianTowns';
import { buildLabel, type Label } from './label';
import { assignLabelZooms, type LabelCandidate } from './labelZooms';

const FOREIGN_SCORE_FACTOR = 0.15;
const CAPITAL_SCORE_BONUS = 300_000;
const MIN_SCORE = 800;
const MIN_FOREIGN_ZOOM = 3;
const MIN_NEARBY_FOREIGN_POPULATION = 2500;
const MIN_DISTANT_FOREIGN_POPULATION = 200_000;
const MIN_LARGE_POPULATION = 400_000;
const MIN_MEDIUM_POPULATION = 40_000;
/** South of this latitude, a community that is far from every town is usually a park or region. */
const MIN_REMOTE_LATITUDE = 52.5;
const MIN_REMOTE_DISTANCE_KM = 20;

/** The first zoom of cities that the spacing rule would hide for too long. */
const FIXED_ZOOMS: Record<string, number> = {
  'Edmonton, AB': 1,
  'Halifax, NS': 1,
  'Iqaluit, NU': 1,
  "St. John's, NL": 1,
  'Toronto, ON': 1,
  'Vancouver, BC': 1,
  'Whitehorse, YT': 1,
  'Winnipeg, MB': 1,
  'Yellowknife, NT': 1,
  'Calgary, AB': 2,
  'Montréal, QC': 2,
  'Regina, SK': 2,
  'Ottawa, ON': 3,
  'Québec, QC': 3,
  'Victoria, BC': 4,
  'Charlottetown, PE': 5,
  'Moncton, NB': 5,
};

const FRENCH_NAMES: Record<string, string> = {
  'Grand Falls': 'Grand-Sault',
  'Greater Sudbury': 'Grand Sudbury',
  'New York City': 'New York',
  Philadelphia: 'Philadelphie',
};

function isCanadianCapital({ country, featureCode }: GeoNamesPlace): boolean {
  return country === 'CA' && ['PPLA', 'PPLC'].includes(featureCode);
}

function buildCandidate(place: GeoNamesPlace): GeoNamesPlace & LabelCandidate {
  const factor = place.country === 'CA' ? 1 : FOREIGN_SCORE_FACTOR;
  const bonus = isCanadianCapital(place) ? CAPITAL_SCORE_BONUS : 0;
  return {
    ...place,
    position: [place.lon, place.lat],
    score: Math.max(place.population, MIN_SCORE) * factor + bonus,
    fixedZoom: FIXED_ZOOMS[getQualifiedName(place)],
  };
}

function getSizeClass(place: GeoNamesPlace): 'large' | 'medium' | 'small' {
  if (isCanadianCapital(place) || place.population >= MIN_LARGE_POPULATION) {
    return 'large';
  }
  return place.population >= MIN_MEDIUM_POPULATION ? 'medium' : 'small';
}

function listForeignTowns(): GeoNamesPlace[] {
  return readCities500()
    .filter((place) => place.country !== 'CA' && isTown(place))
    .filter(({ lon, lat, population }) =>
      isInBounds([lon, lat], DETAIL_BOUNDS)
        ? population >= MIN_NEARBY_FOREIGN_POPULATION
        : isInBounds([lon, lat], CONTINENT_BOUNDS) && population >= MIN_DISTANT_FOREIGN_POPULATION,
    );
}

/** Returns the northern forecast communities that are too small for GeoNames, such as Old Crow. */
function listRemoteCommunities(towns: GeoNamesPlace[]): GeoNamesPlace[] {
  return readJson<Community[]>(COMMUNITIES_PATH)
    .filter(({ lat, nameEn }) => lat >= MIN_REMOTE_LATITUDE && !nameEn.includes('('))
    .filter((community) =>
      towns.every((town) => getDistanceKm(community, town) >= MIN_REMOTE_DISTANCE_KM),
    )
    .map(({ nameEn, province, lat, lon }) => ({
      name: nameEn,
      province,
      lat,
      lon,
      country: 'CA',
      featureCode: '',
      population: 0,
    }));
}

export function buildPlaceLabels(): Label[] {
  const towns = listCanadianTowns();
  const places = [...towns, ...listRemoteCommunities(towns), ...listForeignTowns()];
  const zooms = assignLabelZooms(sort(places.map(buildCandidate), ({ score }) => -score));
  return [...zooms].map(([place, zoom]) => {
    const isForeign = place.country !== 'CA';
    return buildLabel(place.position, {
      name: place.name,
      name_fr: FRENCH_NAMES[place.name],
      size: getSizeClass(place),
      foreign: isForeign,
      label_zoom: zoom,
      minZoom: Math.min(MAX_ZOOM, isForeign ? Math.max(zoom, MIN_FOREIGN_ZOOM) : zoom),
    });
  });
}
