import { getLocalized } from '@nordet/core/locale/locale';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import {
  formatDayAndTime,
  formatMonthDay,
  formatTime,
  type TimeFormatContext,
} from '@nordet/core/locale/timeFormat';
import { getLocalTime } from '@nordet/core/time/timeZone';
import type { Warning } from '@nordet/core/warnings/warning';
import {
  getAffectedAreas,
  getAreaNames,
  getWarningTitle,
} from '@nordet/core/warnings/warningDisplay';

import type { Translator } from '../../locales/translator';

/** Formats the color as "Orange", or the type if the alert has no color. */
export function formatShortWarningLevel(
  { type, severityColour }: Pick<Warning, 'type' | 'severityColour'>,
  t: Translator,
): string {
  return t(`warnings.levels.${severityColour ?? type}`);
}

/** Formats the color and type as "Orange warning" or "Avertissement orange". */
export function formatWarningLevel({ type, severityColour }: Warning, t: Translator): string {
  const typeName = t(`warnings.levels.${type}`);
  if (severityColour === null) {
    return typeName;
  }
  const level = t('warnings.detail.level', {
    type: typeName,
    color: t(`warnings.levels.${severityColour}`),
  });
  return capitalizeFirst(level.toLowerCase());
}

export function formatHazardPeriod(
  { hazardStartsAt, hazardEndsAt }: Warning,
  t: Translator,
  timeFormat: TimeFormatContext,
): string {
  if (hazardEndsAt === null) {
    return hazardStartsAt === null
      ? t('warnings.detail.hazardUnknown')
      : t('warnings.detail.hazardFrom', {
          start: formatDayAndTime(Date.parse(hazardStartsAt), timeFormat),
        });
  }
  const endMs = Date.parse(hazardEndsAt);
  if (hazardStartsAt === null) {
    return t('warnings.detail.hazardUntil', { end: formatDayAndTime(endMs, timeFormat) });
  }

  const startMs = Date.parse(hazardStartsAt);
  const { timeZone } = timeFormat;
  const isSameDay = getLocalTime(startMs, timeZone).date === getLocalTime(endMs, timeZone).date;
  return t('warnings.detail.hazardRange', {
    start: formatDayAndTime(startMs, timeFormat),
    end: isSameDay ? formatTime(endMs, timeFormat) : formatDayAndTime(endMs, timeFormat),
  });
}

/** The recipient may read it on another day or in another zone, so its time names both. */
export function buildShareContent(
  bulletin: Warning,
  t: Translator,
  timeFormat: TimeFormatContext,
): { title: string; message: string } {
  const { locale, timeZone } = timeFormat;
  const title = getWarningTitle(bulletin, locale);
  const issuedMs = Date.parse(bulletin.issuedAt);
  const heading = [
    title,
    bulletin.status === 'ended' && t('warnings.detail.ended'),
    t('warnings.detail.shareCaption', {
      level: formatWarningLevel(bulletin, t),
      date: formatMonthDay(getLocalTime(issuedMs, timeZone).date, locale, 'long'),
      time: formatTime(issuedMs, { ...timeFormat, deviceTimeZone: 'UTC' }),
    }),
    getAreaNames(getAffectedAreas(bulletin), locale).join(', '),
  ];
  const paragraphs = [
    heading.filter(Boolean).join('\n'),
    getLocalized(bulletin, 'text', locale),
    t('warnings.detail.attribution'),
  ];
  return { title, message: paragraphs.join('\n\n') };
}
