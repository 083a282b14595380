import type { ReactNode } from 'react';

import { usePushStatus } from '../../state/notifications/usePushStatus';
import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';

/** Says why Nordet needs the permission. Renders only for a signed-in user who was never asked. */
export function PermissionRequestCard(): ReactNode {
  const t = useTranslator();
  const { status, requestPermission } = usePushStatus();
  if (status !== 'undetermined') {
    return null;
  }
  return (
    <Card>
      <Notice
        icon="notifications"
        title={t('notifications.undetermined.title')}
        message={t('notifications.undetermined.message')}
      />
      <Button label={t('notifications.undetermined.action')} onPress={requestPermission} />
    </Card>
  );
}
