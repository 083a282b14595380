import { getDistanceKm, type Coordinates } from '@nordet/core/geo/coordinates';
import type { PastWarning, PlaceHistory } from '@nordet/core/history/placeHistory';
import { compareSeverity, getColorRank } from '@nordet/core/warnings/severity';
import { isPointInArea } from '@nordet/core/warnings/warningAreas';
import { NEARBY_WILDFIRE_RADIUS_KM } from '@nordet/core/wildfires/wildfire';

import type { Queryable } from '../database/connection';
import {
  listCandidateFires,
  listCandidatePolygons,
  listPastAreas,
  type PastArea,
} from './historyRepository';
import { listRecordedPeriods } from './recordedPeriodRepository';

/** Combines the `areas` of one alert, oldest first, such as each redrawing of a storm polygon. */
function mergeAreas(areas: PastArea[]): PastWarning {
  const [{ id, type, event, eventFr }] = areas.toSorted(compareSeverity);
  const [severityColour] = areas
    .flatMap((area) => [area.severityColour, ...area.previousColours])
    .sort((left, right) => getColorRank(right) - getColorRank(left));
  const endTimes = areas.map((area) => area.endedAt);
  const [lastEndTime] = endTimes.toSorted().reverse();
  const endedAt = endTimes.includes(null) ? null : lastEndTime;
  return { id, type, event, eventFr, severityColour, startedAt: areas[0].startedAt, endedAt };
}

async function listPastWarnings(
  database: Queryable,
  point: Coordinates,
  since: Date,
): Promise<PastWarning[]> {
  const polygons = await listCandidatePolygons(database, point, since);
  const hashes = polygons
    .filter((polygon) => isPointInArea(point, polygon))
    .map(({ hash }) => hash);
  const areas = await listPastAreas(database, point, since, hashes);
  const areasById = new Map<string, PastArea[]>();
  for (const area of areas) {
    areasById.set(area.id, [...(areasById.get(area.id) ?? []), area]);
  }
  return [...areasById.values()].map(mergeAreas);
}

/** Reads the national records, so the result does not depend on when the place was saved. */
export async function loadPlaceHistory(
  database: Queryable,
  point: Coordinates,
  since: Date,
): Promise<PlaceHistory> {
  const [warnings, fires, recordedPeriods] = await Promise.all([
    listPastWarnings(database, point, since),
    listCandidateFires(database, point, since, NEARBY_WILDFIRE_RADIUS_KM),
    listRecordedPeriods(database, since),
  ]);
  const wildfires = fires.filter((fire) => getDistanceKm(point, fire) <= NEARBY_WILDFIRE_RADIUS_KM);
  return { warnings, wildfires, recordedPeriods };
}
