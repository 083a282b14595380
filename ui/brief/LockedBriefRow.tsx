import { formatClockTime } from '@nordet/core/locale/timeFormat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../state/account/useAccount';
import { useBriefSettings } from '../../state/brief/useBriefSettings';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { ListRow } from '../components/ListRow';
import { ProBadge } from '../pro/ProBadge';

export function LockedBriefRow(): ReactNode {
  const t = useTranslator();
  const [settings] = useBriefSettings();
  const time = formatClockTime(settings.time, useLocale());
  const isPaused = useAccount()?.morningBrief?.enabled === true;
  return (
    <ListRow
      icon="sunny"
      title={t('brief.title')}
      subtitle={isPaused ? t('brief.paused') : t('brief.locked', { time })}
      trailingIcon={null}
      onPress={() => router.push('/upgrade?feature=brief')}
    >
      <ProBadge />
    </ListRow>
  );
}
