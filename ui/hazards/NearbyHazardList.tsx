import { formatRecentTime } from '@nordet/core/locale/timeFormat';
import { estimateArrival } from '@nordet/core/storms/stormArrival';
import { formatStormTitle } from '@nordet/core/storms/stormTitle';
import { useState, type ReactNode } from 'react';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { listNearbyHazards, type HazardLayers } from '../../state/radar/useHazardLayers';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { joinDetails } from '../components/joinDetails';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import type { HazardSelection } from './hazardSelection';
import { HazardSheet } from './HazardSheet';
import { formatPosition, formatStormArrival } from './hazardText';

interface NearbyHazardListProps {
  layers: HazardLayers;
  place: SelectablePlace;
}

/** The map's markers near `place` as a list, which a screen reader can reach. */
export function NearbyHazardList({ layers, place }: NearbyHazardListProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const { locale, nowMs } = timeFormat;
  const [selection, setSelection] = useState<HazardSelection | null>(null);
  const { storms, wildfires } = listNearbyHazards(layers, place.point);

  const stormRows = storms.map((storm) => {
    const arrival = formatStormArrival(estimateArrival(storm.item, place.point, nowMs), locale);
    const time = formatRecentTime(Date.parse(storm.item.time), timeFormat);
    return (
      <ListRow
        key={storm.item.id}
        icon="thunderstorm-outline"
        iconTone="estimate"
        title={formatStormTitle(storm.item, locale)}
        subtitle={joinDetails(formatPosition(storm, locale), arrival, time)}
        onPress={() => setSelection({ kind: 'storm', item: storm.item })}
      />
    );
  });
  const wildfireRows = wildfires.map((wildfire) => {
    const stage = t(`hazards.wildfire.stages.${wildfire.item.stage}`);
    const time = formatRecentTime(Date.parse(wildfire.item.updatedAt), timeFormat);
    return (
      <ListRow
        key={wildfire.item.id}
        icon="flame-outline"
        iconTone="danger"
        title={t('hazards.wildfire.title')}
        subtitle={joinDetails(formatPosition(wildfire, locale), stage, time)}
        onPress={() => setSelection({ kind: 'wildfire', item: wildfire.item })}
      />
    );
  });

  return (
    <>
      {storms.length > 0 && <ListGroup title={t('hazards.nearbyStorms')}>{stormRows}</ListGroup>}
      {wildfires.length > 0 && (
        <ListGroup title={t('hazards.nearbyWildfires')}>{wildfireRows}</ListGroup>
      )}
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
