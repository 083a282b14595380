import type { Account } from '@nordet/core/account/account';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { signOut } from '../../state/account/sessionActions';
import { useAccountChange } from '../../state/account/useAccount';
import { useRuntime } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { useSync } from '../../state/sync/useSync';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { IconTile } from '../components/IconTile';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { NavyPanel } from '../components/NavyPanel';
import { useToast } from '../components/Toast';
import { Toggle } from '../components/Toggle';
import { navigateBack } from '../navigation/navigateBack';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SubscriptionRows } from './SubscriptionRows';
import { SyncFailureCard } from './SyncFailureCard';

export function AccountDetails({ account }: { account: Account }): ReactNode {
  const t = useTranslator();
  const runtime = useRuntime();
  const showToast = useToast();
  const changeAccount = useAccountChange();
  const { isSyncing, hasFailed } = useSync();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleConsentChange(analyticsConsent: boolean): void {
    changeAccount({ analyticsConsent }).catch(() =>
      showToast({ message: t('settings.saveFailed') }),
    );
  }

  function leaveScreen(message: string): void {
    navigateBack();
    showToast({ message });
  }

  function handleSignOut(): void {
    void signOut(runtime);
    leaveScreen(t('account.signOut.done'));
  }

  return (
    <>
      <NavyPanel style={styles.identity}>
        <IconTile icon="person" size={56} />
        <AppText variant="headline" maxScale={1.2} selectable style={styles.email}>
          {account.user.email}
        </AppText>
        {!hasFailed && (
          <Chip
            tone="accent"
            icon={isSyncing ? 'sync' : 'cloud-done'}
            label={t(isSyncing ? 'account.sync.running' : 'account.sync.done')}
          />
        )}
      </NavyPanel>
      <SyncFailureCard />
      <ListGroup title={t('account.subscription.title')}>
        <SubscriptionRows account={account} />
      </ListGroup>
      <ListGroup title={t('settings.privacy.title')}>
        <ListRow
          icon="stats-chart"
          title={t('account.analytics.title')}
          subtitle={t('account.analytics.message')}
        >
          <Toggle
            label={t('account.analytics.title')}
            isOn={account.user.analyticsConsent}
            onChange={handleConsentChange}
          />
        </ListRow>
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="log-out"
          title={t('account.signOut.title')}
          subtitle={t('account.signOut.message')}
          trailingIcon={null}
          onPress={handleSignOut}
        />
        <ListRow
          icon="trash"
          iconTone="danger"
          title={t('account.deletion.open')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
      {isConfirmingDeletion && (
        <DeleteAccountSheet
          onDeleted={() => leaveScreen(t('account.deletion.done'))}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 10, paddingVertical: SPACING.large },
  email: { maxWidth: '100%', textAlign: 'center' },
});
