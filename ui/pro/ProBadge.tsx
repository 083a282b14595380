import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { Chip } from '../components/Chip';

/** Marks a row whose feature is locked. */
export function ProBadge(): ReactNode {
  const t = useTranslator();
  return <Chip size="small" tone="accent" icon="lock-closed" label={t('pro.badge')} />;
}
