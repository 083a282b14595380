import { formatTemperature } from '@nordet/core/locale/numberFormat';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { Observation } from '@nordet/core/weather/weather';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { OfficialBadge, StaleBadge } from '../components/Badges';
import { Notice } from '../components/Notice';

interface OfflineSummaryProps {
  observation: Observation | null;
  timeZone?: string;
}

function CachedObservation({ observation, timeZone }: OfflineSummaryProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(timeZone);
  if (!observation) {
    return null;
  }
  const time = formatTimePhrase(Date.parse(observation.observedAt), timeFormat);
  return (
    <View accessible style={styles.observation}>
      <AppText variant="title">{formatTemperature(observation.tempC)}</AppText>
      <View style={styles.badges}>
        <BadgeRow caption={t('today.offline.observed', { time })}>
          <OfficialBadge />
          <StaleBadge time={observation.observedAt} />
        </BadgeRow>
      </View>
    </View>
  );
}

export function OfflineSummary(props: OfflineSummaryProps): ReactNode {
  const t = useTranslator();
  return (
    <View style={styles.summary}>
      <Notice
        icon="cloud-offline"
        title={t('common.offline')}
        message={t('today.offline.message')}
        titleVariant="headline"
      />
      <CachedObservation {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap },
  observation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  badges: { flex: 1 },
});
