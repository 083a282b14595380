import { MISSING_VALUE } from '@nordet/core/locale/numberFormat';
import {
  formatDateAndTime,
  formatTimePhrase,
  type TimeFormatContext,
} from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { WatchDisplay } from '@nordet/core/watch/watchSummary';

import { WATCH_WORDING } from './watchWording';

export const WATCH_COLORS = {
  text: '#FFFFFF',
  grey: '#939DB0',
  accent: '#6CC3EC',
  estimate: '#C6B6FA',
  danger: '#F7A39E',
};

export interface TimedDisplays {
  time: Timestamp | null;
  staleAtMs: number;
  current: WatchDisplay;
  stale: WatchDisplay;
}

export function formatCaption(
  prefix: keyof typeof WATCH_WORDING.en.timePrefixes,
  time: Timestamp,
  context: TimeFormatContext,
): string {
  const { timePrefixes } = WATCH_WORDING[context.locale];
  return `${timePrefixes[prefix]} ${formatTimePhrase(Date.parse(time), context)}`;
}

/** Names the date, because a watch that is offline can show this text days later. */
export function formatStaleCaption(time: Timestamp, context: TimeFormatContext): string {
  return `${WATCH_WORDING[context.locale].stale} · ${formatDateAndTime(Date.parse(time), context)}`;
}

export function markStale(
  display: WatchDisplay,
  time: Timestamp,
  context: TimeFormatContext,
): WatchDisplay {
  return {
    ...display,
    style: 'stale',
    caption: formatStaleCaption(time, context),
    color: WATCH_COLORS.grey,
    textColor: WATCH_COLORS.grey,
  };
}

export function createUnknownDisplay(
  text: Pick<WatchDisplay, 'label' | 'rowText' | 'headline'>,
  caption: string | null = null,
): WatchDisplay {
  return {
    style: 'unknown',
    value: MISSING_VALUE,
    ...text,
    details: [],
    caption,
    color: WATCH_COLORS.grey,
    textColor: WATCH_COLORS.grey,
  };
}

/** For a display that holds no current value, so that time does not change it. */
export function createConstantDisplays(display: WatchDisplay, nowMs: number): TimedDisplays {
  return { time: null, staleAtMs: nowMs, current: display, stale: display };
}
