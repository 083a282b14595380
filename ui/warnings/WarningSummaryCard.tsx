import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { formatDayAndTime, type TimeFormatContext } from '@nordet/core/locale/timeFormat';
import type { Warning } from '@nordet/core/warnings/warning';
import { getWarningTitle, getWarningTone } from '@nordet/core/warnings/warningDisplay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { ALERT_COLORS } from '../../theme/palettes';
import { AppearanceContext, useAppearance, usePalette } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { OfficialBadge } from '../components/Badges';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { formatHazardPeriod, formatWarningLevel } from './warningText';

// "Avertissement" must fit on one line of a 320-point screen.
const MAX_TITLE_SCALE = 1.25;

function LabeledTime({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color: string;
}): ReactNode {
  return (
    <View accessible style={styles.field}>
      <AppText variant="caption" style={{ color }}>
        {label}
      </AppText>
      <AppText weight="bold" style={{ color }}>
        {capitalizeFirst(value)}
      </AppText>
    </View>
  );
}

interface WarningSummaryCardProps {
  bulletin: Warning;
  timeFormat: TimeFormatContext;
}

/** The alert's name, level and times, in its color until it ends. */
export function WarningSummaryCard({ bulletin, timeFormat }: WarningSummaryCardProps): ReactNode {
  const t = useTranslator();
  const palette = usePalette();
  const appearance = useAppearance();
  const isActive = bulletin.status === 'active';
  const { fill, content: color } = isActive
    ? ALERT_COLORS[getWarningTone(bulletin)]
    : { fill: palette.surface, content: palette.textPrimary };
  const expiryMs = Date.parse(bulletin.expiresAt);
  return (
    <Card style={{ backgroundColor: fill }}>
      <View style={styles.row}>
        <View style={styles.level}>
          <Icon
            name={bulletin.type === 'statement' ? 'information-circle' : 'warning'}
            size={16}
            style={{ color }}
          />
          <AppText variant="cardLabel" maxScale={1.7} style={[styles.levelText, { color }]}>
            {formatWarningLevel(bulletin, t)}
          </AppText>
        </View>
        <AppearanceContext value={isActive ? 'light' : appearance}>
          <OfficialBadge />
        </AppearanceContext>
      </View>
      <AppText variant="title" role="heading" maxScale={MAX_TITLE_SCALE} style={{ color }}>
        {getWarningTitle(bulletin, timeFormat.locale)}
      </AppText>
      <View style={styles.row}>
        <LabeledTime
          label={t('warnings.detail.issued')}
          value={formatDayAndTime(Date.parse(bulletin.issuedAt), timeFormat)}
          color={color}
        />
        <LabeledTime
          label={t(
            expiryMs > timeFormat.nowMs ? 'warnings.detail.expires' : 'warnings.detail.expired',
          )}
          value={formatDayAndTime(expiryMs, timeFormat)}
          color={color}
        />
      </View>
      <View style={[styles.divider, { backgroundColor: color }]} />
      <View style={styles.hazard}>
        <LabeledTime
          label={t('warnings.detail.hazardPeriod')}
          value={formatHazardPeriod(bulletin, t, timeFormat)}
          color={color}
        />
        {isActive && (
          <AppText variant="caption" style={{ color }}>
            {t('warnings.detail.expiryNote')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gutter,
    rowGap: SPACING.small,
  },
  level: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 6 },
  levelText: { flexShrink: 1 },
  field: { flexGrow: 1, flexShrink: 1 },
  divider: { height: 1, opacity: 0.16 },
  hazard: { gap: SPACING.tiny },
});
