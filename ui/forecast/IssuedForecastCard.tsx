import { getReadingFreshness, type FeedState } from '@nordet/core/feeds/readingFreshness';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { PropsWithChildren, ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { AppText } from '../components/AppText';
import { Card, CardHeading } from '../components/Card';
import { joinDetails } from '../components/joinDetails';
import { Notice } from '../components/Notice';
import { ReadingHeading } from './ReadingHeading';

interface IssuedForecastCardProps extends PropsWithChildren {
  title: string;
  /** Undefined when there is no period to show. */
  issuedAt: Timestamp | undefined;
  feed: FeedState;
  timeZone: string;
  hint?: string;
}

/** A card of forecast periods, with their Official label, issue time and stale flag. */
export function IssuedForecastCard({
  title,
  issuedAt,
  feed,
  timeZone,
  hint,
  children,
}: IssuedForecastCardProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  if (issuedAt === undefined) {
    return (
      <Card>
        <CardHeading title={title} />
        <Notice icon="time-outline" tone="stale" title={t('forecast.noPeriods')} />
      </Card>
    );
  }

  const freshness = getReadingFreshness('forecast', issuedAt, feed, timeFormat.nowMs);
  const footnotes = [
    t('forecast.issued', { time: formatTimePhrase(Date.parse(issuedAt), timeFormat) }),
    freshness === 'latest' ? t('forecast.latestIssued') : hint,
  ];
  return (
    <Card>
      <ReadingHeading title={title} time={issuedAt} freshness={freshness} />
      {children}
      <AppText variant="caption">{joinDetails(...footnotes)}</AppText>
    </Card>
  );
}
