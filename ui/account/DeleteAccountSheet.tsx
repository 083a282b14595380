import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { hasStatusCode } from '../../services/api/apiError';
import { deleteAccount } from '../../state/account/sessionActions';
import { useTier } from '../../state/account/useAccount';
import { useRuntime } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ErrorText } from '../components/ErrorText';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { useToast } from '../components/Toast';
import { useFailureMessage } from './useFailureMessage';

interface DeleteAccountSheetProps {
  onDeleted(): void;
  onClose(): void;
}

export function DeleteAccountSheet({ onDeleted, onClose }: DeleteAccountSheetProps): ReactNode {
  const t = useTranslator();
  const tier = useTier();
  const runtime = useRuntime();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(runtime),
    onSuccess: onDeleted,
    onError(error) {
      // A 401 signs out and unmounts the sheet, which would look like a successful deletion.
      if (hasStatusCode(error, 401)) {
        showToast({ message: t('account.deletion.signedOut') });
      }
    },
  });
  const reason = useFailureMessage(deletion.error);

  // Closing the sheet during the request would hide its failure.
  function handleClose(): void {
    if (!deletion.isPending) {
      onClose();
    }
  }

  return (
    <Sheet title={t('account.deletion.title')} onClose={handleClose}>
      <Card>
        <Notice
          icon="trash"
          tone="danger"
          title={t('account.deletion.data.title')}
          message={t('account.deletion.data.message')}
        />
        <Notice
          icon="location"
          title={t('account.deletion.places.title')}
          message={t('account.deletion.places.message')}
        />
        {tier === 'pro' && (
          <Notice
            icon="card"
            tone="stale"
            title={t('account.deletion.billing.title')}
            message={t('account.deletion.billing.message')}
          />
        )}
      </Card>
      <ErrorText message={reason && t('account.deletion.failed', { reason })} />
      <Button
        variant="destructive"
        label={t('account.deletion.confirm')}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button
        variant="plain"
        label={t('account.deletion.cancel')}
        isDisabled={deletion.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
