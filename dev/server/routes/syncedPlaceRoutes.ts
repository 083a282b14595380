import { Router } from 'express';

import type { DevServer } from '../devServer';

/** Lists the most recently synced places, so that the dev page can issue an alert at one. */
export function createSyncedPlaceRoutes(server: DevServer): Router {
  return Router().get('/synced-places', async (_request, response) => {
    const { database } = server.getContext();
    const { rows } = await database.query(
      'SELECT id, name, lat, lon FROM saved_places ORDER BY updated_at DESC, sort_order LIMIT 3',
    );
    response.json(rows);
  });
}
