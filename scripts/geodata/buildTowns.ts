import type { Community } from './communities/community';
import { getNameKey } from './communities/names';
import { COMMUNITIES_PATH, readJson, TOWNS_PATH, writeJsonRows } from './files';
import { getDistanceKm, roundDegrees } from './geometry/measurement';
import type { GeoNamesPlace } from './sources/geoNames';
import { findTimeZone } from './sources/timeZones';
import { listCanadianTowns } from './towns/canadianTowns';

/** Within this distance, a town that is part of a community's name is that community. */
const SAME_TOWN_DISTANCE_KM = 3;

function isSameTown(town: GeoNamesPlace, community: Community): boolean {
  if (town.province !== community.province) {
    return false;
  }
  const townKey = getNameKey(town.name);
  const isAdjacent = getDistanceKm(town, community) <= SAME_TOWN_DISTANCE_KM;
  return [community.nameEn, community.nameFr].some((name) => {
    const [unqualifiedName] = name.split(' (');
    return (
      getNameKey(unqualifiedName) === townKey || (isAdjacent && getNameKey(name).includes(townKey))
    );
  });
}

const communities = readJson<Community[]>(COMMUNITIES_PATH);
const rows = listCanadianTowns()
  .filter((town) => !communities.some((community) => isSameTown(town, community)))
  .map((town) => [
    town.name,
    town.province,
    roundDegrees(town.lat),
    roundDegrees(town.lon),
    findTimeZone(town, town.province),
  ]);

writeJsonRows(TOWNS_PATH, rows);
