import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSavedPlace } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { ListSkeleton } from '../pro/ListSkeleton';
import { MissingPlace } from '../pro/MissingPlace';
import { ProGate } from '../pro/ProGate';
import { PlaceInterestsForm } from './PlaceInterestsForm';

export function PlaceInterestsScreen(): ReactNode {
  const t = useTranslator();
  const place = useSavedPlace(useLocalSearchParams<{ id: string }>().id);
  return (
    <ProGate feature="interests">
      <ScrollScreen header={<ScreenHeader title={t('interests.title')} />}>
        {place ? (
          <PlaceInterestsForm place={place} />
        ) : (
          <MissingPlace skeleton={<ListSkeleton />} />
        )}
      </ScrollScreen>
    </ProGate>
  );
}
