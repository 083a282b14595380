import type { ReactNode } from 'react';

import { useAccount } from '../../state/account/useAccount';
import { useIsOnline } from '../../state/runtime/lifecycle';
import { useTranslator } from '../../state/settings/preferences';
import { useSync } from '../../state/sync/useSync';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';

/** Renders nothing unless the user is signed in and the last sync failed. */
export function SyncFailureCard(): ReactNode {
  const t = useTranslator();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { hasFailed, isSyncing, requestSync } = useSync();
  if (account === null || !hasFailed) {
    return null;
  }
  return (
    <Card>
      <Notice
        icon="cloud-offline"
        tone="stale"
        title={t('account.sync.failed')}
        message={t(isOnline ? 'account.sync.failedMessage' : 'account.sync.offlineMessage')}
      />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('account.sync.retry')}
        isBusy={isSyncing}
        onPress={requestSync}
      />
    </Card>
  );
}
