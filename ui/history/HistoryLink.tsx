import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTier } from '../../state/account/useAccount';
import { useTranslator } from '../../state/settings/preferences';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { ProBadge } from '../pro/ProBadge';

interface HistoryLinkProps {
  placeId: string;
  /** Called before the navigation, to close the sheet that holds the link. */
  onNavigate?(): void;
}

export function HistoryLink({ placeId, onNavigate }: HistoryLinkProps): ReactNode {
  const t = useTranslator();
  const isLocked = useTier() !== 'pro';

  function openHistory(): void {
    onNavigate?.();
    router.push({ pathname: '/history/[id]', params: { id: placeId } });
  }

  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        title={t('history.title')}
        subtitle={t('history.entry')}
        trailingIcon={isLocked ? null : 'chevron-forward'}
        onPress={openHistory}
      >
        {isLocked && <ProBadge />}
      </ListRow>
    </ListGroup>
  );
}
