import { COLOR_RAMPS } from '@nordet/core/radar/colorRamps';
import { describe, expect, it } from 'vitest';

import { TYPE_CODES } from '../../../server/radar/raster/pixelCodes';
import { cropRaster, type Raster } from '../../../server/radar/raster/raster';
import { paintPrecipitationTile } from '../../../server/radar/tiles/precipitationTile';
import { getSourceWindow } from '../../../server/radar/tiles/tileSampling';
import { getColorDistance, parseHexColor } from '../../../server/wms/rgbColor';
import { buildDryRaster, drawEcho } from '../../builders/raster';

const WEST_TILE = { zoom: 7, x: 36, y: 45 };
const EAST_TILE = { zoom: 7, x: 37, y: 45 };

/** Returns the RGBA pixels of one row. The default row crosses the builder's default echo. */
function paintRow(raster: Raster, address = WEST_TILE, row = 110) {
  const rgba = paintPrecipitationTile(cropRaster(raster, getSourceWindow(address)), address) ?? [];
  return Array.from({ length: 256 }, (_, column) => {
    const offset = (row * 256 + column) * 4;
    return [...rgba.slice(offset, offset + 4)];
  });
}

describe('paintPrecipitationTile', () => {
  it.each([
    ['rain', 'rain'],
    ['snow', 'snow'],
    ['mix', 'mix'],
    ['freezingRain', 'mix'],
    ['unknown', 'rain'],
  ] as const)('draws the type %s in the legend’s %s color', (typeName, rampName) => {
    const { rateMmPerHour, color } = COLOR_RAMPS[rampName][2];
    const raster = drawEcho(buildDryRaster(), { rateMmPerHour, typeCode: TYPE_CODES[typeName] });

    const [red, green, blue] = paintRow(raster)[110];

    expect(getColorDistance([red, green, blue], parseHexColor(color))).toBeLessThan(3);
  });

  it('draws a rate beyond the ramp in its last color', () => {
    const raster = drawEcho(buildDryRaster(), { rateMmPerHour: 1000 });

    expect(paintRow(raster)[110]).toEqual([...parseHexColor('#A12AA6'), 255]);
  });

  it.each([9.8, 13.9])('does not draw the provider’s class of %d mm/h in gray', (rateMmPerHour) => {
    const [red, , blue] = paintRow(drawEcho(buildDryRaster(), { rateMmPerHour }))[110];

    expect(Math.abs(red - blue)).toBeGreaterThan(100);
  });

  it('keeps the lightest precipitation visible', () => {
    const [, , , alpha] = paintRow(drawEcho(buildDryRaster(), { rateMmPerHour: 0.1 }))[110];

    expect(alpha).toBeGreaterThan(128);
  });

  it('feathers the edge of light precipitation', () => {
    const pixels = paintRow(drawEcho(buildDryRaster(), { rateMmPerHour: 0.3 }));

    const translucentPixels = pixels.filter(([, , , alpha]) => alpha > 0 && alpha < 255);

    expect(translucentPixels.length).toBeGreaterThanOrEqual(4);
  });

  it('draws an echo across a tile boundary as it draws it inside one tile', () => {
    const innerPixels = paintRow(drawEcho(buildDryRaster(), { column: 100 })).slice(90, 130);
    const raster = drawEcho(buildDryRaster(), { column: 254 });

    const joinedPixels = [...paintRow(raster, WEST_TILE), ...paintRow(raster, EAST_TILE)];

    expect(joinedPixels.slice(244, 284)).toEqual(innerPixels);
  });

  it('does not shift an echo when it enlarges the grid at zoom 8', () => {
    const raster = drawEcho(buildDryRaster(), { column: 54, size: 20 });

    const pixels = paintRow(raster, { zoom: 8, x: 72, y: 90 }, 220);

    expect(pixels.slice(0, 128)).toEqual(pixels.slice(128).reverse());
  });
});
