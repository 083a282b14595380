import type { FeedView } from '../feeds/feedView';
import { listNearbyItems, type Located } from '../geo/bearing';
import type { Coordinates } from '../geo/coordinates';
import { selectCurrentCells } from '../storms/stormArrival';
import { NEARBY_STORM_RADIUS_KM, type StormCell } from '../storms/stormCell';
import type { Timestamp } from '../time/timestamp';

export interface NearbyStorms {
  status: 'fresh' | 'stale';
  /** Nearest first. Empty only if current radar confirms that there is none. */
  cells: Located<StormCell>[];
  /** The time of the radar frame. */
  time: Timestamp;
}

export type CompassView =
  NearbyStorms | { status: 'loading' | 'unavailable' | 'not-covered'; cells: null };

export function resolveCompassView(
  { status, fetchedAt, data, isRevalidating }: FeedView<StormCell[]>,
  point: Coordinates,
  nowMs: number,
): CompassView {
  if (status === 'loading' || status === 'not-covered') {
    return { status, cells: null };
  }
  const currentCells = selectCurrentCells(data ?? [], nowMs);
  const cells = listNearbyItems(currentCells, point, NEARBY_STORM_RADIUS_KM);
  const nearestCell = cells.at(0);
  if (nearestCell !== undefined) {
    return { status: status === 'fresh' ? 'fresh' : 'stale', cells, time: nearestCell.item.time };
  }
  if (status === 'fresh' && fetchedAt !== null && currentCells.length === data?.length) {
    return { status, cells, time: fetchedAt };
  }
  return { status: isRevalidating ? 'loading' : 'unavailable', cells: null };
}
