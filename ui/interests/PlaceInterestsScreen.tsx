import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { ProGate } from '../pro/ProGate';
import { PlaceInterestsForm } from './PlaceInterestsForm';

export function PlaceInterestsScreen(): ReactNode {
  const t = useTranslator();
  const { id } = useLocalSearchParams();
  const place = useSavedPlaces().places.find((candidate) => candidate.id === id);
  // A first sign-in gives places new ids, and another phone can delete one.
  if (place === undefined) {
    return <Redirect href="/interests" />;
  }
  return (
    <ProGate feature="interests">
      <ScrollScreen header={<ScreenHeader title={t('interests.title')} />}>
        <PlaceInterestsForm place={place} />
      </ScrollScreen>
    </ProGate>
  );
}
