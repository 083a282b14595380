import type { FeedState } from '@nordet/core/feeds/readingFreshness';
import type { HourlyPeriod } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { HourlyStrip } from './HourlyStrip';
import { IssuedForecastCard } from './IssuedForecastCard';

interface HourlyCardProps {
  hours: HourlyPeriod[];
  feed: FeedState;
  timeZone: string;
}

export function HourlyCard({ hours, feed, timeZone }: HourlyCardProps): ReactNode {
  const t = useTranslator();
  return (
    <IssuedForecastCard
      title={t('forecast.hourly.title')}
      issuedAt={hours[0]?.issuedAt}
      feed={feed}
      timeZone={timeZone}
    >
      <HourlyStrip hours={hours} timeZone={timeZone} />
    </IssuedForecastCard>
  );
}
