import { formatTemperature } from '@nordet/core/locale/numberFormat';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WEATHER } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import { useFeedRefresh } from '../../state/feeds/useFeedRefresh';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { BadgeRow } from '../components/BadgeRow';
import { OfficialBadge, StaleBadge } from '../components/Badges';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';

function CachedObservation({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const observation = useFeed(WEATHER, place.point).data?.observation;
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

export function OfflineSummary({ place }: { place: SelectablePlace | null }): ReactNode {
  const t = useTranslator();
  const { isRefreshing, refreshFeeds } = useFeedRefresh();
  return (
    <View style={styles.summary}>
      <Notice
        icon="cloud-offline"
        title={t('common.offline')}
        message={t('today.offline.message')}
        titleVariant="headline"
      />
      {place && <CachedObservation place={place} />}
      <Button label={t('common.retry')} isBusy={isRefreshing} onPress={refreshFeeds} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap },
  observation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  badges: { flex: 1 },
});
