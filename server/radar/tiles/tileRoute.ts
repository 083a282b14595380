import { RADAR_MAX_ZOOM } from '@nordet/core/radar/radarFrame';
import type { Router } from 'express';
import { z } from 'zod';

import { HttpError } from '../../http/httpError';
import { parseInput } from '../../http/requestInput';
import type { TileRenderer, TileRequest } from './tileRenderer';

export const TILE_ROUTE_SUFFIX = '/:rasterId/:zoom/:x/:y.png';

const indexSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,2})$/, 'expected an integer from 0 to 999')
  .transform(Number);

const tileRequestSchema = z
  .object({
    rasterId: z.string().regex(/^[\w-]{1,64}$/, 'expected the id in a tile template'),
    zoom: indexSchema.pipe(z.number().max(RADAR_MAX_ZOOM)),
    x: indexSchema,
    y: indexSchema,
  })
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'x and y must be less than 2 ** zoom');

interface TileRoute {
  path: string;
  renderTile: TileRenderer;
  isRasterPublic(rasterId: string): boolean | Promise<boolean>;
}

/** `routeUrl` is the public origin followed by the path of a tile route. */
export function formatTileTemplate(routeUrl: string, rasterId: string): string {
  return `${routeUrl}/${rasterId}/{z}/{x}/{y}.png`;
}

export function parseTileRequest(params: unknown): TileRequest {
  return parseInput(tileRequestSchema, params);
}

export function addTileRoute(
  router: Router,
  { path, renderTile, isRasterPublic }: TileRoute,
): void {
  router.get(path + TILE_ROUTE_SUFFIX, async (request, response) => {
    const tile = parseTileRequest(request.params);
    if (!(await isRasterPublic(tile.rasterId))) {
      throw new HttpError(404, 'NOT_FOUND', `No recent frame has rasterId="${tile.rasterId}"`);
    }
    const png = await renderTile(tile);
    response.set('Cache-Control', 'public, max-age=86400, immutable').type('png').send(png);
  });
}
