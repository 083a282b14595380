import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { RADAR_TILE_SIZE_PX } from '@nordet/core/radar/radarFrame';

import type { Extent } from './extent';

const EQUATOR_LENGTH_M = 40_075_016.686;

/** A position in the Web Mercator (EPSG:3857) world image. Pixel (0, 0) has its center at 0.5. */
export interface PixelPosition {
  x: number;
  y: number;
}

/** A rectangle of pixels in the Web Mercator world image at `zoom`, whose origin is north-west. */
export interface PixelWindow {
  zoom: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

function getWorldSizePx(zoom: number): number {
  return RADAR_TILE_SIZE_PX * 2 ** zoom;
}

export function projectToPixel({ lat, lon }: Coordinates, zoom: number): PixelPosition {
  const worldSizePx = getWorldSizePx(zoom);
  return {
    x: (0.5 + lon / 360) * worldSizePx,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSizePx,
  };
}

export function unprojectPixel({ x, y }: PixelPosition, zoom: number): Coordinates {
  const worldSizePx = getWorldSizePx(zoom);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSizePx) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSizePx - 0.5) * 360,
  };
}

/** Returns the side of one pixel on the ground at latitude `lat`. */
export function getPixelSizeKm(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M / 1000 / getWorldSizePx(zoom)) * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the smallest window of whole tiles that contains `extent`. */
export function getTileAlignedWindow(extent: Extent, zoom: number): PixelWindow {
  const northWest = projectToPixel({ lat: extent.north, lon: extent.west }, zoom);
  const southEast = projectToPixel({ lat: extent.south, lon: extent.east }, zoom);
  const left = Math.floor(northWest.x / RADAR_TILE_SIZE_PX) * RADAR_TILE_SIZE_PX;
  const top = Math.floor(northWest.y / RADAR_TILE_SIZE_PX) * RADAR_TILE_SIZE_PX;
  const right = Math.ceil(southEast.x / RADAR_TILE_SIZE_PX) * RADAR_TILE_SIZE_PX;
  const bottom = Math.ceil(southEast.y / RADAR_TILE_SIZE_PX) * RADAR_TILE_SIZE_PX;
  return { zoom, left, top, width: right - left, height: bottom - top };
}

/** Returns the same area one zoom level lower. The window's edges must be even. */
export function halveWindow({ zoom, left, top, width, height }: PixelWindow): PixelWindow {
  return { zoom: zoom - 1, left: left / 2, top: top / 2, width: width / 2, height: height / 2 };
}

export function containsPoint(window: PixelWindow, point: Coordinates): boolean {
  const { zoom, left, top, width, height } = window;
  const { x, y } = projectToPixel(point, zoom);
  return x >= left && x < left + width && y >= top && y < top + height;
}

/** Returns west, south, east and north in EPSG:3857 metres. */
export function getMercatorBounds({ zoom, left, top, width, height }: PixelWindow): number[] {
  const pixelSizeM = EQUATOR_LENGTH_M / getWorldSizePx(zoom);
  const west = left * pixelSizeM - EQUATOR_LENGTH_M / 2;
  const north = EQUATOR_LENGTH_M / 2 - top * pixelSizeM;
  return [west, north - height * pixelSizeM, west + width * pixelSizeM, north];
}

export function splitWindow(
  window: PixelWindow,
  maxWidth: number,
  maxHeight: number,
): PixelWindow[] {
  const parts: PixelWindow[] = [];
  for (let row = 0; row < window.height; row += maxHeight) {
    for (let column = 0; column < window.width; column += maxWidth) {
      parts.push({
        zoom: window.zoom,
        left: window.left + column,
        top: window.top + row,
        width: Math.min(maxWidth, window.width - column),
        height: Math.min(maxHeight, window.height - row),
      });
    }
  }
  return parts;
}

/** Copies the pixels where two windows of one zoom overlap. Both arrays are in row-major order. */
export function copyOverlap(
  source: Uint8Array,
  sourceWindow: PixelWindow,
  target: Uint8Array,
  targetWindow: PixelWindow,
): void {
  const left = Math.max(sourceWindow.left, targetWindow.left);
  const top = Math.max(sourceWindow.top, targetWindow.top);
  const right = Math.min(
    sourceWindow.left + sourceWindow.width,
    targetWindow.left + targetWindow.width,
  );
  const bottom = Math.min(
    sourceWindow.top + sourceWindow.height,
    targetWindow.top + targetWindow.height,
  );
  if (right <= left) {
    return;
  }
  for (let y = top; y < bottom; y++) {
    const sourceIndex = (y - sourceWindow.top) * sourceWindow.width + left - sourceWindow.left;
    const targetIndex = (y - targetWindow.top) * targetWindow.width + left - targetWindow.left;
    target.set(source.subarray(sourceIndex, sourceIndex + right - left), targetIndex);
  }
}
