import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { getReadingExpiryMs } from '@nordet/core/feeds/staleness';
import type { Locale } from '@nordet/core/locale/locale';
import { MISSING_VALUE } from '@nordet/core/locale/numberFormat';
import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { Nowcast } from '@nordet/core/nowcast/nowcast';
import type { NowcastOutlook } from '@nordet/core/nowcast/nowcastOutlook';
import { formatOutlook } from '@nordet/core/nowcast/nowcastSentence';
import { resolveNowcastView } from '@nordet/core/nowcast/nowcastView';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { WatchDisplay } from '@nordet/core/watch/watchSummary';

import {
  createConstantDisplays,
  createUnknownDisplay,
  formatCaption,
  formatStaleCaption,
  markStale,
  WATCH_COLORS,
  type TimedDisplays,
} from './readingDisplay';
import { WATCH_WORDING } from './watchWording';

/** The text counts minutes from the request, so it is right for one rounding step only. */
const TEXT_LIFETIME_MS = 5 * MINUTE_MS;

function formatRowText(outlook: NowcastOutlook, locale: Locale): string {
  const wording = WATCH_WORDING[locale].rain;
  if (!('kind' in outlook)) {
    return outlook.trend === 'dry' ? wording.dry : wording.unknown;
  }
  const name = wording.kinds[outlook.kind];
  if (outlook.trend === 'continuing' || outlook.trend === 'stopping' || outlook.leadMinutes === 0) {
    return `${name} ${wording.falling}`;
  }
  return `${name} ${wording.startingIn}\u00a0~${outlook.leadMinutes}\u00a0min`;
}

export function describeRain(
  feed: FeedEnvelope<Nowcast>,
  context: TimeFormatContext,
): TimedDisplays {
  const { locale, nowMs } = context;
  const { rain: wording, noRadar, unavailable, outdatedEstimate } = WATCH_WORDING[locale];
  const label = wording.name;
  const view = resolveNowcastView(feed, nowMs);
  if (view.status !== 'ready') {
    const text =
      view.status === 'not-covered'
        ? { label, rowText: wording.noRadar, headline: noRadar }
        : { label, rowText: wording.unknown, headline: unavailable };
    return createConstantDisplays(createUnknownDisplay(text), nowMs);
  }

  const { radarTime } = view.nowcast;
  const current: WatchDisplay = {
    style: view.outlook.trend === 'incomplete' ? 'unknown' : 'normal',
    // The next hour has no complication.
    value: MISSING_VALUE,
    label,
    rowText: formatRowText(view.outlook, locale),
    headline: formatOutlook(view.outlook, locale),
    details: [],
    caption: formatCaption('radar', radarTime, context),
    color: WATCH_COLORS.estimate,
    textColor: WATCH_COLORS.text,
  };
  return {
    time: radarTime,
    staleAtMs: Math.min(getReadingExpiryMs('radar', radarTime), nowMs + TEXT_LIFETIME_MS),
    current: view.isStale ? markStale(current, radarTime, context) : current,
    stale: createUnknownDisplay(
      { label, rowText: wording.unknown, headline: outdatedEstimate },
      formatStaleCaption(radarTime, context),
    ),
  };
}
