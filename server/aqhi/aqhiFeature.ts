import { MINUTE_MS } from '@nordet/core/time/durations';

import type { FeatureContext } from '../feature';
import { sendEnvelope, serializeJson } from '../http/envelopeResponse';
import { parsePointQuery } from '../http/pointQuery';
import { pollAqhi } from './aqhiPoller';
import { listAqhiLocations } from './aqhiRepository';
import { createAqhiSnapshot } from './aqhiSnapshot';

export function registerAqhi(context: FeatureContext): void {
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

  router.get('/aqhi', (request, response) => {
    const reading = snapshot.findReading(parsePointQuery(request.query), clock.getTimeMs());
    const { status, fetchedAt } = feeds.getFreshness('aqhi');
    if (reading !== null) {
      sendEnvelope(response, { status, fetchedAt, data: serializeJson(reading) });
      return;
    }
    // Only a current, complete poll shows that no location reports here.
    const emptyStatus = status === 'fresh' ? 'not-covered' : 'unavailable';
    sendEnvelope(response, { status: emptyStatus, fetchedAt, data: null });
  });
}
