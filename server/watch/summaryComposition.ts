import type { AqhiReading } from '@nordet/core/aqhi/aqhiReading';
import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { Nowcast } from '@nordet/core/nowcast/nowcast';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { formatTimestamp } from '@nordet/core/time/timestamp';
import type { Warning } from '@nordet/core/warnings/warning';
import type { WatchReading, WatchSummary } from '@nordet/core/watch/watchSummary';
import type { Weather } from '@nordet/core/weather/weather';

import { describeAlerts } from './alertsReading';
import { describeAqhi } from './aqhiReading';
import { describeRain } from './rainReading';
import type { TimedDisplays } from './readingDisplay';
import { describeStorm } from './stormReading';
import { describeTemperature } from './temperatureReading';
import { WATCH_WORDING } from './watchWording';

export interface WatchFeeds {
  warnings: FeedEnvelope<Warning[]>;
  weather: FeedEnvelope<Weather>;
  aqhi: FeedEnvelope<AqhiReading>;
  nowcast: FeedEnvelope<Nowcast>;
  storms: FeedEnvelope<StormCell[]>;
}

export function composeSummary(
  feeds: WatchFeeds,
  point: Coordinates,
  context: TimeFormatContext,
): WatchSummary {
  const wording = WATCH_WORDING[context.locale];

  function createReading(
    key: keyof WatchSummary,
    source: WatchReading['source'],
    { time, staleAtMs, current, stale }: TimedDisplays,
  ): WatchReading {
    return {
      source,
      title: `${wording[key].name} · ${wording.sources[source]}`,
      time,
      staleAt: formatTimestamp(staleAtMs),
      // A watch whose clock is behind must not show a stale reading as current.
      current: staleAtMs > context.nowMs ? current : stale,
      stale,
    };
  }

  return {
    alerts: createReading('alerts', 'official', describeAlerts(feeds.warnings, context)),
    temperature: createReading(
      'temperature',
      'official',
      describeTemperature(feeds.weather, context),
    ),
    aqhi: createReading('aqhi', 'official', describeAqhi(feeds.aqhi, context)),
    rain: createReading('rain', 'estimate', describeRain(feeds.nowcast, context)),
    storm: createReading('storm', 'estimate', describeStorm(feeds.storms, point, context)),
  };
}
