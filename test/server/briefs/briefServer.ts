import { createDefaultBriefSettings, type BriefSettings } from '@nordet/core/brief/briefSettings';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import { resolveLocalTime } from '@nordet/core/time/timeZone';

import { BRIEF_FEED_NAMES } from '../../../server/briefs/briefsFeature';
import {
  buildAqhiForecastFeature,
  buildAqhiObservationFeature,
} from '../../builders/provider/aqhiFeature';
import { buildCityPage } from '../../builders/provider/cityPage';
import { buildCiffcFeature } from '../../builders/provider/fireFeature';
import { createStreamServer } from '../alertStream/streamServer';

export const DEFAULT_SETTINGS = createDefaultBriefSettings('America/Toronto');

/** Starts a server on calm weather, with one Pro phone whose first brief is due on 14 July. */
export async function createBriefServer(settings: Partial<BriefSettings> = {}) {
  const server = await createStreamServer();
  const { provider, clock, feeds, drainLoops } = server;
  provider.setCollection('weather-alerts', []);
  provider.setCollection('citypageweather-realtime', [buildCityPage()]);
  provider.setCollection('aqhi-observations-realtime', [buildAqhiObservationFeature()]);
  provider.setCollection('aqhi-forecasts-realtime', [buildAqhiForecastFeature()]);
  provider.setHandler('/ciffc', (_request, response) => {
    response.json({ features: [buildCiffcFeature()], numberMatched: 1 });
  });
  const phone = await server.addHomePhone({ proExpiresAt: '2027-07-20T00:00:00Z' });

  function saveSettings(changes: Partial<BriefSettings>) {
    return phone.api.put('/morning-brief', { ...DEFAULT_SETTINGS, ...changes });
  }

  /** Sets the clock to `time` in Toronto and polls every feed. */
  async function setLocalTime(time: string, date = '2027-07-14') {
    clock.setTime(formatTimestamp(resolveLocalTime(date, time, DEFAULT_SETTINGS.timezone)));
    await Promise.all(BRIEF_FEED_NAMES.map((name) => feeds.pollFeed(name)));
    await feeds.pollFeed('alertStream');
  }

  /** As `setLocalTime`, then returns the pushes that are sent. */
  async function sendPushesAt(time: string, date?: string) {
    const previousCount = server.listPayloads().length;
    await setLocalTime(time, date);
    await drainLoops();
    return server.listPayloads().slice(previousCount);
  }

  await saveSettings(settings);
  return { ...server, phone, saveSettings, setLocalTime, sendPushesAt };
}
