import { REWIND_DURATION_MS, REWIND_PATH } from '@nordet/core/rewind/rewindSteps';

import { authenticatePro } from '../billing/proGuard';
import type { FeatureContext } from '../feature';
import { sendComputedEnvelope } from '../http/envelopeResponse';
import { HttpError } from '../http/httpError';
import { getPublicUrl } from '../http/publicUrl';
import { createFramesEnvelope } from '../radar/frameEnvelope';
import { listRecentFrames } from '../radar/frameRepository';
import { hasRaster, type EncodedRaster } from '../radar/raster/rasterRepository';
import { paintCoverageTile } from '../radar/tiles/coverageTile';
import { paintPrecipitationTile } from '../radar/tiles/precipitationTile';
import { createTileRenderer, type TilePainter } from '../radar/tiles/tileRenderer';
import { parseTileRequest, TILE_ROUTE_SUFFIX } from '../radar/tiles/tileRoute';

export function registerRewind(context: FeatureContext): void {
  const { config, database, router } = context;

  function addProTileRoute(
    path: string,
    kind: EncodedRaster['kind'],
    paintTile: TilePainter,
  ): void {
    const renderTile = createTileRenderer(database, paintTile);
    router.get(path + TILE_ROUTE_SUFFIX, async (request, response) => {
      await authenticatePro(context, request);
      const tile = parseTileRequest(request.params);
      // A missing raster would render as a transparent tile, which reads as dry weather.
      if (!(await hasRaster(database, tile.rasterId, kind))) {
        throw new HttpError(404, 'NOT_FOUND', `No stored frame has rasterId="${tile.rasterId}"`);
      }
      const png = await renderTile(tile);
      response.set('Cache-Control', 'private, max-age=86400, immutable').vary('Authorization');
      response.type('png').send(png);
    });
  }

  router.get(REWIND_PATH, async (request, response) => {
    await authenticatePro(context, request);
    const frames = await listRecentFrames(database, REWIND_DURATION_MS);
    const baseUrl = getPublicUrl(config, request) + REWIND_PATH;
    sendComputedEnvelope(response, createFramesEnvelope(context, frames, baseUrl), JSON.stringify);
  });
  addProTileRoute(`${REWIND_PATH}/tiles`, 'observed', paintPrecipitationTile);
  addProTileRoute(`${REWIND_PATH}/coverage`, 'coverage', paintCoverageTile);
}
