import { groups, sort } from 'd3-array';

import { getNameKey } from '../communities/names';
import { getDistanceKm } from '../geometry/measurement';
import { type GeoNamesPlace, isTown, readCities500, readUnrankedPlaces } from '../sources/geoNames';
import {
  CORRECTED_NAMES,
  CORRECTED_POPULATIONS,
  DISTRICTS,
  EXCLUDED_TOWNS,
  MISSING_PLACES,
} from './corrections';

const DISTRICT_POPULATION = 3000;
const MAX_CITY_RADIUS_KM = 25;
/** Times the square root of its population, this gives a city's radius: 10 km for 100,000. */
const CITY_RADIUS_FACTOR = 0.032;
/** Matches census units, such as "Eskasoni 3" or "North Oyster/Yellow Point". */
const CENSUS_UNIT_PATTERN = /[,/]| \d+[A-Z]?$/;

/** Returns a name such as "Windsor, ON". */
export function getQualifiedName({ name, province }: GeoNamesPlace): string {
  return `${name}, ${province}`;
}

function applyCorrections(place: GeoNamesPlace): GeoNamesPlace {
  const key = getQualifiedName(place);
  if (DISTRICTS.has(key)) {
    return { ...place, featureCode: 'PPL', population: DISTRICT_POPULATION };
  }
  return {
    ...place,
    name: CORRECTED_NAMES[key] ?? place.name,
    population: CORRECTED_POPULATIONS[key] ?? place.population,
  };
}

function isInsideCity(place: GeoNamesPlace, city: GeoNamesPlace): boolean {
  const radiusKm = Math.min(MAX_CITY_RADIUS_KM, CITY_RADIUS_FACTOR * Math.sqrt(city.population));
  return getDistanceKm(place, city) < radiusKm;
}

/** Returns Canada's towns, largest first, with one entry for each name in a province. */
export function listCanadianTowns(): GeoNamesPlace[] {
  const places = [
    ...readCities500().filter(({ country }) => country === 'CA'),
    ...readUnrankedPlaces(),
    ...MISSING_PLACES.map((place) => ({ ...place, country: 'CA', featureCode: '', population: 0 })),
  ]
    .filter((place) => !EXCLUDED_TOWNS.has(getQualifiedName(place)))
    .filter(({ name }) => !CENSUS_UNIT_PATTERN.test(name))
    .map(applyCorrections)
    .filter(isTown);

  // Inside a city, a place with no population is almost always a neighbourhood.
  const towns = places.filter(
    (place) => place.population > 0 || !places.some((city) => isInsideCity(place, city)),
  );
  return groups(
    sort(towns, ({ population }) => -population),
    ({ name, province }) => `${getNameKey(name)}, ${province}`,
  ).map(([, [largest]]) => largest);
}
