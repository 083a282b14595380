import { normalizeAngle } from '@nordet/core/geo/angles';
import type { Located } from '@nordet/core/geo/bearing';
import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import { estimateArrival } from '@nordet/core/storms/stormArrival';
import type { StormCell } from '@nordet/core/storms/stormCell';
import { getIntensityName } from '@nordet/core/storms/stormTitle';
import { useState, type ReactNode } from 'react';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useHazardLayers } from '../../state/radar/useHazardLayers';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useNowMs } from '../../state/time/useNow';
import { AppText } from '../components/AppText';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import type { HazardSelection } from '../hazards/hazardSelection';
import { HazardSheet } from '../hazards/HazardSheet';
import { formatPosition, formatStormArrival } from '../hazards/hazardText';
import { joinDetails } from '../places/joinDetails';

interface BearingListProps {
  cells: Located<StormCell>[];
  place: SelectablePlace;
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
          <ListRow icon="radio-outline" iconTone="estimate" title={t('compass.empty.message')} />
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
            <AppText variant="label">{`${normalizeAngle(Math.round(cell.bearingDeg))}°`}</AppText>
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
