import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlaceHistory } from '../../state/history/usePlaceHistory';
import { describeSavedPlace, type SelectablePlace } from '../../state/places/usePlaceSelection';
import { useSavedPlace } from '../../state/places/useSavedPlaces';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { EmptyState } from '../components/EmptyState';
import { RetryButton } from '../components/RetryButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { MissingPlace } from '../pro/MissingPlace';
import { ProGate } from '../pro/ProGate';
import { HistoryList } from './HistoryList';
import { HistorySkeleton } from './HistorySkeleton';
import { HistoryTitle } from './HistoryTitle';

function HistoryFailure(): ReactNode {
  const t = useTranslator();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle' : 'cloud-offline'}
      title={t(isOnline ? 'history.failed.title' : 'common.offline')}
      message={t(isOnline ? 'history.failed.message' : 'history.offlineMessage')}
    >
      <RetryButton />
    </EmptyState>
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
  const t = useTranslator();
  const locale = useLocale();
  const place = useSavedPlace(useLocalSearchParams<{ id: string }>().id);
  return (
    <ProGate feature="history">
      {place ? (
        <PlaceHistory place={describeSavedPlace(place, locale)} />
      ) : (
        <ScrollScreen header={<ScreenHeader title={t('history.title')} />}>
          <MissingPlace skeleton={<HistorySkeleton />} />
        </ScrollScreen>
      )}
    </ProGate>
  );
}
