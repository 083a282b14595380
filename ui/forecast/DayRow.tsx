import { getLocalized } from '@nordet/core/locale/locale';
import { formatTemperature } from '@nordet/core/locale/numberFormat';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatWeekday } from '@nordet/core/locale/timeFormat';
import {
  getRelativePeriod,
  type ForecastDay,
  type TemperatureRange,
} from '@nordet/core/weather/upcomingPeriods';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { createStylesHook, useFontScale, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useIsNarrowScreen } from '../components/useIsNarrowScreen';
import { ConditionIcon } from './ConditionIcon';
import { TemperatureBar } from './TemperatureBar';

// Column widths at the default text size.
const NAME_WIDTH = 64;
const ICON_SIZE = 40;
const CHANCE_WIDTH = 36;
const TEMPERATURE_WIDTH = 42;

interface DayRowProps {
  day: ForecastDay;
  weekRange: TemperatureRange;
  timeZone: string;
  onPress(): void;
}

export function DayRow({ day, weekRange, timeZone, onPress }: DayRowProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const fontScale = Math.min(useFontScale(), 2);
  const isLargeText = useIsLargeText();
  const isChanceBelowIcon = useIsNarrowScreen() && !isLargeText;
  const { locale, nowMs } = useTimeFormat(timeZone);
  const { date, leadingPeriod, highC, lowC } = day;
  // The night's probability would contradict the day's icon.
  const { popPct } = leadingPeriod;
  const relativePeriod = getRelativePeriod(leadingPeriod, timeZone, nowMs);
  const temperatureStyle = [styles.temperature, { minWidth: TEMPERATURE_WIDTH * fontScale }];
  const spokenParts = [
    capitalizeFirst(
      relativePeriod
        ? t(`forecast.periods.${relativePeriod}`)
        : formatWeekday(date, locale, 'long'),
    ),
    getLocalized(leadingPeriod, 'summary', locale),
    popPct !== null && t('forecast.chance', { value: popPct }),
    highC !== null && t('forecast.high', { value: formatTemperature(highC) }),
    lowC !== null && t('forecast.low', { value: formatTemperature(lowC) }),
  ];
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.day, !isLargeText && styles.row]}
    >
      <View style={styles.row}>
        <AppText variant="label" style={{ minWidth: NAME_WIDTH * fontScale }}>
          {relativePeriod
            ? t(`forecast.daily.${relativePeriod}Short`)
            : capitalizeFirst(formatWeekday(date, locale, 'short'))}
        </AppText>
        <View
          style={
            isChanceBelowIcon
              ? styles.column
              : [styles.row, { minWidth: ICON_SIZE + CHANCE_WIDTH * fontScale }]
          }
        >
          <ConditionIcon conditionCode={leadingPeriod.conditionCode} size={ICON_SIZE} />
          {popPct !== null && (
            <AppText variant="badge" color="accent" style={!isChanceBelowIcon && styles.chance}>
              {t('forecast.percent', { value: popPct })}
            </AppText>
          )}
        </View>
      </View>
      <View style={[styles.row, styles.range]}>
        <AppText
          variant="label"
          weight="bold"
          color={lowC === null ? 'textSecondary' : 'temperatureLow'}
          style={[temperatureStyle, styles.low]}
        >
          {formatTemperature(lowC)}
        </AppText>
        <TemperatureBar
          temperatures={[lowC, highC].filter((tempC) => tempC !== null)}
          weekRange={weekRange}
        />
        <AppText
          variant="label"
          weight="bold"
          color={highC === null ? 'textSecondary' : 'temperatureHigh'}
          style={temperatureStyle}
        >
          {formatTemperature(highC)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  day: { paddingVertical: SPACING.tiny, borderTopWidth: 1, borderTopColor: palette.divider },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'center' },
  chance: { marginLeft: SPACING.tiny },
  range: { flexGrow: 1, flexShrink: 1 },
  temperature: { textAlign: 'right' },
  low: { marginRight: SPACING.small },
}));
