import type { FeedName } from '@nordet/core/feeds/feedName';
import { formatDuration } from '@nordet/core/locale/timeFormat';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { getAgeMs, type Timestamp } from '@nordet/core/time/timestamp';
import type { ReactNode } from 'react';

import type { SourceState } from '../../state/health/useSourceHealth';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import type { Tone } from '../../theme/theme';
import { Chip } from '../components/Chip';
import type { IconName } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Skeleton } from '../components/Skeleton';

const FEED_ICONS: Record<FeedName, IconName> = {
  warnings: 'warning',
  alertStream: 'pulse',
  weather: 'partly-sunny',
  aqhi: 'leaf',
  radar: 'radio',
  nowcast: 'umbrella',
  storms: 'thunderstorm',
  lightning: 'flash',
  wildfires: 'flame',
};

const STATUS_TONES: Record<SourceState['status'], Tone> = {
  fresh: 'accent',
  stale: 'stale',
  unavailable: 'danger',
};

interface SourceRowProps {
  feedName: FeedName;
  /** Undefined while loading. */
  source: SourceState | undefined;
}

export function SourceRow({ feedName, source }: SourceRowProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const nowMs = useNowMs();

  function formatAge(fetchedAt: Timestamp | null): string {
    if (fetchedAt === null) {
      return t('settings.sources.neverUpdated');
    }
    const ageMs = getAgeMs(fetchedAt, nowMs);
    return ageMs < MINUTE_MS
      ? t('settings.sources.justUpdated')
      : t('settings.sources.updated', { age: formatDuration(ageMs, locale) });
  }

  return (
    <ListRow
      icon={FEED_ICONS[feedName]}
      title={t(`settings.sources.feeds.${feedName}`)}
      subtitle={source ? formatAge(source.fetchedAt) : t('settings.sources.summary.loading')}
    >
      {source ? (
        <Chip
          size="small"
          tone={STATUS_TONES[source.status]}
          label={t(`settings.sources.states.${source.status}`)}
        />
      ) : (
        <Skeleton width={72} height={22} />
      )}
    </ListRow>
  );
}
