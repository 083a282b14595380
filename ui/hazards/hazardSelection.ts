import { getDistanceKm } from '@nordet/core/geo/coordinates';
import type { StormCell } from '@nordet/core/storms/stormCell';
import type { Wildfire } from '@nordet/core/wildfires/wildfire';

import type { MapPress } from '../../services/map/mapRenderer';
import type { HazardLayers } from '../../state/radar/useHazardLayers';

export type HazardSelection =
  { kind: 'storm'; item: StormCell } | { kind: 'wildfire'; item: Wildfire };

/** Returns the pressed storm cell or wildfire that is nearest to the press, or null. */
export function findPressedHazard(
  { coordinates, features }: MapPress,
  { storms, wildfires }: HazardLayers,
): HazardSelection | null {
  const stormIds = features.map((feature) => feature.properties?.stormId);
  const wildfireIds = features.map((feature) => feature.properties?.wildfireId);
  const pressedStorms = storms.items
    .filter(({ id }) => stormIds.includes(id))
    .map((item): HazardSelection => ({ kind: 'storm', item }));
  const pressedWildfires = wildfires.items
    .filter(({ id }) => wildfireIds.includes(id))
    .map((item): HazardSelection => ({ kind: 'wildfire', item }));
  const [nearest] = [...pressedStorms, ...pressedWildfires].sort(
    (left, right) => getDistanceKm(coordinates, left.item) - getDistanceKm(coordinates, right.item),
  );
  return nearest ?? null;
}

export function isClusterPressed({ features }: MapPress): boolean {
  return features.some((feature) => feature.properties?.point_count !== undefined);
}
