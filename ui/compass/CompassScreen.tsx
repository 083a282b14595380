import { resolveCompassView } from '@nordet/core/compass/compassView';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { STORMS } from '../../state/feeds/resources';
import { useFeed } from '../../state/feeds/useFeed';
import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import { usePlaceSelection, type SelectablePlace } from '../../state/places/usePlaceSelection';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import { AppearanceContext } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { RetryButton } from '../components/RetryButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { Skeleton } from '../components/Skeleton';
import { useLocationAction } from '../location/useLocationAction';
import { ProGate } from '../pro/ProGate';
import { WarningBanner } from '../warnings/WarningBanner';
import { BearingList } from './BearingList';
import { CompassDisplay, useDialSize } from './CompassDisplay';

function CompassSkeleton(): ReactNode {
  const t = useTranslator();
  const dialSize = useDialSize();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={32} width="65%" />
      <Skeleton height={20} width="75%" />
      <Skeleton height={dialSize} width={dialSize} style={styles.dialSkeleton} />
      <Skeleton height={120} width="100%" style={styles.listSkeleton} />
    </View>
  );
}

function MissingLocation(): ReactNode {
  const t = useTranslator();
  const { status } = useCurrentLocation();
  const action = useLocationAction();
  if (status === 'loading' || status === 'ready') {
    return <CompassSkeleton />;
  }
  return (
    <EmptyState
      icon="compass"
      title={t(
        status === 'undetermined' ? 'compass.location.title' : `forecast.location.${status}.title`,
      )}
      message={t(status === 'outside-canada' ? 'common.canadaOnly' : 'compass.location.message')}
    >
      {action && <Button label={action.label} onPress={action.onPress} />}
    </EmptyState>
  );
}

function ForecastButton({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const { selectPlace } = usePlaceSelection();

  function openForecast(): void {
    selectPlace(place.id);
    router.dismissTo('/forecast');
  }

  return <Button label={t('compass.openForecast')} onPress={openForecast} />;
}

function StormCompass({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const view = resolveCompassView(useFeed(STORMS, place.point), place.point, nowMs);
  if (view.status === 'loading') {
    return <CompassSkeleton />;
  }
  if (view.cells === null || !isOnline) {
    const reason = view.status === 'not-covered' ? 'not-covered' : 'unavailable';
    return (
      <>
        <WarningBanner place={place} />
        <EmptyState
          icon={isOnline ? 'radio' : 'cloud-offline'}
          title={isOnline ? t(`compass.${reason}.title`) : t('common.offline')}
          message={t(`compass.${reason}.message`)}
        >
          {reason === 'unavailable' ? <RetryButton /> : <ForecastButton place={place} />}
        </EmptyState>
      </>
    );
  }
  return (
    <>
      {/* An empty dial or a receding cell must not read as an all-clear under a warning. */}
      <WarningBanner place={place} />
      <CompassDisplay storms={view} place={place} />
      <BearingList cells={view.cells} place={place} />
      <AppText variant="caption" style={styles.note}>
        {t('hazards.storm.note')}
      </AppText>
    </>
  );
}

/** Bearings mean something only from where the user stands, so saved places are never used. */
export function CompassScreen(): ReactNode {
  const t = useTranslator();
  const isFocused = useIsFocused();
  const place = usePlaceSelection().places.find(({ isCurrentLocation }) => isCurrentLocation);
  return (
    <ProGate feature="compass">
      <AppearanceContext value="dark">
        {isFocused && <StatusBar style="light" />}
        <ScrollScreen header={<ScreenHeader title={t('compass.title')} />}>
          {place ? <StormCompass place={place} /> : <MissingLocation />}
        </ScrollScreen>
      </AppearanceContext>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: SPACING.gap },
  dialSkeleton: { borderRadius: RADIUS.pill },
  listSkeleton: { borderRadius: RADIUS.card },
  note: { textAlign: 'center' },
});
