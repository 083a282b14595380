import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useSavedPlace } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';
import { useWarningDetail } from '../../state/warnings/useWarningDetail';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Disclaimer } from '../components/Disclaimer';
import { EmptyState } from '../components/EmptyState';
import { RetryButton } from '../components/RetryButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { Skeleton } from '../components/Skeleton';
import { useUrlOpener } from '../components/useUrlOpener';
import { UnavailableBanner } from './UnavailableBanner';
import { WarningBulletin } from './WarningBulletin';

const SKELETON_HEIGHTS = [130, 190, 110];

function DetailSkeleton(): ReactNode {
  const t = useTranslator();
  return SKELETON_HEIGHTS.map((height) => (
    <Card key={height} accessible aria-busy aria-label={t('common.loading')}>
      <Skeleton height={16} width="45%" />
      <Skeleton height={height} />
    </Card>
  ));
}

function NotFoundCard(): ReactNode {
  const t = useTranslator();
  const openUrl = useUrlOpener();
  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('warnings.detail.notFound')}
      message={t('warnings.detail.notFoundMessage')}
    >
      <Button
        icon="open-outline"
        label={t('warnings.openOfficialSite')}
        onPress={() => openUrl(t('warnings.officialUrl'))}
      />
    </EmptyState>
  );
}

function FailureCard(): ReactNode {
  const t = useTranslator();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('warnings.detail.failed')}
      message={t('warnings.detail.failedMessage')}
    >
      <RetryButton />
    </EmptyState>
  );
}

export function WarningDetailScreen(): ReactNode {
  const t = useTranslator();
  const { id, placeId } = useLocalSearchParams<{ id: string; placeId?: string }>();
  const { places, selectedPlace } = usePlaceSelection();
  const currentPlaceId = useSavedPlace(placeId)?.id ?? placeId;
  const place = places.find((candidate) => candidate.id === currentPlaceId) ?? selectedPlace;
  const { warning, status, checkedAt, isNotFound } = useWarningDetail(id, place?.point ?? null);
  const title = warning ? t(`warnings.levels.${warning.type}`) : t('warnings.detail.title');
  const isUnknownId = warning === null && isNotFound;

  function renderContent(): ReactNode {
    if (warning !== null) {
      return <WarningBulletin warning={warning} places={place ? [place, ...places] : places} />;
    }
    if (status === 'loading') {
      return <DetailSkeleton />;
    }
    return isUnknownId ? <NotFoundCard /> : <FailureCard />;
  }

  return (
    <ScrollScreen isRefreshable header={<ScreenHeader title={title} />}>
      {status === 'unavailable' && !isUnknownId && <UnavailableBanner checkedAt={checkedAt} />}
      {renderContent()}
      <Disclaimer />
    </ScrollScreen>
  );
}
