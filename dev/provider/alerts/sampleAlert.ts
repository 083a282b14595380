import type { Province } from '@nordet/core/communities/community';
import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { getPlaceCommunity } from '@nordet/core/places/placeCommunity';
import type { SeverityColour } from '@nordet/core/warnings/warning';
import type { Position } from 'geojson';

import type { AlertKind } from '../../controls/weatherControls';
import type { Bilingual } from '../wireFormat';
import { ALERT_TEMPLATES } from './alertTemplates';

export interface AlertArea {
  /** Null for a polygon drawn by a forecaster. */
  zoneId: string | null;
  name: Bilingual;
  province: Province;
  /** The outline, without the closing vertex. */
  vertices: Position[];
}

export interface SampleAlert {
  id: string;
  kind: AlertKind;
  color: SeverityColour | null;
  areas: AlertArea[];
  issuedAtMs: number;
  endedAtMs: number | null;
}

/** The distance to each vertex of a zone, in degrees of latitude, anticlockwise from east. */
const ZONE_RADII_DEG = [0.27, 0.3, 0.22, 0.25, 0.31, 0.26, 0.29, 0.21, 0.24, 0.3];

/** Returns a forecast zone about 60 km wide around `center`, named after the nearest community. */
export function createZoneArea(center: Coordinates): AlertArea {
  const { code, nameEn, nameFr, province } = getPlaceCommunity(center);
  const longitudeScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const vertices = ZONE_RADII_DEG.map((radiusDeg, index) => {
    const angle = (2 * Math.PI * index) / ZONE_RADII_DEG.length;
    return [
      center.lon + (radiusDeg * Math.cos(angle)) / longitudeScale,
      center.lat + radiusDeg * Math.sin(angle),
    ].map((degrees) => Number(degrees.toFixed(4)));
  });
  return { zoneId: `fea1-${code}`, name: { en: nameEn, fr: nameFr }, province, vertices };
}

export function createAlert(
  serialNumber: number,
  fields: Pick<SampleAlert, 'kind' | 'areas' | 'issuedAtMs'> & { color?: SeverityColour },
): SampleAlert {
  const { kind, areas, issuedAtMs, color = ALERT_TEMPLATES[kind].color } = fields;
  // The provider's ids have about 30 digits.
  const id = `${issuedAtMs}${String(serialNumber).padStart(17, '0')}`;
  return { id, kind, color, areas, issuedAtMs, endedAtMs: null };
}
