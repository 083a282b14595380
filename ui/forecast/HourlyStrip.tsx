import { getLocalized } from '@nordet/core/locale/locale';
import { formatTemperature } from '@nordet/core/locale/numberFormat';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatHour, formatWeekday } from '@nordet/core/locale/timeFormat';
import { getLocalTime } from '@nordet/core/time/timeZone';
import type { HourlyPeriod } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
// This ScrollView cancels enclosing gesture handlers once it scrolls, such as the swipe between places.
import { ScrollView } from 'react-native-gesture-handler';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useFontScale } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { ConditionIcon } from './ConditionIcon';
import { getCurveHeight, TemperatureCurve } from './TemperatureCurve';

const COLUMN_WIDTH = 56;
const MAX_TEXT_SCALE = 2;

interface HourColumnProps {
  period: HourlyPeriod;
  timeZone: string;
  style: ViewStyle;
}

function HourColumn({ period, timeZone, style }: HourColumnProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { hour, date } = getLocalTime(Date.parse(period.start), timeZone);
  const isMidnight = hour === 0;
  const hasChance = period.popPct !== null && period.popPct > 0;
  const spokenParts = [
    formatHour(hour, locale),
    getLocalized(period, 'summary', locale),
    formatTemperature(period.tempC),
    hasChance && t('forecast.chance', { value: period.popPct }),
  ];
  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[styles.column, style]}
    >
      <AppText
        variant="caption"
        weight={isMidnight ? 'bold' : 'semibold'}
        color={isMidnight ? 'textPrimary' : 'textSecondary'}
      >
        {isMidnight
          ? capitalizeFirst(formatWeekday(date, locale, 'short'))
          : formatHour(hour, locale)}
      </AppText>
      <ConditionIcon conditionCode={period.conditionCode} />
      {hasChance && (
        <AppText variant="badge" color="accent">
          {t('forecast.percent', { value: period.popPct })}
        </AppText>
      )}
    </View>
  );
}

interface HourlyStripProps {
  /** From `selectUpcomingHours`. */
  hours: HourlyPeriod[];
  timeZone: string;
}

/** Scrolls sideways through `hours`. It extends over the padding of its Card. */
export function HourlyStrip({ hours, timeZone }: HourlyStripProps): ReactNode {
  const textScale = Math.min(useFontScale(), MAX_TEXT_SCALE);
  const columnWidth = COLUMN_WIDTH * Math.max(1, textScale * 0.8);
  const columnStyle = { width: columnWidth, paddingBottom: getCurveHeight(textScale) };
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="list" style={styles.columns}>
        {hours.map((period) => (
          <HourColumn key={period.start} period={period} timeZone={timeZone} style={columnStyle} />
        ))}
        <View style={styles.curve}>
          <TemperatureCurve hours={hours} columnWidth={columnWidth} textScale={textScale} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  columns: { flexDirection: 'row' },
  column: { alignItems: 'center', gap: 2 },
  curve: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
