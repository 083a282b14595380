import type { Coordinates } from '@nordet/core/geo/coordinates';
import sharp from 'sharp';

const EARTH_RADIUS_M = 6_378_137;

export const TRANSPARENT = '#00000000';

export const WMS_EXCEPTION = `<?xml version="1.0"?>
<ogc:ServiceExceptionReport xmlns:ogc="http://www.opengis.net/ogc">
  <ogc:ServiceException code="NoMatch">No such time</ogc:ServiceException>
</ogc:ServiceExceptionReport>`;

export interface Disc {
  center: Coordinates;
  radiusKm: number;
  /** "#rrggbb" or "#rrggbbaa". */
  color: string;
}

export function buildCapabilities(layerName: string, timeDimension: string) {
  return `<?xml version="1.0"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
  <Capability>
    <Layer>
      <Name>Group</Name>
      <Layer>
        <Name>${layerName}</Name>
        <Dimension name="time" units="ISO8601">${timeDimension}</Dimension>
      </Layer>
    </Layer>
  </Capability>
</WMS_Capabilities>`;
}

/** Encodes one color per pixel, in row-major order. */
function buildPng(colors: string[], width: number) {
  const rgba = Buffer.from(colors.map((color) => color.slice(1).padEnd(8, 'f')).join(''), 'hex');
  return sharp(rgba, { raw: { width, height: colors.length / width, channels: 4 } })
    .png()
    .toBuffer();
}

/** A GetMap response of one row of pixels. */
export async function buildWmsImage(colors: string[]) {
  const window = { zoom: 6, left: 4700, top: 5860, width: colors.length, height: 1 };
  return { window, body: await buildPng(colors, colors.length) };
}

/** Does not use the server's projection, so that a fault there shows as a misplaced disc. */
function projectDisc({ center, radiusKm, color }: Disc) {
  const latRadians = (center.lat * Math.PI) / 180;
  return {
    x: (EARTH_RADIUS_M * center.lon * Math.PI) / 180,
    y: EARTH_RADIUS_M * Math.log(Math.tan(Math.PI / 4 + latRadians / 2)),
    radius: (radiusKm * 1000) / Math.cos(latRadians),
    color,
  };
}

/** Draws `discs`, later ones on top, in the bounding box and size of a GetMap query. */
export function buildMapPng(discs: Disc[], query: URLSearchParams) {
  const [west, south, east, north] = String(query.get('BBOX')).split(',').map(Number);
  const width = Number(query.get('WIDTH'));
  const height = Number(query.get('HEIGHT'));
  const circles = discs.map(projectDisc).reverse();
  const colors = Array.from({ length: width * height }, (_, pixel) => {
    const x = west + (((pixel % width) + 0.5) / width) * (east - west);
    const y = north - ((Math.floor(pixel / width) + 0.5) / height) * (north - south);
    const topCircle = circles.find(
      (circle) => (circle.x - x) ** 2 + (circle.y - y) ** 2 <= circle.radius ** 2,
    );
    return topCircle?.color ?? TRANSPARENT;
  });
  return buildPng(colors, width);
}
