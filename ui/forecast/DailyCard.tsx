import type { FeedState } from '@nordet/core/feeds/readingFreshness';
import { getTemperatureRange, type ForecastDay } from '@nordet/core/weather/upcomingPeriods';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';
import { IssuedForecastCard } from './IssuedForecastCard';

interface DailyCardProps {
  days: ForecastDay[];
  feed: FeedState;
  timeZone: string;
}

export function DailyCard({ days, feed, timeZone }: DailyCardProps): ReactNode {
  const t = useTranslator();
  const [openDate, setOpenDate] = useState<string | null>(null);
  const openDay = days.find(({ date }) => date === openDate);
  const weekRange = getTemperatureRange(days.flatMap(({ periods }) => periods));
  return (
    <>
      <IssuedForecastCard
        title={t('forecast.daily.title')}
        issuedAt={days[0]?.leadingPeriod.issuedAt}
        feed={feed}
        timeZone={timeZone}
        hint={t('forecast.daily.hint')}
      >
        <View>
          {days.map((day) => (
            <DayRow
              key={day.date}
              day={day}
              weekRange={weekRange}
              timeZone={timeZone}
              onPress={() => setOpenDate(day.date)}
            />
          ))}
        </View>
      </IssuedForecastCard>
      {openDay && (
        <DaySheet day={openDay} feed={feed} timeZone={timeZone} onClose={() => setOpenDate(null)} />
      )}
    </>
  );
}
