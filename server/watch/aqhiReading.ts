import { formatAqhi, getAqhiBand } from '@nordet/core/aqhi/aqhiBand';
import type { AqhiReading } from '@nordet/core/aqhi/aqhiReading';
import { summarizeAqhi, type AqhiSummary } from '@nordet/core/aqhi/aqhiSummary';
import { AQHI_COLORS } from '@nordet/core/colors/readingColors';
import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { getReadingExpiryMs } from '@nordet/core/feeds/staleness';
import { MISSING_VALUE } from '@nordet/core/locale/numberFormat';
import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { WatchDisplay } from '@nordet/core/watch/watchSummary';

import {
  createConstantDisplays,
  createUnknownDisplay,
  formatCaption,
  markStale,
  WATCH_COLORS,
  type TimedDisplays,
} from './readingDisplay';
import { WATCH_WORDING } from './watchWording';

/** The issuer's colors for higher values are too dark for a black watch face. */
const MAX_COLORED_VALUE = 8;

function getExpiryMs({ kind, time, periods }: AqhiSummary): number {
  const expiryMs = getReadingExpiryMs(kind, time);
  return kind === 'forecast' ? Math.min(expiryMs, Date.parse(periods[0].end)) : expiryMs;
}

export function describeAqhi(
  feed: FeedEnvelope<AqhiReading>,
  context: TimeFormatContext,
): TimedDisplays {
  const { locale, nowMs } = context;
  const { aqhi: wording, unavailable } = WATCH_WORDING[locale];
  const summary = feed.data && summarizeAqhi(feed.data, feed, nowMs);
  if (summary === null) {
    const display = createUnknownDisplay({
      label: wording.labels.observation,
      rowText: `${wording.prefixes.observation}\u00a0${MISSING_VALUE}`,
      headline: feed.status === 'not-covered' ? wording.notReported : unavailable,
    });
    return createConstantDisplays(display, nowMs);
  }

  const { kind, value, time, freshness } = summary;
  const headline = `${wording.prefixes[kind]}\u00a0${formatAqhi(value)}`;
  const current: WatchDisplay = {
    style: 'normal',
    value: formatAqhi(value),
    label: wording.labels[kind],
    rowText: headline,
    headline,
    details: [wording.bands[getAqhiBand(value)]],
    caption: formatCaption(kind === 'forecast' ? 'issued' : 'observed', time, context),
    color: AQHI_COLORS[Math.min(value, MAX_COLORED_VALUE) - 1],
    textColor: WATCH_COLORS.text,
  };
  return {
    time,
    staleAtMs: freshness === 'current' ? getExpiryMs(summary) : nowMs,
    current,
    stale: markStale(current, time, context),
  };
}
