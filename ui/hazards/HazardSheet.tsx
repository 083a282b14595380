import type { ReactNode } from 'react';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import type { HazardLayers } from '../../state/radar/useHazardLayers';
import type { HazardSelection } from './hazardSelection';
import { StormSheet } from './StormSheet';
import { WildfireSheet } from './WildfireSheet';

interface HazardSheetProps {
  selection: HazardSelection;
  layers: HazardLayers;
  place: SelectablePlace | null;
  onClose(): void;
}

/** An item that has left its feed stays as it was selected, with its own time. */
function findLatestVersion<Item extends { id: string }>(selectedItem: Item, items: Item[]): Item {
  return items.find(({ id }) => id === selectedItem.id) ?? selectedItem;
}

export function HazardSheet({ selection, layers, place, onClose }: HazardSheetProps): ReactNode {
  if (selection.kind === 'wildfire') {
    const wildfire = findLatestVersion(selection.item, layers.wildfires.items);
    return (
      <WildfireSheet
        wildfire={wildfire}
        point={place?.point ?? null}
        timeZone={place?.timeZone}
        onClose={onClose}
      />
    );
  }
  const cell = findLatestVersion(selection.item, layers.storms.items);
  return (
    place && <StormSheet cell={cell} place={place} lightning={layers.lightning} onClose={onClose} />
  );
}
