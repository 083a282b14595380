import type { ReactNode } from 'react';

import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import { CURRENT_LOCATION_ID, usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useServices } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { RadioRow } from '../components/RadioRow';
import { Sheet } from '../components/Sheet';
import { useAddPlaceNavigation } from './useAddPlaceNavigation';

export function PlaceSwitcherSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslator();
  const { system } = useServices();
  const { status, requestLocation } = useCurrentLocation();
  const { places, selectedPlace, selectPlace } = usePlaceSelection();
  const openAddPlace = useAddPlaceNavigation();
  const canRequestLocation = status !== 'loading' && status !== 'outside-canada';

  function handleLocationRequest(): void {
    selectPlace(CURRENT_LOCATION_ID);
    void (status === 'denied' ? system.openSettings() : requestLocation());
  }

  function handleSelect(id: string): void {
    selectPlace(id);
    onClose();
  }

  function handleAdd(): void {
    onClose();
    openAddPlace();
  }

  return (
    <Sheet title={t('places.switcher.title')} onClose={onClose}>
      <ListGroup>
        {status !== 'ready' && (
          <ListRow
            icon="navigate-outline"
            title={t('common.currentLocation')}
            subtitle={t(`places.switcher.location.${status}`)}
            onPress={canRequestLocation ? handleLocationRequest : undefined}
          />
        )}
        {places.map(({ id, name, isCurrentLocation }) => (
          <RadioRow
            key={id}
            isSelected={id === selectedPlace?.id}
            icon={isCurrentLocation ? 'navigate' : 'location'}
            title={name}
            subtitle={isCurrentLocation ? t('common.currentLocation') : undefined}
            onSelect={() => handleSelect(id)}
          />
        ))}
      </ListGroup>
      <Button variant="secondary" icon="add" label={t('places.add')} onPress={handleAdd} />
    </Sheet>
  );
}
