import { getPlaceName } from '@nordet/core/places/placeCommunity';
import { isPlaceReadOnly } from '@nordet/core/places/readOnlyPlaces';
import type { SavedPlace } from '@nordet/core/places/savedPlace';
import type { ReactNode } from 'react';

import { usePushStatus } from '../../state/notifications/usePushStatus';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Toggle } from '../components/Toggle';
import { useAddPlaceNavigation } from '../places/useAddPlaceNavigation';
import { usePlaceActions } from '../places/usePlaceActions';

function PlaceToggle({ place }: { place: SavedPlace }): ReactNode {
  const t = useTranslator();
  const { status } = usePushStatus();
  const { placeLimit } = useSavedPlaces();
  const { updatePlace } = usePlaceActions();
  const name = getPlaceName(place, useLocale());

  function getDisabledReason(): string | undefined {
    if (isPlaceReadOnly(place, placeLimit)) {
      return t('notifications.places.readOnly', { limit: placeLimit });
    }
    return status === 'denied' ? t('notifications.summary.denied') : undefined;
  }

  const disabledReason = getDisabledReason();
  const isDisabled = disabledReason !== undefined;
  return (
    <ListRow title={name} subtitle={disabledReason}>
      <Toggle
        label={t('notifications.places.toggle', { name })}
        isOn={place.notify && !isDisabled}
        isDisabled={isDisabled}
        onChange={(notify) => updatePlace(place.id, { notify })}
      />
    </ListRow>
  );
}

export function PlaceToggles(): ReactNode {
  const t = useTranslator();
  const { places } = useSavedPlaces();
  const openAddPlace = useAddPlaceNavigation();
  return (
    <ListGroup title={t('notifications.places.title')}>
      {places.map((place) => (
        <PlaceToggle key={place.id} place={place} />
      ))}
      {places.length === 0 && (
        <ListRow
          icon="add"
          title={t('places.add')}
          subtitle={t('notifications.places.empty')}
          onPress={openAddPlace}
        />
      )}
    </ListGroup>
  );
}
