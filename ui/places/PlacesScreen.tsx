import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { usePlaceSummaries } from '../../state/places/usePlaceSummaries';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useTranslator } from '../../state/settings/preferences';
import { useSetting } from '../../state/settings/useSetting';
import { SPACING } from '../../theme/tokens';
import { ReadOnlyPlacesCard } from '../account/ReadOnlyPlacesCard';
import { SyncFailureCard } from '../account/SyncFailureCard';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { ScrollScreen } from '../components/ScrollScreen';
import { NotificationsOffNotice } from '../notifications/NotificationRows';
import { AttentionPanel } from './AttentionPanel';
import { PlaceList } from './PlaceList';
import { useAddPlaceNavigation } from './useAddPlaceNavigation';

export function PlacesScreen(): ReactNode {
  const t = useTranslator();
  const summaries = usePlaceSummaries();
  const { placeLimit } = useSavedPlaces();
  const [profile] = useSetting('interestProfile');
  const isOnline = useIsOnline();
  const openAddPlace = useAddPlaceNavigation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const hasPlaces = summaries.length > 0;
  return (
    <ScrollScreen hasTabBar isRefreshable scrollRef={scrollRef}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="title" role="heading">
            {t('common.tabs.places')}
          </AppText>
          <View style={styles.status}>
            <AppText variant="caption">
              {summaries.length > placeLimit
                ? t('places.savedPastLimit', { total: summaries.length, limit: placeLimit })
                : t('places.savedCount', { count: summaries.length, limit: placeLimit })}
            </AppText>
            {!isOnline && (
              <Chip size="small" tone="stale" icon="cloud-offline" label={t('common.offline')} />
            )}
          </View>
        </View>
        {hasPlaces && (
          <IconButton variant="primary" icon="add" label={t('places.add')} onPress={openAddPlace} />
        )}
      </View>
      {hasPlaces ? (
        <>
          <AttentionPanel summaries={summaries} />
          <SyncFailureCard />
          <ReadOnlyPlacesCard />
          <PlaceList summaries={summaries} scrollRef={scrollRef} />
          <AppText variant="caption" style={styles.hint}>
            {t('places.gestureHint', { count: summaries.length })}
          </AppText>
          <NotificationsOffNotice />
          {profile === null && (
            <ListGroup>
              <ListRow
                icon="heart"
                title={t('interests.notChosen')}
                subtitle={t('places.interestsHint')}
                onPress={() => router.push('/interests')}
              />
            </ListGroup>
          )}
        </>
      ) : (
        <>
          <SyncFailureCard />
          <EmptyState
            icon="location"
            title={t('places.empty.title')}
            message={t('places.empty.message')}
          >
            <Button icon="add" label={t('places.add')} onPress={openAddPlace} />
          </EmptyState>
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  hint: { textAlign: 'center' },
});
