import type { Province } from '@nordet/core/communities/community';
import { isFeedStale } from '@nordet/core/feeds/staleness';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import { getPlaceCommunity } from '@nordet/core/places/placeCommunity';

import type { FeatureContext } from '../feature';

/** The provinces on the Pacific, the Atlantic or the Gulf of St. Lawrence. */
const COASTAL_PROVINCES: Province[] = ['BC', 'NB', 'NL', 'NS', 'PE', 'QC'];

/** Returns true in a coastal province if the stream has not worked in the last 15 minutes. */
export function areTsunamiAlertsUnavailable(
  { feeds, clock }: FeatureContext,
  point: Coordinates,
): boolean {
  const { fetchedAt } = feeds.getFreshness('alertStream');
  const isStreamDown =
    fetchedAt === null || isFeedStale('alertStream', fetchedAt, clock.getTimeMs());
  return isStreamDown && COASTAL_PROVINCES.includes(getPlaceCommunity(point).province);
}
