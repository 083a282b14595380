import type { MultiPolygon } from '@nordet/core/geo/geometry';
import type { Warning, WarningArea } from '@nordet/core/warnings/warning';
import type { WarningIdentity } from '@nordet/core/warnings/warningAreas';

import { OTTAWA } from './points';

export function buildSquare({ lat, lon } = OTTAWA, halfSideDeg = 0.2): MultiPolygon {
  const [west, east] = [lon - halfSideDeg, lon + halfSideDeg];
  const [south, north] = [lat - halfSideDeg, lat + halfSideDeg];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

export function buildWarningArea(overrides: Partial<WarningArea> = {}): WarningArea {
  return {
    zoneId: 'fea1-1000',
    nameEn: 'Ottawa North - Kanata - Orléans',
    nameFr: 'Ottawa-Nord - Kanata - Orléans',
    status: 'active',
    severityColour: 'orange',
    textEn: 'A severe thunderstorm is approaching.\n\nTake cover indoors.',
    textFr: 'Un orage violent approche.\n\nMettez-vous à l’abri.',
    issuedAt: '2027-07-13T20:31:00Z',
    expiresAt: '2027-07-13T22:30:00Z',
    hazardStartsAt: '2027-07-13T20:31:00Z',
    hazardEndsAt: '2027-07-13T22:00:00Z',
    polygon: buildSquare(),
    ...overrides,
  };
}

/** Builds an alert with one area, around Ottawa unless `polygon` is given. */
export function buildWarning(overrides: Partial<WarningIdentity & WarningArea> = {}): Warning {
  const {
    id = '1001',
    code = 'STW',
    type = 'warning',
    event = 'severe thunderstorm warning',
    eventFr = 'avertissement d’orages violents',
    ...areaOverrides
  } = overrides;
  const area = buildWarningArea(areaOverrides);
  const zoneIds = area.zoneId === null ? [] : [area.zoneId];
  return { ...area, id, code, type, event, eventFr, zoneIds, areas: [area] };
}
