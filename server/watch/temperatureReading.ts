import { TEMPERATURE_RAMP } from '@nordet/core/colors/readingColors';
import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { getReadingExpiryMs } from '@nordet/core/feeds/staleness';
import { getLocalized } from '@nordet/core/locale/locale';
import { formatTemperature, MISSING_VALUE } from '@nordet/core/locale/numberFormat';
import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { WatchDisplay } from '@nordet/core/watch/watchSummary';
import type { Weather } from '@nordet/core/weather/weather';

import {
  createConstantDisplays,
  createUnknownDisplay,
  formatCaption,
  markStale,
  WATCH_COLORS,
  type TimedDisplays,
} from './readingDisplay';
import { WATCH_WORDING } from './watchWording';

function getTemperatureColor(tempC: number): string {
  const { minC, maxC, colors } = TEMPERATURE_RAMP;
  const fraction = Math.min(1, Math.max(0, (tempC - minC) / (maxC - minC)));
  return colors[Math.round(fraction * (colors.length - 1))];
}

export function describeTemperature(
  { status, data }: FeedEnvelope<Weather>,
  context: TimeFormatContext,
): TimedDisplays {
  const { locale, nowMs } = context;
  const observation = data?.observation ?? null;
  if (observation === null || observation.tempC === null) {
    const headline = WATCH_WORDING[locale].unavailable;
    const display = createUnknownDisplay({ label: null, rowText: MISSING_VALUE, headline });
    return createConstantDisplays(display, nowMs);
  }

  const { tempC, observedAt } = observation;
  const value = formatTemperature(tempC);
  const condition = getLocalized(observation, 'summary', locale);
  const current: WatchDisplay = {
    style: 'normal',
    value,
    label: null,
    rowText: value,
    headline: value,
    details: condition === null ? [] : [condition],
    caption: formatCaption('observed', observedAt, context),
    color: getTemperatureColor(tempC),
    textColor: WATCH_COLORS.text,
  };
  return {
    time: observedAt,
    staleAtMs: status === 'fresh' ? getReadingExpiryMs('observation', observedAt) : nowMs,
    current,
    stale: markStale(current, observedAt, context),
  };
}
