import { ALERT_COLORS } from '@nordet/core/colors/readingColors';
import type { FeedEnvelope } from '@nordet/core/feeds/envelope';
import { getFeedExpiryMs } from '@nordet/core/feeds/staleness';
import type { TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { Warning } from '@nordet/core/warnings/warning';
import { getWarningTitle, getWarningTone } from '@nordet/core/warnings/warningDisplay';
import { getWarningAvailability } from '@nordet/core/warnings/warningStatus';
import type { WatchDisplay } from '@nordet/core/watch/watchSummary';

import {
  createConstantDisplays,
  formatCaption,
  formatStaleCaption,
  WATCH_COLORS,
  type TimedDisplays,
} from './readingDisplay';
import { WATCH_WORDING } from './watchWording';

const PLURAL_RULES = { en: new Intl.PluralRules('en'), fr: new Intl.PluralRules('fr') };

function createCountDisplay(
  warnings: Warning[],
  { checkedAt, unavailableHazards }: { checkedAt: Timestamp; unavailableHazards: string[] },
  context: TimeFormatContext,
): WatchDisplay {
  const { locale } = context;
  const wording = WATCH_WORDING[locale].alerts;
  const isSingular = PLURAL_RULES[locale].select(warnings.length) === 'one';
  const label = isSingular ? wording.singularName : wording.name;
  const value = String(warnings.length);
  const caption = formatCaption('checked', checkedAt, context);
  const notices = unavailableHazards.includes('tsunami') ? [wording.tsunamiUnavailable] : [];
  if (warnings.length === 0) {
    const isAllClear = notices.length === 0;
    const allClearText = isAllClear ? wording.none : wording.noWeatherAlerts;
    return {
      style: 'normal',
      // A small complication shows only the value, without the notice.
      value: isAllClear ? value : '?',
      label,
      rowText: allClearText,
      headline: allClearText,
      details: notices,
      caption,
      color: WATCH_COLORS.accent,
      textColor: WATCH_COLORS.text,
    };
  }

  const [headline, ...details] = warnings.map((warning) => getWarningTitle(warning, locale));
  const { fill, content } = ALERT_COLORS[getWarningTone(warnings[0])];
  return {
    style: 'alert',
    value,
    label,
    rowText: `${value}\u00a0${label.toLowerCase()}`,
    headline,
    details: [...details, ...notices],
    caption,
    color: fill,
    textColor: content,
  };
}

/** Never shows zero: without a current check, an empty list is not an all-clear. */
function createFailureDisplay(
  lastKnownWarnings: Warning[],
  checkedAt: Timestamp | null,
  context: TimeFormatContext,
): WatchDisplay {
  const wording = WATCH_WORDING[context.locale].alerts;
  const titles = lastKnownWarnings.map((warning) => getWarningTitle(warning, context.locale));
  return {
    style: 'failure',
    value: titles.length === 0 ? '?' : `${titles.length}?`,
    label: wording.name,
    rowText: wording.unavailable,
    headline: wording.unavailable,
    details: [...titles.map((title) => `${wording.lastKnown} ${title}`), wording.advice],
    caption: checkedAt && formatStaleCaption(checkedAt, context),
    color: WATCH_COLORS.danger,
    textColor: WATCH_COLORS.danger,
  };
}

/** Counts every alert that touches the grid cell, since a watch has no precise position. */
export function describeAlerts(
  feed: FeedEnvelope<Warning[]>,
  context: TimeFormatContext,
): TimedDisplays {
  const { fetchedAt, unavailableHazards = [] } = feed;
  const warnings = feed.data ?? [];
  const failure = createFailureDisplay(warnings, fetchedAt, context);
  if (fetchedAt === null || getWarningAvailability(feed, context.nowMs) !== 'available') {
    return { ...createConstantDisplays(failure, context.nowMs), time: fetchedAt };
  }
  return {
    time: fetchedAt,
    staleAtMs: getFeedExpiryMs('warnings', fetchedAt),
    current: createCountDisplay(warnings, { checkedAt: fetchedAt, unavailableHazards }, context),
    stale: failure,
  };
}
