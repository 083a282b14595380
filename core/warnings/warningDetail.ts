import type { FeedView } from '../feeds/feedView';
import type { Coordinates } from '../geo/coordinates';
import type { Warning } from './warning';
import { narrowWarningToPoint } from './warningAreas';
import { getWarningAvailability } from './warningStatus';

export interface BulletinSelection<Place> {
  /** The alert as it applies at `place`, or the whole alert if it is not active there. */
  bulletin: Warning;
  /** The place that the alert covers, or null if it covers none. */
  place: Place | null;
  /** True if the alert has ended at `place` but is active in other areas. */
  hasEndedOnlyAtPlace: boolean;
}

/** Returns the feed of alert `id`. It falls back on `pointFeed` when that holds the newer copy. */
export function selectWarningFeed(
  id: string,
  detailFeed: FeedView<Warning>,
  pointFeed: FeedView<Warning[]>,
  nowMs: number,
): FeedView<Warning> {
  const pointWarning = pointFeed.data?.find((warning) => warning.id === id);
  if (pointWarning === undefined || getWarningAvailability(detailFeed, nowMs) === 'available') {
    return detailFeed;
  }
  const isDetailNewer = (detailFeed.fetchedAt ?? '') >= (pointFeed.fetchedAt ?? '');
  return detailFeed.data !== null && isDetailNewer
    ? detailFeed
    : { ...pointFeed, data: pointWarning };
}

/** Selects the bulletin for the first of `places` where the alert is active. */
export function selectBulletin<Place extends { point: Coordinates }>(
  warning: Warning,
  places: Place[],
): BulletinSelection<Place> {
  const matches = places.flatMap((place) => {
    const bulletin = narrowWarningToPoint(warning, place.point);
    return bulletin === null ? [] : { place, bulletin };
  });
  const match = matches.find(({ bulletin }) => bulletin.status === warning.status);
  if (match !== undefined) {
    return { ...match, hasEndedOnlyAtPlace: false };
  }
  const place = matches[0]?.place ?? null;
  return { bulletin: warning, place, hasEndedOnlyAtPlace: place !== null };
}
