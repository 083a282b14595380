import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';

/** Explains to a signed-out user why notifications need an account. */
export function SignInInvitation(): ReactNode {
  const t = useTranslator();
  return (
    <>
      <EmptyState
        icon="notifications"
        title={t('notifications.signedOut.title')}
        message={t('notifications.signedOut.message')}
      >
        <Button label={t('signIn.submit')} onPress={() => router.push('/sign-in')} />
      </EmptyState>
      <ListGroup>
        <ListRow
          icon="moon"
          title={t('notifications.signedOut.quietHours')}
          subtitle={t('notifications.quietHours.override')}
        />
        <ListRow
          icon="lock-closed"
          title={t('notifications.signedOut.privacy')}
          subtitle={t('notifications.signedOut.privacyMessage')}
        />
      </ListGroup>
    </>
  );
}
