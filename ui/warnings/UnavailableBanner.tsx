import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import type { Timestamp } from '@nordet/core/time/timestamp';
import type { ReactNode } from 'react';

import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { useUrlOpener } from '../components/useUrlOpener';
import { AlertBanner } from './AlertBanner';

interface UnavailableBannerProps {
  checkedAt: Timestamp | null;
  timeZone?: string;
}

/** States that warnings could not be confirmed, and links to the issuer's site. */
export function UnavailableBanner({ checkedAt, timeZone }: UnavailableBannerProps): ReactNode {
  const t = useTranslator();
  const openUrl = useUrlOpener();
  const timeFormat = useTimeFormat(timeZone);
  const caption =
    checkedAt === null
      ? t('warnings.openOfficialSite')
      : t('warnings.lastChecked', { time: formatTimePhrase(Date.parse(checkedAt), timeFormat) });
  return (
    <AlertBanner
      tone="red"
      icon="alert-circle"
      role="link"
      hasDashedOutline
      title={t('warnings.unavailable')}
      caption={caption}
      onPress={() => openUrl(t('warnings.officialUrl'))}
    />
  );
}
