import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTier } from '../../state/account/useAccount';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';

/** Renders nothing unless a merge or a lapse has left more places than the tier allows. */
export function ReadOnlyPlacesCard(): ReactNode {
  const t = useTranslator();
  const tier = useTier();
  const { places, placeLimit } = useSavedPlaces();
  if (places.length <= placeLimit) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="lock-closed"
        iconTone="stale"
        title={t('account.readOnly.title', { count: places.length - placeLimit })}
        subtitle={t(`account.readOnly.advice.${tier}`, { limit: placeLimit })}
        onPress={tier === 'free' ? () => router.push('/upgrade?feature=places') : undefined}
      />
    </ListGroup>
  );
}
