import type { AqhiReading } from '@nordet/core/aqhi/aqhiReading';
import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { MINUTE_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import type { PointReader } from '../feeds/pointReader';
import { parsePointQuery } from '../http/pointQuery';
import { pollAqhi } from './aqhiPoller';
import { listAqhiLocations } from './aqhiRepository';
import { createAqhiSnapshot } from './aqhiSnapshot';

export function registerAqhi(context: FeatureContext): PointReader<AqhiReading> {
  const { clock, database, feeds, router } = context;
  let snapshot = createAqhiSnapshot([]);

  feeds.addFeed({
    name: 'aqhi',
    pollIntervalMs: 15 * MINUTE_MS,
    pollProvider: () => pollAqhi(context),
    async loadSnapshot() {
      snapshot = createAqhiSnapshot(await listAqhiLocations(database));
    },
  });

  function createPointEnvelope(point: Coordinates): FeedEnvelope<AqhiReading> {
    const reading = snapshot.findReading(point, clock.getTimeMs());
    const { status, fetchedAt } = feeds.getFreshness('aqhi');
    if (reading !== null) {
      return { status, fetchedAt, data: reading };
    }
    // Only a current, complete poll shows that no location reports here.
    return { status: status === 'fresh' ? 'not-covered' : 'unavailable', fetchedAt, data: null };
  }

  router.get('/aqhi', (request, response) => {
    response.json(createPointEnvelope(parsePointQuery(request.query)));
  });
  return createPointEnvelope;
}
