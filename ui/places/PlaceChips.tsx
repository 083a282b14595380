import { formatAqhi, getAqhiBand } from '@nordet/core/aqhi/aqhiBand';
import { formatInterestMatch } from '@nordet/core/interests/interestText';
import { formatRecentTime } from '@nordet/core/locale/timeFormat';
import type { PlaceSummary } from '@nordet/core/places/placeSummary';
import { getWarningTone } from '@nordet/core/warnings/warningDisplay';
import type { PlaceWarningStatus } from '@nordet/core/warnings/warningStatus';
import type { ReactNode } from 'react';

import { useIsPlaceReadOnly } from '../../state/places/useSavedPlaces';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { Chip } from '../components/Chip';
import { joinDetails } from '../components/joinDetails';
import { Skeleton } from '../components/Skeleton';
import { INTEREST_ICONS } from '../interests/interestIcons';
import { formatShortWarningLevel } from '../warnings/warningText';

function WarningChips({
  status,
  warnings,
  areTsunamiAlertsUnavailable,
}: PlaceWarningStatus): ReactNode {
  const t = useTranslator();
  const [mostSevere] = warnings;
  const countKey = warnings.every(({ type }) => type === 'warning')
    ? 'places.warningCount'
    : 'places.alertCount';
  return (
    <>
      {status === 'unavailable' && (
        <Chip tone="red" icon="alert-circle" label={t('places.warningsUnavailable')} />
      )}
      {mostSevere && (
        <Chip
          tone={getWarningTone(mostSevere)}
          icon="warning"
          label={joinDetails(
            t(countKey, { count: warnings.length }),
            formatShortWarningLevel(mostSevere, t),
          )}
        />
      )}
      {!mostSevere && status === 'loading' && <Chip icon="sync" label={t('warnings.checking')} />}
      {!mostSevere && status === 'available' && (
        <Chip
          icon="shield-checkmark"
          label={t(areTsunamiAlertsUnavailable ? 'places.noWeatherWarnings' : 'places.noWarnings')}
        />
      )}
      {areTsunamiAlertsUnavailable && (
        <Chip tone="stale" icon="alert-circle" label={t('warnings.tsunamiUnavailable')} />
      )}
    </>
  );
}

function AqhiChip({ summary }: { summary: PlaceSummary }): ReactNode {
  const { aqhi, aqhiStatus, observation, community } = summary;
  const t = useTranslator();
  const timeFormat = useTimeFormat(community.timeZone);
  if (aqhi === null) {
    return aqhiStatus === 'loading' ? (
      <Skeleton width={84} height={29} />
    ) : (
      <Chip
        icon="leaf"
        label={t(aqhiStatus === 'unavailable' ? 'places.aqhi.unavailable' : 'places.aqhi.missing')}
      />
    );
  }
  const band = getAqhiBand(aqhi.value);
  const isHighRisk = band === 'high' || band === 'veryHigh';
  const hasInterestChip = summary.matches.some(({ interest }) => interest === 'air-quality');
  const isStale = aqhi.freshness !== 'current';
  // The card's caption already states the observation's time.
  const hasOwnTime = aqhi.time !== observation?.observedAt;
  const label = joinDetails(
    t(`places.aqhi.${aqhi.kind}`, { value: formatAqhi(aqhi.value) }),
    isHighRisk && !hasInterestChip && t(`forecast.aqhi.bands.${band}`),
    hasOwnTime && formatRecentTime(Date.parse(aqhi.time), timeFormat),
    isStale && t('common.stale'),
  );
  return <Chip icon="leaf" tone={isStale ? 'stale' : 'neutral'} label={label} />;
}

export function PlaceChips({ summary }: { summary: PlaceSummary }): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(summary.community.timeZone);
  const isReadOnly = useIsPlaceReadOnly(summary.place);
  return (
    <>
      <WarningChips {...summary.warningStatus} />
      {isReadOnly && <Chip tone="stale" icon="lock-closed" label={t('account.readOnly.label')} />}
      <AqhiChip summary={summary} />
      {summary.matches.map((match) => (
        <Chip
          key={match.interest}
          icon={INTEREST_ICONS[match.interest]}
          tone={match.isStale ? 'stale' : 'accent'}
          label={joinDetails(
            formatInterestMatch(match, timeFormat),
            match.isStale && t('common.stale'),
          )}
        />
      ))}
    </>
  );
}
