import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../state/account/useAccount';
import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { AccountDetails } from './AccountDetails';
import { LegalLinks } from './LegalLinks';

export function AccountScreen(): ReactNode {
  const t = useTranslator();
  const account = useAccount();
  return (
    <ScrollScreen header={<ScreenHeader title={t('account.title')} />}>
      {account === null ? (
        <EmptyState
          icon="person"
          title={t('account.signedOut')}
          message={t('signIn.email.message')}
        >
          <Button label={t('signIn.submit')} onPress={() => router.push('/sign-in')} />
        </EmptyState>
      ) : (
        <AccountDetails account={account} />
      )}
      <LegalLinks />
    </ScrollScreen>
  );
}
