import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { useSync } from '../../state/sync/useSync';
import { SyncFailureCard } from '../account/SyncFailureCard';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

/** For a place id that this phone lacks. Only a successful sync shows that the account lacks it too. */
export function MissingPlace({ skeleton }: { skeleton: ReactNode }): ReactNode {
  const t = useTranslator();
  const { isSyncing, hasFailed } = useSync();
  if (hasFailed) {
    return <SyncFailureCard />;
  }
  if (isSyncing) {
    return skeleton;
  }
  return (
    <EmptyState
      icon="location"
      title={t('pro.missingPlace.title')}
      message={t('pro.missingPlace.message')}
    >
      <Button label={t('pro.missingPlace.action')} onPress={() => router.dismissTo('/places')} />
    </EmptyState>
  );
}
