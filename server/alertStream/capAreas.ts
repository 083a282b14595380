import type { MultiPolygon } from '@nordet/core/geo/geometry';

import { FeedError } from '../feeds/feedError';
import { alertGeometrySchema } from '../warnings/alertGeometry';
import { findNamedValue, type CapArea, type CapDocument, type CapInfo } from './capDocument';

// The list of statuses is open: any other status is active.
const TERMINAL_STATUS_PATTERN = /^(ended|cancelled|transitioned_out)$/i;

export interface SelectedArea {
  /** The Canadian Location Code, or null for a storm polygon. */
  zoneId: string | null;
  isActive: boolean;
  polygon: MultiPolygon;
}

export function isInfoActive({ msgType }: CapDocument, { urgency, parameter }: CapInfo): boolean {
  const status = findNamedValue(parameter, 'Alert_Location_Status');
  const hasEnded = status === null ? urgency === 'Past' : TERMINAL_STATUS_PATTERN.test(status);
  return msgType !== 'cancel' && !hasEnded;
}

export function findZoneId({ geocode }: CapArea): string | null {
  return findNamedValue(geocode, 'CLC');
}

/** Returns "issued", "continued" or "ended" for a forecaster's storm polygon, and null for a zone. */
function findStormStatus({ geocode }: CapArea): string | null {
  return findNamedValue(geocode, 'DLC');
}

/** Reads rings of "lat,lon" pairs. Returns null if there is none, or if one is invalid. */
function parsePolygon({ polygon: ringTexts }: CapArea): MultiPolygon | null {
  const rings = ringTexts.map((ringText) => ringText.split(/\s+/));
  if (rings.some((pairs) => new Set(pairs).size < 3)) {
    return null;
  }
  const coordinates = rings.map((pairs) => [
    pairs.map((pair) => pair.split(',', 2).map(Number.parseFloat).reverse()),
  ]);
  return alertGeometrySchema.safeParse({ type: 'MultiPolygon', coordinates }).data ?? null;
}

/**
 * Returns the storm polygons of `info`, or its zones if they are absent or invalid. Throws if an
 * active area is left without a polygon.
 */
export function selectAreas(document: CapDocument, info: CapInfo): SelectedArea[] {
  const isActive = isInfoActive(document, info);
  const areas = info.area.map((area) => ({
    zoneId: findZoneId(area),
    isStorm: findStormStatus(area) !== null,
    isActive: isActive && !TERMINAL_STATUS_PATTERN.test(findStormStatus(area) ?? ''),
    polygon: parsePolygon(area),
  }));
  const currentStorms = areas.filter((area) => area.isStorm && area.isActive === isActive);
  const hasValidStorms =
    currentStorms.length > 0 && currentStorms.every(({ polygon }) => polygon !== null);
  const selectedAreas = areas.filter(({ isStorm }) => isStorm === hasValidStorms);

  const activePolygons = selectedAreas.filter((area) => area.isActive).map((area) => area.polygon);
  if (isActive && (activePolygons.length === 0 || activePolygons.includes(null))) {
    throw new FeedError(`CAP identifier=${document.identifier} has an area with no valid polygon`);
  }
  return selectedAreas.flatMap(({ polygon, ...area }) => (polygon ? { ...area, polygon } : []));
}
