import type { Coordinates } from '@nordet/core/geo/coordinates';

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface MapView {
  /** West, south, east and north in EPSG:3857 metres. */
  bbox: [number, number, number, number];
  width: number;
  height: number;
}

type PixelVisitor = (pixelIndex: number, eastKm: number, northKm: number) => void;

/** Calls `visitPixel` for each pixel within `radiusKm` of `center`, with its offset from there. */
export function visitCirclePixels(
  { bbox: [west, south, east, north], width, height }: MapView,
  center: Coordinates,
  radiusKm: number,
  visitPixel: PixelVisitor,
): void {
  const latitude = center.lat * RADIANS_PER_DEGREE;
  const kmPerMapMeter = Math.cos(latitude) / 1000;
  const leftKm = (west - EARTH_RADIUS_M * center.lon * RADIANS_PER_DEGREE) * kmPerMapMeter;
  const topKm = (north - EARTH_RADIUS_M * Math.asinh(Math.tan(latitude))) * kmPerMapMeter;
  const columnWidthKm = ((east - west) / width) * kmPerMapMeter;
  const rowHeightKm = ((north - south) / height) * kmPerMapMeter;

  for (let row = 0; row < height; row++) {
    const northKm = topKm - (row + 0.5) * rowHeightKm;
    const halfChordKm = Math.sqrt(Math.max(0, radiusKm ** 2 - northKm ** 2));
    const startColumn = Math.max(0, Math.round((-halfChordKm - leftKm) / columnWidthKm));
    const endColumn = Math.min(width, Math.round((halfChordKm - leftKm) / columnWidthKm));
    for (let column = startColumn; column < endColumn; column++) {
      visitPixel(row * width + column, leftKm + (column + 0.5) * columnWidthKm, northKm);
    }
  }
}
