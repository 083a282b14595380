import { resolveCompassView } from '@nordet/core/compass/compassView';
import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { getReadingExpiryMs } from '@nordet/core/feeds/staleness';
import { getCompassPoint, type Located } from '@nordet/core/geo/bearing';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Locale } from '@nordet/core/locale/locale';
import { formatTime, type TimeFormatContext } from '@nordet/core/locale/timeFormat';
import { estimateArrival } from '@nordet/core/storms/stormArrival';
import { NEARBY_STORM_RADIUS_KM, type StormCell } from '@nordet/core/storms/stormCell';
import { formatStormTitle } from '@nordet/core/storms/stormTitle';
import { MINUTE_MS } from '@nordet/core/time/durations';
import type { Timestamp } from '@nordet/core/time/timestamp';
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

function createCellDisplay(
  { item: cell, distanceKm, bearingDeg }: Located<StormCell>,
  point: Coordinates,
  context: TimeFormatContext,
): WatchDisplay {
  const { locale, nowMs } = context;
  const wording = WATCH_WORDING[locale].storm;
  const arrival = estimateArrival(cell, point, nowMs);
  const distance = `${Math.round(distanceKm)}\u00a0km`;
  const position = `${distance} ${wording.directions[getCompassPoint(bearingDeg)]}`;
  const details = [wording.paths[arrival.status], formatStormTitle(cell, locale)];
  if (arrival.status === 'approaching') {
    // A clock time stays right while a complication waits for its next refresh.
    const arrivalMs = nowMs + arrival.leadMinutes * MINUTE_MS;
    details.push(`${wording.arrivalTime} ${formatTime(arrivalMs, context)}`);
  }
  return {
    style: 'normal',
    value: arrival.status === 'overhead' ? wording.overhead : `~${distance}`,
    label: wording.name,
    rowText: position,
    headline: position,
    details,
    caption: formatCaption('radar', cell.time, context),
    color: WATCH_COLORS.estimate,
    textColor: WATCH_COLORS.text,
  };
}

function createNoCellDisplay(radarTime: Timestamp, context: TimeFormatContext): WatchDisplay {
  const wording = WATCH_WORDING[context.locale].storm;
  const headline = `${wording.noneWithin} ${NEARBY_STORM_RADIUS_KM}\u00a0km`;
  return {
    style: 'normal',
    value: wording.none,
    label: wording.name,
    rowText: headline,
    headline,
    details: [],
    caption: formatCaption('radar', radarTime, context),
    color: WATCH_COLORS.estimate,
    textColor: WATCH_COLORS.text,
  };
}

function createNoEstimateDisplay(
  headline: string,
  caption: string | null,
  locale: Locale,
): WatchDisplay {
  const label = WATCH_WORDING[locale].storm.name;
  // A dash would read as "no storm".
  return { ...createUnknownDisplay({ label, rowText: headline, headline }, caption), value: '?' };
}

export function describeStorm(
  feed: FeedEnvelope<StormCell[]>,
  point: Coordinates,
  context: TimeFormatContext,
): TimedDisplays {
  const { locale, nowMs } = context;
  const { noRadar, unavailable, outdatedEstimate } = WATCH_WORDING[locale];
  const view = resolveCompassView(feed, point, nowMs);
  if (view.cells === null) {
    const headline = view.status === 'not-covered' ? noRadar : unavailable;
    return createConstantDisplays(createNoEstimateDisplay(headline, null, locale), nowMs);
  }

  const { status, time } = view;
  const nearest = view.cells.at(0);
  const current = nearest
    ? createCellDisplay(nearest, point, context)
    : createNoCellDisplay(time, context);
  return {
    time,
    staleAtMs: getReadingExpiryMs('radar', time),
    current: status === 'fresh' ? current : markStale(current, time, context),
    stale: createNoEstimateDisplay(outdatedEstimate, formatStaleCaption(time, context), locale),
  };
}
