import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import type { Coordinates } from '@nordet/core/geo/coordinates';

const EARTH_RADIUS_M = 6_378_137;

export interface MapView {
  /** West, south, east and north in EPSG:3857 metres. */
  bbox: [number, number, number, number];
  width: number;
  height: number;
}

/** Consecutive pixels of one row. Distances are those of the first pixel from a circle's center. */
interface PixelSpan {
  startIndex: number;
  pixelCount: number;
  eastKm: number;
  northKm: number;
  columnWidthKm: number;
}

/** Returns the pixels within `radiusKm` of `center`, at the map scale of the center's latitude. */
export function listCircleSpans(
  { bbox: [west, south, east, north], width, height }: MapView,
  center: Coordinates,
  radiusKm: number,
): PixelSpan[] {
  const latRad = center.lat * RADIANS_PER_DEGREE;
  const kmPerMapMeter = Math.cos(latRad) / 1000;
  const leftKm = (west - EARTH_RADIUS_M * center.lon * RADIANS_PER_DEGREE) * kmPerMapMeter;
  const topKm = (north - EARTH_RADIUS_M * Math.asinh(Math.tan(latRad))) * kmPerMapMeter;
  const columnWidthKm = ((east - west) / width) * kmPerMapMeter;
  const rowHeightKm = ((north - south) / height) * kmPerMapMeter;

  const spans: PixelSpan[] = [];
  for (let row = 0; row < height; row++) {
    const northKm = topKm - (row + 0.5) * rowHeightKm;
    const halfChordKm = Math.sqrt(Math.max(0, radiusKm ** 2 - northKm ** 2));
    const startColumn = Math.max(0, Math.round((-halfChordKm - leftKm) / columnWidthKm));
    const endColumn = Math.min(width, Math.round((halfChordKm - leftKm) / columnWidthKm));
    if (endColumn > startColumn) {
      spans.push({
        startIndex: row * width + startColumn,
        pixelCount: endColumn - startColumn,
        eastKm: leftKm + (startColumn + 0.5) * columnWidthKm,
        northKm,
        columnWidthKm,
      });
    }
  }
  return spans;
}
