import { RADIANS_PER_DEGREE } from '@nordet/core/geo/angles';
import type { Coordinates } from '@nordet/core/geo/coordinates';

import { FeedError } from '../feeds/feedError';
import { countPixels, decodeIndexedImage, TRANSPARENT_INDEX } from '../wms/indexedImage';
import { unprojectPixel } from '../wms/pixelWindow';
import type { WmsImage } from '../wms/wmsClient';

/** 2.5 km. */
const CELL_HEIGHT_DEG = 0.0225;

/** About 500,000 km² in one step. More than this, or than half of an image, is a provider fault. */
const MAX_PAINTED_PIXEL_COUNT = 200_000;

function roundToStep(degrees: number, stepDeg: number): number {
  return Number((Math.round(degrees / stepDeg) * stepDeg).toFixed(3));
}

/** Pixels are smaller than the provider's cells so that none is lost, and are merged again here. */
function getCellCenter({ lat, lon }: Coordinates): Coordinates {
  const centerLat = roundToStep(lat, CELL_HEIGHT_DEG);
  const cellWidthDeg = CELL_HEIGHT_DEG / Math.cos(centerLat * RADIANS_PER_DEGREE);
  return { lat: centerLat, lon: roundToStep(lon, cellWidthDeg) };
}

/** Returns the center of each cell that has a painted pixel, whatever its density. */
export async function decodeLightningImage(image: WmsImage): Promise<Coordinates[]> {
  const { palette, indexes } = await decodeIndexedImage(image);
  const paintedCount = countPixels(palette);
  if (paintedCount > Math.min(MAX_PAINTED_PIXEL_COUNT, indexes.length / 2)) {
    throw new FeedError(`The lightning image paints ${paintedCount} of ${indexes.length} pixels`);
  }

  const { zoom, left, top, width } = image.window;
  const cellsByKey = new Map<string, Coordinates>();
  for (let pixel = 0; pixel < indexes.length; pixel++) {
    if (indexes[pixel] !== TRANSPARENT_INDEX) {
      const x = left + (pixel % width) + 0.5;
      const y = top + Math.floor(pixel / width) + 0.5;
      const cell = getCellCenter(unprojectPixel({ x, y }, zoom));
      cellsByKey.set(`${cell.lat},${cell.lon}`, cell);
    }
  }
  return [...cellsByKey.values()];
}

export const DECODE_LIGHTNING_IMAGE_TASK = {
  moduleUrl: import.meta.url,
  runTask: decodeLightningImage,
};
