import { Router } from 'express';

import { HttpError } from '../../../server/http/httpError';
import type { DevServer } from '../devServer';

/** Makes today's brief of every Pro account due now, whether or not it was already sent. */
export function createBriefRoutes(server: Pick<DevServer, 'getContext'>): Router {
  return Router().post('/due-briefs', async (_request, response) => {
    const { database, clock } = server.getContext();
    const { rowCount } = await database.query(
      `UPDATE morning_briefs
       SET due_at = $1, due_date = ($1 AT TIME ZONE timezone)::date, last_sent_date = NULL
       FROM users
       WHERE users.id = user_id AND pro_expires_at > $1 AND enabled`,
      [new Date(clock.getTimeMs())],
    );
    if (rowCount === 0) {
      throw new HttpError(404, 'NOT_FOUND', 'No Pro account has the morning brief enabled');
    }
    response.sendStatus(204);
  });
}
