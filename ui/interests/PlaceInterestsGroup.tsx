import { getPlaceName } from '@nordet/core/places/placeCommunity';
import type { ReactNode } from 'react';

import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { useAddPlaceNavigation } from '../places/useAddPlaceNavigation';
import { PlaceInterestsRow } from './PlaceInterestsRow';

export function PlaceInterestsGroup(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { places } = useSavedPlaces();
  const openAddPlace = useAddPlaceNavigation();
  return (
    <ListGroup title={t('interests.place.groupTitle')}>
      {places.map((place) => (
        <PlaceInterestsRow
          key={place.id}
          place={place}
          icon="location"
          title={getPlaceName(place, locale)}
        />
      ))}
      {places.length === 0 && (
        <ListRow
          icon="add"
          title={t('places.add')}
          subtitle={t('interests.place.noPlaces')}
          onPress={openAddPlace}
        />
      )}
    </ListGroup>
  );
}
