import { normalizeAngle } from '@nordet/core/geo/angles';
import type { Located } from '@nordet/core/geo/bearing';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { estimateArrival } from '@nordet/core/storms/stormArrival';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { getIntensityName } from '@nordet/core/storms/stormTitle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useHazardLayers } from '../../state/radar/useHazardLayers';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import { STORM_INTENSITY_COLORS } from '../../theme/compassColors';
import { useIsLargeText } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { joinDetails } from '../components/joinDetails';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import type { HazardSelection } from '../hazards/hazardSelection';
import { HazardSheet } from '../hazards/HazardSheet';
import { formatPosition, formatStormArrival } from '../hazards/hazardText';

interface BearingListProps {
  cells: Located<StormCell>[];
  place: SelectablePlace;
}

/** The dot has the color of the cell's marker on the dial. */
function Bearing({ cell: { item, bearingDeg } }: { cell: Located<StormCell> }): ReactNode {
  const isLargeText = useIsLargeText();
  const backgroundColor = STORM_INTENSITY_COLORS[getIntensityName(item)];
  return (
    <View style={[styles.bearing, isLargeText && styles.fullWidth]}>
      <AppText variant="label">{`${normalizeAngle(Math.round(bearingDeg))}°`}</AppText>
      <View style={[styles.dot, { backgroundColor }]} />
    </View>
  );
}

export function BearingList({ cells, place }: BearingListProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const nowMs = useNowMs();
  const layers = useHazardLayers(place.point);
  const [selection, setSelection] = useState<HazardSelection | null>(null);
  return (
    <>
      <ListGroup>
        {cells.length === 0 && (
          <ListRow icon="radio" iconTone="estimate" title={t('compass.empty.message')} />
        )}
        {cells.map((cell) => (
          <ListRow
            key={cell.item.id}
            icon="thunderstorm"
            iconTone="estimate"
            title={capitalizeFirst(formatPosition(cell, locale))}
            subtitle={joinDetails(
              t(`compass.intensities.${getIntensityName(cell.item)}`),
              formatStormArrival(estimateArrival(cell.item, place.point, nowMs), locale),
            )}
            trailingIcon={null}
            onPress={() => setSelection({ kind: 'storm', item: cell.item })}
          >
            <Bearing cell={cell} />
          </ListRow>
        ))}
      </ListGroup>
      {selection && (
        <HazardSheet
          selection={selection}
          layers={layers}
          place={place}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bearing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  fullWidth: { width: '100%' },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
