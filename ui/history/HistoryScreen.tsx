import { findDuplicatePlace } from '@nordet/core/places/placeLimits';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { usePlaceHistory } from '../../state/history/usePlaceHistory';
import { describeSavedPlace, type SelectablePlace } from '../../state/places/usePlaceSelection';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { RetryButton } from '../components/RetryButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { ProGate } from '../pro/ProGate';
import { HistoryList } from './HistoryList';
import { HistorySkeleton } from './HistorySkeleton';
import { HistoryTitle } from './HistoryTitle';

function HistoryFailure(): ReactNode {
  const t = useTranslator();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t(isOnline ? 'history.failed.title' : 'common.offline')}
      message={t(isOnline ? 'history.failed.message' : 'history.offlineMessage')}
    >
      <RetryButton />
    </EmptyState>
  );
}

function MissingPlace(): ReactNode {
  const t = useTranslator();
  return (
    <ScrollScreen header={<ScreenHeader title={t('history.title')} />}>
      <EmptyState
        icon="location-outline"
        title={t('history.missingPlace.title')}
        message={t('history.missingPlace.message')}
      >
        <Button
          label={t('history.missingPlace.action')}
          onPress={() => router.dismissTo('/places')}
        />
      </EmptyState>
    </ScrollScreen>
  );
}

function PlaceHistory({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const { data: days, fetchedAt, status, isRevalidating } = usePlaceHistory(place);
  if (days !== null && fetchedAt !== null && !isRevalidating) {
    return (
      <HistoryList place={place} days={days} fetchedAt={fetchedAt} isStale={status !== 'fresh'} />
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('history.title')} />}>
      <HistoryTitle name={place.name} days={[]} />
      {status === 'loading' || isRevalidating ? <HistorySkeleton /> : <HistoryFailure />}
    </ScrollScreen>
  );
}

export function HistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const locale = useLocale();
  const { places } = useSavedPlaces();
  const routePlace = places.find((candidate) => candidate.id === id);
  // A sign-in from the locked screen gives every place a new id.
  const [openedPlace] = useState(routePlace);
  const place = routePlace ?? (openedPlace && findDuplicatePlace(places, openedPlace));
  return (
    <ProGate feature="history">
      {place ? <PlaceHistory place={describeSavedPlace(place, locale)} /> : <MissingPlace />}
    </ProGate>
  );
}
