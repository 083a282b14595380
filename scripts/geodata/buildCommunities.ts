import { parseArgs } from 'node:util';

import { group } from 'd3-array';
import { z } from 'zod';

import type { Community } from './communities/community';
import {
  CORRECTIONS_BY_CITY_CODE,
  DUPLICATE_CITY_CODES,
  VERIFIED_POSITION_CITY_CODES,
} from './communities/corrections';
import { getNameKey } from './communities/names';
import { resolvePosition } from './communities/positions';
import { COMMUNITIES_PATH, writeJsonRows } from './files';
import { type Coordinates, getDistanceKm, roundDegrees } from './geometry/measurement';
import { readCities500, readUnrankedPlaces } from './sources/geoNames';
import { readCityCodes, readSitePositions, readSites, type Site } from './sources/siteLists';
import { findTimeZone } from './sources/timeZones';

const argumentsSchema = z.object({
  names: z.string(),
  positions: z.string(),
  'earlier-positions': z.string(),
  lookup: z.array(z.string()),
});
const { values } = parseArgs({
  options: {
    names: { type: 'string' },
    positions: { type: 'string' },
    'earlier-positions': { type: 'string' },
    lookup: { type: 'string', multiple: true },
  },
});
const paths = argumentsSchema.parse(values);

const cityCodes = readCityCodes(paths.lookup);
const currentPositions = readSitePositions(paths.positions);
const earlierPositions = readSitePositions(paths['earlier-positions']);
const placesByProvinceAndName = group(
  [...readUnrankedPlaces(), ...readCities500().filter((place) => place.country === 'CA')],
  (place) => place.province,
  (place) => getNameKey(place.name),
);

function correctPosition(site: Site, current: Coordinates): Coordinates {
  const identicalPositions = [...currentPositions.values()].filter(
    ({ lat, lon }) => lat === current.lat && lon === current.lon,
  );
  const position = resolvePosition({
    current,
    earlier: earlierPositions.get(site.code),
    namesakes: placesByProvinceAndName.get(site.provinceCode)?.get(getNameKey(site.nameEn)) ?? [],
    isShared: identicalPositions.length > 1,
  });
  if (position !== current) {
    console.log(`Moved ${site.nameEn} by ${getDistanceKm(current, position).toFixed(0)} km`);
  }
  return position;
}

function buildCommunity(site: Site, code: string, current: Coordinates): Community {
  const { nameEn, nameFr, position } = {
    ...site,
    position: VERIFIED_POSITION_CITY_CODES.has(code) ? current : correctPosition(site, current),
    ...CORRECTIONS_BY_CITY_CODE[code],
  };
  return {
    code,
    nameEn,
    nameFr,
    province: site.provinceCode,
    lat: roundDegrees(position.lat),
    lon: roundDegrees(position.lon),
    timeZone: findTimeZone(position, site.provinceCode),
  };
}

const communities = readSites(paths.names).flatMap((site) => {
  const code = cityCodes.get(site.code);
  const position = currentPositions.get(site.code);
  if (!code || !position || DUPLICATE_CITY_CODES.has(code)) {
    return [];
  }
  return [buildCommunity(site, code, position)];
});
communities.sort((first, second) => first.code.localeCompare(second.code, 'en', { numeric: true }));

writeJsonRows(COMMUNITIES_PATH, communities);
