import { DRY_CODE, NO_DATA_CODE, TYPE_CODES } from '../../radar/raster/pixelCodes';
import type { Raster } from '../../radar/raster/raster';
import type { PixelWindow } from '../../wms/pixelWindow';
import { createKernel, type Kernel } from './kernel';
import { createLattice, interpolateLattice } from './lattice';
import {
  averageAlongTrajectories,
  sampleVelocity,
  traceOrigin,
  type MotionField,
  type Vector,
} from './motionField';
import {
  summarizeNeighborhood,
  WET_FRACTION_THRESHOLD,
  type NeighborhoodSummary,
} from './neighborhood';

/** A neighborhood that is less wet than this is searched for a shower with a narrower kernel. */
const WIDESPREAD_WET_FRACTION = 2 * WET_FRACTION_THRESHOLD;

/** The forecast is computed at nodes one sigma apart, but close enough to resolve a shower. */
const MIN_NODE_SPACING_KM = 2;
const MAX_NODE_SPACING_KM = 5;

export interface ForecastInput {
  /** The newest radar frame. */
  analysis: Raster;
  motion: MotionField;
  /** The ground size of a pixel in the window that is forecast. */
  kmPerPixel: number;
}

export interface PixelCodes {
  rateCode: number;
  typeCode: number;
}

function isWet({ wetFraction }: NeighborhoodSummary): boolean {
  return wetFraction >= WET_FRACTION_THRESHOLD;
}

/** Summarizes the neighborhood of `origin`, keeping a small shower that smoothing would erase. */
function forecastNode(analysis: Raster, origin: Vector, kernel: Kernel): NeighborhoodSummary {
  const { offsets, showerOffsets, thresholdFractions, showerDilution } = kernel;
  const summary = summarizeNeighborhood(analysis, origin, offsets, thresholdFractions);
  const isScattered = summary.wetFraction > 0 && summary.wetFraction < WIDESPREAD_WET_FRACTION;
  if (!isScattered || showerDilution === 0) {
    return summary;
  }
  const shower = summarizeNeighborhood(analysis, origin, showerOffsets, thresholdFractions);
  const rateCode = shower.rateCode - showerDilution;
  const smoothedCode = isWet(summary) ? summary.rateCode : DRY_CODE;
  return isWet(shower) && rateCode > smoothedCode ? { ...shower, rateCode } : summary;
}

/**
 * Forecasts `window` at `leadMinutes` after the analysis. A pixel whose air comes from outside
 * radar coverage is NO_DATA_CODE, unless the nearest covered pixels are wet.
 */
export function forecastWindow(
  { analysis, motion, kmPerPixel }: ForecastInput,
  window: PixelWindow,
  leadMinutes: number,
): Raster {
  const kernel = createKernel(leadMinutes, kmPerPixel, analysis.width);
  const spacingKm = Math.min(MAX_NODE_SPACING_KM, Math.max(MIN_NODE_SPACING_KM, kernel.sigmaKm));
  const spacingPx = Math.max(1, Math.round(spacingKm / kmPerPixel));
  const lattice = createLattice(window, spacingPx);
  const { width: columnCount, height: rowCount } = lattice.rateCodes;
  const { left, top } = lattice;
  const nodeWindow = { left, top, width: columnCount * spacingPx, height: rowCount * spacingPx };
  const meanMotion = averageAlongTrajectories(motion, nodeWindow, leadMinutes);
  for (let row = 0; row < rowCount; row++) {
    const y = top + row * spacingPx + 0.5;
    for (let column = 0; column < columnCount; column++) {
      const x = left + column * spacingPx + 0.5;
      const velocity = sampleVelocity(meanMotion, x, y);
      const origin = { x: x - velocity.x * leadMinutes, y: y - velocity.y * leadMinutes };
      const node = forecastNode(analysis, origin, kernel);
      const index = row * columnCount + column;
      lattice.rateCodes.values[index] = node.rateCode;
      lattice.wetMargins.values[index] = node.wetFraction - WET_FRACTION_THRESHOLD;
      lattice.typeCodes[index] = node.typeCode;
      lattice.coverageFlags[index] = node.isCovered ? 1 : 0;
    }
  }
  return interpolateLattice(lattice, window);
}

/** Forecasts the codes at one position, as `forecastWindow` does at each of its nodes. */
export function forecastPosition(
  { analysis, motion }: ForecastInput,
  position: Vector,
  kernel: Kernel,
): PixelCodes {
  const origin = traceOrigin(motion, position.x, position.y, kernel.leadMinutes);
  const node = forecastNode(analysis, origin, kernel);
  if (isWet(node)) {
    return { rateCode: node.rateCode, typeCode: node.typeCode };
  }
  return { rateCode: node.isCovered ? DRY_CODE : NO_DATA_CODE, typeCode: TYPE_CODES.unknown };
}
