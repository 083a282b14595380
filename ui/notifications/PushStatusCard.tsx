import type { ReactNode } from 'react';

import { usePushStatus } from '../../state/notifications/usePushStatus';
import { useServices } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { PermissionRequestCard } from './PermissionRequestCard';

/** Says why a signed-in phone gets no notifications, and offers the next action. */
export function PushStatusCard(): ReactNode {
  const t = useTranslator();
  const { system } = useServices();
  const { status, isRegistering, retryRegistration } = usePushStatus();

  switch (status) {
    case 'undetermined':
      return <PermissionRequestCard />;
    case 'denied':
      return (
        <Card>
          <Notice
            icon="notifications-off"
            tone="stale"
            title={t('notifications.denied.title')}
            message={t('notifications.denied.message')}
          />
          <Button label={t('notifications.denied.action')} onPress={system.openSettings} />
        </Card>
      );
    case 'failed':
      return (
        <Card>
          <Notice
            icon="alert-circle"
            tone="stale"
            title={t('notifications.failed.title')}
            message={t('notifications.failed.message')}
          />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            isBusy={isRegistering}
            onPress={retryRegistration}
          />
        </Card>
      );
    default:
      return null;
  }
}
