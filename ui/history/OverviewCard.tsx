import { listUnrecordedRanges, type HistoryDay } from '@nordet/core/history/historyDays';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatRelativeDay } from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { ALERT_COLORS } from '../../theme/palettes';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { OfficialBadge, StaleBadge } from '../components/Badges';
import { Card, CardHeading } from '../components/Card';
import { formatDateRange } from './historyText';

interface OverviewCardProps {
  days: HistoryDay[];
  timeZone: string;
  /** When `days` were fetched, if they are stale. */
  staleTime: Timestamp | null;
}

function hasWildfire({ entries }: HistoryDay): boolean {
  return entries.some(({ kind }) => kind === 'wildfire');
}

/** A bar in the day's alert color, hollow if the day has no full record, with a dot for a fire. */
function DayBar({ day }: { day: HistoryDay }): ReactNode {
  const styles = useStyles();
  const { tone, isFullyRecorded } = day;
  const quietStyle = isFullyRecorded ? styles.quietBar : styles.unrecordedBar;
  return (
    <View style={styles.day}>
      <View
        style={[
          styles.bar,
          tone ? { backgroundColor: ALERT_COLORS[tone].fill } : quietStyle,
          tone === 'statement' && styles.statementBar,
        ]}
      />
      {hasWildfire(day) && <View style={styles.wildfireDot} />}
    </View>
  );
}

export function OverviewCard({ days, timeZone, staleTime }: OverviewCardProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const timeFormat = useTimeFormat(timeZone);
  const alertDayCount = days.filter(({ tone }) => tone !== null).length;
  const unrecordedDates = listUnrecordedRanges(days).map((range) =>
    formatDateRange(range, timeFormat.locale),
  );
  return (
    <Card>
      <CardHeading title={t('history.overview')}>
        <OfficialBadge />
        {staleTime && <StaleBadge time={staleTime} />}
      </CardHeading>
      <View accessible role="img" aria-label={t('history.alertDays', { count: alertDayCount })}>
        <View style={styles.days}>
          {days.map((day) => (
            <DayBar key={day.date} day={day} />
          ))}
        </View>
        <View style={styles.axis}>
          {[...days.slice(0, 1), ...days.slice(-1)].map(({ date }) => (
            <AppText key={date} variant="caption">
              {capitalizeFirst(formatRelativeDay(date, timeFormat))}
            </AppText>
          ))}
        </View>
      </View>
      {days.some(hasWildfire) && (
        <View style={styles.legend}>
          <View style={styles.legendSymbol}>
            <View style={styles.wildfireDot} />
          </View>
          <AppText variant="caption" style={styles.legendText}>
            {t('history.wildfireLegend')}
          </AppText>
        </View>
      )}
      {unrecordedDates.length > 0 && (
        <View style={styles.legend}>
          <View style={[styles.legendSymbol, styles.unrecordedBar]} />
          <AppText variant="caption" style={styles.legendText}>
            {t('history.unrecorded', { dates: unrecordedDates.join(', ') })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  days: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, gap: SPACING.tiny },
  bar: { height: 30, borderRadius: RADIUS.pill },
  quietBar: { backgroundColor: palette.divider },
  // In dark, the statement's own gray is too close to a quiet day's.
  statementBar: { backgroundColor: palette.textSecondary },
  unrecordedBar: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.textSecondary },
  wildfireDot: {
    alignSelf: 'center',
    width: 5,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 6 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  legendSymbol: { width: 8, height: 17, justifyContent: 'center', borderRadius: RADIUS.pill },
  legendText: { flex: 1 },
}));
