import type { NearbyStorms } from '@nordet/core/compass/compassView';
import { getRelativeSide } from '@nordet/core/compass/pointing';
import { getCompassPoint, type Located } from '@nordet/core/geo/bearing';
import { formatTimePhrase } from '@nordet/core/locale/timeFormat';
import { estimateArrival } from '@nordet/core/storms/stormArrival';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { getIntensityName } from '@nordet/core/storms/stormTitle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HeadingState } from '../../state/compass/useHeading';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { EstimateBadge, StaleBadge } from '../components/Badges';
import { joinDetails } from '../components/joinDetails';
import { useAnnouncement } from '../components/useAnnouncement';
import { useIsNarrowScreen } from '../components/useIsNarrowScreen';

interface CompassSummaryProps {
  storms: NearbyStorms;
  place: SelectablePlace;
  heading: HeadingState;
  pointedCell: Located<StormCell> | null;
}

export function CompassSummary({
  storms: { status, cells, time },
  place,
  heading,
  pointedCell,
}: CompassSummaryProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();

  function describeStorms(): string {
    const [nearestCell] = cells;
    if (nearestCell === undefined) {
      return t('compass.empty.title');
    }
    const arrivals = cells.map(({ item }) => estimateArrival(item, place.point, timeFormat.nowMs));
    if (arrivals.some((arrival) => arrival.status === 'overhead')) {
      return t('compass.overhead');
    }
    if (pointedCell) {
      return t(`compass.ahead.${getIntensityName(pointedCell.item)}`);
    }
    return heading.status === 'accurate'
      ? t(`compass.sides.${getRelativeSide(heading.headingDeg, nearestCell.bearingDeg)}`)
      : t('compass.stormCount', { count: cells.length });
  }

  const title = describeStorms();
  useAnnouncement(title);

  const headingText =
    heading.headingDeg === null
      ? t('compass.waiting')
      : t('compass.facing', {
          degrees: heading.headingDeg,
          point: t(`compass.points.${getCompassPoint(heading.headingDeg)}`),
        });
  const timeText = t('compass.radarTime', {
    time: formatTimePhrase(Date.parse(time), timeFormat),
  });
  const details = heading.status === 'unavailable' ? [timeText] : [headingText, timeText];
  // The number of lines must not change as the phone turns, or the dial would move.
  return (
    <View style={styles.summary}>
      <AppText
        variant={isNarrowScreen ? 'headline' : 'title'}
        maxScale={1.1}
        role="heading"
        style={styles.text}
      >
        {title}
      </AppText>
      <View style={[styles.details, !isNarrowScreen && !isLargeText && styles.inlineDetails]}>
        <EstimateBadge />
        {status === 'stale' && <StaleBadge time={time} />}
        <AppText variant="caption" style={styles.text}>
          {isLargeText ? details.join('\n') : joinDetails(...details)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.tiny },
  details: {
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  inlineDetails: { flexDirection: 'row', flexWrap: 'wrap' },
  text: { flexShrink: 1, textAlign: 'center' },
});
