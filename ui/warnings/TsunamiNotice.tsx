import type { ReactNode } from 'react';

import { useServices } from '../../state/runtime/runtimeContext';
import { useTranslator } from '../../state/settings/preferences';
import { AlertBanner } from './AlertBanner';

/** States that tsunami alerts could not be confirmed, and links to the issuer's site. */
export function TsunamiNotice(): ReactNode {
  const t = useTranslator();
  const { system } = useServices();
  return (
    <AlertBanner
      tone="stale"
      icon="alert-circle"
      role="link"
      hasDashedOutline
      title={t('warnings.tsunamiUnavailable')}
      caption={t('warnings.tsunamiCaption')}
      onPress={() => void system.openUrl(t('warnings.officialUrl'))}
    />
  );
}
