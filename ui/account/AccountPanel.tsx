import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../state/account/useAccount';
import { useTranslator } from '../../state/settings/preferences';
import { useSync } from '../../state/sync/useSync';
import { SPACING } from '../../theme/tokens';
import { ListRow } from '../components/ListRow';
import { NavyPanel } from '../components/NavyPanel';

/** The top of Settings: it opens Sign-in or Account. */
export function AccountPanel(): ReactNode {
  const t = useTranslator();
  const account = useAccount();
  const { hasFailed } = useSync();
  return (
    <NavyPanel style={styles.panel}>
      {account === null ? (
        <ListRow
          icon="person"
          title={t('signIn.invitation.title')}
          subtitle={t('signIn.invitation.message')}
          onPress={() => router.push('/sign-in')}
        />
      ) : (
        <ListRow
          icon={hasFailed ? 'cloud-offline' : 'person'}
          iconTone={hasFailed ? 'stale' : 'accent'}
          title={account.user.email}
          titleMaxScale={1.6}
          subtitle={t(hasFailed ? 'account.sync.failed' : `account.tiers.${account.user.tier}`)}
          onPress={() => router.push('/account')}
        />
      )}
    </NavyPanel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: SPACING.tiny } });
