import { isPlaceReadOnly } from '@nordet/core/places/readOnlyPlaces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePushStatus } from '../../state/notifications/usePushStatus';
import { useSavedPlaces } from '../../state/places/useSavedPlaces';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';

function openNotifications(): void {
  router.push('/notifications');
}

/** The row in Settings. */
export function NotificationsRow(): ReactNode {
  const t = useTranslator();
  const { status } = usePushStatus();
  const { places, placeLimit } = useSavedPlaces();
  const count = places.filter(
    (place) => place.notify && !isPlaceReadOnly(place, placeLimit),
  ).length;
  const isBlocked = status === 'denied' || status === 'failed';
  return (
    <ListRow
      icon={isBlocked ? 'notifications-off' : 'notifications'}
      iconTone={isBlocked ? 'stale' : 'accent'}
      title={t('notifications.title')}
      subtitle={t(`notifications.summary.${status}`, { count })}
      onPress={openNotifications}
    />
  );
}

/** Tells the Places tab why its places send no notifications. Renders nothing if they do. */
export function NotificationsOffNotice(): ReactNode {
  const t = useTranslator();
  const { status } = usePushStatus();
  const isOnline = useIsOnline();
  // Offline, registration always fails, although the server usually has the token already.
  if (status === 'on' || status === 'loading' || (status === 'failed' && !isOnline)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="notifications-off"
        iconTone="stale"
        title={t(status === 'failed' ? 'notifications.failed.title' : 'notifications.off')}
        subtitle={t(`notifications.summary.${status}`)}
        onPress={openNotifications}
      />
    </ListGroup>
  );
}
