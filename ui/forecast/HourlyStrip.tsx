import { getLocalized } from '@nordet/core/locale/locale';
import { formatTemperature } from '@nordet/core/locale/numberFormat';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatHour, formatWeekday } from '@nordet/core/locale/timeFormat';
import { getLocalTime } from '@nordet/core/time/timeZone';
import type { HourlyPeriod } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
// This ScrollView cancels enclosing gesture handlers once it scrolls, such as the swipe between places.
import { ScrollView } from 'react-native-gesture-handler';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useFontScale } from '../../theme/theme';
import { SPACING, TYPE_STYLES } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { ConditionIcon } from './ConditionIcon';
import { getCurveHeight, TemperatureCurve } from './TemperatureCurve';

const COLUMN_WIDTH = 56;
const ICON_SIZE = 44;
const MAX_TEXT_SCALE = 2;

interface HourColumnProps {
  period: HourlyPeriod;
  timeZone: string;
  width: number;
  /** The height to leave free for the temperature curve. */
  curveHeight: number;
}

function HourColumn({ period, timeZone, width, curveHeight }: HourColumnProps): ReactNode {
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
      style={[styles.column, { width }]}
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
      <ConditionIcon conditionCode={period.conditionCode} size={ICON_SIZE} />
      <View style={{ height: curveHeight }} />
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
  const curveTop = TYPE_STYLES.caption.lineHeight * textScale + ICON_SIZE;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="list" style={styles.columns}>
        {hours.map((period) => (
          <HourColumn
            key={period.start}
            period={period}
            timeZone={timeZone}
            width={columnWidth}
            curveHeight={getCurveHeight(textScale)}
          />
        ))}
        <View style={[styles.curve, { top: curveTop }]}>
          <TemperatureCurve hours={hours} columnWidth={columnWidth} textScale={textScale} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  columns: { flexDirection: 'row' },
  column: { alignItems: 'center' },
  curve: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
