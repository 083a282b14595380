import sharp from 'sharp';

import { FeedError } from '../feeds/feedError';
import type { Rgb } from './rgbColor';
import type { WmsImage } from './wmsClient';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const MAX_COLOR_COUNT = 0xffff;

export const TRANSPARENT_INDEX = 0;

export interface PaletteEntry {
  color: Rgb;
  pixelCount: number;
}

/** An image as its distinct colors, so that each color is interpreted once. */
export interface IndexedImage {
  palette: PaletteEntry[];
  /** For each pixel in row-major order: TRANSPARENT_INDEX, or 1 + its index in `palette`. */
  indexes: Uint16Array;
}

export function countPixels(entries: PaletteEntry[]): number {
  return entries.reduce((sum, { pixelCount }) => sum + pixelCount, 0);
}

async function decodePng({ body, window }: WmsImage): Promise<Buffer> {
  // The provider reports errors as XML under HTTP 200.
  if (!PNG_SIGNATURE.equals(body.subarray(0, PNG_SIGNATURE.length))) {
    const excerpt = new TextDecoder().decode(body.subarray(0, 600));
    throw new FeedError(`Expected a PNG, received: ${excerpt}`);
  }
  const { data, info } = await sharp(body, { limitInputPixels: window.width * window.height })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  if (info.width !== window.width || info.height !== window.height) {
    throw new FeedError(
      `Received a ${info.width}x${info.height} image, expected ${window.width}x${window.height}`,
    );
  }
  return data;
}

/** Throws unless the response is a complete PNG of the requested size. */
export async function decodeIndexedImage(image: WmsImage): Promise<IndexedImage> {
  return indexColors(await decodePng(image));
}

/** Returns the index after the run of equal values that begins at `start`. */
function findRunEnd(values: Int32Array, start: number): number {
  const value = values[start];
  let end = start + 1;
  while (end < values.length && values[end] === value) {
    end++;
  }
  return end;
}

function indexColors(rgba: Buffer): IndexedImage {
  const palette: PaletteEntry[] = [];
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const indexes = new Uint16Array(pixels.length);
  const indexesByColor = new Uint16Array(2 ** 24);
  for (let start = 0, end = 0; start < pixels.length; start = end) {
    end = findRunEnd(pixels, start);
    const offset = start * 4;
    if (rgba[offset + 3] === 0) {
      continue;
    }
    const colorKey = (rgba[offset] << 16) | (rgba[offset + 1] << 8) | rgba[offset + 2];
    if (indexesByColor[colorKey] === TRANSPARENT_INDEX) {
      if (palette.length === MAX_COLOR_COUNT) {
        throw new FeedError(`The image has more than ${MAX_COLOR_COUNT} colors`);
      }
      palette.push({ color: [rgba[offset], rgba[offset + 1], rgba[offset + 2]], pixelCount: 0 });
      indexesByColor[colorKey] = palette.length;
    }
    const index = indexesByColor[colorKey];
    for (let pixel = start; pixel < end; pixel++) {
      indexes[pixel] = index;
    }
    palette[index - 1].pixelCount += end - start;
  }
  return { palette, indexes };
}
