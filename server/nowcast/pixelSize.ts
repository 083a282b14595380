import { getPixelSizeKm, unprojectPixel, type PixelWindow } from '../wms/pixelWindow';

export function getCenterPixelSizeKm({ zoom, left, top, width, height }: PixelWindow): number {
  const { lat } = unprojectPixel({ x: left + width / 2, y: top + height / 2 }, zoom);
  return getPixelSizeKm(lat, zoom);
}
