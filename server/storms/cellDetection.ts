import type { Coordinates } from '@nordet/core/geo/coordinates';

import { decodeRate, encodeRate } from '../radar/raster/pixelCodes';
import type { Raster } from '../radar/raster/raster';
import { getPixelSizeKm, unprojectPixel } from '../wms/pixelWindow';
import { findComponents, listPixelsFromCode } from './components';

/** About 37, 42, 47 and 52 dBZ. Each is the lower bound of one of the provider's rate classes. */
const OUTLINE_CODES = [8, 16, 32, 64].map(encodeRate);
const MIN_PEAK_RATE_MM_PER_HOUR = 12;
const MIN_AREA_KM2 = 20;
/** A larger component is a line or a cluster, and is replaced by its cores at the next outline. */
const MAX_AREA_KM2 = 600;
/** A large component with no core and a lower peak is stratiform precipitation. */
const CONVECTIVE_RATE_MM_PER_HOUR = 24;

export interface DetectedCell extends Coordinates {
  areaKm2: number;
  peakRateMmPerHour: number;
}

/** The position is the centroid weighted by rate, which follows the core and not the outline. */
function measureComponent(raster: Raster, pixelIndexes: number[]): DetectedCell {
  const { zoom, left, top, width, rates } = raster;
  let rateSum = 0;
  let columnMoment = 0;
  let rowMoment = 0;
  let peakRateMmPerHour = 0;
  for (const index of pixelIndexes) {
    const rate = decodeRate(rates[index]);
    rateSum += rate;
    columnMoment += rate * ((index % width) + 0.5);
    rowMoment += rate * (Math.floor(index / width) + 0.5);
    peakRateMmPerHour = Math.max(peakRateMmPerHour, rate);
  }
  const centroid = { x: left + columnMoment / rateSum, y: top + rowMoment / rateSum };
  const { lat, lon } = unprojectPixel(centroid, zoom);
  const areaKm2 = pixelIndexes.length * getPixelSizeKm(lat, zoom) ** 2;
  return { lat, lon, areaKm2, peakRateMmPerHour };
}

function extractCells(
  raster: Raster,
  pixelIndexes: number[],
  outlineCodes: number[],
): DetectedCell[] {
  if (outlineCodes.length === 0) {
    return [];
  }
  const [outlineCode, ...higherCodes] = outlineCodes;
  const enclosedIndexes = pixelIndexes.filter((index) => raster.rates[index] >= outlineCode);
  return findComponents(enclosedIndexes, raster.width).flatMap((component) => {
    const cell = measureComponent(raster, component);
    if (cell.areaKm2 < MIN_AREA_KM2 || cell.peakRateMmPerHour < MIN_PEAK_RATE_MM_PER_HOUR) {
      return [];
    }
    if (cell.areaKm2 <= MAX_AREA_KM2) {
      return [cell];
    }
    const cores = extractCells(raster, component, higherCodes);
    const isConvective = cell.peakRateMmPerHour >= CONVECTIVE_RATE_MM_PER_HOUR;
    return cores.length === 0 && isConvective ? [cell] : cores;
  });
}

export function detectCells(raster: Raster): DetectedCell[] {
  return extractCells(raster, listPixelsFromCode(raster, OUTLINE_CODES[0]), OUTLINE_CODES);
}
