import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ApiError } from '../../services/api/apiError';
import { usePushStatus } from '../../state/notifications/usePushStatus';
import { useTestPush } from '../../state/notifications/useTestPush';
import { useTranslator } from '../../state/settings/preferences';
import { usePalette } from '../../theme/theme';
import { useFailureMessage } from '../account/useFailureMessage';
import { ListRow } from '../components/ListRow';
import { useAnnouncement } from '../components/useAnnouncement';

export function TestPushRow(): ReactNode {
  const t = useTranslator();
  const { accent } = usePalette();
  const { status: pushStatus } = usePushStatus();
  const { status, error, mutate: sendTestPush } = useTestPush();
  const failureReason = useFailureMessage(error instanceof ApiError ? error : null);
  const message = t(`notifications.test.${status}`, {
    reason: failureReason ?? t('notifications.test.noToken'),
  });

  useAnnouncement(status === 'idle' ? null : message);

  const title = t('notifications.test.title');
  if (pushStatus === 'undetermined' || pushStatus === 'denied') {
    const subtitle = t('notifications.test.needsPermission');
    return <ListRow icon="paper-plane" iconTone="neutral" title={title} subtitle={subtitle} />;
  }
  if (status === 'pending') {
    return (
      <ListRow icon="paper-plane" title={title} subtitle={message}>
        <ActivityIndicator color={accent} />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon={status === 'error' ? 'alert-circle' : 'paper-plane'}
      iconTone={status === 'error' ? 'stale' : 'accent'}
      title={title}
      subtitle={message}
      onPress={sendTestPush}
    />
  );
}
