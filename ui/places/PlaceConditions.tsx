import { getLocalized } from '@nordet/core/locale/locale';
import { formatTemperature } from '@nordet/core/locale/numberFormat';
import { formatRecentTime } from '@nordet/core/locale/timeFormat';
import { getCommunityName, getPlaceName } from '@nordet/core/places/placeCommunity';
import type { PlaceSummary } from '@nordet/core/places/placeSummary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { StaleBadge } from '../components/Badges';
import { Skeleton } from '../components/Skeleton';
import { ConditionIcon } from '../forecast/ConditionIcon';

const ICON_SIZE = 52;

/** A place's name and its latest observation, with that observation's source and time. */
export function PlaceConditions({ summary }: { summary: PlaceSummary }): ReactNode {
  const { place, community, observation, isObservationStale, weatherStatus } = summary;
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const timeFormat = useTimeFormat(community.timeZone);
  const { locale } = timeFormat;
  const name = getPlaceName(place, locale);
  const communityName = getCommunityName(community, locale);
  const source = observation
    ? `${t('common.official')} · ${formatRecentTime(Date.parse(observation.observedAt), timeFormat)}`
    : t(`places.observation.${weatherStatus}`);
  const temperature = formatTemperature(observation?.tempC ?? null);
  const condition = observation && getLocalized(observation, 'summary', locale);
  return (
    <View>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={[styles.column, !isLargeText && styles.flexible]}>
          <AppText variant="headline">{name}</AppText>
          <AppText variant="caption">
            {communityName === name ? source : `${communityName} · ${source}`}
          </AppText>
        </View>
        {observation === null && weatherStatus === 'loading' ? (
          <Skeleton width={104} height={ICON_SIZE} />
        ) : (
          <View style={[styles.row, styles.reading]}>
            {observation?.conditionCode && (
              <ConditionIcon conditionCode={observation.conditionCode} size={ICON_SIZE} />
            )}
            <AppText
              variant="smallReading"
              weight={observation === null ? 'regular' : 'extrabold'}
              color={isObservationStale || observation === null ? 'textSecondary' : 'textPrimary'}
              aria-label={condition ? `${temperature}, ${condition}` : temperature}
            >
              {temperature}
            </AppText>
          </View>
        )}
      </View>
      {observation && isObservationStale && (
        <View style={styles.badge}>
          <StaleBadge time={observation.observedAt} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  column: { alignItems: 'flex-start', gap: 2, maxWidth: '100%' },
  badge: { alignItems: 'flex-start', marginTop: 2 },
  flexible: { flex: 1 },
  reading: { minHeight: ICON_SIZE },
});
