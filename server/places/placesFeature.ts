import { isNearCanada } from '@nordet/core/geo/canada';
import { placeListInputSchema, type PlaceListInput } from '@nordet/core/places/placeList';
import { DAY_MS } from '@nordet/core/time/durations';

import { ACCOUNT_WRITE_LIMIT, enforceRateLimit } from '../auth/rateLimit';
import { runInTransaction } from '../database/transaction';
import type { FeatureContext } from '../feature';
import { HttpError } from '../http/httpError';
import { parseJsonBody } from '../http/jsonBody';
import { parseInput } from '../http/requestInput';
import { loadPlaceList, replacePlaceList } from './placeList';
import { deleteTombstonesBefore } from './placeRepository';

const TOMBSTONE_RETENTION_MS = 365 * DAY_MS;

function parsePlaceListInput(body: unknown): PlaceListInput {
  const input = parseInput(placeListInputSchema, body);
  const outsideIndex = input.places.findIndex((place) => !isNearCanada(place));
  if (outsideIndex !== -1) {
    const message = `places.${outsideIndex}: lat and lon must be a point in Canada`;
    throw new HttpError(422, 'OUTSIDE_CANADA', message);
  }
  return input;
}

export function registerPlaces(context: FeatureContext): void {
  const { router, database, clock, tasks, authenticate } = context;

  router.get('/places', async (request, response) => {
    const { user } = await authenticate(request);
    response.json(await loadPlaceList(database, user));
  });

  router.put('/places', parseJsonBody, async (request, response) => {
    const { user } = await authenticate(request);
    const input = parsePlaceListInput(request.body);
    await enforceRateLimit(context, ACCOUNT_WRITE_LIMIT, user.id);
    const result = await runInTransaction(database, (client) =>
      replacePlaceList(client, user, input, clock.getTimeMs()),
    );
    if (result instanceof HttpError) {
      throw result;
    }
    response.json(result);
  });

  tasks.addTask({
    name: 'tombstone-retention',
    intervalMs: DAY_MS,
    runTask: () => deleteTombstonesBefore(database, clock.getTimeMs() - TOMBSTONE_RETENTION_MS),
  });
}
