import { decodeBlocks, type Block, type TileAddress } from '../../radar/raster/blocks';
import { DRY_CODE, NO_DATA_CODE } from '../../radar/raster/pixelCodes';
import { cropRaster, GRID_ZOOM, type Raster } from '../../radar/raster/raster';
import { paintCoverageTile } from '../../radar/tiles/coverageTile';
import { paintPrecipitationTile } from '../../radar/tiles/precipitationTile';
import { getSourceWindow } from '../../radar/tiles/tileSampling';
import type { PixelWindow } from '../../wms/pixelWindow';
import { forecastWindow } from '../numerics/forecast';
import { scaleMotionField, type MotionField } from '../numerics/motionField';
import { getCenterPixelSizeKm } from '../pixelSize';

/** Holds the trajectory and the neighborhood of an echo that moves at 150 km/h. */
const MARGIN_KM_PER_LEAD_MINUTE = 3.2;

interface TileInput {
  address: TileAddress;
  leadMinutes: number;
  motion: MotionField;
  /** The analysis frame's blocks in `getAnalysisWindow`. */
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
  const observedRates = cropRaster(analysis, forecast).rates;
  const rates = forecast.rates.map((code, index) =>
    observedRates[index] === NO_DATA_CODE ? DRY_CODE : code,
  );
  return paintCoverageTile({ ...forecast, rates }, address);
}

/** Keeps the more opaque of each two RGBA pixels. */
function mergeTiles(first: Uint8ClampedArray, second: Uint8ClampedArray): Uint8ClampedArray {
  return first.map((value, index) => {
    const alphaIndex = index - (index % 4) + 3;
    return first[alphaIndex] >= second[alphaIndex] ? value : second[index];
  });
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
    motion: scaleMotionField(motion, 2 ** (window.zoom - GRID_ZOOM)),
    kmPerPixel: getCenterPixelSizeKm(window),
  };
  const forecast = forecastWindow(input, window, leadMinutes);
  const precipitation = paintPrecipitationTile(forecast, address);
  const inflow = paintInflowTile(forecast, input.analysis, address);
  return precipitation && inflow ? mergeTiles(precipitation, inflow) : (precipitation ?? inflow);
}

export const ESTIMATED_TILE_TASK = { moduleUrl: import.meta.url, runTask: paintEstimatedTile };
