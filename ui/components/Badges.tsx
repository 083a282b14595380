import { formatDuration } from '@nordet/core/locale/timeFormat';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { getAgeMs, type Timestamp } from '@nordet/core/time/timestamp';
import type { ReactNode } from 'react';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import { Chip } from './Chip';

export function OfficialBadge(): ReactNode {
  const t = useTranslator();
  return <Chip size="small" tone="accent" icon="shield-checkmark" label={t('common.official')} />;
}

export function EstimateBadge(): ReactNode {
  const t = useTranslator();
  return <Chip size="small" tone="estimate" icon="pulse" label={t('common.estimate')} />;
}

/** Flags a reading as stale. `time` is when it was observed or issued. */
export function StaleBadge({ time }: { time: Timestamp }): ReactNode {
  const t = useTranslator();
  const ageMs = getAgeMs(time, useNowMs());
  const age = formatDuration(ageMs, useLocale());
  const label = ageMs < MINUTE_MS ? t('common.stale') : t('common.staleWithAge', { age });
  return <Chip size="small" tone="stale" icon="time" label={label} />;
}
