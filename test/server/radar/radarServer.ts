import type { Coordinates } from '@nordet/core/geo/coordinates';
import { radarFrameSchema } from '@nordet/core/radar/radarFrame';
import sharp from 'sharp';

import { listFrameBlocks, listRecentFrames } from '../../../server/radar/frameRepository';
import { decodeBlocks } from '../../../server/radar/raster/blocks';
import { GRID_ZOOM } from '../../../server/radar/raster/raster';
import { projectToPixel } from '../../../server/wms/pixelWindow';
import { serveStubWms, TEST_EXTENT } from '../../support/stubWms';
import { createTestServer } from '../../support/testServer';

export function formatTileUrl(template: string, tilePath: string) {
  return template.replace('{z}/{x}/{y}', tilePath);
}

export async function fetchTileAlpha(template: string, point: Coordinates, zoom = 8) {
  const { x, y } = projectToPixel(point, zoom);
  const tilePath = `${zoom}/${Math.floor(x / 256)}/${Math.floor(y / 256)}`;
  const response = await fetch(formatTileUrl(template, tilePath));
  const alphas = await sharp(await response.arrayBuffer())
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  return alphas[Math.floor(y % 256) * 256 + Math.floor(x % 256)];
}

export async function createRadarServer() {
  const server = await createTestServer({ radarExtent: TEST_EXTENT });
  const { api, database, feeds } = server;

  async function pollEnvelope() {
    await feeds.pollFeed('radar');
    return (await api.get('/radar/frames')).data;
  }

  async function pollFrames() {
    return radarFrameSchema.array().parse((await pollEnvelope()).data);
  }

  /** Returns the stored codes of the newest frame at `point`. */
  async function readPixel(point: Coordinates) {
    const [frame] = await listRecentFrames(database, 0);
    const { x, y } = projectToPixel(point, GRID_ZOOM);
    const window = {
      zoom: GRID_ZOOM,
      left: Math.floor(x),
      top: Math.floor(y),
      width: 1,
      height: 1,
    };
    const { rates, types } = decodeBlocks(await listFrameBlocks(database, frame, window), window);
    return { time: frame.time, rateCode: rates[0], typeCode: types[0] };
  }

  return {
    ...server,
    wms: serveStubWms(server.provider),
    pollEnvelope,
    pollFrames,
    pollFrameTimes: async () => (await pollFrames()).map(({ time }) => time),
    readPixel,
  };
}
