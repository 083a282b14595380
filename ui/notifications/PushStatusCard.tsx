import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePushStatus } from '../../state/notifications/usePushStatus';
import { useServices } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { NavyPanel } from '../components/NavyPanel';
import { Notice } from '../components/Notice';

/** Says why a signed-in phone gets no notifications, and offers the next action. */
export function PushStatusCard(): ReactNode {
  const t = useTranslator();
  const { system } = useServices();
  const { status, isRegistering, requestPermission, retryRegistration } = usePushStatus();

  switch (status) {
    case 'undetermined':
      return (
        <NavyPanel style={styles.panel}>
          <Notice
            icon="notifications"
            title={t('notifications.undetermined.title')}
            message={t('notifications.undetermined.message')}
          />
          <Button label={t('notifications.undetermined.action')} onPress={requestPermission} />
        </NavyPanel>
      );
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

const styles = StyleSheet.create({ panel: { gap: SPACING.gap } });
