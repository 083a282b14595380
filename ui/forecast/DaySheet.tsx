import type { FeedState } from '@nordet/core/feeds/readingFreshness';
import { getLocalized } from '@nordet/core/locale/locale';
import { formatNumber } from '@nordet/core/locale/numberFormat';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatMonthDay, formatWeekday } from '@nordet/core/locale/timeFormat';
import type { ForecastDay } from '@nordet/core/weather/upcomingPeriods';
import type { DailyPeriod } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import type { IconName } from '../components/Icon';
import { Sheet } from '../components/Sheet';
import { ConditionIcon } from './ConditionIcon';
import { IssuedForecastCard } from './IssuedForecastCard';
import { TemperatureExtreme } from './TemperatureExtreme';

const INDEX_CHIPS: { field: 'humidex' | 'windChill' | 'uvIndex'; icon: IconName }[] = [
  { field: 'humidex', icon: 'thermometer-outline' },
  { field: 'windChill', icon: 'snow-outline' },
  { field: 'uvIndex', icon: 'sunny-outline' },
];

function PeriodForecast({ period }: { period: DailyPeriod }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const text = getLocalized(period, 'text', locale);
  const chips = INDEX_CHIPS.filter(({ field }) => period[field] !== null);
  return (
    <>
      <View style={!isLargeText && styles.summaryRow}>
        <ConditionIcon conditionCode={period.conditionCode} size={56} />
        <AppText variant="label" weight="bold" style={!isLargeText && styles.summary}>
          {getLocalized(period, 'summary', locale)}
        </AppText>
        <TemperatureExtreme kind={period.isNight ? 'low' : 'high'} tempC={period.tempC} />
      </View>
      {text !== null && <AppText selectable>{text}</AppText>}
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map(({ field, icon }) => (
            <Chip
              key={field}
              icon={icon}
              label={t(`forecast.${field}`, { value: formatNumber(period[field], locale) })}
            />
          ))}
        </View>
      )}
    </>
  );
}

interface DaySheetProps {
  day: ForecastDay;
  feed: FeedState;
  timeZone: string;
  onClose(): void;
}

export function DaySheet({ day, feed, timeZone, onClose }: DaySheetProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const title = t('forecast.daily.sheetTitle', {
    weekday: formatWeekday(day.date, locale, 'long'),
    date: formatMonthDay(day.date, locale, 'long'),
  });
  return (
    <Sheet title={capitalizeFirst(title)} onClose={onClose}>
      {day.periods.map((period) => (
        <IssuedForecastCard
          key={period.start}
          title={t(period.isNight ? 'forecast.daily.night' : 'forecast.daily.day')}
          issuedAt={period.issuedAt}
          feed={feed}
          timeZone={timeZone}
        >
          <PeriodForecast period={period} />
        </IssuedForecastCard>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginVertical: -SPACING.tiny,
  },
  summary: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
