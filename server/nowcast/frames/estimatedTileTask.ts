import { decodeBlocks, type Block, type TileAddress } from '../../radar/raster/blocks';
import { DRY_CODE, NO_DATA_CODE } from '../../radar/raster/pixelCodes';
import { cropRaster, type Raster } from '../../radar/raster/raster';
import { paintCoverageTile } from '../../radar/tiles/coverageTile';
import { paintPrecipitationTile } from '../../radar/tiles/precipitationTile';
import { getSourceWindow } from '../../radar/tiles/tileSampling';
import type { PixelWindow } from '../../wms/pixelWindow';
import { forecastWindow } from '../numerics/forecast';
import type { MotionField } from '../numerics/motionField';
import { getCenterPixelSizeKm } from '../pixelSize';

/** Holds the trajectory and the neighborhood of an echo that moves at 150 km/h. */
const MARGIN_KM_PER_LEAD_MINUTE = 3.2;

interface TileInput {
  address: TileAddress;
  leadMinutes: number;
  /** The motion and the analysis frame's blocks in `getAnalysisWindow`, at its zoom. */
  motion: MotionField;
  blocks: Block[];
}

/** Returns the pixels of the analysis that can reach a tile within `leadMinutes`. */
export function getAnalysisWindow(address: TileAddress, leadMinutes: number): PixelWindow {
  const window = getSourceWindow(address);
  const marginKm = MARGIN_KM_PER_LEAD_MINUTE * leadMinutes;
  const marginPx = Math.ceil(marginKm / getCenterPixelSizeKm(window));
  return {
    zoom: window.zoom,
    left: window.left - marginPx,
    top: window.top - marginPx,
    width: window.width + 2 * marginPx,
    height: window.height + 2 * marginPx,
  };
}

/** Shades the covered pixels whose air comes from outside coverage, so that they do not look dry. */
function paintInflowTile(
  forecast: Raster,
  analysis: Raster,
  address: TileAddress,
): Uint8ClampedArray | null {
  if (!forecast.rates.includes(NO_DATA_CODE)) {
    return null;
  }
  const { rates } = cropRaster(analysis, forecast);
  for (let index = 0; index < rates.length; index++) {
    rates[index] = rates[index] === NO_DATA_CODE ? DRY_CODE : forecast.rates[index];
  }
  return paintCoverageTile({ ...forecast, rates }, address);
}

/** Keeps the more opaque of each two RGBA pixels. */
function mergeTiles(first: Uint8ClampedArray, second: Uint8ClampedArray): Uint8ClampedArray {
  const merged = new Uint32Array(first.slice().buffer);
  const secondPixels = new Uint32Array(second.buffer);
  for (let pixel = 0; pixel < merged.length; pixel++) {
    const alphaIndex = pixel * 4 + 3;
    if (second[alphaIndex] > first[alphaIndex]) {
      merged[pixel] = secondPixels[pixel];
    }
  }
  return new Uint8ClampedArray(merged.buffer);
}

/** Returns RGBA pixels, or null for a transparent tile. */
export function paintEstimatedTile({
  address,
  leadMinutes,
  motion,
  blocks,
}: TileInput): Uint8ClampedArray | null {
  const window = getSourceWindow(address);
  const input = {
    analysis: decodeBlocks(blocks, getAnalysisWindow(address, leadMinutes)),
    motion,
    kmPerPixel: getCenterPixelSizeKm(window),
  };
  const forecast = forecastWindow(input, window, leadMinutes);
  const precipitation = paintPrecipitationTile(forecast, address);
  const inflow = paintInflowTile(forecast, input.analysis, address);
  return precipitation && inflow ? mergeTiles(precipitation, inflow) : (precipitation ?? inflow);
}

export const ESTIMATED_TILE_TASK = { moduleUrl: import.meta.url, runTask: paintEstimatedTile };
