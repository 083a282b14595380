import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { useUrlOpener } from '../components/useUrlOpener';
import { AlertBanner } from './AlertBanner';

/** States that tsunami alerts could not be confirmed, and links to the issuer's site. */
export function TsunamiNotice(): ReactNode {
  const t = useTranslator();
  const openUrl = useUrlOpener();
  return (
    <AlertBanner
      tone="stale"
      icon="alert-circle"
      role="link"
      hasDashedOutline
      title={t('warnings.tsunamiUnavailable')}
      caption={t('warnings.tsunamiCaption')}
      onPress={() => openUrl(t('warnings.officialUrl'))}
    />
  );
}
